import type { Change } from '@Types/changes';
import type { IsoDate, IsoWeekday } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { CalendarException } from '@Types/records';
import { indexById } from '@Utils/collections';
import { deriveCalendarExceptionId } from '@Utils/ids';

import { createDeletion, pickChangedFields } from './records';
import { assertSupportedDate } from './validation';
import { withPropagation } from './withPropagation';

export interface CalendarEdit {
  workWeek?: readonly IsoWeekday[];
  /** Each creates the exception for its date, or changes the existing one. */
  exceptions?: readonly Pick<CalendarException, 'date' | 'isWorking' | 'reason'>[];
  /** The dates whose exceptions are deleted. */
  removedDates?: readonly IsoDate[];
}

/** Returns the direct changes of a calendar edit, without their propagation. */
export function listCalendarChanges(
  data: ProjectData,
  { workWeek, exceptions = [], removedDates = [] }: CalendarEdit,
): Change[] {
  const projectId = data.project.id;
  const changes: Change[] = [];
  if (workWeek) {
    const fields = pickChangedFields(data.project, { workWeek: [...new Set(workWeek)].sort() });
    changes.push({ type: 'project', id: projectId, fields });
  }

  const exceptionsById = indexById(data.calendarExceptions);
  for (const { date, isWorking, reason } of exceptions) {
    assertSupportedDate(date);
    const id = deriveCalendarExceptionId(projectId, date);
    const existing = exceptionsById.get(id);
    const fields = existing
      ? pickChangedFields(existing, { isWorking, reason })
      : { projectId, date, isWorking, reason, deleted: false };
    changes.push({ type: 'calendarException', id, fields });
  }

  const removedDateSet = new Set(removedDates);
  for (const { id, date } of data.calendarExceptions) {
    if (removedDateSet.has(date)) changes.push(createDeletion('calendarException', id));
  }
  return changes;
}

/** Changes the calendar and reschedules. Tasks keep their durations in working days. */
export function changeCalendar(data: ProjectData, edit: CalendarEdit): Change[] {
  return withPropagation(data, listCalendarChanges(data, edit));
}
