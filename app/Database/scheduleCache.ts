// Values computed from a schedule, kept until one of its inputs is written. They let a list of
// projects open without loading their tasks.
import type { RecordType } from '@Types/records';

import type { SqlConnection, SqlValue } from './SqlConnection';

export const SCHEDULE_INPUT_TYPES: readonly RecordType[] = [
  'project',
  'calendarException',
  'task',
  'dependency',
];

/** The value of each project for one key: the rows of the table, and `unsavedValues`. */
export interface ScheduleCacheView {
  key: string;
  /** By project id, the values that could not be written. */
  unsavedValues: Record<string, unknown>;
}

/** Returns `view` as a subquery with the columns `project_id` and `value`. */
export function buildViewSource({ key, unsavedValues }: ScheduleCacheView): {
  source: string;
  params: SqlValue[];
} {
  return {
    source: `(SELECT project_id, value FROM schedule_cache WHERE key = ?
      UNION ALL SELECT key, value FROM json_each(?))`,
    params: [key, JSON.stringify(unsavedValues)],
  };
}

/** Returns the values by project id. */
export async function selectCachedValues<Value>(
  sql: SqlConnection,
  view: ScheduleCacheView,
): Promise<Record<string, Value>> {
  const { source, params } = buildViewSource(view);
  const rows = await sql.getAllAsync<{ projectId: string; value: string }>(
    `SELECT project_id AS projectId, value FROM ${source}`,
    params,
  );
  return Object.fromEntries(rows.map(({ projectId, value }) => [projectId, JSON.parse(value)]));
}

export async function selectCachedProjectIds(sql: SqlConnection, key: string): Promise<string[]> {
  const [{ json }] = await sql.getAllAsync<{ json: string }>(
    'SELECT json_group_array(project_id) AS json FROM schedule_cache WHERE key = ?',
    [key],
  );
  return JSON.parse(json);
}

/** `values` are objects or arrays, by project id. */
export async function writeCachedValues(
  sql: SqlConnection,
  key: string,
  values: Record<string, unknown>,
): Promise<void> {
  await sql.runAsync(
    'INSERT OR REPLACE INTO schedule_cache SELECT key, ?, value FROM json_each(?)',
    [key, JSON.stringify(values)],
  );
}

export async function invalidateScheduleCache(
  sql: SqlConnection,
  writtenType: RecordType,
  projectIds: readonly (string | null)[],
): Promise<void> {
  if (!SCHEDULE_INPUT_TYPES.includes(writtenType)) return;
  await sql.runAsync(
    'DELETE FROM schedule_cache WHERE project_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(projectIds)],
  );
}
