import type { IsoDate } from '@Types/dates';
import type { ScheduleTask } from '@Types/schedule';

import { UNBOUNDED } from './graph';
import type { DependencyEdge, Network } from './network';
import { aggregateSummaries } from './outline';

/** The result of the forward pass, in working-day indexes by row. */
export interface Positions {
  network: Network;
  startIndexes: Int32Array;
  /** Exclusive. */
  endIndexes: Int32Array;
  /** The earliest start that predecessors allow; `-UNBOUNDED` for a row without any. */
  earliestStartIndexes: Int32Array;
}

/** Returns 1 for an end-of-day milestone, whose index is that of the next working day; else 0. */
export function getIndexOffset(task: Pick<ScheduleTask, 'isEndOfDay' | 'durationDays'>): number {
  return task.isEndOfDay && task.durationDays === 0 ? 1 : 0;
}

export function toStartIndex(network: Network, row: number, start: IsoDate): number {
  return network.workingCalendar.getIndex(start) + getIndexOffset(network.outline.tasks[row]);
}

export function toStartDate(network: Network, row: number, startIndex: number): IsoDate {
  return network.workingCalendar.getDate(startIndex - getIndexOffset(network.outline.tasks[row]));
}

/** Returns each leaf's index for the later of `start` and `propagatedStart`. */
export function getStoredStartIndexes(network: Network): Int32Array {
  const { tasks, descendantCounts } = network.outline;
  const startIndexes = new Int32Array(tasks.length).fill(-UNBOUNDED);
  for (let row = 0; row < tasks.length; row++) {
    if (descendantCounts[row] > 0) continue;
    const { start, propagatedStart } = tasks[row];
    const storedStart = propagatedStart && propagatedStart > start ? propagatedStart : start;
    startIndexes[row] = toStartIndex(network, row, storedStart);
  }
  return startIndexes;
}

/** Returns the earliest start that `edge` allows its successor. */
export function getEdgeBound(
  { network, startIndexes, endIndexes }: Positions,
  { source, fromRow, weight }: DependencyEdge,
): number {
  return (source < network.rowCount ? startIndexes[fromRow] : endIndexes[fromRow]) + weight;
}

/** Returns the working days of the earliest start and the latest end; an empty range without tasks. */
export function getDayIndexRange({ network, startIndexes, endIndexes }: Positions): {
  firstDayIndex: number;
  lastDayIndex: number;
} {
  const { tasks, descendantCounts } = network.outline;
  let firstDayIndex = UNBOUNDED;
  let lastDayIndex = -UNBOUNDED;
  for (let row = 0; row < tasks.length; row++) {
    if (descendantCounts[row] > 0) continue;
    const startDayIndex = startIndexes[row] - getIndexOffset(tasks[row]);
    const endDayIndex = endIndexes[row] > startIndexes[row] ? endIndexes[row] - 1 : startDayIndex;
    if (startDayIndex < firstDayIndex) firstDayIndex = startDayIndex;
    if (endDayIndex > lastDayIndex) lastDayIndex = endDayIndex;
  }
  return { firstDayIndex, lastDayIndex };
}

/**
 * Starts each leaf at its entry in `minStartIndexes`, or later where a predecessor requires it.
 * No predecessor moves a row that is 1 in `fixedRows`.
 */
export function computePositions(
  network: Network,
  minStartIndexes: Int32Array = getStoredStartIndexes(network),
  fixedRows?: Uint8Array,
): Positions {
  const { outline, rowCount, graph, sortedNodes } = network;
  const nodeValues = new Int32Array(rowCount * 2).fill(-UNBOUNDED);
  nodeValues.set(minStartIndexes);
  const earliestStartIndexes = graph
    .runForwardPass(sortedNodes, nodeValues, fixedRows)
    .subarray(0, rowCount);
  const startIndexes = nodeValues.subarray(0, rowCount);
  aggregateSummaries(outline, startIndexes, Math.min);
  return { network, startIndexes, endIndexes: nodeValues.subarray(rowCount), earliestStartIndexes };
}
