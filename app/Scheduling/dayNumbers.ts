import type { IsoDate } from '@Types/dates';
import { parseIsoDate } from '@Utils/dates';
import moment, { type Moment } from 'moment';

/** Day number 0. It is a Monday, so a day number modulo 7 is the offset from Monday. */
const EPOCH = parseIsoDate('1990-01-01');

const dayNumbersByDate = new Map<IsoDate, number>();
const datesByDayNumber = new Map<number, IsoDate>();

/** Caches every date in the month of `date`, because one moment call costs more than 31 entries. */
function cacheMonth(date: Moment): void {
  const firstDayNumber = date.diff(EPOCH, 'days') - date.date() + 1;
  const prefix = date.format('YYYY-MM-');
  const dayCount = date.daysInMonth();
  for (let offset = 0; offset < dayCount; offset++) {
    const isoDate = prefix + String(offset + 1).padStart(2, '0');
    dayNumbersByDate.set(isoDate, firstDayNumber + offset);
    datesByDayNumber.set(firstDayNumber + offset, isoDate);
  }
}

/** Returns the calendar days from 1990-01-01 to `date`. */
export function toDayNumber(date: IsoDate): number {
  const cachedDayNumber = dayNumbersByDate.get(date);
  if (cachedDayNumber !== undefined) return cachedDayNumber;
  cacheMonth(moment.utc(Date.parse(date)));
  const dayNumber = dayNumbersByDate.get(date);
  if (dayNumber === undefined) throw new RangeError(`date "${date}" is not a YYYY-MM-DD date`);
  return dayNumber;
}

export function fromDayNumber(dayNumber: number): IsoDate {
  if (!datesByDayNumber.has(dayNumber)) cacheMonth(EPOCH.clone().add(dayNumber, 'days'));
  const date = datesByDayNumber.get(dayNumber);
  if (date === undefined) throw new RangeError(`dayNumber ${dayNumber} has no calendar date`);
  return date;
}
