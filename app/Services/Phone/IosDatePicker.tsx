import { Dialog } from '@Components/Dialog';
import { useLanguage } from '@Hooks/useLanguage';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import DateTimePicker from '@react-native-community/datetimepicker';
import { toLocalIsoDate, toLocalNoon } from '@Utils/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DatePickerProps } from '../DeviceServices';

/** The iOS picker is a view, which needs a dialog around it. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, minimumDate, maximumDate, onPick, onCancel } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const language = useLanguage();
  const { isShort } = useWindowLayout();
  const [selectedDate, setSelectedDate] = useState(() => toLocalNoon(value));

  return (
    <Dialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onPick(toLocalIsoDate(selectedDate))}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode="date"
        display={isShort ? 'spinner' : 'inline'}
        value={selectedDate}
        minimumDate={toLocalNoon(minimumDate)}
        maximumDate={toLocalNoon(maximumDate)}
        locale={language}
        themeVariant={theme.isDark ? 'dark' : 'light'}
        accentColor={theme.colors.primaryText}
        style={styles.picker}
        onValueChange={(_, date) => setSelectedDate(date)}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
