import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import { type DayExtent, getTaskSlip } from '@Scheduling/index';
import { getBarHeight } from '@Utils/dependencyPath';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useChart } from '../../ChartContext';
import type { GetBarAccessibilityProps } from '../../hooks/useBarAccessibility';
import { getBarBox } from '../../model/barExtent';
import { BAR_RADIUS } from '../../model/metrics';
import type { TimeScale } from '../../model/timeScale';
import type { MountedRow } from '../../MountedRangeProvider';
import { BarCaption } from './BarCaption';
import { BarShape } from './BarShape';
import { BaselineBar } from './BaselineBar';
import { PROGRESS_LABEL_WIDTH } from './ProgressTrack';

/** The days are those of a drag's preview, while it moves this bar. */
interface TaskBarProps extends MountedRow, DayExtent {
  scale: TimeScale;
  isSelected: boolean;
  isDragged: boolean;
  isDependencyEnd: boolean;
  getAccessibilityProps: GetBarAccessibilityProps;
}

const RING_GAP = 4;

export const TaskBar = memo(function TaskBar(props: TaskBarProps): ReactElement {
  const { row, position, scale, startDay, isSelected, isDragged, isDependencyEnd } = props;
  const styles = useStyles();
  const { model, bounds, rowActions, isLocked, isPaneNarrow, hasMouse } = useChart();
  const { rowHeight } = bounds;
  const { left, width } = getBarBox(scale, props);
  const padding = Math.max((SIZE.touchTarget - width) / 2, 0);
  const targetBox = {
    top: position * rowHeight,
    height: rowHeight,
    left: left - padding,
    width: width + padding * 2,
    paddingHorizontal: padding,
  };
  const hasHandles = isSelected && model.canEditRow(row) && !isLocked && !isDragged;
  const hasOutsideLabel = !row.isSummary && row.progress > 0 && width < PROGRESS_LABEL_WIDTH;
  const slipDays = getTaskSlip(model.baseline, row, model.schedule.workingCalendar) ?? 0;

  return (
    <>
      {model.baseline && <BaselineBar row={row} position={position} scale={scale} />}
      {(hasOutsideLabel || slipDays !== 0 || isPaneNarrow) && (
        <BarCaption
          row={row}
          position={position}
          barRight={left + width}
          showsProgress={hasOutsideLabel}
          slipDays={slipDays}
        />
      )}
      <Touchable
        {...props.getAccessibilityProps(row)}
        tabIndex={hasMouse ? -1 : undefined}
        onPress={() => rowActions.openTask(row)}
        style={[targetBox, styles.target, isDragged && styles.dropTarget]}
      >
        {isDependencyEnd && (
          <View
            style={[
              styles.ring,
              { width: width + RING_GAP * 2, height: getBarHeight(rowHeight) + RING_GAP * 2 },
            ]}
          />
        )}
        <BarShape row={row} startDay={startDay} width={width} hasHandles={hasHandles} />
      </Touchable>
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  // A drag replaces the views inside, so none of them may be the target of its touch.
  target: { position: 'absolute', justifyContent: 'center', pointerEvents: 'box-only' },
  dropTarget: { opacity: 0.35 },
  ring: {
    position: 'absolute',
    alignSelf: 'center',
    borderWidth: 2,
    borderRadius: BAR_RADIUS + RING_GAP,
    borderColor: colors.primaryText,
  },
}));
