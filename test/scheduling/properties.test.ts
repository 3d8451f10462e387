import {
  applyChangesToData,
  computeProjectStatus,
  computeSchedule,
  countOverdueTasks,
  createDragPreview,
  dragTask,
  getSchedule,
  getWorkingCalendar,
  isOverdueOn,
  previewTask,
  saveTask,
  summarizeSchedule,
} from '@Scheduling/index';
import { indexById } from '@Utils/collections';
import fc from 'fast-check';

import {
  calendarArbitrary,
  dataArbitrary,
  dateArbitrary,
  deltaDaysArbitrary,
  dragModeArbitrary,
  editArbitrary,
  pickId,
  PROPERTY_OPTIONS,
  runEdit,
} from './arbitraries';
import { createIdGenerator, MONDAY } from './fixtures';
import { computeReferenceSchedule, createReferenceCalendar } from './reference';

function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), PROPERTY_OPTIONS);
}

/** Calls `assertStep` for each edit of random edit sequences. */
function assertEditProperty(assertStep) {
  assertProperty(dataArbitrary, fc.array(editArbitrary, { minLength: 1 }), (initialData, edits) => {
    const createId = createIdGenerator();
    let data = initialData;
    for (const edit of edits) {
      const changes = runEdit(data, edit, createId);
      const nextData = applyChangesToData(data, changes);
      assertStep({ data, changes, nextData });
      data = nextData;
    }
  });
}

function indexRecords({ project, calendarExceptions, tasks, dependencies }) {
  return indexById([project, ...calendarExceptions, ...tasks, ...dependencies]);
}

function listValidDependencies(data) {
  const { rowsByTaskId, ignoredDependencyIds } = getSchedule(data);
  return data.dependencies
    .filter(({ id }) => !ignoredDependencyIds.includes(id))
    .map((dependency) => ({
      ...dependency,
      from: rowsByTaskId.get(dependency.fromTaskId),
      to: rowsByTaskId.get(dependency.toTaskId),
    }))
    .filter(({ from, to }) => from && to);
}

function listSuccessorLeaves(data) {
  const { rows } = getSchedule(data);
  return listValidDependencies(data)
    .flatMap(({ to }) => rows.slice(to.rowIndex, to.rowIndex + to.descendantCount + 1))
    .filter((row) => !row.isSummary);
}

describe('any calendar', () => {
  it('adds working days as the reference does', () => {
    const dayCountArbitrary = fc.integer({ min: -40, max: 40 });
    assertProperty(calendarArbitrary, dateArbitrary, dayCountArbitrary, (calendar, date, count) => {
      const expectedDate = createReferenceCalendar(calendar).addWorkingDays(date, count);
      expect(getWorkingCalendar(calendar).addWorkingDays(date, count)).toBe(expectedDate);
    });
  });

  it('has the working days of the reference', () => {
    assertProperty(calendarArbitrary, dateArbitrary, (calendar, date) => {
      const expected = createReferenceCalendar(calendar).isWorkingDay(date);
      expect(getWorkingCalendar(calendar).isWorkingDay(date)).toBe(expected);
    });
  });
});

describe('any schedule, invalid graphs included', () => {
  it('equals the reference', () => {
    assertProperty(dataArbitrary, (data) => {
      expect(computeSchedule(data)).toMatchObject(computeReferenceSchedule(data));
    });
  });

  it('satisfies every dependency that it does not ignore', () => {
    const getBoundary = (row, side) => (side === 'S' ? row.startIndex : row.endIndex);
    assertProperty(dataArbitrary, (data) => {
      for (const { from, to, type, lagDays } of listValidDependencies(data)) {
        const gapDays = getBoundary(to, type[1]) - getBoundary(from, type[0]);
        expect(gapDays).toBeGreaterThanOrEqual(lagDays);
      }
    });
  });

  it('is independent of the input order', () => {
    const shuffleItems = (items) => fc.shuffledSubarray(items, { minLength: items.length });
    const arbitrary = dataArbitrary.chain((data) =>
      fc.tuple(fc.constant(data), shuffleItems(data.tasks), shuffleItems(data.dependencies)),
    );
    assertProperty(arbitrary, ([data, tasks, dependencies]) => {
      const { rowsByTaskId: _lookup, ...expected } = computeSchedule(data);
      expect(computeSchedule({ ...data, tasks, dependencies })).toMatchObject(expected);
    });
  });

  it('gives the same figures through its serialized summary', () => {
    assertProperty(dataArbitrary, dateArbitrary, (data, today) => {
      const schedule = computeSchedule(data);
      const summary = JSON.parse(JSON.stringify(summarizeSchedule(schedule)));
      const overdueRows = schedule.rows.filter((row) => isOverdueOn(row, today));
      expect(computeProjectStatus(summary, today)).toEqual(computeProjectStatus(schedule, today));
      expect(countOverdueTasks(summary, today)).toBe(overdueRows.length);
    });
  });
});

