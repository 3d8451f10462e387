import type { DateRange, IsoDate } from '@Types/dates';
import type { Calendar, ScheduleInput } from '@Types/schedule';

import { UNBOUNDED } from './graph';
import { getPositions, memoizeByInput } from './memoization';
import { buildNetwork } from './network';
import { aggregateSummaries, NO_PARENT } from './outline';
import { computePositions, getIndexOffset, type Positions } from './positions';
import { createProgressQuery } from './progress';
import type { WorkingCalendar } from './workingCalendar';

/** The dates shown for a row or a project, and its extent in working-day indexes. */
export interface Span extends DateRange {
  startIndex: number;
  /** Exclusive; equal to `startIndex` for a milestone. */
  endIndex: number;
}

export interface ScheduleRow extends Span {
  taskId: string;
  wbs: string;
  durationDays: number;
  /** 0 to 100. A summary's is not rounded. */
  progress: number;
  /** Working days. A summary has the smallest of its leaves. */
  totalFloat: number;
  isCritical: boolean;
  rowIndex: number;
  /** 0 at the top level. */
  depth: number;
  /** Null at the top level, which includes a task whose stored parent is missing or cyclic. */
  parentId: string | null;
  /** The subtree is this row and the next `descendantCount` rows. */
  descendantCount: number;
  isSummary: boolean;
  isMilestone: boolean;
  /** True for a milestone at the end of `start`. Its indexes are those of the next working day. */
  isEndOfDay: boolean;
}

export interface Schedule {
  /** In outline order. */
  rows: readonly ScheduleRow[];
  rowsByTaskId: ReadonlyMap<string, ScheduleRow>;
  /** Sorted. */
  ignoredDependencyIds: readonly string[];
  /** From the earliest start to the latest end; null without tasks. */
  span: Span | null;
  /** The duration-weighted mean progress of all leaves. */
  progress: number;
  calendar: Calendar;
  workingCalendar: WorkingCalendar;
}

function computeTotalFloats({ network, startIndexes, endIndexes }: Positions): Int32Array {
  const { outline, rowCount, graph, sortedNodes } = network;
  const projectEndIndex = endIndexes.reduce((max, index) => Math.max(max, index), endIndexes[0]);
  const latestIndexes = new Int32Array(rowCount * 2).fill(projectEndIndex);
  graph.runBackwardPass(sortedNodes, latestIndexes);
  const totalFloats = startIndexes.map((startIndex, row) => latestIndexes[row] - startIndex);
  aggregateSummaries(outline, totalFloats, Math.min);
  return totalFloats;
}

function extendDateRange(range: DateRange, start: IsoDate, end: IsoDate): void {
  if (start < range.start) range.start = start;
  if (end > range.end) range.end = end;
}

/** Sets each summary's dates from its children's, since a milestone has a date but no extent. */
function setSummaryDates(rows: ScheduleRow[], parentRows: Int32Array): void {
  const hasDates = new Uint8Array(rows.length);
  for (let row = rows.length - 1; row > 0; row--) {
    const parentRow = parentRows[row];
    if (parentRow === NO_PARENT) continue;
    const { start, end } = rows[row];
    if (hasDates[parentRow]) extendDateRange(rows[parentRow], start, end);
    else Object.assign(rows[parentRow], { start, end });
    hasDates[parentRow] = 1;
  }
}

function getProjectSpan(rows: readonly ScheduleRow[]): Span | null {
  if (rows.length === 0) return null;
  const { start, end, startIndex, endIndex } = rows[0];
  const span = { start, end, startIndex, endIndex };
  for (let index = 0; index < rows.length; index += rows[index].descendantCount + 1) {
    const row = rows[index];
    extendDateRange(span, row.start, row.end);
    span.startIndex = Math.min(span.startIndex, row.startIndex);
    span.endIndex = Math.max(span.endIndex, row.endIndex);
  }
  return span;
}

export function buildSchedule(calendar: Calendar, positions: Positions): Schedule {
  const { network, startIndexes, endIndexes } = positions;
  const { outline, rowCount, workingCalendar } = network;
  const { tasks, parentRows, depths, descendantCounts } = outline;
  const totalFloats = computeTotalFloats(positions);
  const getMeanProgress = createProgressQuery(outline);
  const rows: ScheduleRow[] = [];
  const rowsByTaskId = new Map<string, ScheduleRow>();
  const siblingCountsByDepth = [0];

  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const task = tasks[rowIndex];
    const depth = depths[rowIndex];
    const parent = depth > 0 ? rows[parentRows[rowIndex]] : null;
    const siblingNumber = ++siblingCountsByDepth[depth];
    siblingCountsByDepth[depth + 1] = 0;
    const descendantCount = descendantCounts[rowIndex];
    const isSummary = descendantCount > 0;
    const startIndex = startIndexes[rowIndex];
    const endIndex = endIndexes[rowIndex];
    const indexOffset = isSummary ? 0 : getIndexOffset(task);
    const start = workingCalendar.getDate(startIndex - indexOffset);
    const row: ScheduleRow = {
      taskId: task.id,
      wbs: parent ? `${parent.wbs}.${siblingNumber}` : `${siblingNumber}`,
      start,
      end: endIndex > startIndex ? workingCalendar.getDate(endIndex - 1) : start,
      durationDays: endIndex - startIndex,
      progress: isSummary
        ? getMeanProgress(rowIndex, rowIndex + descendantCount + 1)
        : (task.progress ?? 0),
      totalFloat: totalFloats[rowIndex],
      isCritical: totalFloats[rowIndex] === 0,
      startIndex,
      endIndex,
      rowIndex,
      depth,
      parentId: parent ? parent.taskId : null,
      descendantCount,
      isSummary,
      isMilestone: !isSummary && endIndex === startIndex,
      isEndOfDay: indexOffset === 1,
    };
    rows.push(row);
    rowsByTaskId.set(task.id, row);
  }
  setSummaryDates(rows, parentRows);

  return {
    rows,
    rowsByTaskId,
    ignoredDependencyIds: [...network.ignoreReasonsById.keys()].sort(),
    span: getProjectSpan(rows),
    progress: getMeanProgress(0, rowCount),
    calendar,
    workingCalendar,
  };
}

export function computeSchedule(input: ScheduleInput): Schedule {
  return buildSchedule(input.calendar, computePositions(buildNetwork(input)));
}

/** `computeSchedule`, memoized by the identity of `calendar`, `tasks` and `dependencies`. */
export const getSchedule = memoizeByInput((input) =>
  buildSchedule(input.calendar, getPositions(input)),
);

/** Runs the forward pass of `input` again, with `getMinStartIndex` in place of the stored starts. */
export function repositionLeaves(
  input: ScheduleInput,
  getMinStartIndex: (leaf: ScheduleRow) => number,
  fixedRows?: Uint8Array,
): Positions {
  const minStartIndexes = Int32Array.from(getSchedule(input).rows, (row) =>
    row.isSummary ? -UNBOUNDED : getMinStartIndex(row),
  );
  return computePositions(getPositions(input).network, minStartIndexes, fixedRows);
}
