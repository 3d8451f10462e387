import type { SqlConnection } from '@Database/SqlConnection';
import Sqlite from 'libsql';

/** Real SQLite, in memory by default. Closing keeps the data, as closing a file does. */
export function createSqlConnection(filePath = ':memory:'): SqlConnection {
  const database = new Sqlite(filePath);
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => database.prepare(source).run(params),
    getAllAsync: async (source, params) => database.prepare(source).all(params),
    closeAsync: async () => undefined,
  };
}
