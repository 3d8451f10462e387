import { MAX_DATE, MIN_DATE } from '@Constants/limits';
import type { DateRange, IsoDate, IsoWeekday } from '@Types/dates';
import moment, { type Moment } from 'moment';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Parses `date` in UTC mode, where no clock change can shift the arithmetic. */
export function parseIsoDate(date: IsoDate): Moment {
  return moment.utc(date, ISO_DATE_FORMAT, true);
}

export function formatIsoDate(date: Moment): IsoDate {
  return date.format(ISO_DATE_FORMAT);
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalIsoDate(instant: Date): IsoDate {
  return formatIsoDate(moment(instant));
}

/** Returns noon of `date` in the device's time zone, for APIs that take a `Date`. */
export function toLocalNoon(date: IsoDate): Date {
  return moment(date, ISO_DATE_FORMAT).hour(12).toDate();
}

export function getToday(): IsoDate {
  return toLocalIsoDate(new Date());
}

export function isSupportedDate(date: string): boolean {
  return date >= MIN_DATE && date <= MAX_DATE && parseIsoDate(date).isValid();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(parseIsoDate(date).add(dayCount, 'days'));
}

/** Returns the calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return parseIsoDate(end).diff(parseIsoDate(start), 'days');
}

export function getWeekday(date: IsoDate): IsoWeekday {
  return parseIsoDate(date).isoWeekday();
}

export function listDates({ start, end }: DateRange): IsoDate[] {
  const dayCount = countDaysBetween(start, end) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}
