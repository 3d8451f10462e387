import type { Role } from '../common/schemas.js';
import { RECORD_DEFINITIONS } from '../records/record.registry.js';
import { assignValues, type StoredRecord } from '../records/stored-record.js';
import type { SyncRecord } from './sync.schemas.js';

export function serializeRecord({ type, values, timestamp, timestamps }: StoredRecord): SyncRecord {
  return { type, record: values, timestamp, timestamps: timestamps ?? undefined };
}

/** Returns what `role` may read of `record`, or undefined when it may read none of it. */
export function serializeForRole(record: StoredRecord, role: Role): SyncRecord | undefined {
  if (role === 'viewer' && RECORD_DEFINITIONS[record.type].isHiddenFromViewers) return undefined;
  if (record.type !== 'membership' || role === 'owner') return serializeRecord(record);

  // The membership of a deleted account has neither a user nor an address.
  const isInvite = record.values.userId === null && record.values.email !== null;
  return isInvite ? undefined : serializeRecord(assignValues(record, { email: null }));
}
