import { computeSchedule } from '@Scheduling/index';
import { addDays } from '@Utils/dates';
import fc from 'fast-check';

import {
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  SATURDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../scheduling/fixtures';
import { describeDependencies, getFailure, getRows, parseLines } from './parsing';

const COLUMNS = ['name', 'start', 'end', 'duration', 'predecessors', 'level'];

/** Predecessors are written by name. */
function parseTasks(tasks, options = {}) {
  const rows = tasks.map((task) => COLUMNS.map((column) => ({ level: 1, ...task })[column]));
  return parseLines(
    [COLUMNS, ...rows].map((cells) => cells.join('\t')),
    options,
  );
}

describe('dates and durations', () => {
  test('the dates win over a stated duration', () => {
    expect(parseTasks([{ name: 'A', start: MONDAY, end: NEXT_MONDAY, duration: 8 }])).toMatchObject(
      {
        tasks: [{ durationDays: 6 }],
        warnings: [{ code: 'durationChanged', statedDays: 8, days: 6 }],
      },
    );
  });

  test('a stated duration of 0 is a milestone', () => {
    const { tasks } = parseTasks([{ name: 'A', start: MONDAY, end: MONDAY, duration: 0 }]);
    expect(tasks).toMatchObject([{ durationDays: 0 }]);
  });

  test('an end and a duration give the start', () => {
    expect(parseTasks([{ name: 'A', end: FRIDAY, duration: 3 }]).tasks).toMatchObject([
      { start: WEDNESDAY },
    ]);
  });

  test('an end before the start is refused with its row', () => {
    const failure = getFailure(() => parseTasks([{ name: 'A', start: FRIDAY, end: MONDAY }]));
    expect(failure).toMatchObject({ code: 'endBeforeStart', rowNumber: 2 });
  });

  test("a summary whose dates differ from its tasks' is listed", () => {
    const { warnings } = parseTasks([
      { name: 'S', start: MONDAY, end: FRIDAY },
      { name: 'A', start: MONDAY, end: TUESDAY, level: 2 },
    ]);
    expect(warnings).toMatchObject([{ code: 'summaryDatesChanged', name: 'S', end: TUESDAY }]);
  });
});

describe('the calendar', () => {
  const saturdayTask = { name: 'A', start: FRIDAY, end: SATURDAY };

  test('gains a day off on which a task ends', () => {
    expect(parseTasks([saturdayTask])).toMatchObject({
      calendar: { extraWorkingDates: [SATURDAY] },
      warnings: [{ code: 'extraWorkingDate', date: SATURDAY }],
    });
  });

  test('needs no extra date when the given work week has that day', () => {
    const { calendar } = parseTasks([saturdayTask], { workWeek: [1, 2, 3, 4, 5, 6] });
    expect(calendar.extraWorkingDates).toEqual([]);
  });

  test("does not count the given calendar's holidays", () => {
    const calendar = { workWeek: [1, 2, 3, 4, 5], holidays: [TUESDAY], extraWorkingDates: [] };
    const { tasks } = parseTasks([{ name: 'A', start: MONDAY, end: FRIDAY }], { calendar });
    expect(tasks).toMatchObject([{ durationDays: 4 }]);
  });
});

describe('dependencies', () => {
  const taskA = { name: 'A', start: MONDAY, end: WEDNESDAY };

  test('a lag that would move a task is reduced and listed', () => {
    expect(
      parseTasks([taskA, { name: 'B', start: TUESDAY, predecessors: 'A FS+1' }]),
    ).toMatchObject({
      dependencies: [{ lagDays: -2 }],
      warnings: [{ code: 'lagReduced', name: 'B', predecessor: 'A', statedDays: 1, days: -2 }],
    });
  });

  test("milestones on their predecessor's last day sit at its end and keep their lag", () => {
    const schedule = parseTasks([
      taskA,
      { name: 'M', start: WEDNESDAY, duration: 0, predecessors: 'A' },
      { name: 'N', start: WEDNESDAY, duration: 0, predecessors: 'M' },
    ]);
    expect(schedule.tasks.map(({ isEndOfDay }) => isEndOfDay)).toEqual([false, true, true]);
    expect(describeDependencies(schedule)).toEqual(['A FS+0 M', 'M FS+0 N']);
  });

  test('a milestone on an earlier day has its lag reduced instead', () => {
    const schedule = parseTasks([
      taskA,
      { name: 'M', start: TUESDAY, duration: 0, predecessors: 'A' },
    ]);
    expect(describeDependencies(schedule)).toEqual(['A FS-2 M']);
  });

  test('the dependency that closes a cycle is dropped and listed', () => {
    const schedule = parseTasks([
      { name: 'A', start: FRIDAY, predecessors: 'B' },
      { name: 'B', start: MONDAY, predecessors: 'A' },
    ]);
    expect(describeDependencies(schedule)).toEqual(['B FS+0 A']);
    expect(schedule.warnings).toMatchObject([{ code: 'cycle', name: 'B', predecessor: 'A' }]);
  });

  test("a summary's SS dependency is dropped and listed", () => {
    const schedule = parseTasks([
      { name: 'S' },
      { ...taskA, level: 2 },
      { name: 'B', start: FRIDAY, predecessors: 'S SS' },
    ]);
    expect(schedule).toMatchObject({
      dependencies: [],
      warnings: [{ code: 'summaryDependencyType' }],
    });
  });

  test('a repeated dependency is imported once', () => {
    const schedule = parseTasks([taskA, { name: 'B', start: FRIDAY, predecessors: 'A,A' }]);
    expect(describeDependencies(schedule)).toEqual(['A FS+0 B']);
  });

  test('a task without dates follows its predecessor', () => {
    const schedule = parseTasks([taskA, { name: 'B', duration: 3, predecessors: 'A' }]);
    expect(schedule.tasks[1]).toMatchObject({ start: THURSDAY, durationDays: 3 });
  });

  test('a task without dates or predecessors ends before its successor starts', () => {
    const schedule = parseTasks([
      { name: 'A', duration: 2 },
      { name: 'B', start: FRIDAY, predecessors: 'A' },
    ]);
    expect(getRows(schedule)[0]).toMatchObject({ start: WEDNESDAY, end: THURSDAY });
  });
});

describe('any network', () => {
  const predecessor = fc
    .tuple(
      fc.nat(11),
      fc.constantFrom('FS', 'FS', 'SS', 'FF', 'SF'),
      fc.constantFrom('', '+2', '-3'),
    )
    .map(([index, type, lag]) => `T${index}${type}${lag}`);
  const task = fc.record({
    start: fc.option(fc.nat(14).map((offset) => addDays(MONDAY, offset))),
    length: fc.nat(4),
    level: fc.integer({ min: 1, max: 3 }),
    predecessors: fc.array(predecessor, { maxLength: 3 }),
  });
  const tasksArbitrary = fc.array(task, { minLength: 1, maxLength: 12, size: 'max' }).map((tasks) =>
    tasks.map(({ length, ...fields }, index) => ({
      ...fields,
      name: `T${index}`,
      end: fields.start && addDays(fields.start, Math.max(length - 1, 0)),
      duration: length,
    })),
  );
  const options = { seed: 7, numRuns: 150 };

  test("keeps every leaf on the file's dates", () => {
    const property = fc.property(tasksArbitrary, (tasks) => {
      getRows(parseTasks(tasks)).forEach((row, index) => {
        const { start, end } = tasks[index];
        if (start && !row.isSummary) expect(row).toMatchObject({ start, end });
      });
    });
    fc.assert(property, options);
  });

  test('leaves the scheduler nothing to move or ignore', () => {
    const property = fc.property(tasksArbitrary, (tasks) => {
      const schedule = parseTasks(tasks);
      const { rows, ignoredDependencyIds } = computeSchedule(schedule);
      expect(ignoredDependencyIds).toEqual([]);
      expect(rows.map(({ start }) => start)).toEqual(schedule.tasks.map(({ start }) => start));
    });
    fc.assert(property, options);
  });
});
