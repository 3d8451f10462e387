import { closeDay, getSchedule } from '@Scheduling/index';
import fc from 'fast-check';

import {
  dataArbitrary,
  dateArbitrary,
  progressDataArbitrary,
  PROPERTY_OPTIONS,
} from './arbitraries';
import {
  createChain,
  createData,
  createDependency,
  createTask,
  FRIDAY,
  getRows,
  mapProgress,
  NEXT_MONDAY,
  SATURDAY,
  THURSDAY,
  WEDNESDAY,
} from './fixtures';

const CLOSURE = { date: WEDNESDAY, reason: 'Rain', shiftsLaterWork: false, indoorTaskIds: [] };

function getClosedRows(data, options = {}) {
  return getRows(data, closeDay(data, { ...CLOSURE, ...options }));
}

test('a rain day inside a critical task moves the finish by one working day', () => {
  expect(getClosedRows(createChain()).c.end).toBe(NEXT_MONDAY);
});

test.each([
  [false, FRIDAY],
  [true, NEXT_MONDAY],
])(
  'with shiftsLaterWork %s, a later task without predecessors starts on %s',
  (shiftsLaterWork, expected) => {
    const data = createData([createTask('a', { start: FRIDAY })]);
    expect(getClosedRows(data, { shiftsLaterWork }).a.start).toBe(expected);
  },
);

test('an indoor task and its successor keep their ends', () => {
  expect(getClosedRows(createChain(), { indoorTaskIds: ['b'] })).toMatchObject({
    b: { end: THURSDAY },
    c: { end: FRIDAY },
  });
});

test('a finished task keeps its end', () => {
  const data = createData([createTask('a', { durationDays: 5, progress: 100 })]);
  expect(getClosedRows(data).a.end).toBe(FRIDAY);
});

test('a day that is closed afterwards moves no finished successor, nor the work after it', () => {
  const data = createData(
    [
      createTask('pour', { progress: 100 }),
      createTask('strip', { progress: 100 }),
      createTask('walls'),
    ],
    [createDependency('pour', 'strip', { lagDays: 3 }), createDependency('strip', 'walls')],
  );
  expect(getClosedRows(data)).toMatchObject({
    strip: { start: FRIDAY },
    walls: { start: NEXT_MONDAY },
  });
});

test('in any project, no finished task that has another day ends later', () => {
  const property = fc.property(
    progressDataArbitrary,
    dateArbitrary,
    fc.boolean(),
    (data, date, shiftsLaterWork) => {
      const nextRows = getClosedRows(data, { date, shiftsLaterWork });
      for (const { taskId, start, end, progress, isSummary } of getSchedule(data).rows) {
        if (isSummary || progress < 100 || (start === date && end === date)) continue;
        expect(nextRows[taskId].end <= end).toBe(true);
      }
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a one-day indoor task moves instead of becoming a milestone', () => {
  const data = createData([createTask('a', { start: WEDNESDAY })]);
  expect(getClosedRows(data, { indoorTaskIds: ['a'] }).a).toMatchObject({
    start: THURSDAY,
    durationDays: 1,
  });
});

test('an indoor task keeps its duration when a predecessor moves its end', () => {
  const data = createData(
    [createTask('a', { durationDays: 5 }), createTask('b', { durationDays: 5 })],
    [createDependency('a', 'b', { type: 'FF' })],
  );
  expect(getClosedRows(data, { indoorTaskIds: ['b'] }).b).toMatchObject({
    end: NEXT_MONDAY,
    durationDays: 5,
  });
});

test('closing a day off changes nothing', () => {
  expect(closeDay(createChain(), { ...CLOSURE, date: SATURDAY, shiftsLaterWork: true })).toEqual(
    [],
  );
});

test('shifting later work keeps the working-day position of every unstarted task', () => {
  const property = fc.property(dataArbitrary, dateArbitrary, (generatedData, date) => {
    const data = mapProgress(generatedData, () => 0);
    const nextRows = getClosedRows(data, { date, shiftsLaterWork: true });
    for (const { taskId, startIndex, endIndex } of getSchedule(data).rows) {
      expect(nextRows[taskId]).toMatchObject({ startIndex, endIndex });
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
