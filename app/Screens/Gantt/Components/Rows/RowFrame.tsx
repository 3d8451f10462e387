import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useChart } from '../../ChartContext';

interface RowFrameProps extends PropsWithChildren {
  position: number;
  style?: StyleProp<ViewStyle>;
}

const SPRING = { duration: 180, dampingRatio: 0.9 };

/** Places a row in its layer, and springs to a new position after a reorder. */
export function RowFrame({ position, style, children }: RowFrameProps): ReactElement {
  const { rowHeight } = useChart().bounds;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(position * rowHeight, SPRING) }],
  }));
  return (
    <Animated.View style={[styles.row, { height: rowHeight }, style, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
