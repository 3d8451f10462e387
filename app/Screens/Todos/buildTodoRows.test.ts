import { TODAY } from '@test/records';
import { buildMemo, buildTodo } from '@test/todoRecords';

import { buildTodoRows } from './buildTodoRows';

function listLabels({ todos = [], memos = [], isDoneExpanded = false }) {
  const items = {
    todos: todos.map((fields) => buildTodo(fields).fields),
    memos: memos.map((fields) => buildMemo(fields).fields),
  };
  return buildTodoRows(items, TODAY, isDoneExpanded).map((row) => row.section ?? row.record.text);
}

test('to-dos are grouped by their due date', () => {
  const todos = [
    { text: 'D', dueDate: null },
    { text: 'C', dueDate: '2027-01-21' },
    { text: 'B', dueDate: TODAY },
    { text: 'A', dueDate: '2027-01-19' },
  ];
  expect(listLabels({ todos })).toEqual([
    'overdue',
    'A',
    'today',
    'B',
    'later',
    'C',
    'noDate',
    'D',
  ]);
});

test('the earlier due date comes first', () => {
  const todos = [
    { text: 'B', dueDate: '2027-03-01' },
    { text: 'A', dueDate: '2027-02-01' },
  ];
  expect(listLabels({ todos })).toEqual(['later', 'A', 'B']);
});

test('a done to-do is collapsed and never overdue', () => {
  expect(listLabels({ todos: [{ done: true, dueDate: '2027-01-01' }] })).toEqual(['done']);
});

test('the expanded section lists done to-dos', () => {
  const todos = [{ text: 'A', done: true }];
  expect(listLabels({ todos, isDoneExpanded: true })).toEqual(['done', 'A']);
});

test('the memo edited last comes first', () => {
  const memos = [{ text: 'B' }, { text: 'A', updatedAt: '2027-01-19T00:00:00.000Z' }];
  expect(listLabels({ memos })).toEqual(['memos', 'A', 'B']);
});
