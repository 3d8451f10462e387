// Enforces on each edit what access.ts decides.
import type { SqlConnection } from '@Database/SqlConnection';
import { getSchedule } from '@Scheduling/index';
import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';
import type { Role } from '@Types/records';

import {
  canAddProject,
  getProjectAccess,
  getRole,
  type PlanLimit,
  type ProjectAccess,
} from './access';
import { loadProjectData } from './projectData';
import type { Workspace } from './workspace';
import { requireProject } from './workspaceState';

/**
 * An `import` may exceed the row limit. An `undo` may restore what was deleted or reordered, since
 * a limit would otherwise make a mistake permanent.
 */
export type EditOrigin = 'edit' | 'import' | 'undo' | 'redo';

export class PlanLimitError extends EditError {
  readonly limit: PlanLimit;
  /** The user's role in the project. Only its owner can lift the limit. */
  readonly role: Role;

  constructor(limit: PlanLimit, role: Role, projectId: string) {
    super(
      limit === 'projectLimit' ? 'planProjectLimit' : 'planRowLimit',
      `An edit of project ${projectId} exceeds the plan's ${limit}.`,
    );
    this.limit = limit;
    this.role = role;
  }
}

/** Returns the user's access to the project. Throws an `EditError` when it is read-only. */
export function requireEditAccess({ store }: Workspace, projectId: string): ProjectAccess {
  const state = store.getState();
  const access = getProjectAccess(state, requireProject(state, projectId));
  if (access.canEdit) return access;
  throw access.role === 'viewer'
    ? new EditError('readOnlyRole', `A viewer cannot edit project ${projectId}.`)
    : new PlanLimitError('projectLimit', access.role, projectId);
}

const PROPAGATED_FIELDS = ['propagatedStart'];
const POSITION_FIELDS = ['order', 'parentId'];

function hasOnlyFields({ fields }: Change, fieldNames: readonly string[]): boolean {
  return Object.keys(fields).every((field) => fieldNames.includes(field));
}

/** No limit applies to deletion, to its undo, or to propagation. */
function isExemptFromLimits(change: Change, origin: EditOrigin): boolean {
  const { deleted } = change.fields;
  const isRestore = origin === 'undo' && deleted === false;
  return deleted === true || isRestore || hasOnlyFields(change, PROPAGATED_FIELDS);
}

function addsRowsPastLimit(
  data: ProjectData,
  changes: readonly Change[],
  rowLimit: number,
): boolean {
  const additions = changes.filter(
    ({ type, fields }) => type === 'task' && fields.deleted === false,
  );
  return additions.length > 0 && data.tasks.length + additions.length > rowLimit;
}

/** Returns the ids of the tasks past `rowLimit`, of their assignments and of their dependencies. */
function listReadOnlyIds(data: ProjectData, rowLimit: number): Set<string> {
  const rows = getSchedule(data).rows.slice(rowLimit);
  const ids = new Set(rows.map(({ taskId }) => taskId));
  for (const { id, toTaskId } of data.dependencies) if (ids.has(toTaskId)) ids.add(id);
  for (const { id, taskId } of data.assignments) if (ids.has(taskId)) ids.add(id);
  return ids;
}

/** Returns the task that a new dependency or assignment is added to, and else the record's id. */
function getTargetId(change: Change): string {
  if (change.type === 'dependency') return change.fields.toTaskId ?? change.id;
  if (change.type === 'assignment') return change.fields.taskId ?? change.id;
  return change.id;
}

function editsRowsPastLimit(
  data: ProjectData,
  changes: readonly Change[],
  rowLimit: number,
  origin: EditOrigin,
): boolean {
  const readOnlyIds = listReadOnlyIds(data, rowLimit);
  const isReadOnly = (change: Change): boolean => readOnlyIds.has(getTargetId(change));
  // Relocating an editable row can renumber the siblings that follow it.
  const canRenumber =
    origin === 'undo' || changes.some((change) => !isReadOnly(change) && 'order' in change.fields);
  return changes.some(
    (change) =>
      isReadOnly(change) &&
      !(canRenumber && hasOnlyFields(change, [...POSITION_FIELDS, ...PROPAGATED_FIELDS])),
  );
}

/** Throws an `EditError` unless the user's role and the owner's plan allow `changes`. */
export async function assertEditAllowed(
  workspace: Workspace,
  sql: SqlConnection,
  projectId: string,
  changes: readonly Change[],
  origin: EditOrigin,
): Promise<void> {
  const state = workspace.store.getState();
  const isCreation =
    !state.projects.has(projectId) &&
    changes.some(({ id, fields }) => id === projectId && fields.deleted === false);
  if (isCreation) {
    if (!canAddProject(state)) throw new PlanLimitError('projectLimit', 'owner', projectId);
    return;
  }

  const role = getRole(state, requireProject(state, projectId));
  const limitedChanges = changes.filter((change) => !isExemptFromLimits(change, origin));
  if (limitedChanges.length === 0 && role !== 'viewer') return;
  const { rowLimit } = requireEditAccess(workspace, projectId);
  if (rowLimit === Infinity || origin === 'import') return;

  const data = await loadProjectData(workspace, sql, projectId);
  // A closed day, and its undo, adjust durations and lags to keep finished tasks on their dates.
  const isCalendarEdit = changes.some(({ type }) => type === 'calendarException');
  if (
    addsRowsPastLimit(data, limitedChanges, rowLimit) ||
    (!isCalendarEdit && editsRowsPastLimit(data, limitedChanges, rowLimit, origin))
  ) {
    throw new PlanLimitError('rowLimit', role, projectId);
  }
}
