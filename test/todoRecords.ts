import type { Change, RecordFields } from '@Types/changes';
import { createId } from '@Utils/ids';

const INSTANT = '2027-01-10T09:00:00.000Z';

export function buildTodo(fields: RecordFields<'todo'> = {}): Change<'todo'> {
  const defaults = { projectId: null, text: 'Order rebar', done: false, dueDate: null };
  return { type: 'todo', id: createId(), fields: { ...defaults, createdAt: INSTANT, ...fields } };
}

export function buildMemo(fields: RecordFields<'memo'> = {}): Change<'memo'> {
  const defaults = { projectId: null, text: 'Gate opens at 7', updatedAt: INSTANT };
  return { type: 'memo', id: createId(), fields: { ...defaults, ...fields } };
}
