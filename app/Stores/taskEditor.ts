import { preserveUnseenText } from '@Database/textConflicts';
import {
  addTask,
  applyChangesToData,
  getSchedule,
  type ListEdit,
  previewTask,
  saveTask,
  type TaskEdit,
  type TaskOutcome,
} from '@Scheduling/index';
import { EditError, type EditErrorCode } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';
import { createId } from '@Utils/ids';

import { editSchedule } from './edits';
import type { Workspace } from './workspace';

/** A refused edit has an `errorCode`, and no `row`. */
export interface TaskPreview extends Partial<TaskOutcome> {
  errorCode?: EditErrorCode;
  ignoredDependencyIds: readonly string[];
}

/** Returns what saving `edit` would do to its task. It writes nothing. */
export function previewTaskEdit(data: ProjectData, edit: TaskEdit): TaskPreview {
  try {
    return previewTask(data, edit);
  } catch (error) {
    if (!(error instanceof EditError)) throw error;
    return { errorCode: error.code, ignoredDependencyIds: getSchedule(data).ignoredDependencyIds };
  }
}

/** `initialMemo` is the memo from which the user started. */
export async function commitTaskEdit(
  workspace: Workspace,
  projectId: string,
  edit: TaskEdit,
  initialMemo: string,
): Promise<void> {
  await editSchedule(workspace, projectId, async (data, transaction) => {
    if (edit.fields.memo !== undefined) {
      await preserveUnseenText(transaction, { type: 'task', id: edit.taskId }, initialMemo);
    }
    return saveTask(data, edit);
  });
}

function toNewList<Item extends { id: string }>(items: readonly Item[] = []): ListEdit<Item> {
  return { initial: [], edited: items.map((item) => ({ ...item, id: createId() })) };
}

/** Saves `edit`, which lists every field of a task that has been deleted, as a new last task. */
export async function commitAsNewTask(
  workspace: Workspace,
  projectId: string,
  edit: TaskEdit,
): Promise<void> {
  await editSchedule(workspace, projectId, (data) => {
    const { rowsByTaskId } = getSchedule(data);
    const predecessors = edit.predecessors?.edited.filter(({ fromTaskId }) =>
      rowsByTaskId.has(fromTaskId),
    );
    const taskId = createId();
    const creation = addTask(data, { id: taskId });
    const update = saveTask(applyChangesToData(data, creation), {
      ...edit,
      taskId,
      predecessors: toNewList(predecessors),
      assignments: toNewList(edit.assignments?.edited),
    });
    return [...creation, ...update];
  });
}
