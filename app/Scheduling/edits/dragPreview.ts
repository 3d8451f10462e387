import type { ScheduleInput } from '@Types/schedule';

import { UNBOUNDED } from '../graph';
import { getPositions } from '../memoization';
import { aggregateSummaries, NO_PARENT, type Outline } from '../outline';
import type { Positions } from '../positions';
import type { ScheduleRow } from '../types';
import { type ClampedDrag, createDragClamp, type DragMode } from './drag';
import { getSubtreeRows, requireRow } from './records';

export type MovedRow = Pick<ScheduleRow, 'taskId' | 'rowIndex' | 'startIndex' | 'endIndex'>;

export interface DragStep extends ClampedDrag {
  /** The position of the dragged row. */
  startIndex: number;
  endIndex: number;
  /** Every row whose position differs from the schedule's, in outline order. */
  movedRows: MovedRow[];
}

export type DragPreview = (requestedDays: number) => DragStep;

/**
 * Returns, by row, the earliest start that the dragged edges alone impose. A drag by `deltaDays`
 * adds exactly `deltaDays` to each of these bounds, so a step needs no pass over the graph.
 */
export function computeDragBounds(
  { network }: Positions,
  draggedLeaves: readonly ScheduleRow[],
  mode: DragMode,
): Int32Array {
  const { graph, rowCount } = network;
  const nodeValues = new Int32Array(rowCount * 2).fill(-UNBOUNDED);
  for (const { rowIndex, startIndex, endIndex } of draggedLeaves) {
    if (mode === 'resizeEnd') nodeValues[rowCount + rowIndex] = endIndex;
    else nodeValues[rowIndex] = startIndex;
  }
  const fixedEndNode = mode === 'resizeStart' ? rowCount + draggedLeaves[0].rowIndex : null;
  const movableNodes = network.sortedNodes.filter((node) => node !== fixedEndNode);
  return graph.runForwardPass(movableNodes, nodeValues).subarray(0, rowCount);
}

/** Returns `leafRows` and all their ancestors, in outline order. */
function listWithAncestors({ parentRows }: Outline, leafRows: readonly number[]): Int32Array {
  const rows = new Set(leafRows);
  for (const row of rows) if (parentRows[row] !== NO_PARENT) rows.add(parentRows[row]);
  return Int32Array.from(rows).sort();
}

/** Returns positions in which each summary spans only its leaves outside `movableRows`. */
function computeFixedSpans(
  { network, startIndexes, endIndexes }: Positions,
  movableRows: Int32Array,
): { fixedStarts: Int32Array; fixedEnds: Int32Array } {
  const fixedStarts = startIndexes.slice();
  const fixedEnds = endIndexes.slice();
  for (const row of movableRows) {
    fixedStarts[row] = UNBOUNDED;
    fixedEnds[row] = -UNBOUNDED;
  }
  aggregateSummaries(network.outline, fixedStarts, Math.min);
  aggregateSummaries(network.outline, fixedEnds, Math.max);
  return { fixedStarts, fixedEnds };
}

/** Prepares a drag once. The result gives the positions that `dragTask` would commit. */
export function createDragPreview(
  input: ScheduleInput,
  taskId: string,
  mode: DragMode,
): DragPreview {
  const draggedRow = requireRow(input, taskId);
  const draggedLeaves = getSubtreeRows(input, taskId).filter((row) => !row.isSummary);
  const clampDrag = createDragClamp(input, draggedRow, mode);
  const positions = getPositions(input);
  const { network, startIndexes: initialStarts, endIndexes: initialEnds } = positions;
  const { outline } = network;
  const dragBounds = computeDragBounds(positions, draggedLeaves, mode);
  const successorRows = [...dragBounds.keys()].filter(
    (row) => dragBounds[row] !== -UNBOUNDED && outline.descendantCounts[row] === 0,
  );
  const movableRows = listWithAncestors(
    outline,
    successorRows.concat(draggedLeaves.map(({ rowIndex }) => rowIndex)),
  );
  const { fixedStarts, fixedEnds } = computeFixedSpans(positions, movableRows);

  return (requestedDays) => {
    const { deltaDays, blockingTaskId } = clampDrag(requestedDays);
    const startIndexes = fixedStarts.slice();
    const endIndexes = fixedEnds.slice();
    for (const row of successorRows) {
      const shiftDays = Math.max(dragBounds[row] + deltaDays - initialStarts[row], 0);
      startIndexes[row] = initialStarts[row] + shiftDays;
      endIndexes[row] = initialEnds[row] + shiftDays;
    }
    for (const { rowIndex, startIndex, endIndex } of draggedLeaves) {
      startIndexes[rowIndex] = mode === 'resizeEnd' ? startIndex : startIndex + deltaDays;
      endIndexes[rowIndex] = mode === 'resizeStart' ? endIndex : endIndex + deltaDays;
    }
    for (let index = movableRows.length - 1; index > 0; index--) {
      const row = movableRows[index];
      const parentRow = outline.parentRows[row];
      if (parentRow === NO_PARENT) continue;
      startIndexes[parentRow] = Math.min(startIndexes[parentRow], startIndexes[row]);
      endIndexes[parentRow] = Math.max(endIndexes[parentRow], endIndexes[row]);
    }

    const movedRows: MovedRow[] = [];
    for (const rowIndex of movableRows) {
      const startIndex = startIndexes[rowIndex];
      const endIndex = endIndexes[rowIndex];
      if (startIndex === initialStarts[rowIndex] && endIndex === initialEnds[rowIndex]) continue;
      movedRows.push({ taskId: outline.tasks[rowIndex].id, rowIndex, startIndex, endIndex });
    }
    return {
      deltaDays,
      blockingTaskId,
      startIndex: startIndexes[draggedRow.rowIndex],
      endIndex: endIndexes[draggedRow.rowIndex],
      movedRows,
    };
  };
}
