import type { IsoDate } from '@Types/dates';
import type { Calendar } from '@Types/schedule';

import type { ScheduleRow } from './types';
import { getWorkingCalendar } from './workingCalendar';

/** Returns why `row` starts after `requestedStart`. */
export function getLaterStartCause(
  row: ScheduleRow,
  requestedStart: IsoDate,
  calendar: Calendar,
): 'predecessors' | 'dayOff' {
  const firstWorkingDay = getWorkingCalendar(calendar).addWorkingDays(requestedStart, 0);
  return row.start > firstWorkingDay ? 'predecessors' : 'dayOff';
}
