import { preserveUnseenText } from '@Database/textConflicts';
import { selectTodoItem, type TodoItem } from '@Database/todos';
import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { Todo } from '@Types/records';
import { createId } from '@Utils/ids';

import { applyEdit, commitChanges } from './edits';
import type { Workspace } from './workspace';

export type { TodoItem, TodoItems } from '@Database/todos';

/** A memo ignores `dueDate`. */
export interface TodoValues extends Pick<Todo, 'projectId' | 'text' | 'dueDate'> {
  type: TodoItem['type'];
}

export async function createTodoItem(workspace: Workspace, values: TodoValues): Promise<void> {
  const { type, projectId, dueDate } = values;
  const id = createId();
  const now = new Date().toISOString();
  const fields = { projectId, text: values.text.trim(), deleted: false };
  await commitChanges(workspace, [
    type === 'todo'
      ? { type, id, fields: { ...fields, done: false, dueDate, createdAt: now } }
      : { type, id, fields: { ...fields, updatedAt: now } },
  ]);
}

function buildUpdate({ type, record }: TodoItem, values: TodoValues): Change {
  const { id } = record;
  const text = values.text.trim() === record.text ? undefined : values.text.trim();
  if (type === 'memo') {
    return { type, id, fields: text ? { text, updatedAt: new Date().toISOString() } : {} };
  }
  const dueDate = values.dueDate === record.dueDate ? undefined : values.dueDate;
  return { type, id, fields: { text, dueDate } };
}

/**
 * Writes the `values` that differ from `item`, which is the record as the form loaded it.
 * `initialText` is the text from which the user started, which for a restored draft can be older.
 */
export function updateTodoItem(
  workspace: Workspace,
  item: TodoItem,
  values: TodoValues,
  initialText: string = item.record.text,
): Promise<void> {
  return workspace.database.write(async (transaction) => {
    if (!(await selectTodoItem(transaction.sql, item.type, item.record.id))) {
      throw new EditError('recordMissing', `No ${item.type} has id ${item.record.id}.`);
    }
    const change = buildUpdate(item, values);
    if (change.type === 'memo' && change.fields.text !== undefined) {
      await preserveUnseenText(transaction, change, initialText);
    }
    await applyEdit(workspace, transaction, [change]);
  });
}

export async function setTodoDone(workspace: Workspace, id: string, done: boolean): Promise<void> {
  await commitChanges(workspace, [{ type: 'todo', id, fields: { done } }]);
}

export async function setTodoItemDeleted(
  workspace: Workspace,
  { type, record }: TodoItem,
  deleted: boolean,
): Promise<void> {
  const origin = deleted ? 'edit' : 'undo';
  await commitChanges(workspace, [{ type, id: record.id, fields: { deleted } }], origin);
}
