import type { DateRange, IsoDate, IsoWeekday } from '@Types/dates';
import { EditError } from '@Types/EditError';
import type { CalendarException } from '@Types/records';
import type { Calendar } from '@Types/schedule';

import { fromDayNumber, toDayNumber } from './dayNumbers';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MAX_CACHED_CALENDAR_COUNT = 100;

function countValuesBelow(sortedValues: readonly number[], limit: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle] < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

function toSortedDayNumbers(dates: readonly IsoDate[]): number[] {
  return [...new Set(dates)].sort().map(toDayNumber);
}

/**
 * Converts between dates and working-day indexes. Consecutive working days have consecutive
 * indexes, so an index is meaningful only with the calendar that produced it.
 */
export class WorkingCalendar {
  /** The work week as sorted offsets from Monday. */
  private readonly weekdayOffsets: number[];
  /** The day numbers that exceptions add to, and remove from, the work week. */
  private readonly addedDays: number[];
  private readonly removedDays: number[];
  private readonly indexesByDate = new Map<IsoDate, number>();
  private readonly datesByIndex = new Map<number, IsoDate>();

  constructor({ workWeek, holidays, extraWorkingDates }: Calendar) {
    this.weekdayOffsets = WEEKDAYS.filter((day) => workWeek.includes(day)).map((day) => day - 1);
    if (this.weekdayOffsets.length === 0) {
      throw new EditError('emptyWorkWeek', 'workWeek must contain a weekday from 1 to 7');
    }
    const isInWorkWeek = (dayNumber: number): boolean =>
      this.countWorkWeekDaysBefore(dayNumber + 1) > this.countWorkWeekDaysBefore(dayNumber);
    const extraDates = new Set(extraWorkingDates);
    this.addedDays = toSortedDayNumbers(extraWorkingDates).filter((day) => !isInWorkWeek(day));
    this.removedDays = toSortedDayNumbers(holidays).filter(
      (day) => isInWorkWeek(day) && !extraDates.has(fromDayNumber(day)),
    );
  }

  isWorkingDay(date: IsoDate): boolean {
    return this.getDate(this.getIndex(date)) === date;
  }

  /** Returns the index of `date`, or of the next working day when `date` is a day off. */
  getIndex(date: IsoDate): number {
    let index = this.indexesByDate.get(date);
    if (index === undefined) {
      index = this.countWorkingDaysBefore(toDayNumber(date));
      this.indexesByDate.set(date, index);
    }
    return index;
  }

  /** Returns the index of the first working day after `date`. */
  getIndexAfter(date: IsoDate): number {
    return this.getIndex(date) + (this.isWorkingDay(date) ? 1 : 0);
  }

  getDate(index: number): IsoDate {
    let date = this.datesByIndex.get(index);
    if (date === undefined) {
      date = fromDayNumber(this.findDayNumber(index));
      this.datesByIndex.set(index, date);
    }
    return date;
  }

  /** Counts from the next working day when `date` is a day off. `dayCount` may be negative. */
  addWorkingDays(date: IsoDate, dayCount: number): IsoDate {
    return this.getDate(this.getIndex(date) + dayCount);
  }

  /** Returns the last working day of a task. A milestone ends on the day it starts. */
  getEndDate(start: IsoDate, durationDays: number): IsoDate {
    return this.addWorkingDays(start, Math.max(durationDays - 1, 0));
  }

  /** Includes both ends; 0 when `end` is before `start`. */
  countWorkingDays({ start, end }: DateRange): number {
    return Math.max(this.getIndexAfter(end) - this.getIndex(start), 0);
  }

  private countWorkWeekDaysBefore(dayNumber: number): number {
    const weekCount = Math.floor(dayNumber / 7);
    const partialWeekDayCount = countValuesBelow(this.weekdayOffsets, dayNumber - weekCount * 7);
    return weekCount * this.weekdayOffsets.length + partialWeekDayCount;
  }

  private countWorkingDaysBefore(dayNumber: number): number {
    return (
      this.countWorkWeekDaysBefore(dayNumber) +
      countValuesBelow(this.addedDays, dayNumber) -
      countValuesBelow(this.removedDays, dayNumber)
    );
  }

  /** Bisects the weeks into which the exceptions can have shifted `index`. */
  private findDayNumber(index: number): number {
    const daysPerWeek = this.weekdayOffsets.length;
    let low = Math.floor((index - this.addedDays.length) / daysPerWeek) * 7;
    let high = Math.floor((index + this.removedDays.length) / daysPerWeek) * 7 + 6;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.countWorkingDaysBefore(middle + 1) > index) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}

const calendarsByKey = new Map<string, WorkingCalendar>();

/** Returns one instance for equal calendars, so that they share its cached conversions. */
export function getWorkingCalendar(calendar: Calendar): WorkingCalendar {
  const key = JSON.stringify([calendar.workWeek, calendar.holidays, calendar.extraWorkingDates]);
  let workingCalendar = calendarsByKey.get(key);
  if (!workingCalendar) {
    if (calendarsByKey.size >= MAX_CACHED_CALENDAR_COUNT) calendarsByKey.clear();
    workingCalendar = new WorkingCalendar(calendar);
    calendarsByKey.set(key, workingCalendar);
  }
  return workingCalendar;
}

export function buildCalendar(
  workWeek: readonly IsoWeekday[],
  calendarExceptions: readonly CalendarException[],
): Calendar {
  const listExceptionDates = (isWorking: boolean): IsoDate[] =>
    calendarExceptions
      .filter((exception) => !exception.deleted && exception.isWorking === isWorking)
      .map((exception) => exception.date)
      .sort();
  return {
    workWeek,
    holidays: listExceptionDates(false),
    extraWorkingDates: listExceptionDates(true),
  };
}
