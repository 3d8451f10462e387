import { dragTask } from '@Scheduling/index';

import {
  createChain,
  createData,
  createDependency,
  createTask,
  expectEditError,
  FRIDAY,
  getRows,
  MONDAY,
  NEXT_MONDAY,
  NEXT_TUESDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from './fixtures';

describe('moving a leaf', () => {
  it('writes its start, and only propagatedStart of its successors', () => {
    expect(dragTask(createChain(), 'a', 'move', 2).changes).toEqual([
      { type: 'task', id: 'a', fields: { start: WEDNESDAY, propagatedStart: null } },
      { type: 'task', id: 'b', fields: { propagatedStart: FRIDAY } },
      { type: 'task', id: 'c', fields: { propagatedStart: NEXT_TUESDAY } },
    ]);
  });

  it('leaves a successor with enough slack unwritten', () => {
    const data = createData(
      [createTask('a'), createTask('b', { start: FRIDAY })],
      [createDependency('a', 'b')],
    );
    expect(dragTask(data, 'a', 'move', 3).changes.map((change) => change.id)).toEqual(['a']);
  });

  it('stores the start of only the direct successor when moving earlier', () => {
    expect(dragTask(createChain(), 'a', 'move', -1).changes.slice(1)).toEqual([
      { type: 'task', id: 'b', fields: { propagatedStart: WEDNESDAY } },
    ]);
  });

  it.each([
    [2, 3],
    [-1, 1],
  ])('by %i days counts %i moved tasks', (deltaDays, expectedCount) => {
    expect(dragTask(createChain(), 'a', 'move', deltaDays).movedTaskCount).toBe(expectedCount);
  });

  it('stops at the earliest start and names the predecessor', () => {
    const data = createData(
      [createTask('a'), createTask('b', { start: THURSDAY })],
      [createDependency('a', 'b')],
    );
    expect(dragTask(data, 'b', 'move', -5)).toMatchObject({ deltaDays: -2, blockingTaskId: 'a' });
  });

  it('changes nothing when already at the earliest start', () => {
    expect(dragTask(createChain(), 'b', 'move', -1)).toMatchObject({
      changes: [],
      blockingTaskId: 'a',
    });
  });

  it('keeps an end-of-day milestone at the end of its day', () => {
    const data = createData([
      createTask('a', { start: THURSDAY, durationDays: 0, isEndOfDay: true }),
    ]);
    expect(getRows(data, dragTask(data, 'a', 'move', 1).changes).a).toMatchObject({
      start: FRIDAY,
      isEndOfDay: true,
    });
  });

  it('refuses to propagate past 2099', () => {
    const data = createData(
      [createTask('a', { start: '2099-12-30' }), createTask('b')],
      [createDependency('a', 'b')],
    );
    expectEditError(() => dragTask(data, 'a', 'move', 1), 'dateOutOfRange');
  });

  it('refuses a start before 1990', () => {
    const data = createData([createTask('a', { start: '1990-01-01' })]);
    expectEditError(() => dragTask(data, 'a', 'move', -1), 'dateOutOfRange');
  });

  it('refuses a task that no longer exists', () => {
    expectEditError(() => dragTask(createChain(), 'missing', 'move', 1), 'recordMissing');
  });
});

describe('a summary with a predecessor', () => {
  const data = createData(
    [
      createTask('first'),
      createTask('phase'),
      createTask('a', { parentId: 'phase', start: WEDNESDAY }),
      createTask('b', { parentId: 'phase' }),
    ],
    [createDependency('first', 'phase'), createDependency('a', 'b')],
  );

  it('takes its leaves when moved', () => {
    const { a, b } = getRows(data, dragTask(data, 'phase', 'move', 2).changes);
    expect([a.start, b.start]).toEqual([FRIDAY, NEXT_MONDAY]);
  });

  it('stops as a unit when moved earlier', () => {
    const { a, b } = getRows(data, dragTask(data, 'phase', 'move', -4).changes);
    expect([a.start, b.start]).toEqual([TUESDAY, WEDNESDAY]);
  });

  it('names that predecessor when it stops a leaf', () => {
    expect(dragTask(data, 'a', 'move', -4).blockingTaskId).toBe('first');
  });

  it('cannot be resized', () => {
    expect(dragTask(data, 'phase', 'resizeEnd', 2).changes).toEqual([]);
  });
});

describe('resizing', () => {
  const chain = createChain();

  it('the end later moves the successors', () => {
    expect(getRows(chain, dragTask(chain, 'a', 'resizeEnd', 1).changes).c.start).toBe(NEXT_MONDAY);
  });

  it('the end earlier leaves the successors', () => {
    expect(getRows(chain, dragTask(chain, 'a', 'resizeEnd', -1).changes).b.start).toBe(WEDNESDAY);
  });

  it.each([
    ['resizeStart', 9, TUESDAY],
    ['resizeEnd', -9, MONDAY],
  ])('with %s by %i keeps one day at the other edge', (mode, deltaDays, expectedDate) => {
    const { a } = getRows(chain, dragTask(chain, 'a', mode, deltaDays).changes);
    expect([a.start, a.end]).toEqual([expectedDate, expectedDate]);
  });

  describe('an FF successor', () => {
    const data = createData(
      [createTask('a', { durationDays: 5 }), createTask('b', { durationDays: 2 })],
      [createDependency('a', 'b', { type: 'FF' })],
    );

    it('keeps its start when its end is extended', () => {
      const { b } = getRows(data, dragTask(data, 'b', 'resizeEnd', 1).changes);
      expect([b.start, b.end]).toEqual([THURSDAY, NEXT_MONDAY]);
    });

    it('keeps its end when its start is extended', () => {
      const { b } = getRows(data, dragTask(data, 'b', 'resizeStart', -2).changes);
      expect([b.start, b.end]).toEqual([TUESDAY, FRIDAY]);
    });

    it('stops its end at the predecessor', () => {
      expect(dragTask(data, 'b', 'resizeEnd', -1)).toMatchObject({
        deltaDays: 0,
        blockingTaskId: 'a',
      });
    });
  });
});
