import { useTheme } from '@Hooks/useTheme';
import type { ScheduleRow, Span } from '@Scheduling/index';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export type BarExtent = Pick<Span, 'startIndex' | 'endIndex'>;

interface TimelineBarProps {
  row: BarExtent & Partial<Pick<ScheduleRow, 'isSummary' | 'isMilestone'>>;
  /** The whole schedule, which takes the full width. */
  span: Span;
  color: string;
  height: number;
}

/** Decorative: one row of a miniature Gantt chart. */
export function TimelineBar({ row, span, color, height }: TimelineBarProps): ReactElement {
  const { colors } = useTheme();
  const dayCount = Math.max(span.endIndex - span.startIndex, 1);
  const left = `${((row.startIndex - span.startIndex) / dayCount) * 100}%` as const;
  const width = `${((row.endIndex - row.startIndex) / dayCount) * 100}%` as const;
  const backgroundColor = row.isSummary || row.isMilestone ? colors.text : color;
  return (
    <View style={{ marginRight: height }}>
      <View
        style={[
          { left, width, height, minWidth: height, borderRadius: height / 2, backgroundColor },
          row.isSummary && styles.summary,
          row.isMilestone && styles.milestone,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { borderRadius: 0, transform: [{ scaleY: 0.5 }] },
  milestone: { borderRadius: 1, transform: [{ rotate: '45deg' }] },
});
