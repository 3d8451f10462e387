import { getSchedule, type ScheduleRow } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import type { Assignment, Category, Dependency, Task } from '@Types/records';
import { compareText, groupBy, indexById } from '@Utils/collections';

export interface TaskDetail {
  task: Task;
  assignments: readonly Assignment[];
  workType?: Category;
  group?: Category;
}

export type GetTaskDetail = (row: ScheduleRow) => TaskDetail;

export interface RowDependency extends Pick<Dependency, 'type' | 'lagDays'> {
  from: ScheduleRow;
  to: ScheduleRow;
}

export function indexTaskDetails(data: ProjectData): GetTaskDetail {
  const tasksById = indexById(data.tasks);
  const workTypesById = indexById(data.workTypes);
  const groupsById = indexById(data.groups);
  const sortedAssignments = [...data.assignments].sort((left, right) =>
    compareText(left.id, right.id),
  );
  const assignmentsByTaskId = groupBy(sortedAssignments, ({ taskId }) => taskId);

  return ({ taskId }) => {
    const task = tasksById.get(taskId);
    if (!task) throw new RangeError(`taskId ${taskId} is not in data.tasks`);
    return {
      task,
      assignments: assignmentsByTaskId.get(taskId) ?? [],
      workType: workTypesById.get(task.workTypeId ?? ''),
      group: groupsById.get(task.groupId ?? ''),
    };
  };
}

/**
 * Returns the dependencies that the schedule applies, in the outline order of their predecessors.
 * Of duplicates, which a merge can leave, only the one with the longest lag has an effect.
 */
export function listRowDependencies(data: ProjectData): RowDependency[] {
  const { rowsByTaskId, ignoredDependencyIds } = getSchedule(data);
  const ignoredIds = new Set(ignoredDependencyIds);
  const dependenciesByKey = new Map<string, RowDependency>();
  for (const { id, fromTaskId, toTaskId, type, lagDays } of data.dependencies) {
    const from = rowsByTaskId.get(fromTaskId);
    const to = rowsByTaskId.get(toTaskId);
    if (!from || !to || ignoredIds.has(id)) continue;
    const key = `${from.rowIndex}${type}${to.rowIndex}`;
    if (lagDays > (dependenciesByKey.get(key)?.lagDays ?? -Infinity)) {
      dependenciesByKey.set(key, { type, lagDays, from, to });
    }
  }
  return [...dependenciesByKey.values()].sort(
    (left, right) => left.from.rowIndex - right.from.rowIndex,
  );
}
