import type { TypedRecord } from '@Types/changes';
import type { Memo, Todo } from '@Types/records';

import { selectRecord, selectRecords } from './records';
import type { SqlConnection } from './SqlConnection';

export type TodoItem = TypedRecord<'todo' | 'memo'>;

export interface TodoItems {
  todos: readonly Todo[];
  memos: readonly Memo[];
}

export async function selectTodoItems(sql: SqlConnection): Promise<TodoItems> {
  return { todos: await selectRecords(sql, 'todo'), memos: await selectRecords(sql, 'memo') };
}

/** Resolves to null when the item does not exist or is deleted. */
export async function selectTodoItem(
  sql: SqlConnection,
  type: TodoItem['type'],
  id: string,
): Promise<TodoItem | null> {
  const record = await selectRecord(sql, type, id);
  return record ? ({ type, record } as TodoItem) : null;
}
