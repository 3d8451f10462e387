import { buildProject, buildTask } from '@test/records';
import { createSqlConnection } from '@test/sqlite';
import { readRecords } from '@test/workspace';

import { applyChanges } from './applyChanges';
import { Database } from './Database';
import { selectStoredRecords, writeStoredRecords } from './storedRecords';

const project = buildProject();
const task = buildTask(project);

async function openDatabase(getTime?) {
  const sql = createSqlConnection();
  const database = await Database.open(sql, getTime);
  const commitChanges = (...changes) =>
    database.write((transaction) => applyChanges(transaction, changes));
  await commitChanges(project, task);
  return {
    sql,
    database,
    commitChanges,
    editTask: (fields) => commitChanges({ type: 'task', id: task.id, fields }),
    readTask: async () => (await selectStoredRecords(sql, 'task', [task.id])).get(task.id),
    readQueue: (id = task.id) =>
      sql.getAllAsync('SELECT * FROM pending_changes WHERE record_id = ?', [id]),
  };
}

test('a record reads back with the types that were written', async () => {
  const context = await openDatabase();

  expect(await readRecords(context, 'project')).toMatchObject([project.fields]);
  expect(await readRecords(context, 'task')).toEqual([{ id: task.id, ...task.fields }]);
});

test.each(["'); DROP TABLE tasks; --", '{"a":1}', '007', '基礎 🏗️\n"B"'])(
  'the text %j stays text',
  async (name) => {
    const { editTask, readTask } = await openDatabase();

    await editTask({ name });

    expect((await readTask()).record.name).toBe(name);
  },
);

test('NUL and unpaired surrogates become replacement characters', async () => {
  const { editTask, readTask } = await openDatabase();

  await editTask({ memo: 'a\0b\uD83Dc' });

  expect((await readTask()).record.memo).toBe('a\uFFFDb\uFFFDc');
});

test('only the edited field gets a new timestamp', async () => {
  const { editTask, readTask } = await openDatabase();
  const before = (await readTask()).timestamps;

  await editTask({ name: 'Rebar' });

  const after = (await readTask()).timestamps;
  expect(Object.keys(after).filter((field) => after[field] > before[field])).toEqual(['name']);
});

test('an edit is later than the value it replaces, although the device clock is behind', async () => {
  const { database, editTask, readTask } = await openDatabase(() => 1000);
  const pulledTimestamp = '1800000000000-0007-ffffffffffff';
  const { record } = await readTask();
  await database.write((transaction) =>
    writeStoredRecords(transaction, 'task', [{ record, timestamps: { name: pulledTimestamp } }]),
  );

  await editTask({ name: 'Rebar' });

  expect((await readTask()).timestamps.name).toMatch(/^1800000000000-0008-/);
});

test('the queue holds one entry per record', async () => {
  const { editTask, readQueue } = await openDatabase();

  await editTask({ name: 'Rebar' });

  expect(await readQueue()).toMatchObject([{ project_id: project.id, local_revision: 2 }]);
});

test('a pending field keeps the base timestamp of its first unsent edit', async () => {
  const { sql, editTask, readTask, readQueue } = await openDatabase();
  await sql.execAsync('DELETE FROM pending_changes');
  const syncedTimestamp = (await readTask()).timestamps.memo;

  await editTask({ memo: 'First' });
  await editTask({ memo: 'Second' });

  const [entry] = await readQueue();
  expect(JSON.parse(entry.base_timestamps)).toEqual({ memo: syncedTimestamp });
});

test('a field that the server owns is not queued', async () => {
  const { commitChanges, readQueue } = await openDatabase();

  await commitChanges({ type: 'project', id: project.id, fields: { ownerId: 'user' } });

  const [entry] = await readQueue(project.id);
  expect(JSON.parse(entry.base_timestamps)).not.toHaveProperty('ownerId');
});

test('a change to a missing record rolls back the whole edit', async () => {
  const context = await openDatabase();

  const edit = context.commitChanges(
    { type: 'project', id: project.id, fields: { name: 'Renamed' } },
    { type: 'task', id: 'missing', fields: { name: 'Rebar' } },
  );

  await expect(edit).rejects.toMatchObject({ code: 'recordMissing' });
  expect(await readRecords(context, 'project')).toMatchObject([{ name: project.fields.name }]);
});

test('text past the length limit is refused', async () => {
  const { editTask } = await openDatabase();

  await expect(editTask({ memo: 'x'.repeat(10_001) })).rejects.toMatchObject({
    code: 'textTooLong',
  });
});

test('overlapping edits are applied in call order', async () => {
  const { editTask, readTask } = await openDatabase();

  await Promise.all([editTask({ name: 'First', memo: 'Kept' }), editTask({ name: 'Second' })]);

  expect((await readTask()).record).toMatchObject({ name: 'Second', memo: 'Kept' });
});

test('a field that a creation omits has no timestamp', async () => {
  const { sql, commitChanges } = await openDatabase();
  const fields = { projectId: project.id, date: '2027-01-20', headcount: 14 };

  await commitChanges({ type: 'dailyReport', id: 'report', fields });

  const { timestamps } = (await selectStoredRecords(sql, 'dailyReport', ['report'])).get('report');
  expect(Object.keys(timestamps).sort()).toEqual(['date', 'headcount', 'projectId']);
});

test('a deletion leaves the timestamps of the other fields', async () => {
  const { editTask, readTask } = await openDatabase();
  const { deleted: _deleted, ...expected } = (await readTask()).timestamps;

  await editTask({ deleted: true });

  expect((await readTask()).timestamps).toMatchObject(expected);
});
