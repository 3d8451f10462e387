import { isDeepStrictEqual } from 'node:util';

import { v7 as uuidV7 } from 'uuid';

import type { Role } from '../../common/schemas.js';
import { RECORD_DEFINITIONS } from '../../records/record.registry.js';
import type { RecordMap, RecordType } from '../../records/record.schemas.js';
import { createServerRecord, type Stored, type StoredRecord } from '../../records/stored-record.js';
import { getFieldTimestamp } from '../../records/timestamps.js';
import { getActiveMemberFields } from '../../records/user-fields.js';
import type { User } from '../../users/users.schemas.js';
import type { PushResult } from '../sync.schemas.js';
import { serializeForRole, serializeRecord } from '../visibility.js';
import { type Change, Rejection } from './change.js';
import { createRecord, mergeChange } from './merge.js';
import { detectTextOverwrite } from './text-conflict.js';
import { applyWriteRule } from './write-rules.js';

/** What a push reads under its scope locks. `PushBatch` keeps it current as it merges. */
export interface PushSnapshot {
  user: User;
  /** The user's role by project id. */
  roles: Map<string, Role>;
  /** The pushed project ids that the server does not have. */
  unknownProjectIds: Set<string>;
  /** The pushed and the referenced records, by id. */
  records: Record<RecordType, Map<string, StoredRecord>>;
  /** Undeleted records by project id, for types with a `maxCount`. */
  recordCounts: Record<RecordType, Map<string, number>>;
  /** By project id. */
  memberships: Map<string, RecordMap['membership'][]>;
}

function hasPushedFields(record: StoredRecord, { fields, timestamps }: Change): boolean {
  return Object.keys(fields).every(
    (field) =>
      getFieldTimestamp(record, field) === timestamps[field] &&
      isDeepStrictEqual(record.values[field], fields[field]),
  );
}

/** Merges the changes of one push in memory, and collects the records to write. */
export class PushBatch {
  /** Owner memberships and text conflicts. */
  readonly serverRecords: StoredRecord[] = [];
  readonly issuedInstructions: RecordMap['instruction'][] = [];
  readonly createdProjectIds = new Set<string>();
  private readonly mergedRecords = new Set<StoredRecord>();

  constructor(private readonly snapshot: PushSnapshot) {}

  getRecordsToWrite(): StoredRecord[] {
    return [...this.mergedRecords, ...this.serverRecords];
  }

  applyChange(change: Change): PushResult {
    const stored = this.snapshot.records[change.type].get(change.id);
    try {
      const { record, isCorrected } = this.mergeRecord(change, stored);
      this.stageRecord(change, record, stored);
      return isCorrected
        ? { status: 'accepted', current: serializeRecord(record) }
        : { status: 'accepted' };
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      return {
        status: 'rejected',
        code: error.code,
        field: error.field,
        ...this.getCorrection(change, stored, error),
      };
    }
  }

  /** `isCorrected` tells that `record` differs from what the device expects. */
  private mergeRecord(
    change: Change,
    stored: StoredRecord | undefined,
  ): { record: StoredRecord; isCorrected: boolean } {
    if (change.rejection) throw change.rejection;
    const role = this.getWriterRole(change);
    if (stored && stored.scopeId !== change.scopeId) throw new Rejection('project_mismatch', 'id');

    const { user, memberships } = this.snapshot;
    const merged = stored ? mergeChange(stored, change) : createRecord(change);
    const record = applyWriteRule(merged, stored, {
      user,
      role,
      memberships: memberships.get(change.scopeId) ?? [],
    });
    this.checkIds(change, record);
    this.updateRecordCount(record, stored);
    return {
      record,
      isCorrected: !isDeepStrictEqual(record, merged) || !hasPushedFields(record, change),
    };
  }

  private stageRecord(
    change: Change,
    record: StoredRecord,
    stored: StoredRecord | undefined,
  ): void {
    const overwrite = stored && detectTextOverwrite(stored, change);
    if (overwrite) record.seenTextTimestamps = overwrite.seenTextTimestamps;
    if (overwrite?.conflict) this.serverRecords.push(overwrite.conflict);
    if (isDeepStrictEqual(record, stored)) return;

    if (stored) this.mergedRecords.delete(stored);
    else this.registerCreation(record);
    this.mergedRecords.add(record);
    this.snapshot.records[change.type].set(change.id, record);
  }

  private getWriterRole({ type, projectId }: Change): Role {
    if (projectId === null) return 'owner';
    if (this.snapshot.unknownProjectIds.has(projectId)) {
      if (type === 'project') return 'owner';
      throw new Rejection('project_unknown', 'projectId');
    }
    const role = this.snapshot.roles.get(projectId);
    if (!role || role === 'viewer') throw new Rejection('forbidden');
    return role;
  }

  private checkIds({ type, id, scopeId, fields }: Change, record: StoredRecord): void {
    const definition = RECORD_DEFINITIONS[type];
    if (definition.deriveId && definition.deriveId(record.values) !== id) {
      throw new Rejection('invalid_record', 'id');
    }

    for (const [field, targetType] of Object.entries(definition.references)) {
      const target = this.snapshot.records[targetType].get(String(fields[field]));
      if (target && target.scopeId !== scopeId) throw new Rejection('project_mismatch', field);
      if (!target && field === definition.parentField && field in fields) {
        throw new Rejection('record_incomplete', field);
      }
    }
  }

  private updateRecordCount(
    { type, scopeId, values }: StoredRecord,
    stored: StoredRecord | undefined,
  ): void {
    const { maxCount } = RECORD_DEFINITIONS[type];
    if (!maxCount) return;
    const counts = this.snapshot.recordCounts[type];
    const increment = Number(!values.deleted) - Number(stored?.values.deleted === false);
    const count = (counts.get(scopeId) ?? 0) + increment;
    if (increment > 0 && count > maxCount) throw new Rejection('limit_exceeded');
    counts.set(scopeId, count);
  }

  private registerCreation(record: StoredRecord): void {
    if (record.type === 'instruction') {
      this.issuedInstructions.push((record as Stored<'instruction'>).values);
    }
    if (record.type !== 'project') return;

    const projectId = record.scopeId;
    this.createdProjectIds.add(projectId);
    this.snapshot.unknownProjectIds.delete(projectId);
    this.snapshot.roles.set(projectId, 'owner');
    this.serverRecords.push(
      createServerRecord('membership', projectId, {
        id: uuidV7(),
        projectId,
        ...getActiveMemberFields(this.snapshot.user),
        role: 'owner',
        invitedAt: new Date().toISOString(),
        deleted: false,
      }),
    );
  }

  /** Tells the device what replaces its rejected values. */
  private getCorrection(
    { projectId }: Change,
    stored: StoredRecord | undefined,
    { code }: Rejection,
  ): Pick<PushResult, 'current' | 'isAbsent'> {
    const { user, roles } = this.snapshot;
    const role = stored && (stored.scopeId === user.id ? 'owner' : roles.get(stored.scopeId));
    const current = stored && role && serializeForRole(stored, role);
    if (current) return { current };

    // The device may hold the only copy of these; a pull reports lost access.
    const isKept = code === 'record_incomplete' || (projectId !== null && !roles.has(projectId));
    return isKept ? {} : { isAbsent: true };
  }
}
