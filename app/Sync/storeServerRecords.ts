import type { SyncRecord } from '@Api/types';
import type { Transaction } from '@Database/Database';
import type { FieldTimestamps } from '@Database/packedTimestamps';
import { selectQueueEntries } from '@Database/pendingQueue';
import { listSyncedFields, RECORD_TYPES } from '@Database/recordTables';
import {
  selectStoredRecords,
  type StoredRecord,
  writeStoredRecords,
} from '@Database/storedRecords';
import { listSwitchKeys } from '@Database/switches';
import { groupBy, indexById } from '@Utils/collections';
import { getFieldValue } from '@Utils/records';
import { EMPTY_TIMESTAMP } from '@Utils/timestamps';
import isEqual from 'fast-deep-equal';

/**
 * Stores the server's records, with this device's pending fields on top. Returns true when that
 * brought an edit made elsewhere.
 */
export async function storeServerRecords(
  transaction: Transaction,
  syncRecords: readonly SyncRecord[],
): Promise<boolean> {
  const { sql } = transaction;
  const recordsByType = groupBy(syncRecords, ({ type }) => type);
  let hasRemoteEdits = false;

  for (const type of RECORD_TYPES) {
    const typeRecords = recordsByType.get(type);
    if (!typeRecords) continue;
    const fields = listSyncedFields(type);
    const timestampKeys = [...fields, ...listSwitchKeys(type)];
    const localRecords = await selectStoredRecords(
      sql,
      type,
      typeRecords.map(({ record }) => record.id),
    );
    const localKeys = [...localRecords.keys()].map((id) => ({ type, id }));
    const queueEntries = indexById(await selectQueueEntries(sql, localKeys));

    const changedRecords: StoredRecord[] = [];
    for (const syncRecord of typeRecords) {
      const local = localRecords.get(syncRecord.record.id);
      const entry = queueEntries.get(syncRecord.record.id);
      const server = unpackRecord(syncRecord, timestampKeys);
      const next =
        local && entry ? copyFields(local, server, Object.keys(entry.baseTimestamps)) : server;
      if (isEqual(next, local)) continue;
      changedRecords.push(next);
      hasRemoteEdits ||= type !== 'membership' && hasDifferentValues(next, local, fields);
    }
    await writeStoredRecords(transaction, type, changedRecords);
  }
  return hasRemoteEdits;
}

/** Returns `target` with the values and timestamps that `fields` (or switches) have in `source`. */
export function copyFields(
  source: StoredRecord,
  target: StoredRecord,
  fields: readonly string[],
): StoredRecord {
  const values: Record<string, unknown> = {};
  const timestamps = { ...target.timestamps };
  for (const field of fields) {
    if (field in source.record) values[field] = getFieldValue(source.record, field);
    timestamps[field] = source.timestamps[field];
  }
  return { record: { ...target.record, ...values }, timestamps };
}

function unpackRecord(syncRecord: SyncRecord, fields: readonly string[]): StoredRecord {
  const timestamps: FieldTimestamps = {};
  for (const field of fields) {
    const timestamp = syncRecord.timestamps?.[field] ?? syncRecord.timestamp;
    if (timestamp !== EMPTY_TIMESTAMP) timestamps[field] = timestamp;
  }
  return { record: syncRecord.record, timestamps };
}

function hasDifferentValues(
  next: StoredRecord,
  local: StoredRecord | undefined,
  fields: readonly string[],
): boolean {
  if (!local) return !next.record.deleted;
  return fields.some(
    (field) => !isEqual(getFieldValue(next.record, field), getFieldValue(local.record, field)),
  );
}
