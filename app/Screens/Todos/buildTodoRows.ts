import type { TodoItem, TodoItems } from '@Stores/todos';
import type { IsoDate } from '@Types/dates';
import type { Todo } from '@Types/records';
import { compareText, groupBy } from '@Utils/collections';

const SECTIONS = ['overdue', 'today', 'later', 'noDate', 'memos', 'done'] as const;
export type TodoSection = (typeof SECTIONS)[number];

export type TodoListRow = TodoItem | { type: 'header'; section: TodoSection; itemCount: number };

export function getTodoSection({ done, dueDate }: Todo, today: IsoDate): TodoSection {
  if (done) return 'done';
  if (dueDate === null) return 'noDate';
  if (dueDate === today) return 'today';
  return dueDate < today ? 'overdue' : 'later';
}

/** Returns the items whose project is in `projectIds`, in which null stands for global items. */
export function filterTodoItems(
  { todos, memos }: TodoItems,
  projectIds: readonly (string | null)[],
): TodoItems {
  const idSet = new Set(projectIds);
  return {
    todos: todos.filter(({ projectId }) => idSet.has(projectId)),
    memos: memos.filter(({ projectId }) => idSet.has(projectId)),
  };
}

/** To-dos sort by due date and then newest first; memos by their last edit. */
export function buildTodoRows(
  { todos, memos }: TodoItems,
  today: IsoDate,
  isDoneExpanded: boolean,
): TodoListRow[] {
  const sortedTodos = [...todos].sort(
    (left, right) =>
      compareText(left.dueDate ?? '', right.dueDate ?? '') ||
      compareText(right.createdAt, left.createdAt),
  );
  const sortedMemos = [...memos].sort((left, right) =>
    compareText(right.updatedAt, left.updatedAt),
  );
  const items = [
    ...sortedTodos.map((record): TodoItem => ({ type: 'todo', record })),
    ...sortedMemos.map((record): TodoItem => ({ type: 'memo', record })),
  ];
  const itemsBySection = groupBy(items, ({ type, record }) =>
    type === 'memo' ? 'memos' : getTodoSection(record, today),
  );
  return SECTIONS.flatMap((section): TodoListRow[] => {
    const sectionItems = itemsBySection.get(section);
    if (!sectionItems) return [];
    const header = { type: 'header', section, itemCount: sectionItems.length } as const;
    return section === 'done' && !isDoneExpanded ? [header] : [header, ...sectionItems];
  });
}
