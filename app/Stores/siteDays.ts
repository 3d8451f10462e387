import { selectReportsOnDate } from '@Database/dailyReports';
import {
  type DayTask,
  LEAF_DATES_CACHE_KEY,
  listLeafDates,
  selectDayTasks,
} from '@Database/dayTasks';
import { selectRecords } from '@Database/records';
import { selectReportDraftKeys } from '@Database/reportDrafts';
import type { SqlConnection } from '@Database/SqlConnection';
import { buildCalendar, getWorkingCalendar, type WorkingCalendar } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { Project } from '@Types/records';
import { groupBy } from '@Utils/collections';

import { listProjects } from './access';
import { refreshScheduleCache } from './refreshScheduleCache';
import type { Workspace } from './workspace';

export type { DayTask };

/** One project on one date. */
export interface SiteDay {
  project: Project;
  date: IsoDate;
  calendar: WorkingCalendar;
  /** The reason that the project's calendar gives for a holiday; empty without one. */
  holidayReason: string;
  /** Empty on a day off. */
  activeTasks: readonly DayTask[];
  /** Empty on a future date, since that work may still be finished in time. */
  overdueTasks: readonly DayTask[];
  reportStatus: 'missing' | 'draft' | 'saved';
}

async function selectReportStatuses(
  sql: SqlConnection,
  date: IsoDate,
): Promise<Map<string, SiteDay['reportStatus']>> {
  const statuses = new Map<string, SiteDay['reportStatus']>();
  for (const report of await selectReportsOnDate(sql, date))
    statuses.set(report.projectId, 'saved');
  for (const key of await selectReportDraftKeys(sql)) {
    if (key.date === date) statuses.set(key.projectId, 'draft');
  }
  return statuses;
}

/** Returns every project's `date`, oldest project first. */
export async function loadSiteDays(
  workspace: Workspace,
  sql: SqlConnection,
  date: IsoDate,
  today: IsoDate,
): Promise<SiteDay[]> {
  const leafDates = await refreshScheduleCache(workspace, sql, LEAF_DATES_CACHE_KEY, listLeafDates);
  const dayTasks = await selectDayTasks(sql, leafDates, date);
  const tasksByProjectId = groupBy(dayTasks, (task) => task.projectId);
  const allExceptions = await selectRecords(sql, 'calendarException');
  const exceptionsByProjectId = groupBy(allExceptions, (exception) => exception.projectId);
  const reportStatuses = await selectReportStatuses(sql, date);

  return listProjects(workspace.store.getState()).map((project) => {
    const exceptions = exceptionsByProjectId.get(project.id) ?? [];
    const calendar = getWorkingCalendar(buildCalendar(project.workWeek, exceptions));
    const tasks = tasksByProjectId.get(project.id) ?? [];
    const holiday = exceptions.find((exception) => exception.date === date && !exception.isWorking);
    return {
      project,
      date,
      calendar,
      holidayReason: holiday?.reason ?? '',
      activeTasks: calendar.isWorkingDay(date) ? tasks.filter((task) => task.end >= date) : [],
      overdueTasks: date <= today ? tasks.filter((task) => task.end < date) : [],
      reportStatus: reportStatuses.get(project.id) ?? 'missing',
    };
  });
}
