import {
  type DayExtent,
  type DragMode,
  type DragStep,
  getRowExtent,
  type MovedRow,
  type ScheduleRow,
  type WorkingCalendar,
} from '@Scheduling/index';

import { getMovedDates } from './barExtent';
import type { DependencyHandleType } from './hitTest';

export interface BarDrag {
  /** The row as it was when the drag began. */
  row: ScheduleRow;
  mode: DragMode;
  step: DragStep;
  /** The finger has lifted, and the preview stays until the write has committed or failed. */
  isReleased: boolean;
}

export interface DependencyDrag {
  type: DependencyHandleType;
  from: ScheduleRow;
  /** The row under the finger. */
  to: ScheduleRow | null;
}

/** What React knows of a drag. It changes once per snap. */
export interface DragState {
  barDrag: BarDrag | null;
  dependencyDrag: DependencyDrag | null;
}

/** Bisects `movedRows`, which is in outline order. */
function findMovedRow(movedRows: readonly MovedRow[], row: ScheduleRow): MovedRow | null {
  let low = 0;
  let high = movedRows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (movedRows[middle].rowIndex < row.rowIndex) low = middle + 1;
    else high = middle;
  }
  return movedRows[low]?.taskId === row.taskId ? movedRows[low] : null;
}

/** Returns the extent of `row`, as `barDrag` would leave it. */
export function getPreviewExtent(
  row: ScheduleRow,
  barDrag: BarDrag | null,
  calendar: WorkingCalendar,
): DayExtent {
  const movedRow = barDrag && findMovedRow(barDrag.step.movedRows, row);
  return getRowExtent(row, movedRow ? getMovedDates(row, movedRow, calendar) : row);
}