describe('any edit', () => {
  it('moves no successor back unless it sets its start', () => {
    assertEditProperty(({ data, changes, nextData }) => {
      for (const { taskId, start } of listSuccessorLeaves(data)) {
        const nextRow = getSchedule(nextData).rowsByTaskId.get(taskId);
        const isDirectMove = changes.some(({ id, fields }) => id === taskId && fields.start);
        if (!nextRow || nextRow.isSummary || isDirectMove) continue;
        expect(nextRow.start >= start).toBe(true);
      }
    });
  });

  it('propagates only effective starts', () => {
    assertEditProperty(({ changes, nextData }) => {
      for (const { id, fields } of changes.filter((change) => change.fields.propagatedStart)) {
        expect(fields.propagatedStart).toBe(getSchedule(nextData).rowsByTaskId.get(id).start);
      }
    });
  });

  it('leaves the memoized schedule equal to a fresh computation', () => {
    assertEditProperty(({ nextData }) => {
      expect(getSchedule(nextData).rows).toEqual(computeSchedule(nextData).rows);
    });
  });

  it('is reverted by its inverse changes', () => {
    assertEditProperty(({ data, changes, nextData }) => {
      const recordsById = indexRecords(data);
      const inverseChanges = changes.map(({ type, id, fields }) => {
        const record = recordsById.get(id);
        if (!record) return { type, id, fields: { deleted: true } };
        const names = Object.keys(fields.deleted ? record : fields);
        return { type, id, fields: Object.fromEntries(names.map((name) => [name, record[name]])) };
      });
      const restoredData = applyChangesToData(nextData, inverseChanges);
      expect(indexRecords(restoredData)).toEqual(recordsById);
      expect(getSchedule(restoredData).rows).toEqual(getSchedule(data).rows);
    });
  });
});

describe('any drag preview', () => {
  it('agrees with the committed drag', () => {
    const arbitraries = [
      dataArbitrary,
      fc.nat(50),
      dragModeArbitrary,
      fc.array(deltaDaysArbitrary),
    ];
    assertProperty(...arbitraries, (data, taskIndex, mode, steps) => {
      const taskId = pickId(data.tasks, taskIndex);
      const getDragStep = createDragPreview(data, taskId, mode);
      const { rows } = getSchedule(data);
      for (const requestedDays of steps) {
        const { changes, deltaDays, blockingTaskId, movedTaskCount } = dragTask(
          data,
          taskId,
          mode,
          requestedDays,
        );
        const next = getSchedule(applyChangesToData(data, changes));
        const { startIndex, endIndex } = next.rowsByTaskId.get(taskId);
        const movedRows = next.rows.filter(
          (row, index) =>
            row.startIndex !== rows[index].startIndex || row.endIndex !== rows[index].endIndex,
        );
        const step = getDragStep(requestedDays);
        expect(step).toMatchObject({ deltaDays, blockingTaskId, startIndex, endIndex });
        expect(movedRows).toMatchObject(step.movedRows);
        expect(movedRows.filter((row) => !row.isSummary)).toHaveLength(movedTaskCount);
      }
    });
  });
});

describe('any Task Editor preview', () => {
  const predecessorArbitrary = editArbitrary.map(({ otherRecordIndex, type, lagDays }) => ({
    id: 'added',
    fromTaskId: `task${otherRecordIndex % 4}`,
    type,
    lagDays,
  }));
  const fieldsArbitrary = fc.record(
    { start: dateArbitrary, durationDays: fc.nat(6), isEndOfDay: fc.boolean() },
    { requiredKeys: [] },
  );

  function getOutcome(operation) {
    try {
      return operation();
    } catch (error) {
      if (error.name !== 'EditError') throw error;
      return error.code;
    }
  }

  it('agrees with the saved edit, refusals included', () => {
    const addedArbitrary = fc.array(predecessorArbitrary, { maxLength: 1 });
    const arbitraries = [dataArbitrary, fc.nat(50), fieldsArbitrary, addedArbitrary];
    assertProperty(...arbitraries, (data, taskIndex, fields, edited) => {
      const taskId = pickId(data.tasks, taskIndex);
      const edit = { taskId, fields, predecessors: { initial: [], edited }, today: MONDAY };
      const expected = getOutcome(() => {
        const savedData = applyChangesToData(data, saveTask(data, edit));
        const { rowsByTaskId, ignoredDependencyIds, span } = computeSchedule(savedData);
        const laterFinish = span.end > getSchedule(data).span.end ? span.end : null;
        return { row: rowsByTaskId.get(taskId), laterFinish, ignoredDependencyIds };
      });
      expect(getOutcome(() => previewTask(data, edit))).toEqual(expected);
    });
  });
});
