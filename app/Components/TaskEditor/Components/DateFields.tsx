import { AppText } from '@Components/AppText';
import { DateField } from '@Components/DateField';
import { FieldError } from '@Components/Field';
import { FormNumberField } from '@Components/FormNumberField';
import { SegmentedControl } from '@Components/SegmentedControl';
import { MAX_TYPED_DAY_COUNT } from '@Constants/limits';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import { useValidators } from '@Hooks/useValidators';
import { getLaterStartCause, type ScheduleRow } from '@Scheduling/index';
import type { Calendar } from '@Types/schedule';
import { parseNumber } from '@Utils/parseNumber';
import Diamond from 'lucide-react-native/icons/diamond';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FormPreview } from '../hooks/useTaskPreview';
import { useFieldStyles } from '../styles';
import type { TaskFormValues } from '../taskFormValues';

interface DateFieldsProps {
  control: Control<TaskFormValues>;
  calendar: Calendar;
  preview: FormPreview;
}

const DURATION_RULES = { min: 0, max: MAX_TYPED_DAY_COUNT, isInteger: true, isRequired: true };

/** Start and duration, with the dates that saving them would give. */
export function DateFields({ control, calendar, preview }: DateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { validateNumber } = useValidators();
  const fieldStyles = useFieldStyles();
  const { field: startField } = useController({ control, name: 'start' });
  const { field: endOfDayField } = useController({ control, name: 'isEndOfDay' });
  const durationText = useWatch({ control, name: 'durationDays' });
  const isDurationValid = validateNumber(durationText, DURATION_RULES) === undefined;
  return (
    <View style={styles.container}>
      <View style={fieldStyles.row}>
        <DateField
          label={t('taskEditor.start')}
          value={startField.value}
          onChange={startField.onChange}
          containerStyle={fieldStyles.column}
        />
        <FormNumberField
          control={control}
          name="durationDays"
          label={t('taskEditor.duration')}
          rules={DURATION_RULES}
          containerStyle={fieldStyles.column}
        />
      </View>
      {preview.errorCode === 'dateOutOfRange' && isDurationValid && (
        <FieldError message={t('common.editErrors.dateOutOfRange')} />
      )}
      {preview.row && isDurationValid && (
        <ResultingDates row={preview.row} preview={preview} calendar={calendar} />
      )}
      {parseNumber(durationText) === 0 && (
        <SegmentedControl
          label={t('taskEditor.milestone.position')}
          options={[
            { value: 'start', label: t('taskEditor.milestone.startOfDay') },
            { value: 'end', label: t('taskEditor.milestone.endOfDay') },
          ]}
          value={endOfDayField.value ? 'end' : 'start'}
          onChange={(position) => endOfDayField.onChange(position === 'end')}
        />
      )}
    </View>
  );
}

interface ResultingDatesProps {
  row: ScheduleRow;
  preview: FormPreview;
  calendar: Calendar;
}

function ResultingDates({ row, preview, calendar }: ResultingDatesProps): ReactElement {
  const { requestedStart, laterFinish } = preview;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const Icon = row.isMilestone ? Diamond : Flag;
  const cause = getLaterStartCause(row, requestedStart, calendar);
  return (
    <>
      {row.start !== requestedStart && (
        <DateWarning
          message={t(`taskEditor.laterStart.${cause}`, {
            date: formatDate(row.start, 'weekdayDayMonth'),
          })}
        />
      )}
      <View style={fieldStyles.inline}>
        <Icon size={16} color={colors.secondaryText} />
        <AppText style={fieldStyles.fill}>
          {t(row.isMilestone ? 'taskEditor.milestone.date' : 'taskEditor.ends', {
            date: formatDate(row.end, 'weekdayDayMonthYear'),
          })}
        </AppText>
      </View>
      {laterFinish && (
        <DateWarning
          message={t('taskEditor.laterFinish', {
            date: formatDate(laterFinish, 'weekdayDayMonthYear'),
          })}
        />
      )}
    </>
  );
}

function DateWarning({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="status" variant="caption" tone="warning">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
