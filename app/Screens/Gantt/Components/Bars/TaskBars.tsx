import { getRowExtent } from '@Scheduling/index';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import { useBarAccessibility } from '../../hooks/useBarAccessibility';
import { getPreviewExtent } from '../../model/dragState';
import { useMountedRows, useTimeScale } from '../../MountedRangeProvider';
import { TaskBar } from './TaskBar';

/** The mounted bars. It alone subscribes to the stores, and passes each bar plain values. */
export function TaskBars(): ReactElement[] {
  const { model, touch, dragStore, selectionStore, isLocked } = useChart();
  const rows = useMountedRows();
  const scale = useTimeScale();
  const getAccessibilityProps = useBarAccessibility();
  const { barDrag, dependencyDrag } = useStore(dragStore);
  const selectedTaskId = useStore(selectionStore, ({ selection }) => selection?.taskId);
  const draggedTaskId = barDrag?.isReleased ? undefined : barDrag?.row.taskId;
  const dependencyEndIds = [dependencyDrag?.from.taskId, dependencyDrag?.to?.taskId];

  useEffect(() => {
    const editableRows = isLocked ? [] : rows.filter(({ row }) => model.canEditRow(row));
    touch.hitTargets.set(
      editableRows.map(({ row, position }) => {
        const { taskId, isSummary } = row;
        const { startDay, endDay } = getRowExtent(row);
        return {
          taskId,
          position,
          startDay,
          endDay,
          isSummary,
          isSelected: taskId === selectedTaskId,
        };
      }),
    );
  }, [isLocked, model, rows, selectedTaskId, touch]);

  return rows.map(({ row, position }) => {
    const { startDay, endDay } = getPreviewExtent(row, barDrag, model.schedule.workingCalendar);
    return (
      <TaskBar
        key={row.taskId}
        row={row}
        position={position}
        scale={scale}
        startDay={startDay}
        endDay={endDay}
        isSelected={row.taskId === selectedTaskId}
        isDragged={row.taskId === draggedTaskId}
        isDependencyEnd={dependencyEndIds.includes(row.taskId)}
        getAccessibilityProps={getAccessibilityProps}
      />
    );
  });
}
