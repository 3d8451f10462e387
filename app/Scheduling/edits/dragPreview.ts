import type { ScheduleInput } from '@Types/schedule';

import { UNBOUNDED } from '../graph';
import { getPositions } from '../memoization';
import { aggregateSummaries } from '../outline';
import type { Positions } from '../positions';
import type { ScheduleRow } from '../schedule';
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
  const { outline, rowCount } = network;
  const dragBounds = computeDragBounds(positions, draggedLeaves, mode);
  const successorRows = [...dragBounds.keys()].filter(
    (row) => dragBounds[row] !== -UNBOUNDED && outline.descendantCounts[row] === 0,
  );

  return (requestedDays) => {
    const { deltaDays, blockingTaskId } = clampDrag(requestedDays);
    const startIndexes = initialStarts.slice();
    const endIndexes = initialEnds.slice();
    for (const row of successorRows) {
      const shiftDays = dragBounds[row] + deltaDays - startIndexes[row];
      if (shiftDays <= 0) continue;
      startIndexes[row] += shiftDays;
      endIndexes[row] += shiftDays;
    }
    for (const { rowIndex, startIndex, endIndex } of draggedLeaves) {
      if (mode !== 'resizeEnd') startIndexes[rowIndex] = startIndex + deltaDays;
      if (mode !== 'resizeStart') endIndexes[rowIndex] = endIndex + deltaDays;
    }
    aggregateSummaries(outline, startIndexes, Math.min);
    aggregateSummaries(outline, endIndexes, Math.max);

    const movedRows: MovedRow[] = [];
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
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
