import {
  addTask,
  applyChangesToData,
  deleteTasks,
  duplicateTask,
  ORDER_STEP,
} from '@Scheduling/index';

import {
  createAssignment,
  createChain,
  createData,
  createDependency,
  createIdGenerator,
  createTask,
  expectEditError,
  getOutline,
  getRows,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from './fixtures';
import { createLongChain, formatId } from './largeProjects';

const data = createData(
  [
    createTask('phase'),
    createTask('a', { parentId: 'phase', progress: 50, groupId: 'east' }),
    createTask('b', { parentId: 'phase' }),
    createTask('last'),
  ],
  [createDependency('a', 'b'), createDependency('b', 'last')],
  { assignments: [createAssignment('assignment', 'a')] },
);

describe('addTask', () => {
  it('creates a complete first task on the project start', () => {
    const { id, ...fields } = createTask('new', { name: '', order: ORDER_STEP });
    expect(addTask(createData(), { id })).toEqual([{ type: 'task', id, fields }]);
  });

  it('appends to the top level', () => {
    expect(getRows(data, addTask(data, { id: 'new' })).new.wbs).toBe('3');
  });

  it('inserts below a row, in its group', () => {
    const changes = addTask(data, { id: 'new', belowTaskId: 'a' });
    expect(getOutline(data, changes)).toEqual(['1 phase', '1.1 a', '1.2 new', '1.3 b', '2 last']);
    expect(changes).toMatchObject([{ fields: { groupId: 'east' } }]);
  });

  it('starts on the effective start of the row above', () => {
    expect(getRows(data, addTask(data, { id: 'new', belowTaskId: 'b' })).new.start).toBe(TUESDAY);
  });

  it('keeps the sequence after the gap between two orders is used up', () => {
    const newIds = Array.from({ length: 40 }, createIdGenerator());
    let current = createChain();
    newIds.forEach((id, index) => {
      const belowTaskId = newIds[index - 1] ?? 'a';
      current = applyChangesToData(current, addTask(current, { id, belowTaskId }));
    });
    expect(Object.keys(getRows(current))).toEqual(['a', ...newIds, 'b', 'c']);
  });

  it('refuses task 20,001', () => {
    expectEditError(() => addTask(createLongChain(20_000), { id: 'new' }), 'taskLimit');
  });
});

describe('duplicateTask', () => {
  const { changes, copyTaskId } = duplicateTask(data, 'phase', createIdGenerator());
  const getFields = (type) =>
    changes.filter((change) => change.type === type).map((change) => change.fields);

  it('puts the copied subtree below the original', () => {
    expect(getOutline(data, changes).slice(3)).toEqual([
      `2 ${copyTaskId}`,
      '2.1 new2',
      '2.2 new3',
      '3 last',
    ]);
  });

  it('keeps the dates and resets the progress', () => {
    expect(getRows(data, changes)[copyTaskId]).toMatchObject({
      start: MONDAY,
      end: TUESDAY,
      progress: 0,
    });
  });

  it('copies only the inner dependencies', () => {
    expect(getFields('dependency')).toMatchObject([{ fromTaskId: 'new2', toTaskId: 'new3' }]);
  });

  it('copies the assignments', () => {
    expect(getFields('assignment')).toMatchObject([{ taskId: 'new2', personName: 'Sato' }]);
  });

  it('copies the binding one of two merged duplicate dependencies', () => {
    const duplicate = createDependency('a', 'b', { id: 'duplicate', lagDays: 2 });
    const merged = { ...data, dependencies: [...data.dependencies, duplicate] };
    const copies = duplicateTask(merged, 'phase', createIdGenerator()).changes.filter(
      (change) => change.type === 'dependency',
    );
    expect(copies).toMatchObject([{ fields: { lagDays: 2 } }]);
  });
});

describe('deleteTasks', () => {
  it('deletes the subtree with its dependencies and assignments', () => {
    expect(applyChangesToData(data, deleteTasks(data, ['phase']))).toMatchObject({
      tasks: [{ id: 'last' }],
      dependencies: [],
      assignments: [],
    });
  });

  it('leaves a successor on its date', () => {
    expect(getRows(data, deleteTasks(data, ['phase'])).last.start).toBe(WEDNESDAY);
  });

  it('works in a project that a merge left over the task limit', () => {
    expect(deleteTasks(createLongChain(20_002), [formatId(20_001)])).toHaveLength(2);
  });
});
