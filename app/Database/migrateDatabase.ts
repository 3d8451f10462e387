import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';
import type { SqlConnection } from './SqlConnection';

/** Applies the migrations that the file lacks. `user_version` holds the number applied. */
export async function migrateDatabase(
  sql: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: version }] = await sql.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > migrations.length) {
    throw new Error(
      `Database version ${version} is newer than the supported version ${migrations.length}.`,
    );
  }
  for (let index = version; index < migrations.length; index++) {
    await runInTransaction(sql, () =>
      sql.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
