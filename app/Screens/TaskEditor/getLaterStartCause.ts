import { getWorkingCalendar, type Schedule, type ScheduleRow } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';

/** Returns why `row` starts after `requestedStart`. */
export function getLaterStartCause(
  row: ScheduleRow,
  requestedStart: IsoDate,
  calendar: Schedule['calendar'],
): 'predecessors' | 'dayOff' {
  const firstWorkingDay = getWorkingCalendar(calendar).addWorkingDays(requestedStart, 0);
  return row.start > firstWorkingDay ? 'predecessors' : 'dayOff';
}
