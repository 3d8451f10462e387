import { buildCalendar } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import type { Project } from '@Types/records';

import { selectProjectRecords } from './records';
import type { SqlConnection } from './SqlConnection';

export async function selectProjectData(
  sql: SqlConnection,
  project: Project,
): Promise<ProjectData> {
  const calendarExceptions = await selectProjectRecords(sql, 'calendarException', project.id);
  return {
    project,
    calendar: buildCalendar(project.workWeek, calendarExceptions),
    calendarExceptions,
    workTypes: await selectProjectRecords(sql, 'workType', project.id),
    groups: await selectProjectRecords(sql, 'group', project.id),
    tasks: await selectProjectRecords(sql, 'task', project.id),
    dependencies: await selectProjectRecords(sql, 'dependency', project.id),
    assignments: await selectProjectRecords(sql, 'assignment', project.id),
    baselineTasks: await selectProjectRecords(sql, 'baselineTask', project.id),
  };
}

/** Includes deleted projects. */
export function selectProjectOwners(
  sql: SqlConnection,
): Promise<Pick<Project, 'id' | 'ownerId'>[]> {
  return sql.getAllAsync('SELECT id, owner_id AS ownerId FROM projects', []);
}
