// Builders for records. Each returns a `Change` that creates the record.
import type { Change, RecordFields } from '@Types/changes';
import type { User } from '@Types/user';
import { createId, deriveBaselineTaskId } from '@Utils/ids';

/** The date that `renderApp` and the end-to-end tests set as today: a Wednesday. */
export const TODAY = '2027-01-20';
export const MONDAY = '2027-01-18';

type Reference = { id: string };
type TaskReference = Change<'task'>;

export function buildProject(fields: RecordFields<'project'> = {}): Change<'project'> {
  return {
    type: 'project',
    id: createId(),
    fields: {
      name: 'Riverside Clinic',
      color: '#405DF0',
      startDate: MONDAY,
      industryPreset: 'general',
      featureToggles: { dailyReports: true, instructions: true, workload: true, todos: true },
      requiredReportFields: [],
      workWeek: [1, 2, 3, 4, 5],
      location: null,
      createdAt: '2027-01-04T00:00:00.000Z',
      deleted: false,
      ...fields,
    },
  };
}

/** Tasks without an `order` sort in the order in which they were built. */
export function buildTask(project: Reference, fields: RecordFields<'task'> = {}): Change<'task'> {
  return {
    type: 'task',
    id: createId(),
    fields: {
      projectId: project.id,
      parentId: null,
      order: 0,
      name: 'Formwork',
      start: MONDAY,
      propagatedStart: null,
      durationDays: 5,
      isEndOfDay: false,
      workTypeId: null,
      groupId: null,
      progress: 0,
      progressDate: null,
      memo: '',
      deleted: false,
      ...fields,
    },
  };
}

export function buildDependency(
  from: TaskReference,
  to: TaskReference,
  fields: RecordFields<'dependency'> = {},
): Change<'dependency'> {
  const { projectId } = from.fields;
  const defaults = { fromTaskId: from.id, toTaskId: to.id, type: 'FS', lagDays: 0 } as const;
  return {
    type: 'dependency',
    id: createId(),
    fields: { projectId, ...defaults, deleted: false, ...fields },
  };
}

export function buildAssignment(
  task: TaskReference,
  fields: RecordFields<'assignment'> = {},
): Change<'assignment'> {
  const { projectId } = task.fields;
  const defaults = { taskId: task.id, personName: 'Rebar crew', memberId: null, hoursPerDay: 8 };
  return {
    type: 'assignment',
    id: createId(),
    fields: { projectId, ...defaults, deleted: false, ...fields },
  };
}

/** By default it has the dates of a default task. */
export function buildBaselineTask(
  task: TaskReference,
  fields: RecordFields<'baselineTask'> = {},
): Change<'baselineTask'> {
  const { projectId } = task.fields;
  const defaults = { start: MONDAY, end: '2027-01-22', durationDays: 5, savedOn: '2027-01-04' };
  return {
    type: 'baselineTask',
    id: deriveBaselineTaskId(projectId, task.id),
    fields: { projectId, taskId: task.id, ...defaults, deleted: false, ...fields },
  };
}

export function buildCategory(
  type: 'workType' | 'group',
  project: Reference,
  fields: RecordFields<'group'> = {},
): Change<'workType' | 'group'> {
  const defaults = { projectId: project.id, name: 'Concrete', color: '#0B7F8C', order: 0 };
  return { type, id: createId(), fields: { ...defaults, deleted: false, ...fields } };
}

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: createId(),
    email: 'supervisor@example.com',
    displayName: 'Site office',
    locale: 'en',
    plan: 'free',
    planExpiresAt: null,
    ...fields,
  };
}

export function buildMembership(
  project: Reference,
  user: User,
  fields: RecordFields<'membership'> = {},
): Change<'membership'> {
  return {
    type: 'membership',
    id: createId(),
    fields: {
      projectId: project.id,
      userId: user.id,
      displayName: user.displayName,
      role: 'editor',
      status: 'active',
      invitedAt: '2027-01-04T00:00:00.000Z',
      ...fields,
    },
  };
}

/** Returns the changes that give `project` another owner and make `user` its viewer. */
export function buildViewerAccess(project: Reference, user: User): Change[] {
  return [
    { type: 'project', id: project.id, fields: { ownerId: createId() } },
    buildMembership(project, user, { role: 'viewer' }),
  ];
}

/** On TODAY, Rebar is at 25% after 10 of its 20 working days. Slab follows it, until 9 February. */
export function buildLateSite() {
  const project = buildProject();
  const rebar = buildTask(project, {
    name: 'Rebar',
    start: '2027-01-06',
    durationDays: 20,
    progress: 25,
  });
  const slab = buildTask(project, { name: 'Slab' });
  return { project, rebar, slab, records: [project, rebar, slab, buildDependency(rebar, slab)] };
}
