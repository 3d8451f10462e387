import {
  createAssignment,
  createData,
  createDependency,
  createException,
  createTask,
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '@test/scheduling/fixtures';
import { addDays } from '@Utils/dates';
import fc from 'fast-check';

import {
  computeWorkload,
  findFirstOverload,
  findNearestBookedDate,
  listPeople,
  listWorkingDates,
} from './workload';

const WEEK = { start: MONDAY, end: SUNDAY };

/** Each entry is a task with one assignment. Task ids are `task0`, `task1` and so on. */
function createProject(entries, { dependencies = [], ...calendar } = {}) {
  const tasks = entries.map(({ personName, hoursPerDay, ...fields }, index) =>
    createTask(`task${index}`, fields),
  );
  const assignments = entries.map(({ personName = 'Sato', hoursPerDay = 8 }, index) => ({
    ...createAssignment(`assignment${index}`, `task${index}`),
    personName,
    hoursPerDay,
  }));
  return createData(tasks, dependencies, { ...calendar, assignments });
}

function computeRows(...projects) {
  return computeWorkload(listPeople(projects), listWorkingDates(projects, WEEK));
}

describe('computeWorkload', () => {
  it('sums overlapping tasks for each working day', () => {
    const project = createProject([{ durationDays: 3 }, { start: WEDNESDAY, hoursPerDay: 2 }]);
    expect(computeRows(project)).toMatchObject([
      { hours: [8, 8, 10, 0, 0], totalHours: 26, isOverloaded: true },
    ]);
  });

  it('does not count fractions that add up to 8 hours as an overload', () => {
    const project = createProject([0.1, 2.2, 4.4, 1.3].map((hoursPerDay) => ({ hoursPerDay })));
    expect(computeRows(project)).toMatchObject([{ totalHours: 8, isOverloaded: false }]);
  });

  it('places a successor on its effective start', () => {
    const dependencies = [createDependency('task0', 'task1')];
    expect(computeRows(createProject([{}, {}], { dependencies }))[0].hours).toEqual([
      8, 8, 0, 0, 0,
    ]);
  });

  it('counts no summary', () => {
    const project = createProject([{}, { parentId: 'task0', hoursPerDay: 3 }]);
    expect(computeRows(project)[0].totalHours).toBe(3);
  });

  it('counts no milestone', () => {
    expect(computeRows(createProject([{ durationDays: 0 }]))).toEqual([]);
  });

  it('counts no assignment of a deleted task', () => {
    expect(computeRows(createProject([{ deleted: true }]))).toEqual([]);
  });

  it('matches names across projects whatever their case, width and spacing', () => {
    const rows = computeRows(
      createProject([{ personName: 'Crew A' }]),
      createProject([{ personName: ' ｃｒｅｗ　ａ' }]),
    );
    expect(rows).toMatchObject([{ person: { name: 'Crew A' }, totalHours: 16 }]);
  });

  it('keeps each project on its own calendar', () => {
    const rows = computeRows(
      createProject([{ durationDays: 6 }], { calendarExceptions: [createException(TUESDAY)] }),
      createProject([{ durationDays: 6, hoursPerDay: 1 }], { workWeek: [1, 2, 3, 4, 5, 6] }),
    );
    expect(rows[0].hours).toEqual([9, 1, 9, 9, 9, 1]);
  });

  it('lists booked people first, and numbered names in numeric order', () => {
    const project = createProject([
      { personName: 'Crew 1', start: NEXT_MONDAY },
      { personName: 'Crew 10' },
      { personName: 'Crew 2' },
    ]);
    const names = computeRows(project).map((row) => row.person.name);
    expect(names).toEqual(['Crew 2', 'Crew 10', 'Crew 1']);
  });
});

describe('findFirstOverload', () => {
  it('skips a day on which one of two overlapping projects is closed', () => {
    const people = listPeople([
      createProject([{ durationDays: 4 }], { calendarExceptions: [createException(TUESDAY)] }),
      createProject([{ start: TUESDAY, durationDays: 2 }]),
    ]);
    expect(findFirstOverload(people, MONDAY)).toBe(WEDNESDAY);
  });

  it('agrees with a scan of every date', () => {
    const date = fc.nat(40).map((offset) => addDays(MONDAY, offset));
    const entry = fc.record({
      start: date,
      durationDays: fc.nat(8),
      personName: fc.constantFrom('Sato', 'Kim'),
      hoursPerDay: fc.nat(9),
    });
    const project = fc
      .tuple(
        fc.array(entry, { maxLength: 6 }),
        fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      )
      .map(([entries, workWeek]) => createProject(entries, { workWeek }));

    const property = fc.property(fc.array(project, { maxLength: 3 }), date, (projects, start) => {
      const range = { start, end: addDays(MONDAY, 110) };
      const people = listPeople(projects);
      const expected = listWorkingDates(projects, range).find((workingDate) =>
        computeWorkload(people, [workingDate]).some((row) => row.isOverloaded),
      );
      expect(findFirstOverload(people, start)).toBe(expected ?? null);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('findNearestBookedDate', () => {
  const people = listPeople([createProject([{}, { start: THURSDAY, durationDays: 3 }])]);

  it.each([
    ['the next start', TUESDAY, THURSDAY],
    ['the next working day of a running task', FRIDAY, NEXT_MONDAY],
    ['the last booked date once all work has ended', '2028-01-01', NEXT_MONDAY],
  ])('returns %s', (_description, date, expected) => {
    expect(findNearestBookedDate(people, date)).toBe(expected);
  });
});
