import type { RecordType } from '@Types/records';
import { groupBy } from '@Utils/collections';
import type { Timestamp } from '@Utils/timestamps';

import type { Transaction } from './Database';
import { selectJsonRows } from './records';
import { RECORD_TYPES } from './recordTables';
import type { SqlConnection, SqlValue } from './SqlConnection';
import { selectStoredRecords, type StoredRecord } from './storedRecords';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface QueueEntry extends RecordKey {
  projectId: string | null;
  /** For each pending field or switch, the timestamp that its first unsent edit replaced. */
  baseTimestamps: Record<string, Timestamp>;
}

export interface StoredQueueEntry extends QueueEntry {
  /** Rises with each edit of the record. */
  localRevision: number;
}

export type PendingRecord = StoredQueueEntry & StoredRecord;

const KEY_LIST_CONDITION = 'record_type = ? AND record_id IN (SELECT value FROM json_each(?))';

/** Returns the parameters of `KEY_LIST_CONDITION`, once for each record type in `keys`. */
function serializeKeys(keys: readonly RecordKey[]): SqlValue[][] {
  return [...groupBy(keys, ({ type }) => type)].map(([type, typeKeys]) => [
    type,
    JSON.stringify(typeKeys.map(({ id }) => id)),
  ]);
}

/** Adds `entries` to the queue. A field that is already pending keeps its base timestamp. */
export async function enqueueEntries(
  transaction: Transaction,
  entries: readonly QueueEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  // The entries of one edit mostly differ only in their ids, so SQLite parses the rest once.
  const groups = groupBy(entries, ({ type, projectId, baseTimestamps }) =>
    JSON.stringify([type, projectId, baseTimestamps]),
  );
  const batches = [...groups.values()].map((group) => ({
    ...group[0],
    ids: group.map(({ id }) => id),
  }));
  await transaction.sql.runAsync(
    `WITH batch (type, project_id, timestamps, ids) AS MATERIALIZED (
       SELECT value ->> 'type', value ->> 'projectId', value ->> 'baseTimestamps', value ->> 'ids'
       FROM json_each(?))
     INSERT INTO pending_changes (record_type, record_id, project_id, base_timestamps, local_revision)
     SELECT batch.type, id.value, batch.project_id, batch.timestamps, 1
     FROM batch CROSS JOIN json_each(batch.ids) AS id WHERE TRUE
     ON CONFLICT DO UPDATE SET
       base_timestamps = json_patch(excluded.base_timestamps, base_timestamps),
       local_revision = local_revision + 1`,
    [JSON.stringify(batches)],
  );
  transaction.hasQueuedChanges = true;
}

export async function deleteQueueEntries(
  sql: SqlConnection,
  keys: readonly RecordKey[],
): Promise<void> {
  for (const params of serializeKeys(keys)) {
    await sql.runAsync(`DELETE FROM pending_changes WHERE ${KEY_LIST_CONDITION}`, params);
  }
}

/** Deletes those of `entries` whose record has not been edited since they were read. */
export async function deleteUnchangedQueueEntries(
  sql: SqlConnection,
  entries: readonly StoredQueueEntry[],
): Promise<void> {
  for (const [revision, keys] of groupBy(entries, ({ localRevision }) => localRevision)) {
    for (const params of serializeKeys(keys)) {
      await sql.runAsync(
        `DELETE FROM pending_changes WHERE ${KEY_LIST_CONDITION} AND local_revision = ?`,
        [...params, revision],
      );
    }
  }
}

export async function clearQueue(sql: SqlConnection): Promise<void> {
  await sql.runAsync('DELETE FROM pending_changes', []);
}

export function selectQueuedTypes(sql: SqlConnection): Promise<RecordType[]> {
  return selectJsonRows(sql, 'DISTINCT record_type', 'pending_changes', []);
}

/** Returns the keys of all queued records, parents first. */
export async function selectQueueKeys(sql: SqlConnection): Promise<RecordKey[]> {
  const expression = "json_object('type', record_type, 'id', record_id)";
  const keys = await selectJsonRows<RecordKey>(sql, expression, 'pending_changes', []);
  const keysByType = groupBy(keys, ({ type }) => type);
  return RECORD_TYPES.flatMap((type) => keysByType.get(type) ?? []);
}

export async function selectQueueEntries(
  sql: SqlConnection,
  keys: readonly RecordKey[],
): Promise<StoredQueueEntry[]> {
  const expression = `json_object('type', record_type, 'id', record_id, 'projectId', project_id,
    'baseTimestamps', json(base_timestamps), 'localRevision', local_revision)`;
  const source = `pending_changes WHERE ${KEY_LIST_CONDITION}`;
  const entries: StoredQueueEntry[][] = [];
  for (const params of serializeKeys(keys)) {
    entries.push(await selectJsonRows(sql, expression, source, params));
  }
  return entries.flat();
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
      if (stored) pendingRecords.push(Object.assign(entry, stored));
    }
  }
  return pendingRecords;
}
