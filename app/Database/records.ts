// Records come out of SQLite as one JSON text per statement: one native call for any row count.
import type { RecordMap, RecordType } from '@Types/records';

import { buildRecordExpression } from './recordSql';
import { RECORD_TABLES } from './recordTables';
import type { SqlConnection, SqlValue } from './SqlConnection';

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

/** Returns null when the record is missing or deleted. */
export async function selectRecord<Type extends RecordType>(
  sql: SqlConnection,
  type: Type,
  id: string,
): Promise<RecordMap[Type] | null> {
  const records = await selectRecords(sql, type, 'id = ?', [id]);
  return records.at(0) ?? null;
}

export function selectProjectRecords<Type extends Exclude<RecordType, 'project'>>(
  sql: SqlConnection,
  type: Type,
  projectId: string,
): Promise<RecordMap[Type][]> {
  return selectRecords(sql, type, 'project_id = ?', [projectId]);
}
