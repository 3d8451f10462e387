import { applyChangesToData, saveTask } from '@Scheduling/index';

import {
  createAssignment,
  createChain,
  createData,
  createTask,
  expectEditError,
  FRIDAY,
  getRows,
  MONDAY,
  NEXT_MONDAY,
  THURSDAY,
  WEDNESDAY,
} from './fixtures';

const chain = createChain();

function saveTaskB(edit, data = chain) {
  return saveTask(data, { taskId: 'b', fields: {}, today: WEDNESDAY, ...edit });
}

describe('fields', () => {
  it('writes only what differs from the displayed task', () => {
    expect(
      saveTaskB({ fields: { name: 'Rebar', start: WEDNESDAY, durationDays: 2, progress: 0 } }),
    ).toEqual([{ type: 'task', id: 'b', fields: { name: 'Rebar' } }]);
  });

  it('treats a new start as a direct move', () => {
    expect(saveTaskB({ fields: { start: THURSDAY } })).toEqual([
      { type: 'task', id: 'b', fields: { start: THURSDAY, propagatedStart: null } },
      { type: 'task', id: 'c', fields: { propagatedStart: NEXT_MONDAY } },
    ]);
  });

  it.each([
    [null, WEDNESDAY],
    [MONDAY, WEDNESDAY],
    [FRIDAY, FRIDAY],
  ])('replaces progressDate %s with %s on Wednesday', (progressDate, expectedDate) => {
    const data = createData([createTask('b', { progressDate })]);
    const [change] = saveTaskB({ fields: { progress: 60 } }, data);
    expect(change.fields).toEqual({ progress: 60, progressDate: expectedDate });
  });

  it.each([
    { start: '2027-02-30' },
    { durationDays: -1 },
    { durationDays: 1.5 },
    { durationDays: 30_000 },
    { durationDays: 1e12 },
  ])('refuses %j', (fields) => {
    expectEditError(() => saveTaskB({ fields }), 'dateOutOfRange');
  });

  it('refuses a memo of 10,001 characters', () => {
    expectEditError(() => saveTaskB({ fields: { memo: 'x'.repeat(10_001) } }), 'textTooLong');
  });

  it('renames a task that a merge left ending after 2099', () => {
    const data = createData([createTask('b', { start: '2099-12-31', durationDays: 5 })]);
    expect(saveTaskB({ fields: { name: 'Rebar' } }, data)).toHaveLength(1);
  });
});

describe('predecessors', () => {
  const item = { id: 'a-b', fromTaskId: 'a', type: 'FS', lagDays: 0 };

  it('writes a changed lag alone', () => {
    const [change] = saveTaskB({
      predecessors: { initial: [item], edited: [{ ...item, lagDays: 1 }] },
    });
    expect(change).toEqual({ type: 'dependency', id: 'a-b', fields: { lagDays: 1 } });
  });

  it('lists the task once when it is both edited and propagated', () => {
    const predecessors = { initial: [item], edited: [{ ...item, lagDays: 1 }] };
    const changes = saveTaskB({ fields: { name: 'Rebar' }, predecessors });
    expect(changes.filter((change) => change.id === 'b')).toEqual([
      { type: 'task', id: 'b', fields: { name: 'Rebar', propagatedStart: THURSDAY } },
    ]);
  });

  it('moves earlier when the same save removes the predecessor', () => {
    const changes = saveTaskB({
      fields: { start: MONDAY },
      predecessors: { initial: [item], edited: [] },
    });
    expect(getRows(chain, changes).b.start).toBe(MONDAY);
  });

  it('keeps one that a sync added while the form was open', () => {
    expect(saveTaskB({ predecessors: { initial: [], edited: [] } })).toEqual([]);
  });

  it('does not restore one that a sync deleted while the form was open', () => {
    const predecessors = { initial: [item], edited: [{ ...item, lagDays: 1 }] };
    expect(saveTaskB({ predecessors }, createData(chain.tasks))).toEqual([]);
  });

  it('refuses a cycle', () => {
    const predecessors = { initial: [], edited: [{ ...item, id: 'new', fromTaskId: 'c' }] };
    expectEditError(() => saveTaskB({ predecessors }), 'cycle');
  });
});

describe('assignments', () => {
  const item = { id: 'assignment', personName: 'Sato', memberId: null, hoursPerDay: 8 };
  const assignment = createAssignment('assignment', 'b');

  it('creates a complete record for a new item', () => {
    const changes = saveTaskB({ assignments: { initial: [], edited: [item] } });
    expect(applyChangesToData(chain, changes).assignments).toEqual([assignment]);
  });

  it('deletes a removed item', () => {
    const data = { ...chain, assignments: [assignment] };
    expect(saveTaskB({ assignments: { initial: [item], edited: [] } }, data)).toEqual([
      { type: 'assignment', id: 'assignment', fields: { deleted: true } },
    ]);
  });
});
