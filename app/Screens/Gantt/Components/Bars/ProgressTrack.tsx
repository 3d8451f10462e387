import { ChartText } from '@Components/ChartText';
import { useTheme } from '@Hooks/useTheme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useChart } from '../../ChartContext';
import { useChartRange } from '../../hooks/useChartRange';
import { clampToLimits, type Limits } from '../../model/viewport';

interface ProgressTrackProps {
  progress: number;
  startDay: number;
  width: number;
  color: string;
}

/** The width that a percentage needs inside a bar. */
export const PROGRESS_LABEL_WIDTH = 42;

/** A bar's solid part and its percentage. */
export function ProgressTrack({
  progress,
  startDay,
  width,
  color,
}: ProgressTrackProps): ReactElement {
  const { colors } = useTheme();
  const isAtLeftEdge = useChartRange(
    ({ firstDay, dayWidth }) => startDay <= firstDay && firstDay < startDay + width / dayWidth,
  );
  const doneWidth = (width * progress) / 100;
  const maxX = width - PROGRESS_LABEL_WIDTH;
  const minX = doneWidth >= PROGRESS_LABEL_WIDTH ? 0 : Math.min(doneWidth, maxX);
  const reachesTint = (isAtLeftEdge ? width : minX + PROGRESS_LABEL_WIDTH) > doneWidth;

  function renderLabel(textColor: string): ReactElement | null {
    if (maxX < 0) return null;
    const label = (
      <ChartText
        variant="small"
        weight="semibold"
        color={textColor}
        style={[styles.label, !isAtLeftEdge && { position: 'absolute', left: minX }]}
      >
        {`${progress}%`}
      </ChartText>
    );
    if (!isAtLeftEdge) return label;
    return (
      <StickyLabel startDay={startDay} limits={[minX, maxX]}>
        {label}
      </StickyLabel>
    );
  }

  // The solid part covers the first label and clips the second, so each part shows a legible one.
  return (
    <>
      {reachesTint && renderLabel(colors.text)}
      <View
        aria-hidden={reachesTint}
        style={[{ width: `${progress}%`, backgroundColor: color }, styles.done]}
      >
        {minX < doneWidth && renderLabel(colors.background)}
      </View>
    </>
  );
}

/** Stays in view when the start of its bar scrolls away. */
function StickyLabel(props: PropsWithChildren<{ startDay: number; limits: Limits }>): ReactElement {
  const { startDay, limits, children } = props;
  const [minX, maxX] = limits;
  const { scrollX, dayWidth } = useChart().viewport;
  const stickyStyle = useAnimatedStyle(() => {
    const hiddenWidth = scrollX.get() - startDay * dayWidth.get();
    return { transform: [{ translateX: clampToLimits(hiddenWidth, [minX, maxX]) }] };
  });
  return <Animated.View style={[styles.sticky, stickyStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  done: { height: '100%', justifyContent: 'center', overflow: 'hidden' },
  sticky: { position: 'absolute', left: 0, width: PROGRESS_LABEL_WIDTH },
  label: { minWidth: PROGRESS_LABEL_WIDTH, textAlign: 'center' },
});
