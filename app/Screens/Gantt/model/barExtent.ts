import {
  type DayExtent,
  fromDayNumber,
  type MovedRow,
  type ScheduleRow,
  type WorkingCalendar,
} from '@Scheduling/index';
import type { DateRange } from '@Types/dates';
import type { BarBox } from '@Utils/dependencyPath';

import { MILESTONE_RADIUS, MIN_BAR_WIDTH } from './metrics';
import { getDayX, type TimeScale } from './timeScale';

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
