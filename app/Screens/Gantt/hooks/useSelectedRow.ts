import type { ScheduleRow } from '@Scheduling/index';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import { useEffect, useRef } from 'react';

import { HIDDEN_POSITION, listAncestorIds } from '../model/rowLayout';
import type { Selection } from '../model/selection';
import type { ChartModel } from './useChartModel';
import type { ViewportCommands } from './useViewportCommands';

/** Brings each new selection into view, and returns its row for as long as that is shown. */
export function useSelectedRow(
  selection: Selection,
  { schedule, layout, collapsedTaskIds }: ChartModel,
  { revealBar, revealPosition }: ViewportCommands,
  updateView: UpdateGanttView,
): ScheduleRow | null {
  const revealedRef = useRef<Selection>(null);
  const row = (selection && schedule.rowsByTaskId.get(selection.taskId)) ?? null;
  const position = row ? layout.positions[row.rowIndex] : HIDDEN_POSITION;

  useEffect(() => {
    if (!row || revealedRef.current === selection) return;
    if (position !== HIDDEN_POSITION) {
      revealedRef.current = selection;
      revealPosition(position);
      revealBar(row);
      return;
    }
    // Expands the ancestors first, and clears the filter only when the row is still hidden.
    const ancestorIds = listAncestorIds(schedule, row.taskId);
    const otherIds = [...collapsedTaskIds].filter((taskId) => !ancestorIds.includes(taskId));
    const hasCollapsedAncestor = otherIds.length < collapsedTaskIds.size;
    updateView(hasCollapsedAncestor ? { collapsedTaskIds: otherIds } : { groupId: null });
  }, [collapsedTaskIds, position, revealBar, revealPosition, row, schedule, selection, updateView]);

  return position === HIDDEN_POSITION ? null : row;
}
