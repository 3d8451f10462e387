import { createStyles } from '@Hooks/useTheme';
import { getRowExtent, type ScheduleRow } from '@Scheduling/index';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import {
  DEPENDENCY_HANDLE_OFFSET,
  type DependencyHandleType,
  getBarEdges,
} from '../../model/hitTest';
import { HEADER_HEIGHT } from '../../model/metrics';
import type { MountedRow } from '../../MountedRangeProvider';

const HANDLE_SIZE = 12;

/** Tints the row under the mouse and, over its bar, shows the dependency handles. */
export function RowHover({
  row,
  position,
  isOverBar,
}: MountedRow & { isOverBar: boolean }): ReactElement | null {
  const styles = useStyles();
  const { bounds, viewport, dragStore } = useChart();
  const { scrollY } = viewport;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));
  const isDragging = useStore(dragStore, (state) => Boolean(state.barDrag ?? state.dependencyDrag));
  if (isDragging) return null;
  return (
    <View style={styles.body}>
      <Animated.View
        style={[{ top: position * bounds.rowHeight, height: bounds.rowHeight }, scrollStyle]}
      >
        <View style={styles.tint} />
        {isOverBar && (
          <View style={[styles.timeline, { marginLeft: bounds.paneWidth }]}>
            {!row.isSummary && <DependencyHandle row={row} type="SS" />}
            <DependencyHandle row={row} type="FS" />
          </View>
        )}
      </Animated.View>
    </View>
  );
}

function DependencyHandle({
  row,
  type,
}: {
  row: ScheduleRow;
  type: DependencyHandleType;
}): ReactElement {
  const styles = useStyles();
  const { scrollX, dayWidth } = useChart().viewport;
  const extent = getRowExtent(row);
  const positionStyle = useAnimatedStyle(() => {
    const [left, right] = getBarEdges(extent, dayWidth.get());
    const x = type === 'SS' ? left - DEPENDENCY_HANDLE_OFFSET : right + DEPENDENCY_HANDLE_OFFSET;
    return { transform: [{ translateX: x - scrollX.get() }] };
  });
  return <Animated.View testID={`gantt-${type}-handle`} style={[styles.handle, positionStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  body: {
    ...StyleSheet.absoluteFill,
    top: HEADER_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  tint: { ...StyleSheet.absoluteFill, opacity: 0.05, backgroundColor: colors.text },
  timeline: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    marginLeft: -HANDLE_SIZE / 2,
    borderWidth: 2,
    borderRadius: HANDLE_SIZE / 2,
    borderColor: colors.primaryText,
    backgroundColor: colors.background,
  },
}));
