import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/api-error.js';
import { groupBy } from '../../common/collections.js';
import { DatabaseService } from '../../database/database.service.js';
import { InstructionMailService } from '../../instructions/instruction-mail.service.js';
import { mapRecordTypes, RECORD_DEFINITIONS } from '../../records/record.registry.js';
import { RECORD_TYPES } from '../../records/record.schemas.js';
import { RecordsRepository } from '../../records/records.repository.js';
import { ScopesRepository, type SyncState } from '../../records/scopes.repository.js';
import { UsersRepository } from '../../users/users.repository.js';
import type { User } from '../../users/users.schemas.js';
import { UsersService } from '../../users/users.service.js';
import {
  formatCursor,
  getDeliveredVersion,
  isCursorAhead,
  parseCursor,
  setDeliveredVersion,
} from '../cursor.js';
import type { PushRequest, PushResponse, PushResult } from '../sync.schemas.js';
import { serializeRecord } from '../visibility.js';
import { type Change, parseChange, Rejection } from './change.js';
import { PushBatch, type PushSnapshot } from './push-batch.js';

/** Covers the error of a device's clock correction, and the skew between server instances. */
const CLOCK_TOLERANCE_MS = 2000;

/** Fails the whole push: skipping only a project's record would reject all of its children. */
function checkTimestamps(changes: Change[]): void {
  const serverTime = Date.now();
  // Timestamps start with 13 digits of milliseconds, so they compare with this as strings.
  const firstFutureMillis = String(serverTime + CLOCK_TOLERANCE_MS);
  const isInFuture = (timestamp: string): boolean => timestamp > firstFutureMillis;
  if (changes.some(({ timestamps }) => Object.values(timestamps).some(isInFuture))) {
    throw new ApiError('timestamp_in_future', 'A field timestamp is later than serverTime', {
      serverTime,
    });
  }
}

/** Tests whether `change` can create, delete or restore a project, or change its age. */
function affectsProjectLimit({ type, fields }: Change): boolean {
  return type === 'project' && ('createdAt' in fields || 'deleted' in fields);
}

function getScopeIds(changes: Change[]): string[] {
  return [...new Set(changes.map(({ scopeId }) => scopeId))];
}

/** Moves `since` past the push in each locked scope where the device had seen everything else. */
function advanceCursor(
  since: string,
  before: SyncState,
  after: SyncState,
  lockedIds: string[],
): string {
  const cursor = parseCursor(since, before.epoch);
  // The push may raise a restored version past the cursor; no epoch is 0, so a pull still notices.
  if (isCursorAhead(cursor, before)) return formatCursor({ ...cursor, epoch: 0 });

  for (const scope of after.scopes.filter(({ id, role }) => role && lockedIds.includes(id))) {
    const previous = before.scopes.find(({ id }) => id === scope.id);
    const wasCurrent =
      !previous ||
      (!previous.isDeleted && getDeliveredVersion(cursor, previous) === previous.version);
    if (wasCurrent) setDeliveredVersion(cursor, scope, scope.version);
  }
  return formatCursor(cursor);
}

@Injectable()
export class PushService {
  constructor(
    private readonly usersService: UsersService,
    private readonly database: DatabaseService,
    private readonly instructionMail: InstructionMailService,
    private readonly records: RecordsRepository,
    private readonly scopes: ScopesRepository,
    private readonly users: UsersRepository,
  ) {}

