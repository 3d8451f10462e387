import type { IsoDate } from '@Types/dates';

import type { Schedule, ScheduleRow } from './types';
import { getWorkingCalendar } from './workingCalendar';

/** Keeps floating-point error from rounding an exact half towards zero. */
const ROUNDING_TOLERANCE = 1e-9;

export interface ProjectStatus {
  plannedPercent: number;
  actualPercent: number;
  /** Working days behind an even pace; negative when ahead. */
  delayDays: number;
}

type StatusInput = Pick<Schedule, 'calendar' | 'span' | 'progress'>;

/** What a project list needs from a schedule. It is JSON-serializable and valid on any day. */
export interface ScheduleSummary extends StatusInput {
  /** All rows, summaries included. */
  taskCount: number;
  unfinishedCountsByEnd: Record<IsoDate, number>;
}

function roundHalfAwayFromZero(value: number): number {
  const magnitude = Math.round(Math.abs(value) + ROUNDING_TOLERANCE);
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Takes a `Schedule` or a `ScheduleSummary`. Only `delayDays` is rounded. */
export function computeProjectStatus(
  { calendar, span, progress }: StatusInput,
  today: IsoDate,
): ProjectStatus {
  if (!span) return { plannedPercent: 0, actualPercent: 0, delayDays: 0 };
  const totalDays = span.endIndex - span.startIndex;
  if (totalDays === 0) {
    return { plannedPercent: today > span.end ? 100 : 0, actualPercent: progress, delayDays: 0 };
  }
  const todayIndex = getWorkingCalendar(calendar).getIndex(today);
  const elapsedDays = Math.min(Math.max(todayIndex - span.startIndex, 0), totalDays);
  return {
    plannedPercent: (elapsedDays * 100) / totalDays,
    actualPercent: progress,
    delayDays: roundHalfAwayFromZero(elapsedDays - (progress * totalDays) / 100),
  };
}

export function isUnfinishedLeaf(row: ScheduleRow): boolean {
  return !row.isSummary && row.progress < 100;
}

/** Tests whether `row` is a leaf whose dates include `date`, which may be a day off. */
export function isActiveOn(row: ScheduleRow, date: IsoDate): boolean {
  return !row.isSummary && row.start <= date && date <= row.end;
}

/** Tests whether `row` is an unfinished leaf that ended before `date`. */
export function isOverdueOn(row: ScheduleRow, date: IsoDate): boolean {
  return isUnfinishedLeaf(row) && row.end < date;
}

export function summarizeSchedule({ calendar, span, progress, rows }: Schedule): ScheduleSummary {
  const unfinishedCountsByEnd: Record<IsoDate, number> = {};
  for (const { end } of rows.filter(isUnfinishedLeaf)) {
    unfinishedCountsByEnd[end] = (unfinishedCountsByEnd[end] ?? 0) + 1;
  }
  return { calendar, span, progress, taskCount: rows.length, unfinishedCountsByEnd };
}

export function countOverdueTasks(summary: ScheduleSummary, today: IsoDate): number {
  return Object.entries(summary.unfinishedCountsByEnd).reduce(
    (total, [end, count]) => (end < today ? total + count : total),
    0,
  );
}
