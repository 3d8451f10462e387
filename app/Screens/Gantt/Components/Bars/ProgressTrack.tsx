import { ChartText } from '@Components/ChartText';
import { useTheme } from '@Hooks/useTheme';
import type { ScheduleRow } from '@Scheduling/index';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useChart } from '../../ChartContext';
import { usePreviewExtent } from '../../hooks/usePreviewExtent';
import { BAR_RADIUS } from '../../model/metrics';
import { clampToLimits } from '../../model/viewport';

interface ProgressTrackProps {
  row: ScheduleRow;
  width: number;
  color: string;
}

/** The width that a percentage needs inside a bar. */
export const PROGRESS_LABEL_WIDTH = 42;

/** A bar's tint, its solid part and its percentage. */
export function ProgressTrack({ row, width, color }: ProgressTrackProps): ReactElement {
  const { colors, getTint } = useTheme();
  const hasLabel = row.progress > 0 && width >= PROGRESS_LABEL_WIDTH;
  // The solid part covers the first label and clips the second, so each part shows a legible one.
  return (
    <View style={[styles.track, { backgroundColor: getTint(color, 0.28) }]}>
      {hasLabel && <ProgressLabel row={row} width={width} color={colors.text} />}
      <View
        aria-hidden
        style={[styles.done, { width: `${row.progress}%`, backgroundColor: color }]}
      >
        {hasLabel && <ProgressLabel row={row} width={width} color={colors.background} />}
      </View>
    </View>
  );
}

/** Stays in view when the start of its bar scrolls away. */
function ProgressLabel({ row, width, color }: ProgressTrackProps): ReactElement {
  const { scrollX, dayWidth } = useChart().viewport;
  const { startDay } = usePreviewExtent(row);
  const doneWidth = (width * row.progress) / 100;
  const minX = doneWidth >= PROGRESS_LABEL_WIDTH ? 0 : doneWidth;
  const stickyStyle = useAnimatedStyle(() => {
    const hiddenWidth = scrollX.get() - startDay * dayWidth.get();
    const x = clampToLimits(hiddenWidth, [minX, width - PROGRESS_LABEL_WIDTH]);
    return { transform: [{ translateX: x }] };
  });
  return (
    <Animated.View style={[styles.label, stickyStyle]}>
      <ChartText variant="small" weight="semibold" color={color}>
        {`${row.progress}%`}
      </ChartText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, overflow: 'hidden', borderRadius: BAR_RADIUS },
  done: { height: '100%', overflow: 'hidden' },
  label: {
    position: 'absolute',
    width: PROGRESS_LABEL_WIDTH,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
