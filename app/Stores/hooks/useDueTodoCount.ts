import { selectDueTodos } from '@Database/dueTodos';
import type { IsoDate } from '@Types/dates';
import type { RecordType, Todo } from '@Types/records';
import { indexById } from '@Utils/collections';
import { useCallback } from 'react';

import { useFeatureProjects } from './useFeatureProjects';
import { type Query, useLiveQuery } from './useLiveQuery';

const TRIGGERS: readonly RecordType[] = ['todo'];

/** Counts the to-dos that the To-do tab lists as overdue or due `today`. */
export function useDueTodoCount(today: IsoDate): number {
  const projectsById = indexById(useFeatureProjects('todos'));
  const query = useCallback<Query<Todo[]>>((sql) => selectDueTodos(sql, today), [today]);
  const state = useLiveQuery(TRIGGERS, query);
  if (state.status !== 'ready') return 0;
  return state.data.filter(({ projectId }) => projectId === null || projectsById.has(projectId))
    .length;
}
