import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { ImportedSchedule } from '@Import/types';
import { getSchedule, type ScheduleRow } from '@Scheduling/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type BarExtent, TimelineBar } from './TimelineBar';

interface SummaryCardProps {
  schedule: ImportedSchedule;
  color: string;
}

const MAX_BAR_COUNT = 9;

/** Merges runs of consecutive tasks into a few bars, which show the shape of the schedule. */
function mergeRows(rows: readonly ScheduleRow[]): BarExtent[] {
  const barRows = rows.filter((row) => !row.isSummary && !row.isMilestone);
  const rowsPerBar = Math.ceil(barRows.length / MAX_BAR_COUNT);
  const bars: BarExtent[] = [];
  barRows.forEach(({ startIndex, endIndex }, index) => {
    const bar = (bars[Math.floor(index / rowsPerBar)] ??= { startIndex, endIndex });
    bar.startIndex = Math.min(bar.startIndex, startIndex);
    bar.endIndex = Math.max(bar.endIndex, endIndex);
  });
  return bars;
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
        {mergeRows(rows).map((bar, index) => (
          <TimelineBar key={index} row={bar} span={span} color={color} height={7} />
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
  figure: { flexGrow: 1 },
  chart: { gap: 2 },
});
