import type { IsoDate } from '@Types/dates';
import type { ScheduleInput } from '@Types/schedule';

import { getPace, getResumedStartIndex } from './pace';
import { getIndexOffset, type Positions } from './positions';
import { buildSchedule, getSchedule, repositionLeaves } from './schedule';
import { isUnfinishedLeaf } from './status';
import type { ScheduleRow } from './types';

export interface Forecast {
  /** The end of the last unfinished leaf; null when there is none. */
  finish: IsoDate | null;
  /** True when any task ends later than it is scheduled to. */
  hasLateWork: boolean;
  /** The schedule's rows on their forecast dates. Each leaf keeps its duration. */
  rows: readonly ScheduleRow[];
  positions: Positions;
}

/** Returns 1 for each leaf with progress, by row. */
export function markStartedLeaves(rows: readonly ScheduleRow[]): Uint8Array {
  const startedRows = new Uint8Array(rows.length);
  for (const { rowIndex, isSummary, progress } of rows) {
    if (!isSummary && progress > 0) startedRows[rowIndex] = 1;
  }
  return startedRows;
}

/** Returns the unfinished leaf that ends last; of several, the last in outline order. */
export function findLastUnfinishedLeaf(rows: readonly ScheduleRow[]): ScheduleRow | null {
  let lastLeaf: ScheduleRow | null = null;
  for (const row of rows) {
    if (!isUnfinishedLeaf(row)) continue;
    if (!lastLeaf || (row.end >= lastLeaf.end && row.endIndex >= lastLeaf.endIndex)) lastLeaf = row;
  }
  return lastLeaf;
}

/** Returns the start that puts the remaining days of `leaf` at today, or at its start if later. */
function getForecastStartIndex(leaf: ScheduleRow, todayIndex: number): number {
  if (leaf.progress === 100 || getPace(leaf, todayIndex) === 'onPlan') return leaf.startIndex;
  return getResumedStartIndex(leaf, Math.max(todayIndex, leaf.startIndex - getIndexOffset(leaf)));
}

/** Lays out the remaining work from `today`. No dependency moves a task that has started. */
export function computeForecastPositions(input: ScheduleInput, today: IsoDate): Positions {
  const { rows, workingCalendar } = getSchedule(input);
  const todayIndex = workingCalendar.getIndex(today);
  return repositionLeaves(
    input,
    (leaf) => getForecastStartIndex(leaf, todayIndex),
    markStartedLeaves(rows),
  );
}

export function computeForecast(input: ScheduleInput, today: IsoDate): Forecast {
  const schedule = getSchedule(input);
  const positions = computeForecastPositions(input, today);
  const { rows } = buildSchedule(input.calendar, positions);
  const hasLateWork = rows.some((row) => row.endIndex > schedule.rows[row.rowIndex].endIndex);
  return { finish: findLastUnfinishedLeaf(rows)?.end ?? null, hasLateWork, rows, positions };
}
