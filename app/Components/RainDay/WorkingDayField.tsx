import { AppText } from '@Components/AppText';
import { Field, FieldBox, type FieldProps } from '@Components/Field';
import { IconButton } from '@Components/IconButton';
import { useFormatDay } from '@Hooks/useFormatDay';
import type { WorkingCalendar } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface WorkingDayFieldProps extends Pick<FieldProps, 'containerStyle'> {
  calendar: WorkingCalendar;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Steps between working days, which corrects a tap beside the intended date in the Gantt. */
export function WorkingDayField({
  calendar,
  value,
  onChange,
  containerStyle,
}: WorkingDayFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  return (
    <Field label={t('status.rainDay.date')} containerStyle={containerStyle}>
      <FieldBox style={styles.box}>
        <IconButton
          icon={ChevronLeft}
          label={t('status.rainDay.previousDay')}
          onPress={() => onChange(calendar.addWorkingDays(value, -1))}
        />
        <AppText style={styles.date}>{formatDay(value)}</AppText>
        <IconButton
          icon={ChevronRight}
          label={t('status.rainDay.nextDay')}
          onPress={() => onChange(calendar.getDate(calendar.getIndexAfter(value)))}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  date: { flex: 1, textAlign: 'center' },
});
