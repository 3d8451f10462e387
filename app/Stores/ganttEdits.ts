import {
  addDependency,
  addTask,
  chainTasks,
  deleteTasks,
  type DragMode,
  type DragResult,
  dragTask,
  duplicateTask,
  getSchedule,
  type OutlineCommand,
  runOutlineCommand,
  saveTasks,
  type Schedule,
  type ScheduleRow,
  type TaskEdit,
  withPropagation,
} from '@Scheduling/index';
import type { Dependency } from '@Types/records';
import { createId } from '@Utils/ids';

import { editSchedule } from './edits';
import type { Workspace } from './workspace';

interface NewRow {
  id: string;
  name: string;
  /** The row goes below the last of these that exists; without one, at the end. */
  aboveTaskIds: readonly string[];
  /** Null takes the group of the row above. */
  groupId: string | null;
}

/** Returns the last row of `taskIds` that exists. The others are not yet saved, or are deleted. */
export function findRowAbove(
  { rowsByTaskId }: Schedule,
  taskIds: readonly string[],
): ScheduleRow | undefined {
  return taskIds.flatMap((taskId) => rowsByTaskId.get(taskId) ?? []).pop();
}

export async function addRow(
  workspace: Workspace,
  projectId: string,
  { id, name, aboveTaskIds, groupId }: NewRow,
): Promise<void> {
  await editSchedule(workspace, projectId, (data) => {
    const belowTaskId = findRowAbove(getSchedule(data), aboveTaskIds)?.taskId;
    return addTask(data, { id, name, belowTaskId, groupId: groupId ?? undefined });
  });
}

export function dragRow(
  workspace: Workspace,
  projectId: string,
  { taskId, mode, requestedDays }: { taskId: string; mode: DragMode; requestedDays: number },
): Promise<DragResult> {
  return editSchedule(workspace, projectId, (data) => dragTask(data, taskId, mode, requestedDays));
}

/** Adds a dependency without lag. */
export async function connectRows(
  workspace: Workspace,
  projectId: string,
  dependency: Pick<Dependency, 'fromTaskId' | 'toTaskId' | 'type'>,
): Promise<void> {
  await editSchedule(workspace, projectId, (data) =>
    addDependency(data, { ...dependency, id: createId() }),
  );
}

/** Returns false when the rows were chained already. */
export async function chainRows(
  workspace: Workspace,
  projectId: string,
  taskIds: readonly string[],
): Promise<boolean> {
  const changes = await editSchedule(workspace, projectId, (data) =>
    chainTasks(data, taskIds, createId),
  );
  return changes.length > 0;
}

export async function relocateRows(
  workspace: Workspace,
  projectId: string,
  taskIds: readonly string[],
  command: OutlineCommand,
): Promise<void> {
  await editSchedule(workspace, projectId, (data) => runOutlineCommand(data, taskIds, command));
}

/** Returns the id of the copy. */
export async function duplicateRow(
  workspace: Workspace,
  projectId: string,
  taskId: string,
): Promise<string> {
  const { copyTaskId } = await editSchedule(workspace, projectId, (data) =>
    duplicateTask(data, taskId, createId),
  );
  return copyTaskId;
}

export async function deleteRows(
  workspace: Workspace,
  projectId: string,
  taskIds: readonly string[],
): Promise<void> {
  await editSchedule(workspace, projectId, (data) => deleteTasks(data, taskIds));
}

export async function renameRow(
  workspace: Workspace,
  projectId: string,
  taskId: string,
  name: string,
): Promise<void> {
  await editSchedule(workspace, projectId, (data) =>
    withPropagation(data, [{ type: 'task', id: taskId, fields: { name } }]),
  );
}

/** Returns the row of each task as it is after the edits, or none when they change nothing. */
export async function editRows(
  workspace: Workspace,
  projectId: string,
  edits: readonly TaskEdit[],
): Promise<(ScheduleRow | undefined)[]> {
  const changes = await editSchedule(workspace, projectId, (data) => saveTasks(data, edits));
  if (changes.length === 0) return [];
  const savedData = workspace.store.getState().projectData.get(projectId);
  return edits.map(({ taskId }) => savedData && getSchedule(savedData).rowsByTaskId.get(taskId));
}
