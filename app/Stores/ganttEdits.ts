import {
  addDependency,
  addTask,
  deleteTask,
  type DragMode,
  type DragResult,
  dragTask,
  duplicateTask,
  getSchedule,
  type OutlineCommand,
  runOutlineCommand,
  saveTask,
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

export async function relocateRow(
  workspace: Workspace,
  projectId: string,
  taskId: string,
  command: OutlineCommand,
): Promise<void> {
  await editSchedule(workspace, projectId, (data) => runOutlineCommand(data, taskId, command));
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

export async function deleteRow(
  workspace: Workspace,
  projectId: string,
  taskId: string,
): Promise<void> {
  await editSchedule(workspace, projectId, (data) => deleteTask(data, taskId));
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

/** Returns the task's row as it is after the edit. */
export async function editRow(
  workspace: Workspace,
  projectId: string,
  edit: TaskEdit,
): Promise<ScheduleRow | undefined> {
  await editSchedule(workspace, projectId, (data) => saveTask(data, edit));
  const savedData = workspace.store.getState().projectData.get(projectId);
  return savedData && getSchedule(savedData).rowsByTaskId.get(edit.taskId);
}
