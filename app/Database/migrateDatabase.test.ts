import { createSqlConnection } from '@test/sqlite';

import { migrateDatabase } from './migrateDatabase';

const CREATE_TABLE = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('Rebar')";
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN count INTEGER DEFAULT 1';

test('only the missing migrations run', async () => {
  const sql = createSqlConnection();
  await migrateDatabase(sql, [CREATE_TABLE]);

  await migrateDatabase(sql, [CREATE_TABLE, ADD_COLUMN]);

  expect(await sql.getAllAsync('SELECT * FROM items', [])).toEqual([{ name: 'Rebar', count: 1 }]);
});

test('a failed migration changes nothing', async () => {
  const sql = createSqlConnection();

  await expect(
    migrateDatabase(sql, [CREATE_TABLE, `${ADD_COLUMN}; INVALID`]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  expect(await sql.getAllAsync('SELECT * FROM items', [])).toEqual([{ name: 'Rebar' }]);
});

test('a file from a newer release is refused', async () => {
  const sql = createSqlConnection();
  await migrateDatabase(sql, [CREATE_TABLE, ADD_COLUMN]);

  await expect(migrateDatabase(sql, [CREATE_TABLE])).rejects.toThrow('version 2 is newer');
});
