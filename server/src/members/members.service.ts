import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import { DatabaseService } from '../database/database.service.js';
import { RecordsRepository } from '../records/records.repository.js';
import { assignValues, type Stored } from '../records/stored-record.js';
import { getOwnerFields } from '../records/user-fields.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import { UsersService } from '../users/users.service.js';
import type { MemberUpdate } from './members.schemas.js';
import { ProjectAccessService } from './project-access.service.js';

@Injectable()
export class MembersService {
  constructor(
    private readonly access: ProjectAccessService,
    private readonly usersService: UsersService,
    private readonly database: DatabaseService,
    private readonly records: RecordsRepository,
    private readonly users: UsersRepository,
  ) {}

  changeRole(userId: string, memberId: string, update: MemberUpdate): Promise<void> {
    return this.database.runTransaction(async () => {
      const membership = await this.access.lockMembership(userId, memberId);
      if (membership.values.status === 'removed') {
        throw new ApiError('member_not_active', `Membership ${memberId} is removed`);
      }
      await this.updateNonOwner(membership, update);
    });
  }

  /** Removes a member, or cancels an invite. */
  removeMember(userId: string, memberId: string): Promise<void> {
    return this.database.runTransaction(async () => {
      const membership = await this.access.lockMembership(userId, memberId);
      await this.updateNonOwner(membership, { status: 'removed' });
    });
  }

  leaveProject(userId: string, projectId: string): Promise<void> {
    return this.database.runTransaction(async () => {
      const { caller } = await this.access.lockAsMember(userId, projectId);
      await this.updateNonOwner(caller, { status: 'removed' });
    });
  }

  async transferOwnership(owner: User, projectId: string, memberId: string): Promise<void> {
    const newOwner = await this.replaceOwner(owner, projectId, memberId);
    await this.usersService.markProjectsBeyondFreeLimit(newOwner);
    await this.usersService.markProjectsBeyondFreeLimit(owner);
  }

  /** Returns the new owner. */
  private replaceOwner(owner: User, projectId: string, memberId: string): Promise<User> {
    return this.database.runTransaction(async () => {
      const { caller, memberships } = await this.access.lockAsOwner(owner.id, projectId);
      const target = memberships.find(({ values }) => values.id === memberId);
      if (!target) throw new ApiError('not_found', `The project has no membership ${memberId}`);
      if (target === caller) return owner;
      if (target.values.status !== 'active' || !target.values.userId) {
        throw new ApiError(
          'member_not_active',
          `Membership ${memberId} is ${target.values.status}`,
        );
      }

      const project = await this.records.getRecord('project', projectId);
      const newOwner = await this.users.getUser(target.values.userId);
      await this.records.saveRecords([
        assignValues(project, getOwnerFields(newOwner)),
        // In this order: a unique index allows one owner at a time.
        assignValues(caller, { role: 'editor' }),
        assignValues(target, { role: 'owner' }),
      ]);
      return newOwner;
    });
  }

  private async updateNonOwner(
    membership: Stored<'membership'>,
    update: MemberUpdate | { status: 'removed' },
  ): Promise<void> {
    if (membership.values.role === 'owner') {
      throw new ApiError(
        'owner_required',
        "The owner's membership changes only through a transfer",
      );
    }
    await this.records.saveRecords([assignValues(membership, update)]);
  }
}
