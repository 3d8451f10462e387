import { buildCalendar, computeSchedule, getSchedule } from '@Scheduling/index';

import {
  createChain,
  createData,
  createDependency,
  createTask,
  FRIDAY,
  getOutline,
  getRows,
  MONDAY,
  NEXT_MONDAY,
  NEXT_WEDNESDAY,
  SATURDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from './fixtures';
import { createLongChain, formatId } from './largeProjects';

describe('dates', () => {
  it('needs no optional field', () => {
    const { rows } = computeSchedule({
      calendar: createData().calendar,
      tasks: ['a', 'b'].map((id) => ({ id, start: MONDAY, durationDays: 3 })),
      dependencies: [{ id: 'a-b', fromTaskId: 'a', toTaskId: 'b' }],
    });
    expect(rows[1]).toMatchObject({ wbs: '2', start: THURSDAY, end: NEXT_MONDAY, progress: 0 });
  });

  it('counts a Saturday start from Monday', () => {
    expect(getRows(createData([createTask('a', { start: SATURDAY })])).a.start).toBe(NEXT_MONDAY);
  });

  it.each([
    [TUESDAY, THURSDAY],
    [THURSDAY, TUESDAY],
  ])('takes the later of start %s and propagatedStart %s', (start, propagatedStart) => {
    const data = createData([createTask('a', { start, propagatedStart })]);
    expect(getRows(data).a.start).toBe(THURSDAY);
  });

  it.each([
    ['FS', 0, NEXT_MONDAY],
    ['FS', 2, NEXT_WEDNESDAY],
    ['FS', -1, FRIDAY],
    ['SS', 1, THURSDAY],
    ['FF', 0, THURSDAY],
    ['SF', 1, TUESDAY],
  ])(
    'starts a two-day %s successor with lag %i of Wednesday to Friday on %s',
    (type, lagDays, expectedStart) => {
      const data = createData(
        [
          createTask('a', { start: WEDNESDAY, durationDays: 3 }),
          createTask('b', { durationDays: 2 }),
        ],
        [createDependency('a', 'b', { type, lagDays })],
      );
      expect(getRows(data).b.start).toBe(expectedStart);
    },
  );
});

describe('a milestone between a full week and its successor', () => {
  function getMilestoneRows(isEndOfDay) {
    const tasks = [
      createTask('a', { durationDays: 5 }),
      createTask('milestone', { durationDays: 0, isEndOfDay }),
      createTask('b'),
    ];
    return getRows(
      createData(tasks, [createDependency('a', 'milestone'), createDependency('milestone', 'b')]),
    );
  }

  it('sits at the start of the next Monday', () => {
    expect(getMilestoneRows(false).milestone).toMatchObject({
      start: NEXT_MONDAY,
      end: NEXT_MONDAY,
      isMilestone: true,
    });
  });

  it('sits at the end of Friday with isEndOfDay', () => {
    expect(getMilestoneRows(true).milestone).toMatchObject({
      start: FRIDAY,
      end: FRIDAY,
      isEndOfDay: true,
    });
  });

  it.each([false, true])('adds no day when isEndOfDay is %s', (isEndOfDay) => {
    expect(getMilestoneRows(isEndOfDay).b.start).toBe(NEXT_MONDAY);
  });
});

describe('a summary', () => {
  const tasks = [
    createTask('phase', { start: '2030-01-01', durationDays: 99, progress: 7 }),
    createTask('a', { parentId: 'phase', progress: 100 }),
    createTask('b', { parentId: 'phase', start: WEDNESDAY, durationDays: 3, progress: 20 }),
    createTask('other', { durationDays: 3 }),
  ];

  it('spans its leaves', () => {
    expect(getRows(createData(tasks)).phase).toMatchObject({
      start: MONDAY,
      end: FRIDAY,
      durationDays: 5,
    });
  });

  it('describes its subtree', () => {
    expect(getRows(createData(tasks))).toMatchObject({
      phase: { wbs: '1', isSummary: true, depth: 0, descendantCount: 2, parentId: null },
      b: { wbs: '1.2', isSummary: false, depth: 1, rowIndex: 2, parentId: 'phase' },
    });
  });

  it('weights progress by duration', () => {
    expect(getRows(createData(tasks)).phase.progress).toBe(40);
  });

  it('takes the plain mean of milestones', () => {
    const milestones = [100, 0].map((progress) =>
      createTask(`milestone${progress}`, { parentId: 'phase', durationDays: 0, progress }),
    );
    expect(getRows(createData([createTask('phase'), ...milestones])).phase.progress).toBe(50);
  });

  it('applies a predecessor to all its leaves', () => {
    const { a, b } = getRows(createData(tasks, [createDependency('other', 'phase')]));
    expect([a.start, b.start]).toEqual([THURSDAY, THURSDAY]);
  });

  it('starts a successor after its last leaf', () => {
    const { other } = getRows(createData(tasks, [createDependency('phase', 'other')]));
    expect(other.start).toBe(NEXT_MONDAY);
  });
});

describe('total float', () => {
  it('is zero on the longer branch of a diamond only', () => {
    const data = createData(
      [
        createTask('first'),
        createTask('long', { durationDays: 4 }),
        createTask('short'),
        createTask('last'),
      ],
      ['long', 'short'].flatMap((id) => [
        createDependency('first', id),
        createDependency(id, 'last'),
      ]),
    );
    expect(getSchedule(data).rows.map((row) => row.totalFloat)).toEqual([0, 0, 3, 0]);
  });

  it('includes the gap before a successor that was moved later', () => {
    const data = createData(
      [createTask('a'), createTask('b', { start: THURSDAY })],
      [createDependency('a', 'b')],
    );
    expect(getRows(data).a).toMatchObject({ totalFloat: 2, isCritical: false });
  });
});

describe('an invalid graph', () => {
  const tasks = [
    createTask('a'),
    createTask('b'),
    createTask('c'),
    createTask('child', { parentId: 'c' }),
  ];
  const getIgnoredIds = (dependencies) =>
    getSchedule(createData(tasks, dependencies)).ignoredDependencyIds;

  it('ignores the dependency with the greatest id in a cycle', () => {
    expect(getIgnoredIds([createDependency('b', 'a'), createDependency('a', 'b')])).toEqual([
      'b-a',
    ]);
  });

  it('keeps a dependency whose only cycle runs through an ignored one', () => {
    const dependencies = ['ab', 'ac', 'ba', 'cb'].map(([from, to]) => createDependency(from, to));
    expect(getIgnoredIds(dependencies)).toEqual(['b-a']);
  });

  it('ignores a dependency on an ancestor', () => {
    expect(getIgnoredIds([createDependency('c', 'child')])).toEqual(['c-child']);
  });

  it('ignores an SS dependency of a summary', () => {
    expect(getIgnoredIds([createDependency('a', 'c', { type: 'SS' })])).toEqual(['a-c']);
  });

  it('does not report a dependency on a missing task', () => {
    expect(getIgnoredIds([createDependency('missing', 'a')])).toEqual([]);
  });

  it('skips a deleted dependency', () => {
    const data = createData(tasks, [createDependency('a', 'b', { deleted: true })]);
    expect(getRows(data).b.start).toBe(MONDAY);
  });

  it('shows the child of a deleted task at the top level', () => {
    const data = createData([
      createTask('a', { deleted: true }),
      createTask('b', { parentId: 'a' }),
    ]);
    expect(getOutline(data)).toEqual(['1 b']);
  });

  it('shows the greatest id of a parent cycle at the top level', () => {
    const data = createData([
      createTask('a', { parentId: 'b' }),
      createTask('b', { parentId: 'a' }),
    ]);
    expect(getOutline(data)).toEqual(['1 b', '1.1 a']);
  });

  it('sorts equal orders by id', () => {
    const data = createData([createTask('b', { order: 1 }), createTask('a', { order: 1 })]);
    expect(getOutline(data)).toEqual(['1 a', '2 b']);
  });
});

describe('a chain of 20,000 tasks', () => {
  const data = createLongChain(20_000);

  it('takes 4,000 weeks', () => {
    expect(computeSchedule(data).span).toMatchObject({ start: '2000-01-03', end: '2076-08-28' });
  });

  it('ignores the dependency that closes it into a cycle', () => {
    const closing = createDependency(formatId(19_999), formatId(0), { id: 'closing' });
    const schedule = computeSchedule({ ...data, dependencies: [closing, ...data.dependencies] });
    expect(schedule.ignoredDependencyIds).toEqual(['closing']);
  });
});

describe('getSchedule', () => {
  const data = createChain();

  it('reuses the result when only other properties change', () => {
    expect(getSchedule({ ...data, assignments: [] })).toBe(getSchedule(data));
  });

  it.each([{ tasks: [] }, { dependencies: [] }, { calendar: buildCalendar([1], []) }])(
    'recomputes for %j',
    (properties) => {
      expect(getSchedule(data).span).not.toEqual(getSchedule({ ...data, ...properties }).span);
    },
  );
});
