import {
  addTask,
  applyChangesToData,
  changeCalendar,
  computeProgressCurves,
  deleteTasks,
  dragTask,
  getBaseline,
  getSchedule,
  getTaskSlip,
  saveBaseline,
} from '@Scheduling/index';
import fc from 'fast-check';

import {
  dataArbitrary,
  dateArbitrary,
  editArbitrary,
  PROPERTY_OPTIONS,
  runEdit,
} from './arbitraries';
import {
  createChain,
  createData,
  createException,
  createIdGenerator,
  createTask,
  FRIDAY,
  MONDAY,
  NEXT_WEDNESDAY,
  THURSDAY,
  TUESDAY,
} from './fixtures';

function withBaseline(data, savedOn = MONDAY) {
  return applyChangesToData(data, saveBaseline(data, savedOn));
}

function getSlip(data, changes, taskId) {
  const nextData = applyChangesToData(data, changes);
  const { rowsByTaskId, workingCalendar } = getSchedule(nextData);
  return getTaskSlip(getBaseline(nextData), rowsByTaskId.get(taskId), workingCalendar);
}

describe('a baseline', () => {
  const data = withBaseline(createChain());

  it('is null until one is saved', () => {
    expect(getBaseline(createChain())).toBeNull();
  });

  it('shows the days by which a late bar is stretched as slip', () => {
    const lateData = withBaseline(
      createData([createTask('a', { durationDays: 20, progress: 25 })]),
    );
    expect(getSlip(lateData, dragTask(lateData, 'a', 'resizeEnd', 5).changes, 'a')).toBe(5);
  });

  it('gives a task that ends earlier a negative slip', () => {
    expect(getSlip(data, dragTask(data, 'a', 'resizeEnd', -1).changes, 'a')).toBe(-1);
  });

  it('counts a slip when its last day has been closed', () => {
    expect(
      getSlip(data, changeCalendar(data, { exceptions: [createException(FRIDAY)] }), 'c'),
    ).toBe(1);
  });

  it('gives a task added since no slip', () => {
    expect(getSlip(data, addTask(data, { id: 'd' }), 'd')).toBeNull();
  });

  it('keeps its finish when the last task is deleted', () => {
    expect(getBaseline(applyChangesToData(data, deleteTasks(data, ['c']))).end).toBe(FRIDAY);
  });

  it('drops deleted tasks when it is replaced', () => {
    const nextData = withBaseline(applyChangesToData(data, deleteTasks(data, ['c'])), TUESDAY);
    expect(getBaseline(nextData)).toMatchObject({ end: THURSDAY, savedOn: TUESDAY });
  });
});

describe('computeProgressCurves', () => {
  /** Returns `[working days since MONDAY, percent]` for each point. */
  function listPoints(name, tasks, reports, today) {
    const data = createData(tasks);
    const mondayIndex = getSchedule(data).workingCalendar.getIndex(MONDAY);
    return computeProgressCurves(data, reports, today)[name].map(({ index, percent }) => [
      index - mondayIndex,
      Math.round(percent),
    ]);
  }

  it('rises faster where planned tasks overlap', () => {
    const tasks = [createTask('a', { durationDays: 4 }), createTask('b')];
    expect(listPoints('planned', tasks, [], MONDAY)).toEqual([
      [0, 0],
      [1, 40],
      [4, 100],
    ]);
  });

  it('takes the actual curve from the daily reports up to today', () => {
    const tasks = [
      createTask('a', { durationDays: 4, progress: 50, progressDate: TUESDAY }),
      createTask('b'),
    ];
    const reports = [
      { taskId: 'a', date: TUESDAY, progress: 50 },
      { taskId: 'a', date: MONDAY, progress: 25 },
      { taskId: 'deleted', date: MONDAY, progress: 100 },
    ];
    expect(listPoints('actual', tasks, reports, FRIDAY)).toEqual([
      [0, 0],
      [1, 20],
      [2, 40],
      [4, 40],
    ]);
  });

  it('does not dip on a report that was written before an earlier one was corrected', () => {
    const tasks = [createTask('a', { durationDays: 4, progress: 50, progressDate: MONDAY })];
    const reports = [
      { taskId: 'a', date: MONDAY, progress: 50 },
      { taskId: 'a', date: TUESDAY, progress: 20 },
    ];
    expect(listPoints('actual', tasks, reports, FRIDAY)).toEqual([
      [0, 0],
      [1, 50],
      [4, 50],
    ]);
  });

  it('continues from today with the remaining work', () => {
    const tasks = [createTask('a', { durationDays: 4, progress: 50, progressDate: TUESDAY })];
    expect(listPoints('forecast', tasks, [], FRIDAY)).toEqual([
      [4, 50],
      [6, 100],
    ]);
  });

  it('stops the actual curve of a finished project at its end', () => {
    const tasks = [createTask('a', { durationDays: 4, progress: 100 })];
    expect(listPoints('actual', tasks, [], NEXT_WEDNESDAY)).toEqual([
      [0, 0],
      [4, 100],
    ]);
  });

  it('has no points without tasks', () => {
    expect(computeProgressCurves(createData(), [], MONDAY)).toEqual({
      planned: [],
      baseline: [],
      actual: [],
      forecast: [],
    });
  });

  it('gives ascending points from 0 to 100% after any edit since the baseline', () => {
    const property = fc.property(
      dataArbitrary,
      editArbitrary,
      dateArbitrary,
      (data, edit, today) => {
        const nextData = applyChangesToData(
          withBaseline(data),
          runEdit(data, edit, createIdGenerator()),
        );
        for (const points of Object.values(computeProgressCurves(nextData, [], today))) {
          const invalidPoints = points.filter(
            ({ index, percent }, position) =>
              !(percent > -1e-6 && percent < 100 + 1e-6) || index <= points[position - 1]?.index,
          );
          expect(invalidPoints).toEqual([]);
        }
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
