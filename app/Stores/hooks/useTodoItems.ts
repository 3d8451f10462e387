import { selectTodoItem, selectTodoItems, type TodoItem, type TodoItems } from '@Database/todos';
import type { QueryState } from '@Types/query';
import type { RecordType } from '@Types/records';
import { useCallback } from 'react';

import { NO_RECORD_TYPES, type Query, useLiveQuery } from './useLiveQuery';

const RECORD_TYPES: readonly RecordType[] = ['todo', 'memo'];

/** Returns every stored to-do and memo, including those of projects that do not show them. */
export function useTodoItems(): QueryState<TodoItems> {
  return useLiveQuery(RECORD_TYPES, selectTodoItems);
}

/** Loads an item once, so that a synced change never replaces a form that is being filled in. */
export function useTodoItem(type: TodoItem['type'], id: string): QueryState<TodoItem | null> {
  const query = useCallback<Query<TodoItem | null>>(
    (sql) => selectTodoItem(sql, type, id),
    [type, id],
  );
  return useLiveQuery(NO_RECORD_TYPES, query);
}
