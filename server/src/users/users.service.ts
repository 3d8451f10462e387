import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import type { Locale, Plan } from '../common/schemas.js';
import { DatabaseService } from '../database/database.service.js';
import { RecordsRepository } from '../records/records.repository.js';
import { ScopesRepository } from '../records/scopes.repository.js';
import { assignValues, type Stored } from '../records/stored-record.js';
import { getActiveMemberFields, getOwnerFields } from '../records/user-fields.js';
import { buildFreeLimitUpdates } from './free-limit.js';
import { UsersRepository } from './users.repository.js';
import { MAX_DISPLAY_NAME_LENGTH, type ProfileUpdate, type User } from './users.schemas.js';

const ERASED_MEMBERSHIP = { status: 'removed', displayName: '', email: null } as const;
const ERASED_PROJECT = {
  deleted: true,
  name: '',
  location: null,
  ownerId: null,
  ownerPlan: null,
  ownerPlanExpiresAt: null,
};

@Injectable()
export class UsersService {
  constructor(
    private readonly database: DatabaseService,
    private readonly records: RecordsRepository,
    private readonly scopes: ScopesRepository,
    private readonly users: UsersRepository,
  ) {}

  /** A new account joins the projects that invited its address. Call it in a transaction. */
  async findOrCreateUser(email: string, locale: Locale): Promise<User> {
    await this.users.lockAddress(email);
    const existingUser = await this.users.findUserByEmail(email);
    if (existingUser) return existingUser;

    const id = randomUUID();
    const displayName = email.split('@')[0].slice(0, MAX_DISPLAY_NAME_LENGTH);
    await this.scopes.createScopes([id]);
    await this.users.insertUser({ id, email, displayName, locale });
    const user = await this.users.getUser(id);

    const invites = (await this.lockAccount(user)).filter(
      ({ values }) => values.status === 'invited',
    );
    await this.records.saveRecords(
      invites.map((invite) => assignValues(invite, getActiveMemberFields(user))),
    );
    return user;
  }

  updateProfile(user: User, update: ProfileUpdate): Promise<User> {
    return this.updateUser(user, async (memberships) => {
      await this.users.updateProfile(user.id, update);
      const { displayName } = update;
      if (displayName === undefined) return;
      const activeMemberships = memberships.filter(({ values }) => values.status === 'active');
      await this.records.saveRecords(
        activeMemberships.map((membership) => assignValues(membership, { displayName })),
      );
    });
  }

  setPlan(user: User, plan: Plan, expiresAt: string | null): Promise<User> {
    return this.updateUser(user, async () => {
      await this.users.updatePlan(user.id, plan, expiresAt);
      const ownerFields = getOwnerFields(await this.users.getUser(user.id));
      const projects = await this.records.findRecords('project', 'ownerId', [user.id]);
      await this.records.saveRecords(projects.map((project) => assignValues(project, ownerFields)));
    });
  }

  /**
   * Updates `isBeyondFreeLimit` for members, who cannot see the owner's other projects. It takes its
   * own locks, so it has its own transaction: call it after `owner` has gained or lost a project.
   */
  markProjectsBeyondFreeLimit(owner: User): Promise<void> {
    return this.database.runTransaction(async () => {
      await this.users.lockAddress(owner.email);
      const findUpdates = async (): Promise<Stored<'project'>[]> =>
        buildFreeLimitUpdates(await this.records.findRecords('project', 'ownerId', [owner.id]));
      const outdatedIds = (await findUpdates()).map(({ scopeId }) => scopeId);
      if (outdatedIds.length === 0) return;

      await this.scopes.lockScopes(outdatedIds);
      // The projects may have changed while waiting for the locks.
      const updates = await findUpdates();
      await this.records.saveRecords(
        updates.filter(({ scopeId }) => outdatedIds.includes(scopeId)),
      );
    });
  }

  /** Erases the account, its global records and its projects. Its work in other projects stays. */
  deleteAccount(user: User): Promise<void> {
    return this.database.runTransaction(async () => {
      const ownMemberships = await this.lockAccount(user);
      const projects = await this.records.findRecords('project', 'ownerId', [user.id]);
      const projectIds = projects.map(({ scopeId }) => scopeId);
      const otherMemberships = (
        await this.records.findRecords('membership', 'projectId', projectIds)
      ).filter(({ values }) => values.userId !== user.id);

      const isShared = (projectId: string): boolean =>
        otherMemberships.some(
          ({ values }) => values.projectId === projectId && values.status === 'active',
        );
      const sharedIds = projects
        .filter(({ values }) => !values.deleted && isShared(values.id))
        .map(({ values }) => values.id);
      if (sharedIds.length > 0) {
        throw new ApiError(
          'owns_shared_projects',
          'Transfer or delete the projects in projectIds first',
          { projectIds: sharedIds },
        );
      }

      await this.records.eraseContent([user.id, ...projectIds]);
      await this.records.saveRecords([
        ...projects.map((project) => assignValues(project, ERASED_PROJECT)),
        ...otherMemberships.map((membership) => assignValues(membership, ERASED_MEMBERSHIP)),
        ...ownMemberships.map((membership) =>
          assignValues(membership, { ...ERASED_MEMBERSHIP, userId: null }),
        ),
      ]);
      await this.users.deleteUser(user.id);
    });
  }

  /** Runs `update` with the account locked, and makes the user's devices pull the profile. */
  private updateUser(
    user: User,
    update: (memberships: Stored<'membership'>[]) => Promise<void>,
  ): Promise<User> {
    return this.database.runTransaction(async () => {
      await update(await this.lockAccount(user));
      await this.scopes.allocateVersions(user.id, 1);
      return this.users.getUser(user.id);
    });
  }

  /** Locks the user's address, scope and projects, and returns the memberships of that address. */
  private async lockAccount({ id, email }: User): Promise<Stored<'membership'>[]> {
    await this.users.lockAddress(email);
    const memberships = await this.records.findRecords('membership', 'email', [email]);
    await this.scopes.lockScopes([id, ...memberships.map(({ scopeId }) => scopeId)]);
    // Roles and statuses may have changed while waiting for the locks.
    return this.records.findRecords('membership', 'email', [email]);
  }
}
