import { v5 as uuidV5, v7 as uuidV7 } from 'uuid';

const DATE = '2027-01-04';
export const DATE_TIME = '2026-01-05T08:30:00.000Z';

const FIELDS_BY_TYPE = {
  project: {
    name: 'Riverside Clinic',
    color: '#3366CC',
    startDate: DATE,
    industryPreset: 'building',
    featureToggles: { dailyReports: true, instructions: true, workload: false, todos: true },
    requiredReportFields: ['weather'],
    workWeek: [1, 2, 3, 4, 5],
    location: { lat: 35.68, lon: 139.76 },
    createdAt: DATE_TIME,
  },
  calendarException: { date: DATE, isWorking: false, reason: 'Rain' },
  workType: { name: 'Concrete', color: '#AA5500', order: 1024 },
  group: { name: 'East wing', color: '#00aa55', order: -1024 },
  task: {
    parentId: null,
    order: 2 ** 40,
    name: '型枠 "A" \\ 🏗',
    start: DATE,
    propagatedStart: null,
    durationDays: 5,
    isEndOfDay: false,
    workTypeId: null,
    groupId: null,
    progress: 0,
    progressDate: null,
    memo: '',
  },
  dependency: { fromTaskId: uuidV7(), toTaskId: uuidV7(), type: 'SS', lagDays: -2 },
  assignment: { taskId: uuidV7(), personName: 'Sato', memberId: null, hoursPerDay: 7.5 },
  baselineTask: {
    taskId: uuidV7(),
    start: DATE,
    end: '2027-01-08',
    durationDays: 5,
    isSummary: false,
    savedOn: DATE,
  },
  dailyReport: { date: DATE, weather: 'rain', tempC: -1.5, headcount: 12, notes: '' },
  reportEntry: {
    taskId: uuidV7(),
    taskName: 'Formwork',
    previousProgress: 10,
    progress: 25,
  },
  instruction: {
    fromName: 'Site office',
    toName: 'Crane crew',
    toId: null,
    subject: 'Stop at noon',
    body: 'Strong wind is forecast.',
    issuedAt: DATE_TIME,
    receivedAt: null,
    receiptRecordedBy: null,
    withdrawnAt: null,
  },
  todo: { text: "Order rebar'); --", done: false, dueDate: DATE, createdAt: DATE_TIME },
  memo: { text: 'Gate code', updatedAt: DATE_TIME },
};

/** The types that a device creates inside a project. */
export const CHILD_TYPES = Object.keys(FIELDS_BY_TYPE).filter((type) => type !== 'project');

function createId(type, projectId, { date, reportId, taskId }) {
  if (type === 'reportEntry') return uuidV5(`${type}:${taskId}`, reportId);
  if (type === 'baselineTask') return uuidV5(`${type}:${taskId}`, projectId);
  return date ? uuidV5(`${type}:${date}`, projectId) : uuidV7();
}

/** Returns an unstamped change that creates a record. */
export function buildChange(type, projectId, overrides = {}) {
  const fields = { ...FIELDS_BY_TYPE[type], deleted: false, ...overrides };
  if (type === 'reportEntry') fields.reportId ??= buildChange('dailyReport', projectId).id;
  return { type, id: createId(type, projectId, fields), projectId, fields };
}

/** Returns `buildChange`'s result, preceded by the record that must exist before it, if any. */
export function buildWithParent(type, projectId, overrides = {}) {
  const parents = type === 'reportEntry' ? [buildChange('dailyReport', projectId)] : [];
  return [...parents, buildChange(type, projectId, overrides)];
}

export function buildProject(overrides = {}) {
  const change = buildChange('project', null, overrides);
  return { ...change, projectId: change.id };
}

export function buildTasks(projectId, count) {
  return Array.from({ length: count }, (_, order) => buildChange('task', projectId, { order }));
}
