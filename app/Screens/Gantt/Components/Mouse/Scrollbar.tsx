import { createStyles } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useChart } from '../../ChartContext';
import { HEADER_HEIGHT, SCROLLBAR_SIZE } from '../../model/metrics';
import {
  type ChartBounds,
  clampToLimits,
  getScrollXLimits,
  getScrollYLimits,
  type Limits,
} from '../../model/viewport';

type Axis = 'x' | 'y';

interface Thumb {
  start: number;
  length: number;
  limits: Limits;
  /** The scroll distance for one point of the thumb's travel. */
  scrollRatio: number;
}

const MIN_THUMB_LENGTH = 36;
const THUMB_INSET = 3;

function measureThumb(axis: Axis, bounds: ChartBounds, offset: number, dayWidth: number): Thumb {
  'worklet';
  const limits = axis === 'x' ? getScrollXLimits(bounds, dayWidth) : getScrollYLimits(bounds);
  const trackLength = (axis === 'x' ? bounds.timelineWidth : bounds.bodyHeight) - SCROLLBAR_SIZE;
  const range = limits[1] - limits[0];
  const length = Math.max(trackLength ** 2 / (trackLength + range), MIN_THUMB_LENGTH);
  const scrollRatio = range / (trackLength - length);
  return {
    start: Math.round((clampToLimits(offset, limits) - limits[0]) / scrollRatio),
    length,
    limits,
    scrollRatio,
  };
}

/** A press on the track centres the thumb there, and a drag moves it. */
export const Scrollbar = memo(function Scrollbar({ axis }: { axis: Axis }): ReactElement {
  const styles = useStyles();
  const { bounds, viewport } = useChart();
  const { dayWidth } = viewport;
  const offset = axis === 'x' ? viewport.scrollX : viewport.scrollY;
  const grabDistance = useSharedValue(0);

  function moveThumb(pointer: number): void {
    const { limits, scrollRatio } = measureThumb(axis, bounds, offset.get(), dayWidth.get());
    offset.set(
      clampToLimits(Math.round(limits[0] + (pointer - grabDistance.get()) * scrollRatio), limits),
    );
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => {
      const { start, length } = measureThumb(axis, bounds, offset.get(), dayWidth.get());
      const distance = event[axis] - start;
      grabDistance.set(distance >= 0 && distance <= length ? distance : length / 2);
      moveThumb(event[axis]);
    })
    .onUpdate((event) => moveThumb(event[axis]));

  const thumbStyle = useAnimatedStyle(() => {
    const { start, length } = measureThumb(axis, bounds, offset.get(), dayWidth.get());
    return axis === 'x'
      ? { width: length, height: SCROLLBAR_SIZE, transform: [{ translateX: start }] }
      : { width: SCROLLBAR_SIZE, height: length, transform: [{ translateY: start }] };
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        style={axis === 'x' ? [styles.horizontal, { left: bounds.paneWidth }] : styles.vertical}
      >
        <Animated.View testID={`gantt-scrollbar-${axis}`} style={thumbStyle}>
          <View style={styles.thumb} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyles(({ colors }) => ({
  horizontal: { position: 'absolute', right: SCROLLBAR_SIZE, bottom: 0 },
  vertical: { position: 'absolute', top: HEADER_HEIGHT, right: 0, bottom: SCROLLBAR_SIZE },
  thumb: {
    flex: 1,
    margin: THUMB_INSET,
    borderRadius: SCROLLBAR_SIZE,
    opacity: 0.5,
    backgroundColor: colors.secondaryText,
  },
}));
