import type { DateRange } from '@Types/dates';

import { toDayNumber } from './dayNumbers';
import type { ScheduleRow } from './types';

/** A range of day numbers. `endDay` is exclusive, and equals `startDay` for a milestone. */
export interface DayExtent {
  startDay: number;
  endDay: number;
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
