import type { IsoDate, IsoWeekday } from '@Types/dates';

import { addDays, getWeekday } from './dates';

/** Returns the first date of the week of `date`. `weekdays` are in the language's order. */
export function getWeekStart(date: IsoDate, weekdays: readonly IsoWeekday[]): IsoDate {
  return addDays(date, -weekdays.indexOf(getWeekday(date)));
}
