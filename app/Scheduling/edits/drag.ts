import type { Change, RecordFields } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { ScheduleInput } from '@Types/schedule';

import { getPositions } from '../memoization';
import { isInSubtree } from '../outline';
import { getEdgeBound, type Positions, toStartDate } from '../positions';
import type { ScheduleRow } from '../types';
import { getSubtreeRows, requireRow } from './records';
import { assertDayCount } from './validation';
import { listEditChanges, positionEdit } from './withPropagation';

export type DragMode = 'move' | 'resizeStart' | 'resizeEnd';

export interface ClampedDrag {
  /** The working days by which the bar or its edge moves, after clamping. */
  deltaDays: number;
  /** The predecessor that stopped the drag before the requested position. */
  blockingTaskId: string | null;
}

export interface DragResult extends ClampedDrag {
  changes: Change[];
  /** The leaves whose dates change, the dragged ones included. */
  movedTaskCount: number;
}

/** Returns the most negative drag that the predecessors outside the subtree of `row` allow. */
function findPredecessorLimit(positions: Positions, row: number, mode: DragMode): ClampedDrag {
  const { network, startIndexes } = positions;
  const { outline } = network;
  let deltaDays = -Infinity;
  let blockingRow = -1;
  for (const edge of network.dependencyEdges) {
    const { fromRow, toRow, boundsEnd } = edge;
    const isToSubtree = isInSubtree(outline, row, toRow);
    if (!isToSubtree && !isInSubtree(outline, toRow, row)) continue;
    if (isInSubtree(outline, row, fromRow)) continue;
    const boundsFixedEdge = mode === (boundsEnd ? 'resizeStart' : 'resizeEnd');
    if (boundsFixedEdge) continue;

    const limit = getEdgeBound(positions, edge) - startIndexes[isToSubtree ? toRow : row];
    if (limit > deltaDays || (limit === deltaDays && fromRow < blockingRow)) {
      deltaDays = limit;
      blockingRow = fromRow;
    }
  }
  return { deltaDays, blockingTaskId: blockingRow < 0 ? null : outline.tasks[blockingRow].id };
}

/**
 * Returns a function that limits a drag by the predecessors and by a minimum duration of one day.
 * Summaries and milestones cannot be resized.
 */
export function createDragClamp(
  input: ScheduleInput,
  row: ScheduleRow,
  mode: DragMode,
): (requestedDays: number) => ClampedDrag {
  if (mode !== 'move' && (row.isSummary || row.isMilestone)) {
    return () => ({ deltaDays: 0, blockingTaskId: null });
  }
  const limit = findPredecessorLimit(getPositions(input), row.rowIndex, mode);
  const minDays = mode === 'resizeEnd' ? 1 - row.durationDays : -Infinity;
  const maxDays = mode === 'resizeStart' ? row.durationDays - 1 : Infinity;
  return (requestedDays) => {
    const deltaDays = Math.min(Math.max(requestedDays, minDays), maxDays);
    return deltaDays < limit.deltaDays ? limit : { deltaDays, blockingTaskId: null };
  };
}

function countMovedLeaves(previous: Positions, next: Positions): number {
  const { rowCount, outline } = next.network;
  let movedCount = 0;
  for (let row = 0; row < rowCount; row++) {
    const hasMoved =
      next.startIndexes[row] !== previous.startIndexes[row] ||
      next.endIndexes[row] !== previous.endIndexes[row];
    if (hasMoved && outline.descendantCounts[row] === 0) movedCount++;
  }
  return movedCount;
}

/** Moves a bar, or one of its edges, by `requestedDays` working days. A summary moves as a unit. */
export function dragTask(
  data: ProjectData,
  taskId: string,
  mode: DragMode,
  requestedDays: number,
): DragResult {
  assertDayCount('requestedDays', requestedDays);
  const clampedDrag = createDragClamp(data, requireRow(data, taskId), mode)(requestedDays);
  const { deltaDays } = clampedDrag;
  if (deltaDays === 0) return { ...clampedDrag, changes: [], movedTaskCount: 0 };

  const { network } = getPositions(data);
  const getDraggedFields = (row: ScheduleRow): RecordFields<'task'> => {
    if (mode === 'resizeEnd') return { durationDays: row.durationDays + deltaDays };
    const start = toStartDate(network, row.rowIndex, row.startIndex + deltaDays);
    if (mode === 'move') return { start, propagatedStart: null };
    return { start, propagatedStart: null, durationDays: row.durationDays - deltaDays };
  };
  const directChanges = getSubtreeRows(data, taskId)
    .filter((row) => !row.isSummary)
    .map((row): Change => ({ type: 'task', id: row.taskId, fields: getDraggedFields(row) }));
  const edit = positionEdit(data, directChanges);
  const movedTaskCount = countMovedLeaves(getPositions(data), edit.positions);
  return { ...clampedDrag, changes: listEditChanges(edit), movedTaskCount };
}
