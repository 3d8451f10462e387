import { buildCalendar } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import type { Project, RecordType } from '@Types/records';
import type { ScheduleDependency, ScheduleInput, ScheduleTask } from '@Types/schedule';

import { buildRecordExpression } from './recordSql';
import { RECORD_TABLES } from './recordTables';
import type { SqlConnection } from './SqlConnection';

type RecordLists = Omit<ProjectData, 'project' | 'calendar'>;

const SCHEDULE_TASK_FIELDS: (keyof ScheduleTask)[] = [
  'id',
  'parentId',
  'order',
  'start',
  'propagatedStart',
  'durationDays',
  'isEndOfDay',
  'progress',
];
const SCHEDULE_DEPENDENCY_FIELDS: (keyof ScheduleDependency)[] = [
  'id',
  'fromTaskId',
  'toTaskId',
  'type',
  'lagDays',
];

/** Returns the query for a JSON array of the undeleted records of the project in parameter 1. */
function buildListQuery(type: RecordType, fields?: readonly string[]): string {
  return `SELECT json_group_array(${buildRecordExpression(type, fields)})
    FROM ${RECORD_TABLES[type].name} WHERE project_id = ?1 AND NOT deleted`;
}

/** Runs all `queries` in one statement. */
async function selectLists<Lists>(
  sql: SqlConnection,
  projectId: string,
  queries: Record<keyof Lists, string>,
): Promise<Lists> {
  const columns = Object.entries(queries).map(([name, query]) => `(${query}) AS "${name}"`);
  const [row] = await sql.getAllAsync<Record<string, string>>(`SELECT ${columns.join(', ')}`, [
    projectId,
  ]);
  const entries = Object.entries(row).map(([name, json]) => [name, JSON.parse(json)]);
  return Object.fromEntries(entries);
}

export async function selectProjectData(
  sql: SqlConnection,
  project: Project,
): Promise<ProjectData> {
  const lists = await selectLists<RecordLists>(sql, project.id, {
    calendarExceptions: buildListQuery('calendarException'),
    workTypes: buildListQuery('workType'),
    groups: buildListQuery('group'),
    tasks: buildListQuery('task'),
    dependencies: buildListQuery('dependency'),
    assignments: buildListQuery('assignment'),
    baselineTasks: buildListQuery('baselineTask'),
  });
  return { project, calendar: buildCalendar(project.workWeek, lists.calendarExceptions), ...lists };
}

/** Reads only the records and fields that scheduling needs. */
export async function selectScheduleInput(
  sql: SqlConnection,
  project: Project,
): Promise<ScheduleInput> {
  type Lists = Omit<ScheduleInput, 'calendar'> & Pick<RecordLists, 'calendarExceptions'>;
  const { calendarExceptions, tasks, dependencies } = await selectLists<Lists>(sql, project.id, {
    calendarExceptions: buildListQuery('calendarException'),
    tasks: buildListQuery('task', SCHEDULE_TASK_FIELDS),
    dependencies: buildListQuery('dependency', SCHEDULE_DEPENDENCY_FIELDS),
  });
  return { calendar: buildCalendar(project.workWeek, calendarExceptions), tasks, dependencies };
}

/** Includes deleted projects. */
export function selectProjectOwners(
  sql: SqlConnection,
): Promise<Pick<Project, 'id' | 'ownerId'>[]> {
  return sql.getAllAsync('SELECT id, owner_id AS ownerId FROM projects', []);
}
