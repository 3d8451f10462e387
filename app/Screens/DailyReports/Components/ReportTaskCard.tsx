import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { ProgressBar } from '@Components/ProgressBar';
import { ProgressSlider } from '@Components/ProgressSlider';
import { SPACING } from '@Constants/theme';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useTheme } from '@Hooks/useTheme';
import { hasProgressAfter } from '@Stores/dailyReports/source';
import type { ReportTask } from '@Stores/dailyReports/tasks';
import type { IsoDate } from '@Types/dates';
import type { Role } from '@Types/records';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface ReportTaskCardProps {
  task: ReportTask;
  date: IsoDate;
  role: Role;
  /** Undefined until the slider is moved. */
  draftProgress: number | undefined;
  /** Without it the card is read-only. */
  onChange?: (task: ReportTask, progress: number) => void;
}

export const ReportTaskCard = memo(function ReportTaskCard(
  props: ReportTaskCardProps,
): ReactElement {
  const { task, date, role, draftProgress, onChange } = props;
  const { leaf, isLocked } = task;
  const { t } = useTranslation();
  const { explainLimit } = usePlanGate();
  const color = useTheme().getAccent(task.color);
  const name = task.name || t('common.untitledTask');
  const hasSlider = onChange && leaf && !isLocked;
  const progress = hasSlider ? (draftProgress ?? task.savedProgress) : task.savedProgress;

  /** Names the schedule's progress too, when it will differ from this report's after saving. */
  function getCaption(): string {
    const previous = t('dailyReports.task.previous', { percent: task.previousProgress });
    if (!leaf) return `${t('dailyReports.task.removed')} · ${previous}`;
    const parts = [leaf.wbs, previous];
    const isScheduleUnchanged = draftProgress === undefined || hasProgressAfter(leaf.task, date);
    if (isScheduleUnchanged && leaf.task.progress !== progress) {
      parts.push(t('dailyReports.task.current', { percent: leaf.task.progress }));
    }
    if (task.parentName) parts.push(task.parentName);
    return parts.join(' · ');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText numberOfLines={3}>{name}</AppText>
          <AppText variant="caption" tone="secondaryText" numberOfLines={3}>
            {getCaption()}
          </AppText>
        </View>
        <AppText variant="figure">{`${progress}%`}</AppText>
      </View>
      {hasSlider ? (
        <ProgressSlider
          // A recycled slider would report its old value as a move of the new task.
          key={task.taskId}
          label={t('dailyReports.task.slider', { name })}
          value={progress}
          color={color}
          onChange={(value) => onChange(task, value)}
        />
      ) : (
        <ProgressBar percent={progress} color={color} style={styles.bar} />
      )}
      {onChange && isLocked && (
        <Button
          variant="text"
          icon={Lock}
          label={t('dailyReports.task.locked')}
          onPress={() => explainLimit('rowLimit', role)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.gap, paddingBottom: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titles: { flex: 1 },
  bar: { marginVertical: SPACING.gap },
});
