import { applyChangesToData, buildCalendar, getSchedule, ORDER_STEP } from '@Scheduling/index';
import { deriveCalendarExceptionId } from '@Utils/ids';

export const PROJECT_ID = '01900000-0000-7000-8000-000000000000';

export const MONDAY = '2027-03-01';
export const TUESDAY = '2027-03-02';
export const WEDNESDAY = '2027-03-03';
export const THURSDAY = '2027-03-04';
export const FRIDAY = '2027-03-05';
export const SATURDAY = '2027-03-06';
export const SUNDAY = '2027-03-07';
export const NEXT_MONDAY = '2027-03-08';
export const NEXT_TUESDAY = '2027-03-09';
export const NEXT_WEDNESDAY = '2027-03-10';

/** A one-day task on MONDAY. Without an `order`, `createData` orders it by its array index. */
export function createTask(id, fields = {}) {
  return {
    id,
    projectId: PROJECT_ID,
    parentId: null,
    order: null,
    name: id,
    start: MONDAY,
    propagatedStart: null,
    durationDays: 1,
    isEndOfDay: false,
    workTypeId: null,
    groupId: null,
    progress: 0,
    progressDate: null,
    memo: '',
    deleted: false,
    ...fields,
  };
}

export function createDependency(fromTaskId, toTaskId, fields = {}) {
  return {
    id: `${fromTaskId}-${toTaskId}`,
    projectId: PROJECT_ID,
    fromTaskId,
    toTaskId,
    type: 'FS',
    lagDays: 0,
    deleted: false,
    ...fields,
  };
}

export function createAssignment(id, taskId) {
  const person = { personName: 'Sato', memberId: null, hoursPerDay: 8 };
  return { id, projectId: PROJECT_ID, taskId, ...person, deleted: false };
}

export function createException(date, isWorking = false) {
  const id = deriveCalendarExceptionId(PROJECT_ID, date);
  return { id, projectId: PROJECT_ID, date, isWorking, reason: '', deleted: false };
}

export function createData(
  tasks = [],
  dependencies = [],
  { workWeek = [1, 2, 3, 4, 5], calendarExceptions = [], assignments = [] } = {},
) {
  return {
    project: { id: PROJECT_ID, name: 'Site', startDate: MONDAY, workWeek, deleted: false },
    calendar: buildCalendar(workWeek, calendarExceptions),
    calendarExceptions,
    workTypes: [],
    groups: [],
    tasks: tasks.map((task, index) => ({ ...task, order: task.order ?? (index + 1) * ORDER_STEP })),
    dependencies,
    assignments,
    baselineTasks: [],
  };
}

/** a (Monday to Tuesday), b (Wednesday to Thursday), c (Friday), placed by dependencies alone. */
export function createChain() {
  return createData(
    [createTask('a', { durationDays: 2 }), createTask('b', { durationDays: 2 }), createTask('c')],
    [createDependency('a', 'b'), createDependency('b', 'c')],
  );
}

export function mapProgress(data, getProgress) {
  return { ...data, tasks: data.tasks.map((task) => ({ ...task, progress: getProgress(task) })) };
}

/** Returns the schedule rows of `data` after `changes`, keyed by task id. */
export function getRows(data, changes = []) {
  const { rows } = getSchedule(applyChangesToData(data, changes));
  return Object.fromEntries(rows.map((row) => [row.taskId, row]));
}

/** Returns `"<wbs> <taskId>"` for each row of `data` after `changes`. */
export function getOutline(data, changes = []) {
  const { rows } = getSchedule(applyChangesToData(data, changes));
  return rows.map(({ wbs, taskId }) => `${wbs} ${taskId}`);
}

/** Returns a function that yields `new1`, `new2` and so on. */
export function createIdGenerator() {
  let idCount = 0;
  return () => `new${++idCount}`;
}

export function expectEditError(operation, code) {
  expect(operation).toThrow(expect.objectContaining({ name: 'EditError', code }));
}
