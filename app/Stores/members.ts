import type { Membership, Role } from '@Types/records';
import { compareText } from '@Utils/collections';

import type { Session } from './session';
import type { WorkspaceState } from './workspaceState';

/** The roles that an owner can give. Ownership changes only by transfer. */
export const MEMBER_ROLES = ['editor', 'viewer'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export interface Invite {
  email: string;
  role: MemberRole;
}

export interface InviteResult {
  membership: Membership;
  isMailSent: boolean;
}

const ROLE_ORDER: readonly Role[] = ['owner', ...MEMBER_ROLES];

/** An invitee without an account has only an address. */
export function getMemberName({ displayName, email }: Membership): string {
  return displayName || (email ?? '');
}

/** Returns the project's members and pending invites, by role and then by name. */
export function listMemberships(state: WorkspaceState, projectId: string): Membership[] {
  return [...state.memberships.values()]
    .filter((membership) => membership.projectId === projectId && membership.status !== 'removed')
    .sort(
      (left, right) =>
        ROLE_ORDER.indexOf(left.role) - ROLE_ORDER.indexOf(right.role) ||
        compareText(getMemberName(left).toLowerCase(), getMemberName(right).toLowerCase()),
    );
}

async function syncAccount(session: Session): Promise<void> {
  await session.store.getState().account?.sync.syncNow();
}

/** Syncs first, since the server may not have the project yet. */
export async function inviteMember(
  session: Session,
  projectId: string,
  invite: Invite,
): Promise<InviteResult> {
  await syncAccount(session);
  return session.callApi((api) => api.createInvite(projectId, invite));
}

/** Syncs first, since the server accepts no change from a former member. */
export async function leaveProject(session: Session, projectId: string): Promise<void> {
  await syncAccount(session);
  await session.callApi((api) => api.leaveProject(projectId));
}
