import { DEFAULT_WORK_WEEK } from '@Constants/fields';
import { getWorkingCalendar } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { Calendar } from '@Types/schedule';

import { createWarning, type Draft, type DraftTask } from '../draft';
import type { ImportedException, ImportedSchedule, ImportOptions, ImportWarning } from '../types';

function addExceptions(calendar: Calendar, exceptions: readonly ImportedException[]): Calendar {
  const exceptionDates = new Set(exceptions.map(({ date }) => date));
  const mergeDates = (dates: readonly IsoDate[], isWorking: boolean): IsoDate[] =>
    [
      ...dates.filter((date) => !exceptionDates.has(date)),
      ...exceptions
        .filter((exception) => exception.isWorking === isWorking)
        .map(({ date }) => date),
    ].sort();
  return {
    workWeek: calendar.workWeek,
    holidays: mergeDates(calendar.holidays, false),
    extraWorkingDates: mergeDates(calendar.extraWorkingDates, true),
  };
}

/** Chooses the calendar, and makes each day off on which a leaf starts or ends a working date. */
export function fitCalendar(
  draft: Draft,
  leaves: readonly DraftTask[],
  options: ImportOptions,
  warnings: ImportWarning[],
): Pick<ImportedSchedule, 'calendar' | 'calendarExceptions'> {
  const workWeek = options.workWeek ?? draft.workWeek ?? DEFAULT_WORK_WEEK;
  const baseCalendar = options.calendar ?? { workWeek, holidays: [], extraWorkingDates: [] };
  const baseWorkingCalendar = getWorkingCalendar(baseCalendar);
  // MS Project also lists a working day with special hours as an exception.
  const fileExceptions = (options.calendar ? [] : (draft.exceptions ?? [])).filter(
    ({ date, isWorking }) => !isWorking || !baseWorkingCalendar.isWorkingDay(date),
  );
  const workingCalendar = getWorkingCalendar(addExceptions(baseCalendar, fileExceptions));
  const exceptionsByDate = new Map(fileExceptions.map((exception) => [exception.date, exception]));

  for (const task of leaves) {
    for (const date of [task.start, task.end]) {
      if (!date || workingCalendar.isWorkingDay(date)) continue;
      if (exceptionsByDate.get(date)?.isWorking) continue;
      exceptionsByDate.set(date, { date, isWorking: true, reason: task.name });
      warnings.push(createWarning(task, { code: 'extraWorkingDate', date }));
    }
  }
  const calendarExceptions = [...exceptionsByDate.values()];
  return { calendar: addExceptions(baseCalendar, calendarExceptions), calendarExceptions };
}
