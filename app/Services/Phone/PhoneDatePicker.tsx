import { Dialog } from '@Components/Dialog';
import { useLanguage } from '@Hooks/useLanguage';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import DateTimePicker from '@react-native-community/datetimepicker';
import { toLocalIsoDate, toLocalNoon } from '@Utils/dates';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '../DeviceServices';

/** Android's picker is a dialog of its own; the iOS picker is a view that needs one around it. */
export function PhoneDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, minimumDate, maximumDate, onPick, onCancel } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const language = useLanguage();
  const { isShort } = useWindowLayout();
  const [selectedDate, setSelectedDate] = useState(() => toLocalNoon(value));
  const bounds = useMemo(
    () => ({ minimumDate: toLocalNoon(minimumDate), maximumDate: toLocalNoon(maximumDate) }),
    [minimumDate, maximumDate],
  );

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...bounds}
        mode="date"
        value={selectedDate}
        onValueChange={(_, date) => onPick(toLocalIsoDate(date))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Dialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onPick(toLocalIsoDate(selectedDate))}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...bounds}
        mode="date"
        display={isShort ? 'spinner' : 'inline'}
        value={selectedDate}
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