  async pushRecords(user: User, { records, since }: PushRequest): Promise<PushResponse> {
    const { id: userId, email } = user;
    const inputs = records.map((record) => parseChange(record, userId));
    const changes = inputs.filter((input): input is Change => !(input instanceof Rejection));
    checkTimestamps(changes);

    const { batch, results, cursor } = await this.database.runTransaction(async () => {
      // Orders this push with changes of the user's name or plan, and with account deletion.
      await this.users.lockAddress(email);
      const newScopeIds = await this.scopes.createScopes(
        getScopeIds(changes.filter(({ type }) => type === 'project')),
      );
      const scopeIds = getScopeIds(changes);
      const lockedIds = await this.scopes.lockScopes(scopeIds);
      const state = await this.scopes.getSyncState(userId);
      const unknownIds = scopeIds.filter(
        (id) => newScopeIds.includes(id) || !lockedIds.includes(id),
      );

      const batch = new PushBatch(await this.loadSnapshot(userId, changes, state, unknownIds));
      const results = inputs.map((input): PushResult =>
        input instanceof Rejection
          ? { status: 'rejected', code: input.code, field: input.field }
          : batch.applyChange(input),
      );

      await this.records.saveRecords(batch.getRecordsToWrite());
      await this.scopes.deleteScopes(newScopeIds.filter((id) => !batch.createdProjectIds.has(id)));
      if (batch.createdProjectIds.size > 0) await this.scopes.notifyUser(userId);

      if (since === undefined) return { batch, results };
      const newState = await this.scopes.getSyncState(userId);
      return { batch, results, cursor: advanceCursor(since, state, newState, lockedIds) };
    });

    this.instructionMail.queueMails(userId, batch.issuedInstructions);
    if (changes.some(affectsProjectLimit)) {
      await this.usersService.markProjectsBeyondFreeLimit(user);
    }
    return {
      results,
      records: batch.serverRecords.map(serializeRecord),
      cursor,
      serverTime: Date.now(),
    };
  }

  private async loadSnapshot(
    userId: string,
    changes: Change[],
    { scopes }: SyncState,
    unknownProjectIds: string[],
  ): Promise<PushSnapshot> {
    const records = await this.loadRecords(changes);
    return {
      user: await this.users.getUser(userId),
      roles: new Map(scopes.flatMap(({ id, role }) => (role && id !== userId ? [[id, role]] : []))),
      unknownProjectIds: new Set(unknownProjectIds),
      records,
      recordCounts: await this.loadRecordCounts(changes, records),
      memberships: await this.loadMemberships(changes),
    };
  }

  private async loadRecords(changes: Change[]): Promise<PushSnapshot['records']> {
    const ids = mapRecordTypes(() => new Set<string>());
    for (const { type, id, fields } of changes) {
      ids[type].add(id);
      for (const [field, targetType] of Object.entries(RECORD_DEFINITIONS[type].references)) {
        if (typeof fields[field] === 'string') ids[targetType].add(fields[field]);
      }
    }

    const records: PushSnapshot['records'] = mapRecordTypes(() => new Map());
    for (const type of RECORD_TYPES) {
      if (ids[type].size === 0) continue;
      for (const record of await this.records.findRecords(type, 'id', [...ids[type]])) {
        records[type].set(record.values.id, record);
      }
    }
    return records;
  }

  /** Counts only in projects where a change may create or undelete a record. */
  private async loadRecordCounts(
    changes: Change[],
    records: PushSnapshot['records'],
  ): Promise<PushSnapshot['recordCounts']> {
    const additions = changes.filter(
      ({ type, id }) =>
        RECORD_DEFINITIONS[type].maxCount && records[type].get(id)?.values.deleted !== false,
    );
    const counts = mapRecordTypes(() => new Map<string, number>());
    for (const [type, typeChanges] of groupBy(additions, (change) => change.type)) {
      counts[type] = await this.records.countRecords(type, getScopeIds(typeChanges));
    }
    return counts;
  }

  private async loadMemberships(changes: Change[]): Promise<PushSnapshot['memberships']> {
    const projectIds = getScopeIds(changes.filter(({ type }) => type === 'instruction'));
    if (projectIds.length === 0) return new Map();
    const memberships = await this.records.findRecords('membership', 'projectId', projectIds);
    return groupBy(
      memberships.map(({ values }) => values),
      ({ projectId }) => projectId,
    );
  }
}
