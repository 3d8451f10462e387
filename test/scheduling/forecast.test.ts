import {
  applyChangesToData,
  computeForecast,
  countSlipDays,
  getLateFinish,
  getProgressLineDay,
  getSchedule,
  listDrivingChain,
  rescheduleToForecast,
  summarizeForecast,
  summarizeSchedule,
  toDayNumber,
} from '@Scheduling/index';
import { addDays } from '@Utils/dates';
import fc from 'fast-check';

import { progressDataArbitrary, PROPERTY_OPTIONS } from './arbitraries';
import {
  createChain,
  createData,
  createDependency,
  createTask,
  FRIDAY,
  getRows,
  mapProgress,
  MONDAY,
  NEXT_MONDAY,
  NEXT_TUESDAY,
  THURSDAY,
  WEDNESDAY,
} from './fixtures';
import { createLongChain } from './largeProjects';
import { computeReferenceForecast } from './reference';

/** Ten working days after MONDAY. */
const TODAY = '2027-03-15';

const todayArbitrary = fc.integer({ min: -3, max: 45 }).map((offset) => addDays(MONDAY, offset));

function assertProperty(predicate) {
  fc.assert(fc.property(progressDataArbitrary, todayArbitrary, predicate), PROPERTY_OPTIONS);
}

function getForecastSlip(data, today) {
  const { workingCalendar, span } = getSchedule(data);
  return countSlipDays(workingCalendar, span.end, computeForecast(data, today).finish);
}

/** `a` lasts 20 days and is at 25%. `b` follows it and lasts 10. */
function createLateChain(successorFields = {}) {
  return createData(
    [
      createTask('a', { durationDays: 20, progress: 25 }),
      createTask('b', { durationDays: 10, ...successorFields }),
    ],
    [createDependency('a', 'b')],
  );
}

describe('computeForecast', () => {
  it.each([
    [25, 5],
    [0, 10],
    [44, 2],
    [45, 0],
    [55, 0],
    [75, -5],
  ])(
    'gives a 20-day task at %i%% after 10 working days a slip of %i days',
    (progress, expected) => {
      const data = createData([createTask('a', { durationDays: 20, progress })]);
      expect(getForecastSlip(data, TODAY)).toBe(expected);
    },
  );

  it("keeps the end of a task that has reported today's planned work", () => {
    const data = createData([createTask('a', { durationDays: 5, progress: 60 })]);
    expect(computeForecast(data, WEDNESDAY).finish).toBe(FRIDAY);
  });

  it('lays the remaining days from a start that is later than today', () => {
    const data = createData([
      createTask('a', { start: NEXT_MONDAY, durationDays: 4, progress: 50 }),
    ]);
    expect(computeForecast(data, MONDAY).finish).toBe(NEXT_TUESDAY);
  });

  it('propagates a delay into a successor that has not started', () => {
    expect(getForecastSlip(createLateChain(), TODAY)).toBe(5);
  });

  it('propagates no delay into a successor that has started', () => {
    expect(getForecastSlip(createLateChain({ progress: 5 }), TODAY)).toBe(0);
  });

  it('forecasts no slip for parallel tasks that are exactly on plan', () => {
    const data = createData([
      createTask('a', { durationDays: 20, progress: 50 }),
      createTask('b', { durationDays: 30, progress: 35 }),
      createTask('c', { durationDays: 60, progress: 15 }),
    ]);
    expect(getForecastSlip(data, TODAY)).toBe(0);
  });

  it.each([
    ['no tasks', []],
    ['only finished tasks', [createTask('a', { progress: 100 })]],
  ])('has no finish with %s', (_description, tasks) => {
    expect(computeForecast(createData(tasks), TODAY).finish).toBeNull();
  });

  it('forecasts an overdue end-of-day milestone for today', () => {
    const data = createData([createTask('handover', { durationDays: 0, isEndOfDay: true })]);
    expect(computeForecast(data, THURSDAY).finish).toBe(THURSDAY);
  });

  it('equals the reference for any project on any day', () => {
    assertProperty((data, today) => {
      const leaves = computeForecast(data, today).rows.filter((row) => !row.isSummary);
      expect(leaves).toMatchObject(computeReferenceForecast(data, today));
    });
  });

  it('moves no task of any project whose sliders are at their planned steps', () => {
    assertProperty((generatedData, today) => {
      const { rows, rowsByTaskId, workingCalendar } = getSchedule(generatedData);
      const data = mapProgress(generatedData, ({ id }) => {
        const { start, durationDays } = rowsByTaskId.get(id);
        const elapsedDays = workingCalendar.getIndex(today) - workingCalendar.getIndex(start);
        const share = elapsedDays / (durationDays || 1);
        return Math.round(Math.min(Math.max(share, 0), 1) * 20) * 5;
      });
      expect(computeForecast(data, today).rows.map(({ end }) => end)).toEqual(
        rows.map(({ end }) => end),
      );
    });
  });
});

