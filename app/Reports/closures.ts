import type { DateRange } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { CalendarException } from '@Types/records';
import { getWeekday } from '@Utils/dates';

/** Returns the holidays and rain days in `range` that fall on a day of the work week. */
export function listClosures(
  { calendar, calendarExceptions }: ProjectData,
  { start, end }: DateRange,
): CalendarException[] {
  return calendarExceptions.filter(
    ({ date, isWorking }) =>
      !isWorking && date >= start && date <= end && calendar.workWeek.includes(getWeekday(date)),
  );
}
