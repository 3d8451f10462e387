import { computeProjectStatus, getSchedule, isActiveOn, isOverdueOn } from '@Scheduling/index';

import { createData, createTask, MONDAY, NEXT_MONDAY, SATURDAY, TUESDAY } from './fixtures';

describe('computeProjectStatus of ten working days from Monday', () => {
  function getStatus(progress, today) {
    const data = createData([createTask('a', { durationDays: 10, progress })]);
    return computeProjectStatus(getSchedule(data), today);
  }

  it('compares progress with the working days before today', () => {
    expect(getStatus(20, NEXT_MONDAY)).toEqual({
      plannedPercent: 50,
      actualPercent: 20,
      delayDays: 3,
    });
  });

  it.each([
    ['2027-01-01', 0],
    [MONDAY, 0],
    [SATURDAY, 50],
    ['2028-01-01', 100],
  ])('plans on %s %i percent', (today, expectedPercent) => {
    expect(getStatus(0, today).plannedPercent).toBe(expectedPercent);
  });

  it.each([
    [45, 1],
    [52, 0],
    [55, -1],
  ])('rounds the delay at %i percent after five days to %i', (progress, expectedDays) => {
    expect(getStatus(progress, NEXT_MONDAY).delayDays).toBe(expectedDays);
  });
});

it('reports zeros without tasks', () => {
  expect(computeProjectStatus(getSchedule(createData()), MONDAY)).toEqual({
    plannedPercent: 0,
    actualPercent: 0,
    delayDays: 0,
  });
});

it('plans 100 percent once the only milestone has passed', () => {
  const schedule = getSchedule(createData([createTask('a', { durationDays: 0 })]));
  expect(computeProjectStatus(schedule, TUESDAY)).toEqual({
    plannedPercent: 100,
    actualPercent: 0,
    delayDays: 0,
  });
});

describe('row predicates', () => {
  const { rows } = getSchedule(
    createData([
      createTask('phase'),
      createTask('finished', { parentId: 'phase', progress: 100 }),
      createTask('unfinished', { parentId: 'phase', progress: 95 }),
      createTask('long', { start: TUESDAY, durationDays: 5 }),
    ]),
  );
  const filterIds = (predicate, date) =>
    rows.filter((row) => predicate(row, date)).map((row) => row.taskId);

  it('counts leaves as active on their dates', () => {
    expect(filterIds(isActiveOn, MONDAY)).toEqual(['finished', 'unfinished']);
  });

  it('counts a task as active on a day off that it spans', () => {
    expect(filterIds(isActiveOn, SATURDAY)).toEqual(['long']);
  });

  it('counts unfinished leaves as overdue after their last day', () => {
    expect(filterIds(isOverdueOn, NEXT_MONDAY)).toEqual(['unfinished']);
  });
});