describe('summarizeForecast', () => {
  it('gives the late finish of the full forecast on any day', () => {
    assertProperty((data, today) => {
      const summary = summarizeSchedule(getSchedule(data));
      const steps = JSON.parse(JSON.stringify(summarizeForecast(data)));
      const { finish } = computeForecast(data, today);
      expect(getLateFinish(summary, steps, today)).toBe(finish > summary.span.end ? finish : null);
    });
  });
});

describe('rescheduleToForecast', () => {
  it('puts each leaf on the later of its scheduled and forecast dates', () => {
    assertProperty((data, today) => {
      const scheduledRows = getRows(data);
      const nextRows = getRows(data, rescheduleToForecast(data, today));
      for (const { taskId, endIndex } of computeForecast(data, today).rows.filter(
        (row) => !row.isSummary,
      )) {
        expect(nextRows[taskId].endIndex).toBe(Math.max(endIndex, scheduledRows[taskId].endIndex));
      }
    });
  });

  it('changes nothing when it is repeated', () => {
    assertProperty((data, today) => {
      const nextData = applyChangesToData(data, rescheduleToForecast(data, today));
      expect(rescheduleToForecast(nextData, today)).toEqual([]);
    });
  });

  it('writes only propagatedStart to a successor', () => {
    expect(rescheduleToForecast(createLateChain(), TODAY).map(({ fields }) => fields)).toEqual([
      { start: NEXT_MONDAY, propagatedStart: null },
      { propagatedStart: '2027-04-05' },
    ]);
  });

  it('shortens the lag of a dependency whose successor has started', () => {
    expect(rescheduleToForecast(createLateChain({ progress: 5 }), TODAY)).toContainEqual({
      type: 'dependency',
      id: 'a-b',
      fields: { lagDays: -5 },
    });
  });
});

describe('listDrivingChain', () => {
  function listChainIds(data, today) {
    return listDrivingChain(computeForecast(data, today)).map(({ taskId }) => taskId);
  }

  it('omits finished predecessors', () => {
    const data = mapProgress(createChain(), ({ id }) => (id === 'a' ? 100 : 0));
    expect(listChainIds(data, WEDNESDAY)).toEqual(['b', 'c']);
  });

  it('follows a late predecessor instead of the one that is critical in the schedule', () => {
    const data = createData(
      [
        createTask('critical', { durationDays: 4, progress: 75 }),
        createTask('late', { durationDays: 3 }),
        createTask('last'),
      ],
      [createDependency('critical', 'last'), createDependency('late', 'last')],
    );
    expect(listChainIds(data, THURSDAY)).toEqual(['late', 'last']);
  });

  it('follows a dependency between summaries to their leaves', () => {
    const data = createData(
      [
        createTask('first'),
        createTask('long', { parentId: 'first', durationDays: 3 }),
        createTask('short', { parentId: 'first' }),
        createTask('second'),
        createTask('last', { parentId: 'second' }),
      ],
      [createDependency('first', 'second')],
    );
    expect(listChainIds(data, MONDAY)).toEqual(['long', 'last']);
  });

  it('lists a chain of 20,000 tasks', () => {
    expect(
      listChainIds(
        mapProgress(createLongChain(20_000), () => 0),
        MONDAY,
      ),
    ).toHaveLength(20_000);
  });
});

describe('getProgressLineDay', () => {
  it.each([
    ['at the done part of a late task', 20, 1],
    ['in the middle of today for a task on plan', 40, 2.5],
    ['at the done part of an early task', 80, 4],
  ])('is %s', (_description, progress, expectedOffset) => {
    const { rows, workingCalendar } = getSchedule(
      createData([createTask('a', { durationDays: 5, progress })]),
    );
    const doneDay = toDayNumber(MONDAY) + progress / 20;
    expect(getProgressLineDay(rows[0], doneDay, workingCalendar, WEDNESDAY)).toBe(
      toDayNumber(MONDAY) + expectedOffset,
    );
  });
});
