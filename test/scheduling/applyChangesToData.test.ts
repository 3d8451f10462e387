import { applyChangesToData } from '@Scheduling/index';

import { createChain, createTask, PROJECT_ID } from './fixtures';

const data = createChain();

it('keeps the identity of untouched properties and records', () => {
  const next = applyChangesToData(data, [{ type: 'task', id: 'a', fields: { name: 'Rebar' } }]);
  expect(next.tasks[0].name).toBe('Rebar');
  expect(next.tasks[1]).toBe(data.tasks[1]);
  expect(Object.keys(data).filter((name) => next[name] !== data[name])).toEqual(['tasks']);
});

it('applies several changes to one record in order', () => {
  const next = applyChangesToData(data, [
    { type: 'task', id: 'a', fields: { name: 'First', memo: 'Memo' } },
    { type: 'task', id: 'a', fields: { name: 'Second' } },
  ]);
  expect(next.tasks[0]).toMatchObject({ name: 'Second', memo: 'Memo' });
});

it('keeps the calendar when the work week is written with an equal value', () => {
  const fields = { name: 'Depot', workWeek: [1, 2, 3, 4, 5] };
  expect(applyChangesToData(data, [{ type: 'project', id: PROJECT_ID, fields }]).calendar).toBe(
    data.calendar,
  );
});

it.each([
  ['an edit of a deleted task', { type: 'task', id: 'deleted', fields: { name: 'Rebar' } }],
  [
    "another project's task",
    { type: 'task', id: 'new', fields: createTask('new', { projectId: 'other' }) },
  ],
  ['another project', { type: 'project', id: 'other', fields: { name: 'Depot' } }],
  ['another record type', { type: 'todo', id: 'a', fields: { projectId: PROJECT_ID } }],
])('ignores %s', (_, change) => {
  expect(applyChangesToData(data, [change])).toEqual(data);
});
