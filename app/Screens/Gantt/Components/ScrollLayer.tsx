import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useChart } from '../ChartContext';
import { TILE_WIDTH } from '../model/metrics';
import type { TimeScale } from '../model/timeScale';
import { useMountedColumns, useTimeScale } from '../MountedRangeProvider';

// A layer draws nothing. It is as large as what it holds, since Android hides a view outside its
// parent from screen readers.

/** Scrolls its children with the rows. */
export function RowLayer({ children }: PropsWithChildren): ReactElement {
  const { viewport, bounds } = useChart();
  const { scrollY } = viewport;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));
  return (
    <Animated.View
      testID="gantt-scroll-layer"
      style={[styles.rowLayer, { height: bounds.contentHeight }, scrollStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Scrolls its children with the days, and stretches them during a pinch. */
export function TimeLayer({ children }: PropsWithChildren): ReactElement {
  const scale = useTimeScale();
  // A remount applies a new scale and its transform in one frame; an update would take two.
  return (
    <ScaledTimeLayer key={`${scale.dayWidth} ${scale.originX}`} scale={scale}>
      {children}
    </ScaledTimeLayer>
  );
}

function ScaledTimeLayer({
  scale,
  children,
}: PropsWithChildren<{ scale: TimeScale }>): ReactElement {
  const { scrollX, dayWidth } = useChart().viewport;
  const scrollStyle = useAnimatedStyle(() => {
    const scaleX = dayWidth.get() / scale.dayWidth;
    return { transform: [{ translateX: scale.originX * scaleX - scrollX.get() }, { scaleX }] };
  });
  const width = (Math.max(...useMountedColumns()) + 1) * TILE_WIDTH - scale.originX;
  return (
    <Animated.View testID="gantt-scroll-layer" style={[styles.timeLayer, { width }, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rowLayer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  timeLayer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    transformOrigin: 'left',
    pointerEvents: 'box-none',
  },
});
