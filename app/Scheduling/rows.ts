import { UNBOUNDED } from './graph';
import { LeafTotals } from './leafTotals';
import { getIndexOffset, type Positions } from './positions';
import type { ScheduleRow } from './types';

/** Returns, by row, the latest start that does not delay the latest end of any task. */
function computeLatestStartIndexes({ network, endIndexes }: Positions): Int32Array {
  const { rowCount, graph, sortedNodes } = network;
  let projectEndIndex = -UNBOUNDED;
  for (let row = 0; row < rowCount; row++) {
    if (endIndexes[row] > projectEndIndex) projectEndIndex = endIndexes[row];
  }
  const latestIndexes = new Int32Array(rowCount * 2).fill(projectEndIndex);
  graph.runBackwardPass(sortedNodes, latestIndexes);
  return latestIndexes;
}

/**
 * Returns the rows from `firstRow` to `lastRow`, which must be whole sibling subtrees, and the
 * totals of their leaves.
 */
export function buildRows(
  positions: Positions,
  firstRow: number,
  lastRow: number,
): { rows: ScheduleRow[]; totals: LeafTotals } {
  const { network, startIndexes, endIndexes } = positions;
  const { outline, workingCalendar } = network;
  const { tasks, wbsCodes, parentRows, depths, descendantCounts } = outline;
  const latestStartIndexes = computeLatestStartIndexes(positions);
  const rows: ScheduleRow[] = [];
  // The rows are visited last to first, so a summary finds its totals complete in the last entry.
  const totalsByDepth: LeafTotals[] = [];

  for (let rowIndex = lastRow; rowIndex >= firstRow; rowIndex--) {
    const task = tasks[rowIndex];
    const depth = depths[rowIndex];
    const descendantCount = descendantCounts[rowIndex];
    const startIndex = startIndexes[rowIndex];
    const endIndex = endIndexes[rowIndex];
    let firstDayIndex = startIndex - getIndexOffset(task);
    let lastDayIndex = endIndex > startIndex ? endIndex - 1 : firstDayIndex;
    let totalFloat = latestStartIndexes[rowIndex] - startIndex;
    const summaryTotals = descendantCount > 0 ? totalsByDepth.pop() : undefined;
    if (summaryTotals) ({ firstDayIndex, lastDayIndex, totalFloat } = summaryTotals);

    const row: ScheduleRow = {
      taskId: task.id,
      wbs: wbsCodes[rowIndex],
      start: workingCalendar.getDate(firstDayIndex),
      end: workingCalendar.getDate(lastDayIndex),
      durationDays: endIndex - startIndex,
      progress: summaryTotals ? summaryTotals.getMeanProgress() : (task.progress ?? 0),
      totalFloat,
      isCritical: totalFloat === 0,
      startIndex,
      endIndex,
      rowIndex,
      depth,
      parentId: depth > 0 ? tasks[parentRows[rowIndex]].id : null,
      descendantCount,
      isSummary: descendantCount > 0,
      isMilestone: !summaryTotals && endIndex === startIndex,
      isEndOfDay: !summaryTotals && firstDayIndex < startIndex,
    };
    rows.push(row);

    const totals = (totalsByDepth[depth] ??= new LeafTotals());
    if (summaryTotals) totals.addTotals(summaryTotals);
    else totals.addLeaf(row, firstDayIndex, lastDayIndex);
  }
  return { rows: rows.reverse(), totals: totalsByDepth.pop() ?? new LeafTotals() };
}

/** Builds one row, and no other outside its subtree. */
export function buildRow(positions: Positions, row: number): ScheduleRow {
  return buildRows(positions, row, row + positions.network.outline.descendantCounts[row]).rows[0];
}
