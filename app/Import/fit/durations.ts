import { MAX_DATE } from '@Constants/limits';
import { toDayNumber, type WorkingCalendar } from '@Scheduling/index';

import { createWarning, type DraftTask } from '../draft';
import { ImportError } from '../ImportError';
import type { TimeSpan } from '../timeSpan';
import type { ImportWarning, RowReference } from '../types';

/** What every step of fitting reads, and the list to which it adds its adjustments. */
export interface FitContext {
  workingCalendar: WorkingCalendar;
  daysPerWeek: number;
  warnings: ImportWarning[];
}

const MAX_DAY_COUNT = toDayNumber(MAX_DATE);

/** Returns `span` in working days, to two decimals. A percentage is a share of `baseDays`. */
export function toWorkingDays(
  { amount, unit }: TimeSpan,
  { rowNumber, name }: RowReference,
  { daysPerWeek }: FitContext,
  baseDays = 0,
): number {
  const daysPerUnit = {
    workingDays: 1,
    calendarDays: daysPerWeek / 7,
    weeks: daysPerWeek,
    percent: baseDays / 100,
  };
  const days = Math.round(amount * daysPerUnit[unit] * 100) / 100;
  if (Math.abs(days) > MAX_DAY_COUNT) {
    throw new ImportError('dateOutOfRange', { rowNumber, value: name });
  }
  return days;
}

/** Checks the order of a leaf's dates, and gives a milestone a single date. */
export function normalizeLeafDates(task: DraftTask, warnings: ImportWarning[]): DraftTask {
  const { rowNumber, start, end, duration } = task;
  if (!start || !end || start === end) return task;
  if (duration?.amount === 0) {
    warnings.push(createWarning(task, { code: 'milestoneEndIgnored', date: start }));
    return { ...task, end: start };
  }
  if (end < start)
    throw new ImportError('endBeforeStart', { rowNumber, value: `${start} – ${end}` });
  return task;
}

/** Returns the working days between a leaf's dates; without both, its stated duration or 1. */
export function fitDuration(task: DraftTask, context: FitContext): number {
  const { start, end, duration } = task;
  if (duration?.amount === 0) return 0;
  const statedDays = duration && toWorkingDays(duration, task, context);
  const days =
    start && end
      ? context.workingCalendar.countWorkingDays({ start, end })
      : Math.ceil(statedDays || 1);
  if (statedDays !== null && statedDays !== days) {
    context.warnings.push(createWarning(task, { code: 'durationChanged', statedDays, days }));
  }
  return days;
}
