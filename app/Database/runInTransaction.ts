import type { SqlConnection } from './SqlConnection';

export async function runInTransaction<Result>(
  sql: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already, and ROLLBACK fails.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
