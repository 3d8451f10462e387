import { createStyles } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useChart } from '../ChartContext';
import { FOOTER_HEIGHT, HEADER_HEIGHT } from '../model/metrics';
import { getScrollYLimits } from '../model/viewport';

const MIN_THUMB_HEIGHT = 28;

/** Shows which part of a long outline is in view. */
export const ScrollIndicator = memo(function ScrollIndicator(): ReactElement | null {
  const styles = useStyles();
  const { bounds, viewport } = useChart();
  const { bodyHeight, contentHeight } = bounds;
  const { scrollY } = viewport;
  const [, maxScrollY] = getScrollYLimits(bounds);
  const height = Math.max((bodyHeight * bodyHeight) / contentHeight, MIN_THUMB_HEIGHT);
  const travelRatio = (bodyHeight - height) / Math.max(maxScrollY, 1);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: scrollY.get() * travelRatio }],
  }));
  if (maxScrollY <= FOOTER_HEIGHT) return null;
  return <Animated.View style={[styles.thumb, { height }, positionStyle]} />;
});

const useStyles = createStyles(({ colors }) => ({
  thumb: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    width: 3,
    right: 2,
    borderRadius: 2,
    opacity: 0.4,
    backgroundColor: colors.secondaryText,
    pointerEvents: 'none',
  },
}));
