// Decides what roles and plans allow. editRules.ts enforces it.
import type { IsoDateTime } from '@Types/dates';
import type { Feature, Plan, Project, Role } from '@Types/records';
import { compareText } from '@Utils/collections';

import type { WorkspaceState } from './workspaceState';

export const FREE_PROJECT_LIMIT = 3;
export const FREE_ROW_LIMIT = 50;

const PAID_FEATURES = ['criticalPath', 'pdf', 'overviewSort'] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

const PLAN_LIMITS = ['projectLimit', 'rowLimit'] as const;
export type PlanLimit = (typeof PLAN_LIMITS)[number];

/** What can lead the user to the Plan screen. */
export const PLAN_REASONS = [...PAID_FEATURES, ...PLAN_LIMITS];
export type PlanReason = PaidFeature | PlanLimit;

export interface ProjectAccess {
  role: Role;
  /** Null when the project can be edited. At `projectLimit`, deleting still works. */
  readOnlyReason: 'viewer' | 'projectLimit' | null;
  canEdit: boolean;
  /** Rows at this index of the outline and later are read-only. Infinity on a paid plan. */
  rowLimit: number;
}

type AccessState = Pick<WorkspaceState, 'user' | 'projects' | 'memberships'>;

function isPlanActive(plan: Plan | null, expiresAt: IsoDateTime | null): boolean {
  return plan === 'paid' && (expiresAt === null || Date.parse(expiresAt) > Date.now());
}

export function hasPaidPlan({ user }: AccessState): boolean {
  return user !== null && isPlanActive(user.plan, user.planExpiresAt);
}

/** Returns the epoch milliseconds at which the next known plan expires, or Infinity. */
export function getNextPlanExpiry({ user, projects }: AccessState): number {
  const ownerExpiries = [...projects.values()].map((project) => project.ownerPlanExpiresAt);
  const futureMillis = [user?.planExpiresAt, ...ownerExpiries]
    .flatMap((expiresAt) => (expiresAt ? Date.parse(expiresAt) : []))
    .filter((millis) => millis > Date.now());
  return Math.min(...futureMillis);
}

function isOwnedByUser({ user }: AccessState, project: Project): boolean {
  return project.ownerId === null || project.ownerId === user?.id;
}

/** Returns all projects, oldest first. */
export function listProjects({ projects }: AccessState): Project[] {
  return [...projects.values()].sort(compareProjectAge);
}

/** Returns the projects that the user owns, oldest first. */
export function listOwnedProjects(state: AccessState): Project[] {
  return listProjects(state).filter((project) => isOwnedByUser(state, project));
}

function compareProjectAge(left: Project, right: Project): number {
  return compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id);
}

export function canAddProject(state: AccessState): boolean {
  return hasPaidPlan(state) || listOwnedProjects(state).length < FREE_PROJECT_LIMIT;
}

export function getRole(state: AccessState, project: Project): Role {
  if (isOwnedByUser(state, project)) return 'owner';
  const membership = [...state.memberships.values()].find(
    ({ projectId, userId, status }) =>
      projectId === project.id && userId === state.user?.id && status === 'active',
  );
  return membership?.role ?? 'viewer';
}

/** Only the owner's devices hold all of the owner's projects; a member relies on the server. */
function isBeyondFreeLimit(state: AccessState, project: Project): boolean {
  if (!isOwnedByUser(state, project)) return project.isBeyondFreeLimit;
  return listOwnedProjects(state).findIndex(({ id }) => id === project.id) >= FREE_PROJECT_LIMIT;
}

export function getProjectAccess(state: AccessState, project: Project): ProjectAccess {
  const role = getRole(state, project);
  const isPaid = isOwnedByUser(state, project)
    ? hasPaidPlan(state)
    : isPlanActive(project.ownerPlan, project.ownerPlanExpiresAt);

  let readOnlyReason: ProjectAccess['readOnlyReason'] = null;
  if (role === 'viewer') readOnlyReason = 'viewer';
  else if (!isPaid && isBeyondFreeLimit(state, project)) readOnlyReason = 'projectLimit';

  const rowLimit = isPaid ? Infinity : FREE_ROW_LIMIT;
  return { role, readOnlyReason, canEdit: readOnlyReason === null, rowLimit };
}

/** False when the feature is switched off or is not for `role`. Screens then omit it. */
export function isFeatureAvailable(project: Project, role: Role, feature: Feature): boolean {
  const isForRole = role !== 'viewer' || feature === 'dailyReports' || feature === 'instructions';
  return isForRole && project.featureToggles[feature];
}
