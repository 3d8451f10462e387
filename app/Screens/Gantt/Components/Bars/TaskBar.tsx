import { ChartText } from '@Components/ChartText';
import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import { getTaskSlip } from '@Scheduling/index';
import { getBarHeight } from '@Utils/dependencyPath';
import { formatSigned } from '@Utils/formatSigned';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import { useBarAccessibility } from '../../hooks/useBarAccessibility';
import { useIsSelected } from '../../hooks/useIsSelected';
import { usePreviewExtent } from '../../hooks/usePreviewExtent';
import { getBarBox } from '../../model/barExtent';
import { BAR_RADIUS } from '../../model/metrics';
import type { TimeScale } from '../../model/timeScale';
import type { RowProps } from '../Rows/NameRow';
import { RowFrame } from '../Rows/RowFrame';
import { BarShape } from './BarShape';
import { BaselineBar } from './BaselineBar';
import { PROGRESS_LABEL_WIDTH } from './ProgressTrack';

interface TaskBarProps extends RowProps {
  scale: TimeScale;
}

const RING_GAP = 4;
/** Leaves room for an outside handle, and for the elbow of a dependency line. */
const CAPTION_GAP = 17;

export const TaskBar = memo(function TaskBar({ row, position, scale }: TaskBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { model, bounds, dragStore, rowActions, isLocked, isPaneNarrow, hasMouse } = useChart();
  const { taskId } = row;
  const { left, width } = getBarBox(scale, usePreviewExtent(row));
  const accessibilityProps = useBarAccessibility(row);
  const isDragged = useStore(
    dragStore,
    ({ barDrag }) => barDrag?.row.taskId === taskId && !barDrag.isReleased,
  );
  const isDependencyEnd = useStore(
    dragStore,
    ({ dependencyDrag: drag }) => drag?.from.taskId === taskId || drag?.to?.taskId === taskId,
  );

  const padding = Math.max((SIZE.touchTarget - width) / 2, 0);
  const isSelected = useIsSelected(row);
  const hasHandles = isSelected && model.canEditRow(row) && !isLocked && !isDragged;
  const hasOutsideLabel = !row.isSummary && row.progress > 0 && width < PROGRESS_LABEL_WIDTH;
  const slipDays = getTaskSlip(model.baseline, row, model.schedule.workingCalendar);
  const caption = [
    hasOutsideLabel && `${row.progress}%`,
    slipDays && t('status.slip.short', { days: formatSigned(slipDays) }),
    isPaneNarrow && model.getName(taskId),
  ].filter(Boolean);
  const ringBox = {
    left: left - RING_GAP,
    width: width + RING_GAP * 2,
    height: getBarHeight(bounds.rowHeight) + RING_GAP * 2,
  };

  return (
    <RowFrame position={position} style={isDragged && styles.dropTarget}>
      <BaselineBar row={row} scale={scale} />
      {isDependencyEnd && <View style={[styles.ring, ringBox]} />}
      {caption.length > 0 && (
        <View aria-hidden style={[styles.caption, { left: left + width + CAPTION_GAP }]}>
          <ChartText variant="small" weight="semibold" style={styles.captionText}>
            {caption.join(' · ')}
          </ChartText>
        </View>
      )}
      <Touchable
        {...accessibilityProps}
        tabIndex={hasMouse ? -1 : undefined}
        onPress={() => rowActions.openTask(row)}
        style={[
          styles.target,
          { left: left - padding, width: width + padding * 2, paddingHorizontal: padding },
        ]}
      >
        <BarShape row={row} width={width} hasHandles={hasHandles} />
      </Touchable>
    </RowFrame>
  );
});

const useStyles = createStyles(({ colors }) => ({
  target: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  dropTarget: { opacity: 0.35 },
  caption: { position: 'absolute', width: 240, alignItems: 'flex-start', pointerEvents: 'none' },
  captionText: {
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: 4,
    backgroundColor: colors.background,
  },
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: BAR_RADIUS + RING_GAP,
    borderColor: colors.primaryText,
  },
}));
