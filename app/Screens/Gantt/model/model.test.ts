import { computeSchedule } from '@Scheduling/index';
import { routeDependency } from '@Utils/dependencyPath';
import fc from 'fast-check';

import { createDependencyQuery } from './dependencyIndex';
import { findBarPart, isDraggable } from './hitTest';
import { buildRowLayout } from './rowLayout';

describe('hit testing', () => {
  const buildTarget = (width, fields = {}) => ({
    taskId: 'a',
    position: 0,
    startDay: 0,
    endDay: width,
    isSummary: false,
    isSelected: false,
    ...fields,
  });

  test.each([
    [-30, null],
    [10, 'resizeStart'],
    [70, 'move'],
    [150, 'resizeEnd'],
    [170, null],
  ])('x = %d on a bar 140 wide is %s', (x, expectedPart) => {
    expect(findBarPart(buildTarget(140), x, 1)).toBe(expectedPart);
  });

  test('a short bar has its handles outside', () => {
    const parts = [-5, 1, 27, 33].map((x) => findBarPart(buildTarget(28), x, 1));

    expect(parts).toEqual(['resizeStart', 'move', 'move', 'resizeEnd']);
  });

  test('a very short bar has handles only when selected', () => {
    expect(findBarPart(buildTarget(4), 20, 1)).toBe('move');
    expect(findBarPart(buildTarget(4, { isSelected: true }), 20, 1)).toBe('resizeEnd');
  });

  test('a milestone has no handles', () => {
    expect(findBarPart(buildTarget(0, { isSelected: true }), 20, 1)).toBe('move');
  });

  test('a bar wider than the timeline drags only when selected', () => {
    expect(isDraggable(buildTarget(700), 1, 600)).toBe(false);
    expect(isDraggable(buildTarget(700, { isSelected: true }), 1, 600)).toBe(true);
  });
});

describe('dependency routes', () => {
  const from = { left: 0, width: 100, centerY: 22 };
  const to = { left: 200, width: 100, centerY: 66 };

  test('finish-to-start has one elbow and enters from above', () => {
    expect(routeDependency('FS', from, to, 44)).toEqual([
      { x: 100, y: 22 },
      { x: 214, y: 22 },
      { x: 214, y: 53 },
    ]);
  });

  test('finish-to-start with an overlap runs back between the rows', () => {
    const points = routeDependency('FS', from, { ...to, left: 20 }, 44);

    expect(points.map(({ y }) => y)).toEqual([22, 22, 44, 44, 66, 66]);
  });

  test.each([
    ['SS', 0, 200],
    ['FF', 100, 300],
    ['SF', 0, 300],
  ])('%s runs from x = %d to x = %d', (type, sourceX, targetX) => {
    const points = routeDependency(type, from, to, 44);

    expect([points[0].x, points.at(-1).x]).toEqual([sourceX, targetX]);
  });
});

describe('the dependency query', () => {
  function buildQuery(rowCount, positionPairs) {
    const schedule = computeSchedule({
      calendar: { workWeek: [1], holidays: [], extraWorkingDates: [] },
      tasks: Array.from({ length: rowCount }, (_, order) => ({
        id: `${order}`,
        order,
        start: '2027-01-18',
        durationDays: 1,
      })),
      dependencies: [],
    });
    const layout = buildRowLayout(schedule, {
      collapsedTaskIds: new Set(),
      matchesFilter: null,
      draftRowIndex: null,
    });
    const dependencies = positionPairs.map(([from, to], index) => ({
      id: `${index}`,
      type: 'FS',
      lagDays: 0,
      fromTaskId: `${from}`,
      toTaskId: `${to}`,
    }));
    const queryLines = createDependencyQuery(dependencies, schedule, layout);
    return (first, last) =>
      queryLines(first, last).map((line) => [line.from.rowIndex, line.to.rowIndex]);
  }

  test('returns exactly the lines that cross its rows', () => {
    const positionPair = fc
      .tuple(fc.nat(199), fc.nat(199))
      .map((positions) => [Math.min(...positions), Math.max(...positions)]);

    fc.assert(
      fc.property(fc.array(positionPair), positionPair, (pairs, [first, last]) => {
        const expectedPairs = pairs.filter(([from, to]) => from <= last && to >= first);

        expect(buildQuery(200, pairs)(first, last).sort()).toEqual(expectedPairs.sort());
      }),
      { seed: 1 },
    );
  });

  test('limits a wide fan, and keeps the lines that end in its rows', () => {
    const fan = Array.from({ length: 4999 }, (_, index) => [0, index + 1]);

    const pairs = buildQuery(5000, fan.reverse())(600, 605);

    expect(pairs.length).toBeLessThan(300);
    expect(pairs).toContainEqual([0, 603]);
  });
});
