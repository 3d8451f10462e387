import { DEFAULT_WORK_WEEK } from '@Constants/fields';
import { MAX_DATE, MIN_DATE } from '@Constants/limits';
import { fromDayNumber, toDayNumber } from '@Scheduling/index';
import type { IsoDate, IsoWeekday } from '@Types/dates';

import { type Draft } from '../draft';
import { ImportError } from '../ImportError';
import { toSingleLine } from '../text';
import type { ImportedException } from '../types';
import { createOccurrenceTest } from './recurrence';
import { readDate, readFlag, readNumber, readText } from './values';
import { listChildren, listItems, type XmlElement } from './xmlElements';

/** A `WeekDay` with this `DayType` is an exception in the notation of Project 2003. */
const EXCEPTION_DAY_TYPE = 0;
const WEEKDAYS_BY_DAY_TYPE: readonly (IsoWeekday | undefined)[] = [undefined, 7, 1, 2, 3, 4, 5, 6];
const MAX_SCANNED_DAY_COUNT = 1_000_000;

/** Returns the project's calendar, preceded by the base calendar that it overrides, if any. */
function findCalendars(project: XmlElement): XmlElement[] {
  const calendars = listItems(project, 'Calendar');
  const findByUid = (uid: string | undefined): XmlElement | undefined =>
    calendars.find(({ values }) => values.get('UID') === uid);
  const calendar = findByUid(project.values.get('CalendarUID')) ?? calendars.at(0);
  if (!calendar) return [];
  const baseCalendar = findByUid(calendar.values.get('BaseCalendarUID'));
  return baseCalendar ? [baseCalendar, calendar] : [calendar];
}

function readWorkWeek(calendars: readonly XmlElement[]): IsoWeekday[] | undefined {
  const workWeek = new Set(DEFAULT_WORK_WEEK);
  for (const weekDay of calendars.flatMap((calendar) => listItems(calendar, 'WeekDay'))) {
    const weekday = WEEKDAYS_BY_DAY_TYPE[readNumber(weekDay, 'DayType') ?? EXCEPTION_DAY_TYPE];
    if (weekday === undefined) continue;
    if (readFlag(weekDay, 'DayWorking')) workWeek.add(weekday);
    else workWeek.delete(weekday);
  }
  return workWeek.size > 0 ? [...workWeek].sort() : undefined;
}

/** Later versions write each exception in both notations; only theirs has names and recurrence. */
function listExceptionElements(calendar: XmlElement): XmlElement[] {
  const exceptions = listItems(calendar, 'Exception');
  if (exceptions.length > 0) return exceptions;
  return listItems(calendar, 'WeekDay').filter(
    (weekDay) => readNumber(weekDay, 'DayType') === EXCEPTION_DAY_TYPE,
  );
}

function readExceptions(calendars: readonly XmlElement[], minDate: IsoDate): ImportedException[] {
  const exceptionsByDate = new Map<IsoDate, ImportedException>();
  let scannedDayCount = 0;
  for (const element of calendars.flatMap(listExceptionElements)) {
    const [period] = listChildren(element, 'TimePeriod');
    const start = period && readDate(period, 'FromDate');
    if (!start) continue;
    const startDay = toDayNumber(start);
    const firstDay = Math.max(startDay, toDayNumber(minDate));
    const endDay = toDayNumber(readDate(period, 'ToDate') ?? start);
    const lastDay = Math.min(endDay, toDayNumber(MAX_DATE));
    scannedDayCount += Math.max(lastDay - firstDay + 1, 0);
    if (scannedDayCount > MAX_SCANNED_DAY_COUNT) throw new ImportError('calendarTooLarge');

    const isOccurrence = createOccurrenceTest(element, start);
    const isWorking = readFlag(element, 'DayWorking');
    const reason = toSingleLine(readText(element, 'Name'));
    for (let day = firstDay; day <= lastDay; day++) {
      const date = fromDayNumber(day);
      if (isOccurrence(day - startDay)) exceptionsByDate.set(date, { date, isWorking, reason });
    }
  }
  return [...exceptionsByDate.values()];
}

/** Reads the project's calendar, without the exceptions of the years before `firstTaskDate`. */
export function readCalendar(
  project: XmlElement,
  firstTaskDate: IsoDate = MIN_DATE,
): Pick<Draft, 'workWeek' | 'exceptions'> {
  const calendars = findCalendars(project);
  return {
    workWeek: readWorkWeek(calendars),
    exceptions: readExceptions(calendars, `${firstTaskDate.slice(0, 4)}-01-01`),
  };
}
