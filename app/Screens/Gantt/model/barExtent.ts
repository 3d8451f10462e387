import {
  fromDayNumber,
  type MovedRow,
  type ScheduleRow,
  toDayNumber,
  type WorkingCalendar,
} from '@Scheduling/index';
import type { DateRange } from '@Types/dates';

import { MILESTONE_RADIUS, MIN_BAR_WIDTH } from './metrics';
import { type DayExtent, getDayX, type TimeScale } from './timeScale';

export interface BarBox {
  left: number;
  width: number;
}

export function toDayExtent({ start, end }: DateRange): DayExtent {
  return { startDay: toDayNumber(start), endDay: toDayNumber(end) + 1 };
}

/** Returns the extent of `row` on its own dates, or on `dates` during a drag. */
export function getRowExtent(row: ScheduleRow, dates: DateRange = row): DayExtent {
  const extent = toDayExtent(dates);
  if (!row.isMilestone) return extent;
  const day = row.isEndOfDay ? extent.endDay : extent.startDay;
  return { startDay: day, endDay: day };
}

export function getMovedDates(
  row: ScheduleRow,
  { startIndex, endIndex }: Pick<MovedRow, 'startIndex' | 'endIndex'>,
  calendar: WorkingCalendar,
): DateRange {
  const start = calendar.getDate(row.isEndOfDay ? startIndex - 1 : startIndex);
  return { start, end: endIndex > startIndex ? calendar.getDate(endIndex - 1) : start };
}

/** Converts a move of the bar edge at `edgeDay` by `dayOffset` calendar days to working days. */
export function toWorkingDayOffset(
  edgeDay: number,
  dayOffset: number,
  calendar: WorkingCalendar,
): number {
  const getIndex = (day: number): number => calendar.getIndex(fromDayNumber(day));
  return getIndex(edgeDay + dayOffset) - getIndex(edgeDay);
}

export function getBarBox(scale: TimeScale, { startDay, endDay }: DayExtent): BarBox {
  const left = getDayX(scale, startDay);
  if (startDay === endDay) return { left: left - MILESTONE_RADIUS, width: MILESTONE_RADIUS * 2 };
  return { left, width: Math.max(getDayX(scale, endDay) - left, MIN_BAR_WIDTH) };
}
