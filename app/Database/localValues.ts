// JSON values that belong to this SQLite file and never sync, such as drafts.
import type { SqlConnection } from './SqlConnection';

export async function selectLocalValue<Value>(
  sql: SqlConnection,
  key: string,
): Promise<Value | null> {
  const [row] = await sql.getAllAsync<{ value: string }>(
    'SELECT value FROM local_values WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

/** Stores `value` under `key`; null removes the key. */
export async function writeLocalValue(
  sql: SqlConnection,
  key: string,
  value: unknown,
): Promise<void> {
  if (value === null) {
    await sql.runAsync('DELETE FROM local_values WHERE key = ?', [key]);
    return;
  }
  await sql.runAsync('INSERT OR REPLACE INTO local_values VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

/** Returns the values whose keys start with `keyPrefix`. */
export async function selectLocalValues<Value>(
  sql: SqlConnection,
  keyPrefix = '',
): Promise<Map<string, Value>> {
  const rows = await sql.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM local_values WHERE key GLOB ?',
    [`${keyPrefix}*`],
  );
  return new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}
