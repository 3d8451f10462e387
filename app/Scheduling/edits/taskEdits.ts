import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { Dependency, Task } from '@Types/records';
import { groupBy } from '@Utils/collections';

import { getSchedule } from '../schedule';
import { createDeletion, getSubtreeRows, requireRecord, requireRow } from './records';
import { allocateOrders, getChildRows, ORDER_STEP } from './siblingOrder';
import { assertSupportedDate, getDependencyKey } from './validation';
import { withPropagation } from './withPropagation';

interface NewTask extends Partial<
  Pick<Task, 'name' | 'start' | 'durationDays' | 'workTypeId' | 'groupId'>
> {
  id: string;
  /** The task becomes the next sibling of this one; without it, the last top-level task. */
  belowTaskId?: string | null;
}

/**
 * Adds a task. By default it lasts one day, starts with `belowTaskId` (or else with the last row
 * or the project), and has the work type and group of `belowTaskId`.
 */
export function addTask(data: ProjectData, { id, belowTaskId, ...values }: NewTask): Change[] {
  const { rows } = getSchedule(data);
  const taskAbove = belowTaskId ? requireRecord(data.tasks, belowTaskId) : null;
  const previousSibling = belowTaskId
    ? requireRow(data, belowTaskId)
    : getChildRows(data, null).pop();
  const rowAbove = belowTaskId ? previousSibling : rows.at(-1);
  const {
    name = '',
    start = rowAbove?.start ?? data.project.startDate,
    durationDays = 1,
    workTypeId = taskAbove?.workTypeId ?? null,
    groupId = taskAbove?.groupId ?? null,
  } = values;
  assertSupportedDate(start);

  const parentId = previousSibling?.parentId ?? null;
  const previousSiblingId = previousSibling?.taskId ?? null;
  const { orders, siblingChanges } = allocateOrders(data, [id], { parentId, previousSiblingId });
  const fields: Omit<Task, 'id'> = {
    projectId: data.project.id,
    parentId,
    order: orders[0],
    name,
    start,
    propagatedStart: null,
    durationDays,
    isEndOfDay: false,
    workTypeId,
    groupId,
    progress: 0,
    progressDate: null,
    memo: '',
    deleted: false,
  };
  return withPropagation(data, [{ type: 'task', id, fields }, ...siblingChanges]);
}

/** Omits what a merge can leave: ignored dependencies, and duplicates with a smaller lag. */
function getEffectiveDependencies(data: ProjectData): Dependency[] {
  const ignoredIds = new Set(getSchedule(data).ignoredDependencyIds);
  const dependencies = data.dependencies.filter(({ id }) => !ignoredIds.has(id));
  return [...groupBy(dependencies, getDependencyKey).values()].map(
    (duplicates) => duplicates.sort((left, right) => right.lagDays - left.lagDays)[0],
  );
}

/**
 * Copies the subtree of `taskId` below itself, on the same dates and without progress, with its
 * inner dependencies and its assignments. `copyTaskId` is the id of the copy of `taskId`.
 */
export function duplicateTask(
  data: ProjectData,
  taskId: string,
  createId: () => string,
): { changes: Change[]; copyTaskId: string } {
  const [root, ...descendants] = getSubtreeRows(data, taskId);
  const copyTaskId = createId();
  const copyIds = new Map<string | null, string>([[taskId, copyTaskId]]);
  for (const row of descendants) copyIds.set(row.taskId, createId());
  const position = { parentId: root.parentId, previousSiblingId: taskId };
  const { orders, siblingChanges } = allocateOrders(data, [copyTaskId], position);
  const changes: Change[] = [];

  for (const { id, ...task } of data.tasks) {
    const copyId = copyIds.get(id);
    if (!copyId) continue;
    const row = requireRow(data, id);
    const fields = {
      ...task,
      parentId: copyIds.get(row.parentId) ?? root.parentId,
      order: row === root ? orders[0] : (row.rowIndex - root.rowIndex) * ORDER_STEP,
      start: row.start,
      propagatedStart: null,
      progress: 0,
      progressDate: null,
    };
    changes.push({ type: 'task', id: copyId, fields });
  }
  for (const { id: _id, ...dependency } of getEffectiveDependencies(data)) {
    const fromTaskId = copyIds.get(dependency.fromTaskId);
    const toTaskId = copyIds.get(dependency.toTaskId);
    if (!fromTaskId || !toTaskId) continue;
    const fields = { ...dependency, fromTaskId, toTaskId };
    changes.push({ type: 'dependency', id: createId(), fields });
  }
  for (const { id: _id, ...assignment } of data.assignments) {
    const copyId = copyIds.get(assignment.taskId);
    if (!copyId) continue;
    changes.push({ type: 'assignment', id: createId(), fields: { ...assignment, taskId: copyId } });
  }
  return { changes: withPropagation(data, [...changes, ...siblingChanges]), copyTaskId };
}

/** Deletes the subtrees of `rootIds`, with their dependencies and assignments. */
export function deleteTasks(data: ProjectData, rootIds: readonly string[]): Change[] {
  const taskIds = new Set(
    rootIds.flatMap((id) => getSubtreeRows(data, id)).map((row) => row.taskId),
  );
  const dependencies = data.dependencies.filter(
    ({ fromTaskId, toTaskId }) => taskIds.has(fromTaskId) || taskIds.has(toTaskId),
  );
  const assignments = data.assignments.filter((assignment) => taskIds.has(assignment.taskId));
  return withPropagation(data, [
    ...[...taskIds].map((id) => createDeletion('task', id)),
    ...dependencies.map(({ id }) => createDeletion('dependency', id)),
    ...assignments.map(({ id }) => createDeletion('assignment', id)),
  ]);
}
