import { computeSchedule } from '@Scheduling/index';
import fc from 'fast-check';

import { createDependencyQuery } from './dependencyIndex';
import { routeDependency } from './dependencyPath';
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

test('the dependency query returns exactly the lines that cross its rows', () => {
  const rowCount = 200;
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
  const positionRange = fc
    .tuple(fc.nat(rowCount - 1), fc.nat(rowCount - 1))
    .map((positions) => [Math.min(...positions), Math.max(...positions)]);

  fc.assert(
    fc.property(fc.array(positionRange), positionRange, (ranges, [first, last]) => {
      const dependencies = ranges.map(([from, to], index) => ({
        id: `${index}`,
        type: 'FS',
        lagDays: 0,
        fromTaskId: `${from}`,
        toTaskId: `${to}`,
      }));
      const lines = createDependencyQuery(dependencies, schedule, layout)(first, last);

      expect(lines.map((line) => [line.firstPosition, line.lastPosition]).sort()).toEqual(
        ranges.filter(([from, to]) => from <= last && to >= first).sort(),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
