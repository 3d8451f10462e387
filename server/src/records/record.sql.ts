import { z } from 'zod';

import { dateTimeSchema } from '../common/schemas.js';
import { formatDateTimeSql } from '../database/database.service.js';
import { mapRecordTypes, RECORD_DEFINITIONS } from './record.registry.js';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType } from './record.schemas.js';
import type { StoredRecord } from './stored-record.js';

// The statements of RecordsRepository, generated from the registry. They interpolate no input.

const FIELD_COLUMNS = mapRecordTypes((type) =>
  Object.entries<z.ZodType>(RECORD_SCHEMAS[type].shape).map(([field, schema]) => ({
    field,
    column: getColumnName(field),
    isDateTime: (schema instanceof z.ZodNullable ? schema.unwrap() : schema) === dateTimeSchema,
  })),
);

export function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Selects the rows of a table, aliased `stored`, in the shape of `StoredRecord`. */
export const SELECT_SQL = mapRecordTypes((type) => {
  const { table, scopeColumn, conflictField } = RECORD_DEFINITIONS[type];
  const fields = FIELD_COLUMNS[type].map(({ field, column, isDateTime }) => {
    const reference = `stored."${column}"`;
    return `${isDateTime ? formatDateTimeSql(reference) : reference} AS "${field}"`;
  });
  return `
    SELECT '${type}' AS type, stored.${scopeColumn} AS "scopeId", row_to_json(fields) AS "values",
      stored.common_timestamp AS "timestamp", stored.field_timestamps AS timestamps,
      ${conflictField ? 'stored.seen_text_timestamps' : 'NULL::jsonb'} AS "seenTextTimestamps"
    FROM ${table} stored CROSS JOIN LATERAL (SELECT ${fields.join(', ')}) fields`;
});

/** Returns the element of `UPSERT_SQL`'s JSON parameter. Keys that name no column are ignored. */
export function serializeRow(record: StoredRecord, version: number): Record<string, unknown> {
  const row: Record<string, unknown> = {
    scope_id: record.scopeId,
    version,
    common_timestamp: record.timestamp,
    field_timestamps: record.timestamps,
    seen_text_timestamps: record.seenTextTimestamps,
  };
  // An omitted key is NULL too, and PostgreSQL has less to parse.
  for (const { field, column } of FIELD_COLUMNS[record.type]) {
    row[column] = record.values[field] ?? undefined;
  }
  return row;
}

/** Writes the JSON array $1, except ids that exist in another scope, and counts the written rows. */
export const UPSERT_SQL = mapRecordTypes((type) => {
  const { table, scopeColumn, conflictField } = RECORD_DEFINITIONS[type];
  const columnNames = new Set([
    ...FIELD_COLUMNS[type].map(({ column }) => column),
    scopeColumn,
    'version',
    'common_timestamp',
    'field_timestamps',
    ...(conflictField ? ['seen_text_timestamps'] : []),
  ]);
  const columns = [...columnNames].map((column) => `"${column}"`);
  return `
    WITH written AS (
      INSERT INTO ${table} AS stored (${columns.join(', ')})
      SELECT ${columns.join(', ')} FROM json_populate_recordset(NULL::${table}, $1)
      ON CONFLICT (id) DO UPDATE
      SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}
      WHERE stored.${scopeColumn} = excluded.${scopeColumn}
      RETURNING 1
    ) SELECT count(*) AS "rowCount" FROM written`;
});

function buildUnion(buildSelect: (type: RecordType) => string): string {
  return RECORD_TYPES.map((type) => `(${buildSelect(type)})`).join(' UNION ALL ');
}

/** Counts the first $3 records of scope $1 after version $2, and finds their last version. */
export const PAGE_END_SQL = `
  SELECT count(*) AS "recordCount", max(version) AS "lastVersion" FROM (
    ${buildUnion((type) => {
      const { table, scopeColumn } = RECORD_DEFINITIONS[type];
      return `SELECT version FROM ${table} WHERE ${scopeColumn} = $1 AND version > $2
              ORDER BY version LIMIT $3`;
    })}
    ORDER BY version LIMIT $3
  ) page`;

/** Selects the records of the `VersionRange` $1 to $4. */
export const RANGE_SQL = buildUnion((type) => {
  const upperBound = type === 'project' || type === 'membership' ? '$4' : '$3';
  return `${SELECT_SQL[type]}
    WHERE stored.${RECORD_DEFINITIONS[type].scopeColumn} = $1
      AND stored.version > $2 AND stored.version <= ${upperBound}`;
});
