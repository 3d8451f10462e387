import { applyChangesToData, closeGaps } from '@Scheduling/index';
import fc from 'fast-check';

import { dataArbitrary, dateArbitrary, PROPERTY_OPTIONS } from './arbitraries';
import {
  createData,
  createDependency,
  createTask,
  FRIDAY,
  getRows,
  mapProgress,
  MONDAY,
  NEXT_MONDAY,
  NEXT_WEDNESDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from './fixtures';

/** a, b and c form a chain with gaps and a lag of one day before c. `other` is on THURSDAY. */
function createGaps({ a = {}, b = {} } = {}, otherDependencies = []) {
  return createData(
    [
      createTask('a', a),
      createTask('b', { start: NEXT_MONDAY, ...b }),
      createTask('c', { start: '2027-03-22' }),
      createTask('other', { start: THURSDAY }),
    ],
    [createDependency('a', 'b'), createDependency('b', 'c', { lagDays: 1 }), ...otherDependencies],
  );
}

function listStarts(data, taskId, today = MONDAY) {
  return Object.values(getRows(data, closeGaps(data, taskId, today).changes)).map(
    ({ start }) => start,
  );
}

test('direct and indirect successors move to their earliest starts', () => {
  expect(listStarts(createGaps(), 'a')).toEqual([MONDAY, TUESDAY, THURSDAY, THURSDAY]);
});

test('the chosen task stays', () => {
  expect(listStarts(createGaps(), 'b')).toEqual([MONDAY, NEXT_MONDAY, NEXT_WEDNESDAY, THURSDAY]);
});

test('another predecessor still bounds a successor', () => {
  expect(listStarts(createGaps({}, [createDependency('other', 'b')]), 'a')[1]).toBe(FRIDAY);
});

test('a successor that has started stays', () => {
  expect(listStarts(createGaps({ b: { progress: 10 } }), 'a')[1]).toBe(NEXT_MONDAY);
});

test('no successor moves before today once the project has progress', () => {
  expect(listStarts(createGaps({ a: { progress: 100 } }), 'a', WEDNESDAY)[1]).toBe(WEDNESDAY);
});

test('a finished milestone counts as progress of the project', () => {
  const data = createGaps({ a: { durationDays: 0, progress: 100 } });
  expect(listStarts(data, 'a', WEDNESDAY)[1]).toBe(WEDNESDAY);
});

test('an end-of-day milestone does not move to the day before today', () => {
  const data = createGaps({ a: { progress: 100 }, b: { durationDays: 0, isEndOfDay: true } });
  expect(listStarts(data, 'a', WEDNESDAY)[1]).toBe(WEDNESDAY);
});

test('no gap is left to close in any project', () => {
  const property = fc.property(dataArbitrary, dateArbitrary, (generatedData, today) => {
    const data = mapProgress(generatedData, () => 0);
    const nextData = applyChangesToData(data, closeGaps(data, 'task0', today).changes);
    expect(closeGaps(nextData, 'task0', today)).toEqual({ changes: [], movedTaskCount: 0 });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
