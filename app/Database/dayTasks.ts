// Finds the tasks of one day in all projects without loading or computing their schedules.
import { getSchedule } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { HexColor } from '@Types/records';
import type { ScheduleInput } from '@Types/schedule';
import { groupBy } from '@Utils/collections';

import { selectJsonRows, selectRecords } from './records';
import { buildViewSource, type ScheduleCacheView } from './scheduleCache';
import type { SqlConnection } from './SqlConnection';

export interface DayTask {
  taskId: string;
  projectId: string;
  name: string;
  /** The name of its summary; null at the top level. */
  parentName: string | null;
  end: IsoDate;
  progress: number;
  isMilestone: boolean;
  /** The colour of its work type. */
  color: HexColor | null;
  assigneeNames: string[];
}

export const LEAF_DATES_CACHE_KEY = 'leafDates.v1';

type LeafDates = [taskId: string, start: IsoDate, end: IsoDate, progress: number];

/** Returns the value for `LEAF_DATES_CACHE_KEY`, in outline order. */
export function listLeafDates(input: ScheduleInput): LeafDates[] {
  const leaves = getSchedule(input).rows.filter((row) => !row.isSummary);
  return leaves.map(({ taskId, start, end, progress }) => [taskId, start, end, progress]);
}

/** Returns the leaves that are active or overdue on `date`, each project's in outline order. */
export async function selectDayTasks(
  sql: SqlConnection,
  leafDates: ScheduleCacheView,
  date: IsoDate,
): Promise<DayTask[]> {
  const { source, params } = buildViewSource(leafDates);
  const rows = await selectJsonRows<Omit<DayTask, 'assigneeNames'> & { leafIndex: number }>(
    sql,
    `json_object('taskId', task.id, 'projectId', task.project_id, 'name', task.name,
       'parentName', parent.name, 'end', leaf.value ->> '$[2]', 'progress', task.progress,
       'color', work_type.color,
       'isMilestone', json(iif(task.duration_days = 0, 'true', 'false')), 'leafIndex', leaf.key)`,
    `${source} AS cache
     CROSS JOIN json_each(cache.value) AS leaf
     CROSS JOIN tasks AS task ON task.id = leaf.value ->> '$[0]'
     LEFT JOIN tasks AS parent ON parent.id = task.parent_id AND NOT parent.deleted
     LEFT JOIN work_types AS work_type ON work_type.id = task.work_type_id AND NOT work_type.deleted
     WHERE leaf.value ->> '$[1]' <= ?
       AND (leaf.value ->> '$[2]' >= ? OR leaf.value ->> '$[3]' < 100)`,
    [...params, date, date],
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
