import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useChart } from '../../ChartContext';

type RowFrameProps = ComponentProps<typeof Animated.View> & { position: number };

/** Places a row in its layer. */
export function RowFrame({ position, style, ...viewProps }: RowFrameProps): ReactElement {
  const { rowHeight } = useChart().bounds;
  const rowBox = { top: position * rowHeight, height: rowHeight };
  return <Animated.View {...viewProps} style={[styles.row, rowBox, style]} />;
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
