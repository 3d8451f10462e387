// Finds the tasks of one day in all projects without loading or computing their schedules.
import type { Schedule } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { HexColor } from '@Types/records';
import { groupBy } from '@Utils/collections';

import { selectJsonRows, selectRecords } from './records';
import { writeScheduleCache } from './scheduleCache';
import type { SqlConnection } from './SqlConnection';

export interface DayTask {
  taskId: string;
  projectId: string;
  name: string;
  end: IsoDate;
  progress: number;
  isMilestone: boolean;
  /** The colour of its work type. */
  color: HexColor | null;
  assigneeNames: string[];
}

/** The value lists `[taskId, start, end, progress]` for each leaf, in outline order. */
const CACHE_KEY = 'leafDates.v1';

export function writeLeafDates(
  sql: SqlConnection,
  projectId: string,
  { rows }: Schedule,
): Promise<void> {
  const leafDates = rows
    .filter((row) => !row.isSummary)
    .map(({ taskId, start, end, progress }) => [taskId, start, end, progress]);
  return writeScheduleCache(sql, projectId, CACHE_KEY, leafDates);
}

export function selectProjectIdsWithLeafDates(sql: SqlConnection): Promise<string[]> {
  return selectJsonRows(sql, 'project_id', 'schedule_cache WHERE key = ?', [CACHE_KEY]);
}

/**
 * Returns the leaves that are active or overdue on `date`, each project's in outline order. It
 * covers the projects whose leaf dates are cached.
 */
export async function selectDayTasks(sql: SqlConnection, date: IsoDate): Promise<DayTask[]> {
  const rows = await selectJsonRows<Omit<DayTask, 'assigneeNames'> & { leafIndex: number }>(
    sql,
    `json_object('taskId', task.id, 'projectId', task.project_id, 'name', task.name,
       'end', leaf.value ->> '$[2]', 'progress', task.progress, 'color', work_type.color,
       'isMilestone', json(iif(task.duration_days = 0, 'true', 'false')), 'leafIndex', leaf.key)`,
    `schedule_cache AS cache
     CROSS JOIN json_each(cache.value) AS leaf
     CROSS JOIN tasks AS task ON task.id = leaf.value ->> '$[0]'
     LEFT JOIN work_types AS work_type ON work_type.id = task.work_type_id AND NOT work_type.deleted
     WHERE cache.key = ? AND leaf.value ->> '$[1]' <= ?
       AND (leaf.value ->> '$[2]' >= ? OR leaf.value ->> '$[3]' < 100)`,
    [CACHE_KEY, date, date],
  );
  const assignments = await selectRecords(
    sql,
    'assignment',
    'task_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rows.map((row) => row.taskId))],
  );
  const assignmentsByTaskId = groupBy(assignments, (assignment) => assignment.taskId);
  return rows
    .sort((left, right) => left.leafIndex - right.leafIndex)
    .map((row) => ({
      ...row,
      assigneeNames: assignmentsByTaskId.get(row.taskId)?.map(({ personName }) => personName) ?? [],
    }));
}
