import type { User } from '../users/users.schemas.js';
import type { RecordMap } from './record.schemas.js';

// Projects and memberships carry copies of user fields, so that a change syncs like any record.

export function getOwnerFields(
  owner: User,
): Pick<RecordMap['project'], 'ownerId' | 'ownerPlan' | 'ownerPlanExpiresAt'> {
  return { ownerId: owner.id, ownerPlan: owner.plan, ownerPlanExpiresAt: owner.planExpiresAt };
}

export function getActiveMemberFields(
  user: User,
): Pick<RecordMap['membership'], 'userId' | 'displayName' | 'email' | 'status'> {
  return { userId: user.id, displayName: user.displayName, email: user.email, status: 'active' };
}
