import { PROGRESS_STEP } from '@Constants/limits';
import type { IsoDate } from '@Types/dates';

import { toDayNumber } from './dayNumbers';
import { getIndexOffset } from './positions';
import type { ScheduleRow } from './types';
import type { WorkingCalendar } from './workingCalendar';

/** Returns the start index of `leaf` that puts its remaining days, rounded up, at `dayIndex`. */
export function getResumedStartIndex(leaf: ScheduleRow, dayIndex: number): number {
  return dayIndex + getIndexOffset(leaf) - Math.floor((leaf.durationDays * leaf.progress) / 100);
}

/** Returns the first working-day index on which `row` trails its plan by over `PROGRESS_STEP`. */
export function getFirstLateIndex(row: ScheduleRow): number {
  const toleratedDays = Math.floor((row.durationDays * (row.progress + PROGRESS_STEP)) / 100);
  return row.startIndex - getIndexOffset(row) + toleratedDays + 1;
}

/** Today's work may or may not have been reported yet, so both count as on plan. */
export function getPace(row: ScheduleRow, todayIndex: number): 'behind' | 'onPlan' | 'ahead' {
  if (row.progress < 100 && todayIndex >= getFirstLateIndex(row)) return 'behind';
  const plannedDays = Math.max(todayIndex + 1 - row.startIndex, 0);
  return row.durationDays * (row.progress - PROGRESS_STEP) > plannedDays * 100 ? 'ahead' : 'onPlan';
}

/**
 * Returns the fractional day number at which the progress line crosses `row`: the middle of
 * `today` when on plan, and otherwise `doneDay`, where the done part of its bar is drawn to end.
 */
export function getProgressLineDay(
  row: ScheduleRow,
  doneDay: number,
  calendar: WorkingCalendar,
  today: IsoDate,
): number {
  const todayNumber = toDayNumber(today);
  switch (getPace(row, calendar.getIndex(today))) {
    case 'behind':
      return Math.min(doneDay, todayNumber);
    case 'onPlan':
      return todayNumber + 0.5;
    case 'ahead':
      return Math.max(doneDay, todayNumber + 1);
  }
}
