import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { Dialog } from '@Components/Dialog';
import { FormTextField } from '@Components/FormTextField';
import { SegmentedControl } from '@Components/SegmentedControl';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { ExceptionFields } from '@Stores/calendar';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import { getWeekday } from '@Utils/dates';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const KINDS = ['holiday', 'workingDay'] as const;
const SUGGESTED_REASONS = { holiday: ['rain', 'closed'], workingDay: ['catchUp'] } as const;
const REASON_RULES = { maxLength: 200 };

interface ExceptionDialogProps {
  data: ProjectData;
  date: IsoDate;
  /** Both resolve to true when the edit was saved. */
  onSave: (exception: ExceptionFields) => Promise<boolean>;
  onRemove: (date: IsoDate) => Promise<boolean>;
  onClose: () => void;
}

/** A date without an exception starts as the opposite of what the work week makes it. */
export function ExceptionDialog(props: ExceptionDialogProps): ReactElement {
  const { data, date, onSave, onRemove, onClose } = props;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const exception = data.calendarExceptions.find((candidate) => candidate.date === date);
  const [isWorking, setIsWorking] = useState(
    exception?.isWorking ?? !data.project.workWeek.includes(getWeekday(date)),
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { reason: exception?.reason ?? '' },
  });
  const kind = isWorking ? 'workingDay' : 'holiday';

  const saveException = handleSubmit(async ({ reason }) => {
    if (await onSave({ date, isWorking, reason: reason.trim() })) onClose();
  });

  async function removeException(): Promise<void> {
    if (await onRemove(date)) onClose();
  }

  return (
    <Dialog
      title={formatDate(date, 'weekdayDayMonthYear')}
      confirmLabel={t('common.save')}
      isBusy={formState.isSubmitting}
      onConfirm={saveException}
      onCancel={onClose}
    >
      <SegmentedControl
        label={t('projectSettings.calendar.kind')}
        options={KINDS.map((value) => ({ value, label: t(`projectSettings.calendar.${value}`) }))}
        value={kind}
        onChange={(value) => setIsWorking(value === 'workingDay')}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('projectSettings.calendar.reason')}
        rules={REASON_RULES}
        onSubmitEditing={() => saveException()}
      />
      <View style={styles.suggestions}>
        {SUGGESTED_REASONS[kind].map((key) => {
          const reason = t(`projectSettings.calendar.reasons.${key}`);
          return <Chip key={key} label={reason} onPress={() => setValue('reason', reason)} />;
        })}
      </View>
      {exception && (
        <Button
          variant="text"
          icon={RotateCcw}
          label={t('projectSettings.calendar.removeException')}
          onPress={removeException}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
