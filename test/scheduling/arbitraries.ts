import { relocateTasks } from '@Scheduling/edits/outlineEdits';
import {
  addDependency,
  addTask,
  changeCalendar,
  deleteTasks,
  dragTask,
  duplicateTask,
  runOutlineCommand,
  saveTask,
} from '@Scheduling/index';
import { EditError } from '@Types/EditError';
import { listDates } from '@Utils/dates';
import fc from 'fast-check';

import {
  createData,
  createDependency,
  createException,
  createTask,
  mapProgress,
  MONDAY,
} from './fixtures';
import { changeDependency, deleteDependency } from './predecessorEdits';

export const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 400 };

export const dateArbitrary = fc.constantFrom(...listDates({ start: MONDAY, end: '2027-03-21' }));
export const dragModeArbitrary = fc.constantFrom('move', 'resizeStart', 'resizeEnd');
export const deltaDaysArbitrary = fc.integer({ min: -8, max: 12 });

const workWeekArbitrary = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const durationArbitrary = fc.integer({ min: 0, max: 6 });
const typeArbitrary = fc.constantFrom('FS', 'FS', 'SS', 'FF', 'SF');
const lagArbitrary = fc.integer({ min: -4, max: 4 });

const calendarOptionsArbitrary = fc.record({
  workWeek: workWeekArbitrary,
  calendarExceptions: fc.uniqueArray(
    fc.tuple(dateArbitrary, fc.boolean()).map((values) => createException(...values)),
    { selector: (exception) => exception.date },
  ),
});

export const calendarArbitrary = calendarOptionsArbitrary.map(
  (options) => createData([], [], options).calendar,
);

/** Projects as a merge can leave them: with missing tasks, parent cycles and invalid dependencies. */
export const dataArbitrary = fc.integer({ min: 1, max: 12 }).chain((taskCount) => {
  // The id with index `taskCount` belongs to no task.
  const taskIdArbitrary = fc.nat(taskCount).map((index) => `task${index}`);
  const taskArbitrary = fc.record({
    parentId: fc.oneof(fc.constant(null), fc.constant(null), taskIdArbitrary),
    order: fc.nat(4),
    start: dateArbitrary,
    propagatedStart: fc.oneof(fc.constant(null), fc.constant(null), dateArbitrary),
    durationDays: durationArbitrary,
    isEndOfDay: fc.boolean(),
    progress: fc.nat(100),
  });
  const dependencyArbitrary = fc.tuple(
    taskIdArbitrary,
    taskIdArbitrary,
    typeArbitrary,
    lagArbitrary,
  );
  return fc
    .tuple(
      fc.array(taskArbitrary, { minLength: taskCount, maxLength: taskCount }),
      fc.array(dependencyArbitrary, { maxLength: taskCount * 2, size: 'max' }),
      calendarOptionsArbitrary,
    )
    .map(([tasks, dependencies, calendarOptions]) =>
      createData(
        tasks.map((fields, index) => createTask(`task${index}`, fields)),
        dependencies.map(([fromTaskId, toTaskId, type, lagDays], index) =>
          createDependency(fromTaskId, toTaskId, { id: `dependency${index}`, type, lagDays }),
        ),
        calendarOptions,
      ),
    );
});

/** About half of the tasks have not started, and a fifth have finished. */
export const progressDataArbitrary = dataArbitrary.map((data) =>
  mapProgress(data, ({ progress }) => Math.min(Math.max(progress * 3 - 140, 0), 100)),
);

const EDITS = {
  drag: (data, { taskId, mode, deltaDays }) => dragTask(data, taskId, mode, deltaDays).changes,
  addTask: (data, { taskId, createId }) => addTask(data, { id: createId(), belowTaskId: taskId }),
  duplicateTask: (data, { taskId, createId }) => duplicateTask(data, taskId, createId).changes,
  deleteTask: (data, { taskId }) => deleteTasks(data, [taskId]),
  runOutlineCommand: (data, { taskId, command }) => runOutlineCommand(data, [taskId], command),
  relocateTask: (data, { taskId, otherTaskId }) =>
    relocateTasks(data, [taskId], { parentId: otherTaskId, previousSiblingId: null }),
  addDependency: (data, { taskId, otherTaskId, type, lagDays, createId }) =>
    addDependency(data, {
      id: createId(),
      fromTaskId: taskId,
      toTaskId: otherTaskId,
      type,
      lagDays,
    }),
  changeDependency: (data, { dependencyId, type, lagDays }) =>
    changeDependency(data, dependencyId, { type, lagDays }),
  deleteDependency: (data, { dependencyId }) => deleteDependency(data, dependencyId),
  setWorkWeek: (data, { workWeek }) => changeCalendar(data, { workWeek }),
  setException: (data, { date, isEnabled }) =>
    changeCalendar(data, { exceptions: [{ date, isWorking: isEnabled, reason: '' }] }),
  removeException: (data, { date }) => changeCalendar(data, { removedDates: [date] }),
  saveTask: (data, { taskId, durationDays, isEnabled }) =>
    saveTask(data, { taskId, fields: { durationDays, isEndOfDay: isEnabled }, today: MONDAY }),
};

export const editArbitrary = fc.record({
  name: fc.constantFrom('drag', 'drag', ...Object.keys(EDITS)),
  recordIndex: fc.nat(50),
  otherRecordIndex: fc.nat(50),
  mode: dragModeArbitrary,
  deltaDays: deltaDaysArbitrary,
  command: fc.constantFrom('indent', 'outdent', 'moveUp', 'moveDown'),
  type: typeArbitrary,
  lagDays: lagArbitrary,
  durationDays: durationArbitrary,
  workWeek: workWeekArbitrary,
  date: dateArbitrary,
  isEnabled: fc.boolean(),
});

export function pickId(records, index) {
  return records[index % records.length]?.id ?? 'missing';
}

/** Returns the changes of a value of `editArbitrary`, or none when the rules refuse it. */
export function runEdit(data, edit, createId) {
  try {
    return EDITS[edit.name](data, {
      ...edit,
      taskId: pickId(data.tasks, edit.recordIndex),
      otherTaskId: pickId(data.tasks, edit.otherRecordIndex),
      dependencyId: pickId(data.dependencies, edit.recordIndex),
      createId,
    });
  } catch (error) {
    if (error instanceof EditError) return [];
    throw error;
  }
}
