// Values computed from a schedule, kept until one of its inputs is written. They let a list of
// projects open without loading their tasks.
import type { RecordType } from '@Types/records';

import type { SqlConnection } from './SqlConnection';

export const SCHEDULE_INPUT_TYPES: readonly RecordType[] = [
  'project',
  'calendarException',
  'task',
  'dependency',
];

/** Returns the cached values for `key`, by project id. */
export async function selectScheduleCache<Value>(
  sql: SqlConnection,
  key: string,
): Promise<Map<string, Value>> {
  const rows = await sql.getAllAsync<{ projectId: string; value: string }>(
    'SELECT project_id AS projectId, value FROM schedule_cache WHERE key = ?',
    [key],
  );
  return new Map(rows.map(({ projectId, value }) => [projectId, JSON.parse(value)]));
}

export async function writeScheduleCache(
  sql: SqlConnection,
  projectId: string,
  key: string,
  value: unknown,
): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO schedule_cache VALUES (?, ?, ?)', [
    projectId,
    key,
    JSON.stringify(value),
  ]);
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
