import { createStyles } from '@Hooks/useTheme';
import { getRowExtent } from '@Scheduling/index';
import { getBarHeight } from '@Utils/dependencyPath';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import { getBarBox } from '../../model/barExtent';
import { type BarDrag, getPreviewExtent } from '../../model/dragState';
import { BAR_RADIUS, TILE_WIDTH } from '../../model/metrics';
import { clampToLimits } from '../../model/viewport';
import { useMountedColumns, useTimeScale } from '../../MountedRangeProvider';
import { RowFrame } from '../Rows/RowFrame';
import { BarShape } from './BarShape';

/** The bar under the finger and the dashed placeholder at its origin. Its `TaskBar` shows the snap. */
export function DraggedBar(): ReactElement | null {
  const { model, dragStore } = useChart();
  const barDrag = useStore(dragStore, (state) => state.barDrag);
  const row = barDrag && model.schedule.rowsByTaskId.get(barDrag.row.taskId);
  if (!row || barDrag.isReleased) return null;
  return (
    <RowFrame position={model.layout.positions[row.rowIndex]}>
      <MovingBar barDrag={barDrag} />
    </RowFrame>
  );
}

function MovingBar({ barDrag }: { barDrag: BarDrag }): ReactElement {
  const scale = useTimeScale();
  const columns = useMountedColumns();
  const styles = useStyles();
  const { model, bounds, touch } = useChart();
  const { dayOffset, dayOffsetLimits } = touch;
  const { row, mode } = barDrag;
  const { left, width } = getBarBox(scale, getRowExtent(row));
  const snappedExtent = getPreviewExtent(row, barDrag, model.schedule.workingCalendar);

  const dragStyle = useAnimatedStyle(() => {
    const offset = clampToLimits(dayOffset.get(), dayOffsetLimits.get()) * scale.dayWidth;
    const startOffset = mode === 'resizeEnd' ? 0 : offset;
    const endOffset = mode === 'resizeStart' ? 0 : offset;
    return { width: width + endOffset - startOffset, transform: [{ translateX: startOffset }] };
  });

  // iOS draws a dashed border into a bitmap, so the placeholder ends with the mounted tiles.
  const tilesLeft = columns[0] * TILE_WIDTH - scale.originX;
  const placeholderLeft = Math.max(left, tilesLeft);
  const placeholderRight = Math.min(left + width, tilesLeft + columns.length * TILE_WIDTH);
  const placeholderBox = {
    left: placeholderLeft,
    width: Math.max(placeholderRight - placeholderLeft, 0),
    height: getBarHeight(bounds.rowHeight),
  };
  return (
    <>
      <View style={[styles.placeholder, placeholderBox]} />
      <Animated.View style={[styles.bar, { left }, dragStyle]}>
        <BarShape
          row={row}
          startDay={snappedExtent.startDay}
          width={getBarBox(scale, snappedExtent).width}
          hasHandles
        />
      </Animated.View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  placeholder: {
    position: 'absolute',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: BAR_RADIUS,
    borderColor: colors.secondaryText,
  },
}));
