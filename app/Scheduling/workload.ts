import type { DateRange, IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import { groupBy } from '@Utils/collections';
import { normalizeText } from '@Utils/text';

import { fromDayNumber, toDayNumber } from './dayNumbers';
import { getSchedule, type ScheduleRow } from './schedule';
import type { WorkingCalendar } from './workingCalendar';

export const MAX_DAILY_HOURS = 8;

/** One assignment, placed on its project's calendar. */
export interface Booking {
  data: ProjectData;
  row: ScheduleRow;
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
    bookings.push({ data, row, calendar, assignmentId: id, personName, hoursPerDay });
  }
  return bookings;
}

/** Returns everyone who has hours in `projects`, sorted by name. */
export function listPeople(projects: readonly ProjectData[]): Person[] {
  // Grouping by spelling first normalizes each distinct name once.
  const bookingsByName = groupBy(projects.flatMap(listBookings), (booking) => booking.personName);
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...groupBy(bookingsByName, ([name]) => normalizeText(name))]
    .map(([key, spellings]) => ({
      key,
      name: spellings[0][0],
      bookings: spellings.flatMap(([, bookings]) => bookings),
    }))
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
  return bookings.filter(
    ({ row, calendar }) => row.start <= date && date <= row.end && calendar.isWorkingDay(date),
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

/** Returns a row for each person, those with hours on the sorted `dates` first. */
export function computeWorkload(
  people: readonly Person[],
  dates: readonly IsoDate[],
): WorkloadRow[] {
  const firstDate = dates[0];
  const lastDate = dates[dates.length - 1];
  const rows = people.map((person) => {
    const bookings = person.bookings.filter(
      ({ row }) => row.start <= lastDate && row.end >= firstDate,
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

/** Checks single dates only while the overlapping bookings add up to an overload. */
function findPersonOverload({ bookings }: Person, { start, end }: DateRange): IsoDate | null {
  const firstDay = toDayNumber(start);
  const pending = bookings
    .filter(({ row }) => row.end >= start && row.start <= end)
    .map((booking) => ({ booking, startDay: Math.max(toDayNumber(booking.row.start), firstDay) }))
    .sort((left, right) => left.startDay - right.startDay);

  let active: Booking[] = [];
  for (const [index, { booking, startDay }] of pending.entries()) {
    active.push(booking);
    const nextStartDay = pending[index + 1]?.startDay ?? toDayNumber(end) + 1;
    for (let day = startDay; day < nextStartDay; day++) {
      const date = fromDayNumber(day);
      active = active.filter(({ row }) => row.end >= date);
      if (!isOverload(sumHours(active))) break;
      if (isOverload(sumHours(listBookingsOn(active, date)))) return date;
    }
  }
  return null;
}

/** Returns the first date in `range` on which anyone has over `MAX_DAILY_HOURS`. */
export function findFirstOverload(people: readonly Person[], range: DateRange): IsoDate | null {
  let firstDate: IsoDate | null = null;
  for (const person of people) {
    const end: IsoDate = firstDate ?? range.end;
    firstDate = findPersonOverload(person, { start: range.start, end }) ?? firstDate;
  }
  return firstDate;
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
