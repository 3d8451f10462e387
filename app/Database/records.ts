// Records cross into SQLite as one JSON text per statement: one native call for any row count.
import type { TypedRecord } from '@Types/changes';
import type { RecordMap, RecordType } from '@Types/records';
import { getProjectId } from '@Utils/records';
import type { Timestamp } from '@Utils/timestamps';

import type { Transaction } from './Database';
import { type FieldDefinition, getFieldDefinitions, RECORD_TABLES } from './recordTables';
import { invalidateScheduleCache } from './scheduleCache';
import type { SqlConnection, SqlValue } from './SqlConnection';

/** A field that was never written has no entry. */
export type FieldTimestamps = Partial<Record<string, Timestamp>>;

export interface StoredRecord<Type extends RecordType = RecordType> {
  record: RecordMap[Type];
  timestamps: FieldTimestamps;
}

const ID_LIST_CONDITION = 'id IN (SELECT value FROM json_each(?))';

function toColumnName(field: string): string {
  return `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
}

function buildValueExpression(field: string, { encoding }: FieldDefinition): string {
  const column = toColumnName(field);
  if (encoding === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return encoding === 'json' ? `json(${column})` : column;
}

function buildRecordExpression(type: RecordType): string {
  const members = Object.entries(getFieldDefinitions(type)).map(
    ([field, definition]) => `'${field}', ${buildValueExpression(field, definition)}`,
  );
  return `json_object(${members.join(', ')})`;
}

/** Returns the JSON `expression` of each row of `source`, which is the SQL after FROM. */
export async function selectJsonRows<Row>(
  sql: SqlConnection,
  expression: string,
  source: string,
  params: SqlValue[],
): Promise<Row[]> {
  const [{ json }] = await sql.getAllAsync<{ json: string }>(
    `SELECT json_group_array(${expression}) AS json FROM ${source}`,
    params,
  );
  return JSON.parse(json);
}

/** Returns the undeleted records that match the SQL `condition`, in no particular order. */
export function selectRecords<Type extends RecordType>(
  sql: SqlConnection,
  type: Type,
  condition = 'TRUE',
  params: SqlValue[] = [],
): Promise<RecordMap[Type][]> {
  const source = `${RECORD_TABLES[type].name} WHERE NOT deleted AND (${condition})`;
  return selectJsonRows(sql, buildRecordExpression(type), source, params);
}

export function selectProjectRecords<Type extends Exclude<RecordType, 'project'>>(
  sql: SqlConnection,
  type: Type,
  projectId: string,
): Promise<RecordMap[Type][]> {
  return selectRecords(sql, type, 'project_id = ?', [projectId]);
}

function selectStoredRows<Type extends RecordType>(
  sql: SqlConnection,
  type: Type,
  condition: string,
  params: SqlValue[],
): Promise<StoredRecord<Type>[]> {
  return selectJsonRows(
    sql,
    `json_object('record', ${buildRecordExpression(type)}, 'timestamps', json(field_timestamps))`,
    `${RECORD_TABLES[type].name} WHERE ${condition}`,
    params,
  );
}

/** Returns the records with `ids`, deleted ones included, by id. */
export async function selectStoredRecords<Type extends RecordType>(
  sql: SqlConnection,
  type: Type,
  ids: readonly string[],
): Promise<Map<string, StoredRecord<Type>>> {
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
export async function writeStoredRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  storedRecords: readonly StoredRecord<Type>[],
): Promise<void> {
  const fields = Object.keys(getFieldDefinitions(type));
  const columns = fields.map(toColumnName).join(', ');
  const values = fields.map((field) => `value ->> '$.record.${field}'`).join(', ');
  // Without MATERIALIZED, SQLite serializes each record again for every column.
  await transaction.sql.runAsync(
    `WITH input AS MATERIALIZED (SELECT value FROM json_each(?))
     INSERT OR REPLACE INTO ${RECORD_TABLES[type].name} (${columns}, field_timestamps)
     SELECT ${values}, value ->> '$.timestamps' FROM input`,
    [JSON.stringify(storedRecords)],
  );
  await registerWrite(
    transaction,
    type,
    storedRecords.map(({ record }) => record),
  );
}

/** Removes rows from this device only. Commit listeners receive them as deleted records. */
export async function removeRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordMap[Type][],
): Promise<void> {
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
