import type { DateRange, IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import { groupBy } from '@Utils/collections';
import { normalizeText } from '@Utils/text';

import { fromDayNumber, toDayNumber } from './dayNumbers';
import { getSchedule } from './schedule';
import type { ScheduleRow } from './types';
import type { WorkingCalendar } from './workingCalendar';

const MAX_DAILY_HOURS = 8;

/** One assignment, placed on its project's calendar. */
export interface Booking {
  data: ProjectData;
  row: ScheduleRow;
  /** The day numbers of `row.start` and `row.end`, which compare faster than the dates. */
  startDay: number;
  endDay: number;
  calendar: WorkingCalendar;
  assignmentId: string;
  personName: string;
  hoursPerDay: number;
}

export interface Person {
  /** The normalized name, which identifies the person across projects. */
  key: string;
  name: string;
  bookings: readonly Booking[];
  /** Sorted. Every overload lies in one of them; a date in one can still be a project's day off. */
  overloadRanges: readonly DateRange[];
}

export interface WorkloadRow {
  person: Person;
  /** One entry for each requested date. */
  hours: number[];
  totalHours: number;
  isOverloaded: boolean;
}

function listBookings(data: ProjectData): Booking[] {
  const { rowsByTaskId, workingCalendar: calendar } = getSchedule(data);
  const bookings: Booking[] = [];
  for (const { id, taskId, personName, hoursPerDay } of data.assignments) {
    const row = rowsByTaskId.get(taskId);
    if (!row || row.isSummary || row.isMilestone || hoursPerDay === 0) continue;
    bookings.push({
      data,
      row,
      startDay: toDayNumber(row.start),
      endDay: toDayNumber(row.end),
      calendar,
      assignmentId: id,
      personName,
      hoursPerDay,
    });
  }
  return bookings;
}

/** Returns the ranges in which overlapping `bookings` add up to an overload, ignoring calendars. */
function findOverloadRanges(bookings: readonly Booking[]): DateRange[] {
  const deltasByDay = new Map<number, number>();
  for (const { startDay, endDay, hoursPerDay } of bookings) {
    deltasByDay.set(startDay, (deltasByDay.get(startDay) ?? 0) + hoursPerDay);
    deltasByDay.set(endDay + 1, (deltasByDay.get(endDay + 1) ?? 0) - hoursPerDay);
  }

  const days = Int32Array.from(deltasByDay.keys()).sort();
  const ranges: DateRange[] = [];
  let hours = 0;
  days.forEach((day, index) => {
    hours += deltasByDay.get(day) ?? 0;
    if (!isOverload(roundHours(hours))) return;
    ranges.push({ start: fromDayNumber(day), end: fromDayNumber(days[index + 1] - 1) });
  });
  return ranges;
}

/** Returns everyone who has hours in `projects`, sorted by name. */
export function listPeople(projects: readonly ProjectData[]): Person[] {
  // Grouping by spelling first normalizes each distinct name once.
  const bookingsByName = groupBy(projects.flatMap(listBookings), (booking) => booking.personName);
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...groupBy(bookingsByName, ([name]) => normalizeText(name))]
    .map(([key, spellings]) => {
      const [[name]] = spellings;
      const bookings = spellings.flatMap(([, spellingBookings]) => spellingBookings);
      return { key, name, bookings, overloadRanges: findOverloadRanges(bookings) };
    })
    .sort((left, right) => collator.compare(left.key, right.key));
}

/** Returns the dates of `period` on which at least one of `projects` works. */
export function listWorkingDates(projects: readonly ProjectData[], period: DateRange): IsoDate[] {
  const calendars = projects.map((data) => getSchedule(data).workingCalendar);
  const dates: IsoDate[] = [];
  for (let day = toDayNumber(period.start); day <= toDayNumber(period.end); day++) {
    const date = fromDayNumber(day);
    if (calendars.some((calendar) => calendar.isWorkingDay(date))) dates.push(date);
  }
  return dates;
}

export function listBookingsOn(bookings: readonly Booking[], date: IsoDate): Booking[] {
  const day = toDayNumber(date);
  return bookings.filter(
    ({ startDay, endDay, calendar }) =>
      startDay <= day && day <= endDay && calendar.isWorkingDay(date),
  );
}

/** Rounds to hundredths, so that a floating-point error cannot make 8 hours an overload. */
function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

export function sumHours(bookings: readonly Booking[]): number {
  return roundHours(bookings.reduce((sum, booking) => sum + booking.hoursPerDay, 0));
}

export function isOverload(hours: number): boolean {
  return hours > MAX_DAILY_HOURS;
}

/** Returns a row for each person, those with hours on `dates` first. */
export function computeWorkload(
  people: readonly Person[],
  dates: readonly IsoDate[],
): WorkloadRow[] {
  const days = dates.map(toDayNumber);
  const firstDay = Math.min(...days);
  const lastDay = Math.max(...days);
  const rows = people.map((person) => {
    const bookings = person.bookings.filter(
      ({ startDay, endDay }) => startDay <= lastDay && endDay >= firstDay,
    );
    const hours = dates.map((date) => sumHours(listBookingsOn(bookings, date)));
    const totalHours = roundHours(hours.reduce((sum, value) => sum + value, 0));
    return { person, hours, totalHours, isOverloaded: hours.some(isOverload) };
  });
  return [
    ...rows.filter((row) => row.totalHours > 0),
    ...rows.filter((row) => row.totalHours === 0),
  ];
}

function findPersonOverload(
  { bookings, overloadRanges }: Person,
  fromDate: IsoDate,
): IsoDate | null {
  for (const { start, end } of overloadRanges) {
    const firstDay = toDayNumber(start > fromDate ? start : fromDate);
    for (let day = firstDay; day <= toDayNumber(end); day++) {
      const date = fromDayNumber(day);
      if (isOverload(sumHours(listBookingsOn(bookings, date)))) return date;
    }
  }
  return null;
}

/** Returns the first date from `fromDate` on which anyone has over `MAX_DAILY_HOURS`. */
export function findFirstOverload(people: readonly Person[], fromDate: IsoDate): IsoDate | null {
  const dates = people.flatMap((person) => findPersonOverload(person, fromDate) ?? []);
  return dates.sort().at(0) ?? null;
}

/** Returns the first booked date after `date` or, when all work ends by then, the last one. */
export function findNearestBookedDate(people: readonly Person[], date: IsoDate): IsoDate | null {
  const nextDate = fromDayNumber(toDayNumber(date) + 1);
  const bookedDates = people
    .flatMap((person) => person.bookings)
    .map(({ row, calendar }) => {
      if (row.end <= date) return row.end;
      return row.start > date ? row.start : calendar.addWorkingDays(nextDate, 0);
    });
  const sortedDates = [...new Set(bookedDates)].sort();
  return sortedDates.find((bookedDate) => bookedDate > date) ?? sortedDates.at(-1) ?? null;
}
