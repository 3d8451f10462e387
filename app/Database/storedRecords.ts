// Reads and writes records with their timestamps, as one JSON text per statement.
import type { TypedRecord } from '@Types/changes';
import type { RecordMap, RecordType } from '@Types/records';
import { getProjectId } from '@Utils/records';

import type { Transaction } from './Database';
import {
  type FieldTimestamps,
  type PackedTimestamps,
  packTimestamps,
  unpackTimestamps,
} from './packedTimestamps';
import { selectJsonRows } from './records';
import { buildRecordExpression, toColumnName } from './recordSql';
import { getFieldDefinitions, RECORD_TABLES } from './recordTables';
import { invalidateScheduleCache } from './scheduleCache';
import type { SqlConnection, SqlValue } from './SqlConnection';
import { listSwitchKeys } from './switches';

export interface StoredRecord<Type extends RecordType = RecordType> {
  record: RecordMap[Type];
  timestamps: FieldTimestamps;
}

/** A record with its timestamps as the row holds them. An edit needs no more than that. */
export interface PackedRecord<Type extends RecordType = RecordType> {
  record: RecordMap[Type];
  packed: PackedTimestamps;
}

const ID_LIST_CONDITION = 'id IN (SELECT value FROM json_each(?))';

function listTimestampKeys(type: RecordType): string[] {
  const fields = Object.keys(getFieldDefinitions(type)).filter((field) => field !== 'id');
  return [...fields, ...listSwitchKeys(type)];
}

function selectPackedRows<Type extends RecordType>(
  sql: SqlConnection,
  type: Type,
  condition: string,
  params: SqlValue[],
): Promise<PackedRecord<Type>[]> {
  return selectJsonRows(
    sql,
    `json_object('record', ${buildRecordExpression(type)}, 'packed', json(field_timestamps))`,
    `${RECORD_TABLES[type].name} WHERE ${condition}`,
    params,
  );
}

/** Returns the records with `ids`, deleted ones included, by id. */
export async function selectPackedRecords(
  sql: SqlConnection,
  type: RecordType,
  ids: readonly string[],
): Promise<Map<string, PackedRecord>> {
  const rows = await selectPackedRows(sql, type, ID_LIST_CONDITION, [JSON.stringify(ids)]);
  return new Map(rows.map((row) => [row.record.id, row]));
}

/** Returns the records that match the SQL `condition`, deleted ones included. */
export async function selectStoredRows<Type extends RecordType>(
  sql: SqlConnection,
  type: Type,
  condition = 'TRUE',
  params: SqlValue[] = [],
): Promise<StoredRecord<Type>[]> {
  const rows = await selectPackedRows(sql, type, condition, params);
  const keys = listTimestampKeys(type);
  return rows.map(({ record, packed }) => ({ record, timestamps: unpackTimestamps(packed, keys) }));
}

/** Returns the records with `ids`, deleted ones included, by id. */
export async function selectStoredRecords<Type extends RecordType>(
  sql: SqlConnection,
  type: Type,
  ids: readonly string[],
): Promise<Map<string, StoredRecord<Type>>> {
  if (ids.length === 0) return new Map();
  const rows = await selectStoredRows(sql, type, ID_LIST_CONDITION, [JSON.stringify(ids)]);
  return new Map(rows.map((row) => [row.record.id, row]));
}

/** Returns a project's records, or for a null `projectId` the global ones, deleted ones included. */
export function selectStoredProjectRecords<Type extends RecordType>(
  sql: SqlConnection,
  type: Type,
  projectId: string | null,
): Promise<StoredRecord<Type>[]> {
  const condition = type === 'project' ? 'id IS ?' : 'project_id IS ?';
  return selectStoredRows(sql, type, condition, [projectId]);
}

/** Replaces whole records without queueing them. A user's edit goes through `applyChanges`. */
export function writeStoredRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  storedRecords: readonly StoredRecord<Type>[],
): Promise<void> {
  const keys = listTimestampKeys(type);
  const rows = storedRecords.map(({ record, timestamps }) => ({
    record,
    packed: packTimestamps(timestamps, keys),
  }));
  return writePackedRecords(transaction, type, rows);
}

export async function writePackedRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  packedRecords: readonly PackedRecord<Type>[],
): Promise<void> {
  if (packedRecords.length === 0) return;
  const fields = Object.keys(getFieldDefinitions(type));
  const columns = [...fields.map(toColumnName), 'field_timestamps'];
  const rows = packedRecords.map(({ record, packed }) => {
    const row: unknown[] = fields.map((field) => record[field as keyof typeof record]);
    row.push(packed);
    return row;
  });
  // Without MATERIALIZED, SQLite serializes each row again for every column.
  await transaction.sql.runAsync(
    `WITH input AS MATERIALIZED (SELECT value FROM json_each(?))
     INSERT OR REPLACE INTO ${RECORD_TABLES[type].name} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> '$[${index}]'`).join(', ')} FROM input`,
    [JSON.stringify(rows)],
  );
  await registerWrite(
    transaction,
    type,
    packedRecords.map(({ record }) => record),
  );
}

/** Removes rows from this device only. Commit listeners receive them as deleted records. */
export async function removeRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordMap[Type][],
): Promise<void> {
  if (records.length === 0) return;
  await transaction.sql.runAsync(
    `DELETE FROM ${RECORD_TABLES[type].name} WHERE ${ID_LIST_CONDITION}`,
    [JSON.stringify(records.map(({ id }) => id))],
  );
  await registerWrite(
    transaction,
    type,
    records.map((record) => ({ ...record, deleted: true })),
  );
}

async function registerWrite<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordMap[Type][],
): Promise<void> {
  await invalidateScheduleCache(transaction.sql, type, [...new Set(records.map(getProjectId))]);
  for (const record of records) transaction.writtenRecords.push({ type, record } as TypedRecord);
}
