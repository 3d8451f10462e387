import { AppText } from '@Components/AppText';
import { PreviewPanel } from '@Components/SchedulePreview/PreviewPanel';
import { Section } from '@Components/Section';
import { SwitchRow } from '@Components/SwitchRow';
import { TextField } from '@Components/TextField';
import { MAX_TEXT_LENGTH } from '@Constants/limits';
import { SPACING } from '@Constants/theme';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { useFormatDay } from '@Hooks/useFormatDay';
import { useTaskLabel } from '@Hooks/useTaskLabel';
import { canKeepEnd, closeDay, getSchedule } from '@Scheduling/index';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import { commitDayClosure } from '@Stores/replanning';
import { previewScheduleEdit } from '@Stores/schedulePreview';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { Weather } from '@Types/records';
import { toggleItem } from '@Utils/toggleItem';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WorkingDayField } from './WorkingDayField';

interface RainDayPanelProps {
  data: ProjectData;
  initialDate: IsoDate;
  weather: Weather;
  onClose: () => void;
}

export function RainDayPanel({
  data,
  initialDate,
  weather,
  onClose,
}: RainDayPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const getTaskLabel = useTaskLabel(data);
  const { rowLimit } = useProjectAccess(data.project);
  const suggestedReason = t(`dailyReports.weather.${weather}`);
  const [reasonText, setReasonText] = useState<string>(suggestedReason);
  const [date, setDate] = useState(initialDate);
  const [shiftsLaterWork, setShiftsLaterWork] = useState(false);
  const [indoorTaskIds, setIndoorTaskIds] = useState<string[]>([]);
  const reason = reasonText.trim() || suggestedReason;
  const { confirmDiscard } = useDiscardGuard(reason !== suggestedReason);

  // The reason moves nothing, so typing it does not compute the preview again.
  const preview = useMemo(
    () =>
      previewScheduleEdit(data, () =>
        closeDay(data, { date, reason: '', shiftsLaterWork, indoorTaskIds }),
      ),
    [data, date, indoorTaskIds, shiftsLaterWork],
  );
  const { rows, workingCalendar } = getSchedule(data);
  const indoorRows = rows
    .slice(0, rowLimit)
    .filter((row) => row.progress < 100 && canKeepEnd(row, date))
    .map(({ taskId }) => (
      <SwitchRow
        key={taskId}
        title={getTaskLabel(taskId)}
        value={indoorTaskIds.includes(taskId)}
        onChange={() => setIndoorTaskIds(toggleItem(indoorTaskIds, taskId))}
      />
    ));

  async function requestCancel(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.fields}>
        <WorkingDayField
          calendar={workingCalendar}
          value={date}
          onChange={setDate}
          containerStyle={styles.date}
        />
        <TextField
          label={t('status.rainDay.reason')}
          value={reasonText}
          placeholder={suggestedReason}
          maxLength={MAX_TEXT_LENGTH}
          returnKeyType="done"
          onChangeText={setReasonText}
          containerStyle={styles.reason}
        />
      </View>
      <SwitchRow
        title={t('status.rainDay.shift')}
        subtitle={t('status.rainDay.shiftHint')}
        value={shiftsLaterWork}
        onChange={setShiftsLaterWork}
      />
      {indoorRows.length > 0 && (
        <View>
          <Section title={t('status.rainDay.indoor')} />
          <AppText variant="caption" tone="secondaryText">
            {t('status.rainDay.indoorHint')}
          </AppText>
        </View>
      )}
    </View>
  );

  return (
    <PreviewPanel
      data={data}
      preview={preview}
      title={t('status.rainDay.title')}
      confirmLabel={t('status.rainDay.confirm')}
      successMessage={t('status.rainDay.closed', { date: formatDay(date) })}
      commitEdit={(workspace) =>
        commitDayClosure(workspace, data.project.id, {
          date,
          reason,
          shiftsLaterWork,
          indoorTaskIds,
        })
      }
      header={header}
      optionRows={indoorRows}
      onCancel={requestCancel}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  date: { flexGrow: 1, flexBasis: 190 },
  reason: { flexGrow: 1, flexBasis: 120 },
});
