import type { RecordType } from '@Types/records';
import { groupBy } from '@Utils/collections';
import type { Timestamp } from '@Utils/timestamps';

import type { Transaction } from './Database';
import { selectJsonRows, selectStoredRecords, type StoredRecord } from './records';
import { RECORD_TYPES } from './recordTables';
import type { SqlConnection } from './SqlConnection';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface QueueEntry extends RecordKey {
  projectId: string | null;
  /** For each pending field, the timestamp of the value that its first unsent edit replaced. */
  baseTimestamps: Record<string, Timestamp>;
}

export interface StoredQueueEntry extends QueueEntry {
  /** Rises with each edit of the record. */
  localRevision: number;
}

export type PendingRecord = StoredQueueEntry & StoredRecord;

const KEY_LIST_CONDITION =
  '(record_type, record_id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

function serializeKeys(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map(({ type, id }) => [type, id]));
}

/** Adds `entries` to the queue. A field that is already pending keeps its base timestamp. */
export async function enqueueEntries(
  transaction: Transaction,
  entries: readonly QueueEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  await transaction.sql.runAsync(
    `INSERT INTO pending_changes (record_type, record_id, project_id, base_timestamps, local_revision)
     SELECT value ->> 'type', value ->> 'id', value ->> 'projectId', value ->> 'baseTimestamps', 1
     FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET
       base_timestamps = json_patch(excluded.base_timestamps, base_timestamps),
       local_revision = local_revision + 1`,
    [JSON.stringify(entries)],
  );
  transaction.hasQueuedChanges = true;
}

export async function deleteQueueEntries(
  sql: SqlConnection,
  keys: readonly RecordKey[],
): Promise<void> {
  await sql.runAsync(`DELETE FROM pending_changes WHERE ${KEY_LIST_CONDITION}`, [
    serializeKeys(keys),
  ]);
}

/** Returns the keys of all queued records, parents first. */
export async function selectQueueKeys(sql: SqlConnection): Promise<RecordKey[]> {
  const expression = "json_object('type', record_type, 'id', record_id)";
  const keys = await selectJsonRows<RecordKey>(sql, expression, 'pending_changes', []);
  const keysByType = groupBy(keys, ({ type }) => type);
  return RECORD_TYPES.flatMap((type) => keysByType.get(type) ?? []);
}

export function selectQueueEntries(
  sql: SqlConnection,
  keys: readonly RecordKey[],
): Promise<StoredQueueEntry[]> {
  return selectJsonRows(
    sql,
    `json_object('type', record_type, 'id', record_id, 'projectId', project_id,
       'baseTimestamps', json(base_timestamps), 'localRevision', local_revision)`,
    `pending_changes WHERE ${KEY_LIST_CONDITION}`,
    [serializeKeys(keys)],
  );
}

/** Returns the queued records among `keys`. Record types keep the order that they have in `keys`. */
export async function selectPendingRecords(
  sql: SqlConnection,
  keys: readonly RecordKey[],
): Promise<PendingRecord[]> {
  const pendingRecords: PendingRecord[] = [];
  for (const [type, typeKeys] of groupBy(keys, (key) => key.type)) {
    const entries = await selectQueueEntries(sql, typeKeys);
    const storedRecords = await selectStoredRecords(
      sql,
      type,
      entries.map(({ id }) => id),
    );
    for (const entry of entries) {
      const stored = storedRecords.get(entry.id);
      if (stored) pendingRecords.push({ ...entry, ...stored });
    }
  }
  return pendingRecords;
}
