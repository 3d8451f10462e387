import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import { RecordsRepository } from '../records/records.repository.js';
import { ScopesRepository } from '../records/scopes.repository.js';
import type { Stored } from '../records/stored-record.js';

interface Team {
  /** The calling user's membership. */
  caller: Stored<'membership'>;
  memberships: Stored<'membership'>[];
}

/** Locks a project before checking a role, so that the role holds until the transaction ends. */
@Injectable()
export class ProjectAccessService {
  constructor(
    private readonly records: RecordsRepository,
    private readonly scopes: ScopesRepository,
  ) {}

  async lockAsMember(userId: string, projectId: string): Promise<Team> {
    await this.scopes.lockScopes([projectId]);
    const memberships = await this.records.findRecords('membership', 'projectId', [projectId]);
    const caller = memberships.find(
      ({ values }) => values.userId === userId && values.status === 'active',
    );
    if (!caller) throw new ApiError('forbidden', 'The user is not a member of the project');
    return { caller, memberships };
  }

  async lockAsOwner(userId: string, projectId: string): Promise<Team> {
    const team = await this.lockAsMember(userId, projectId);
    if (team.caller.values.role !== 'owner') {
      throw new ApiError('forbidden', `The user is not the owner of project ${projectId}`);
    }
    return team;
  }

  /** Returns the membership `memberId` of a project that `userId` owns. */
  async lockMembership(userId: string, memberId: string): Promise<Stored<'membership'>> {
    const { scopeId } = await this.records.getRecord('membership', memberId);
    await this.lockAsOwner(userId, scopeId);
    // The membership may have changed while waiting for the lock.
    return this.records.getRecord('membership', memberId);
  }
}
