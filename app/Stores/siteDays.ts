import { selectReportsOnDate } from '@Database/dailyReports';
import {
  type DayTask,
  selectDayTasks,
  selectProjectIdsWithLeafDates,
  writeLeafDates,
} from '@Database/dayTasks';
import { selectProjectData } from '@Database/projects';
import { selectRecords } from '@Database/records';
import { selectReportDraftKeys } from '@Database/reportDrafts';
import type { SqlConnection } from '@Database/SqlConnection';
import {
  buildCalendar,
  getSchedule,
  getWorkingCalendar,
  type WorkingCalendar,
} from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { Project } from '@Types/records';
import { groupBy } from '@Utils/collections';

import { compareProjectAge } from './access';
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

/** Computes only the schedules that have changed since their dates were cached. */
async function cacheLeafDates({ store }: Workspace, sql: SqlConnection): Promise<void> {
  const { projects, projectData } = store.getState();
  const cachedIds = new Set(await selectProjectIdsWithLeafDates(sql));
  for (const project of projects.values()) {
    if (cachedIds.has(project.id)) continue;
    const data = projectData.get(project.id) ?? (await selectProjectData(sql, project));
    await writeLeafDates(sql, project.id, getSchedule(data));
  }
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
  await cacheLeafDates(workspace, sql);
  const tasksByProjectId = groupBy(await selectDayTasks(sql, date), (task) => task.projectId);
  const allExceptions = await selectRecords(sql, 'calendarException');
  const exceptionsByProjectId = groupBy(allExceptions, (exception) => exception.projectId);
  const reportStatuses = await selectReportStatuses(sql, date);

  const projects = [...workspace.store.getState().projects.values()].sort(compareProjectAge);
  return projects.map((project) => {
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
