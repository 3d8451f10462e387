import {
  applyChangesToData,
  type CalendarEdit,
  changeCalendar,
  getSchedule,
} from '@Scheduling/index';
import type { IsoDate, IsoWeekday } from '@Types/dates';
import type { Language } from '@Types/language';
import type { ProjectData } from '@Types/projectData';
import type { CalendarException } from '@Types/records';
import { formatIsoDate, parseIsoDate } from '@Utils/dates';
import { toggleItem } from '@Utils/toggleItem';

import { editSchedule } from './edits';
import type { Workspace } from './workspace';

export type ExceptionFields = Pick<CalendarException, 'date' | 'isWorking' | 'reason'>;

export interface CalendarEditResult {
  /** False when nothing was written, and therefore no undo step was recorded. */
  hasChanged: boolean;
  changedExceptionCount: number;
  /** The project's finish before and after the edit; null without tasks. */
  finish: { before: IsoDate; after: IsoDate } | null;
}

async function editCalendar(
  workspace: Workspace,
  projectId: string,
  buildEdit: (data: ProjectData) => CalendarEdit,
): Promise<CalendarEditResult> {
  const edit = await editSchedule(workspace, projectId, (data) => {
    const before = getSchedule(data).span?.end;
    const changes = changeCalendar(data, buildEdit(data));
    const after = getSchedule(applyChangesToData(data, changes)).span?.end;
    return { changes, finish: before && after ? { before, after } : null };
  });
  return {
    hasChanged: edit.changes.length > 0,
    changedExceptionCount: edit.changes.filter(({ type }) => type === 'calendarException').length,
    finish: edit.finish,
  };
}

export function toggleWorkingWeekday(
  workspace: Workspace,
  projectId: string,
  weekday: IsoWeekday,
): Promise<CalendarEditResult> {
  return editCalendar(workspace, projectId, ({ project }) => ({
    workWeek: toggleItem(project.workWeek, weekday),
  }));
}

export function saveCalendarException(
  workspace: Workspace,
  projectId: string,
  exception: ExceptionFields,
): Promise<CalendarEditResult> {
  return editCalendar(workspace, projectId, () => ({ exceptions: [exception] }));
}

export function removeCalendarException(
  workspace: Workspace,
  projectId: string,
  date: IsoDate,
): Promise<CalendarEditResult> {
  return editCalendar(workspace, projectId, () => ({ removedDates: [date] }));
}

/** Returns the end of the year after the project's finish, which leaves room for delays. */
export function getHolidayRangeEnd(data: ProjectData, today: IsoDate): IsoDate {
  const finish = getSchedule(data).span?.end ?? data.project.startDate;
  const latestDate = finish > today ? finish : today;
  return formatIsoDate(parseIsoDate(latestDate).add(1, 'year').endOf('year'));
}

/** Adds Japan's national holidays from `today` on, except on dates that have an exception. */
export function addJapaneseHolidays(
  workspace: Workspace,
  projectId: string,
  today: IsoDate,
  language: Language,
): Promise<CalendarEditResult> {
  // An inline require evaluates the 175 KB table on first use, and needs no network to do so.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: typeof import('@holiday-jp/holiday_jp') = require('@holiday-jp/holiday_jp');
  return editCalendar(workspace, projectId, (data) => {
    const rangeEnd = getHolidayRangeEnd(data, today);
    const existingDates = new Set(data.calendarExceptions.map(({ date }) => date));
    const exceptions = Object.values(library.holidays)
      .filter(({ date }) => date >= today && date <= rangeEnd && !existingDates.has(date))
      .map((holiday) => ({
        date: holiday.date,
        isWorking: false,
        reason: language === 'ja' ? holiday.name : holiday.name_en,
      }));
    return { exceptions };
  });
}
