import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { ImportedSchedule } from '@Import/types';
import { getSchedule, type ScheduleRow } from '@Scheduling/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimelineBar } from './TimelineBar';

interface SummaryCardProps {
  schedule: ImportedSchedule;
  color: string;
}

const MAX_BAR_COUNT = 14;

/** Returns tasks spread evenly over the outline, which show the shape of the schedule. */
function sampleRows(rows: readonly ScheduleRow[]): ScheduleRow[] {
  const barRows = rows.filter((row) => !row.isSummary && !row.isMilestone);
  const interval = Math.ceil(barRows.length / MAX_BAR_COUNT);
  return barRows.filter((_, index) => index % interval === 0);
}

export function SummaryCard({ schedule, color }: SummaryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { rows, span } = getSchedule(schedule);
  if (!span) return null;
  const figures = [
    { key: 'tasks', count: rows.length },
    { key: 'dependencies', count: schedule.dependencies.length },
    { key: 'workingDays', count: span.endIndex - span.startIndex },
  ] as const;
  return (
    <Card tintColor={color} style={styles.card}>
      <View style={styles.row}>
        {figures.map(({ key, count }) => (
          <View key={key} accessible style={styles.figure}>
            <AppText variant="figure">{count}</AppText>
            <AppText variant="caption" tone="secondaryText">
              {t(`fileImport.figures.${key}`, { count })}
            </AppText>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.chart}>
        {sampleRows(rows).map((row) => (
          <TimelineBar key={row.taskId} row={row} span={span} color={color} height={5} />
        ))}
      </View>
      <View accessible style={styles.row}>
        <AppText variant="caption">{formatDate(span.start, 'dayMonthYear')}</AppText>
        <AppText variant="caption">{formatDate(span.end, 'dayMonthYear')}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  figure: { flex: 1 },
  chart: { gap: 1 },
});
