import { buildDailyReport, buildInstruction, buildReportEntry } from '@test/dailyRecords';
import { buildAssignment, buildDependency, buildProject, buildTask } from '@test/records';
import { createSqlConnection } from '@test/sqlite';

import { applyChanges } from '../applyChanges';
import { Database } from '../Database';
import { migrateDatabase } from '../migrateDatabase';
import { selectProjectData } from '../projects';
import { selectRecords } from '../records';
import { selectSyncState, updateSyncState } from '../syncState';
import { MIGRATIONS } from './index';

const project = buildProject();
const tasks = [buildTask(project), buildTask(project, { name: 'Rebar' })];
const report = buildDailyReport(project);

/** Returns a file with the first two migrations, whose records are all pending. */
async function createEarlierFile() {
  const sql = createSqlConnection();
  await migrateDatabase(sql, MIGRATIONS.slice(0, 2));
  await applyChanges({ sql, nowMillis: Date.now(), writtenRecords: [], commitCallbacks: [] }, [
    project,
    ...tasks,
    buildDependency(...tasks),
    buildAssignment(tasks[0]),
    report,
    buildReportEntry(report, tasks[0]),
    buildInstruction(project),
  ]);
  return sql;
}

test('an earlier file keeps every row of its records and its queue', async () => {
  const sql = await createEarlierFile();
  const tables = await sql.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const readRows = () =>
    Promise.all(tables.map(({ name }) => sql.getAllAsync(`SELECT * FROM ${name}`, [])));
  const expected = await readRows();

  await Database.open(sql);

  expect(await readRows()).toMatchObject(expected);
});

test('a project in an earlier file loads without a baseline', async () => {
  const sql = await createEarlierFile();
  await Database.open(sql);

  const [storedProject] = await selectRecords(sql, 'project');

  expect(await selectProjectData(sql, storedProject)).toMatchObject({
    tasks: tasks.map(({ fields }) => fields),
    baselineTasks: [],
  });
});

test('an earlier file pulls again from the start', async () => {
  const sql = await createEarlierFile();
  await updateSyncState(sql, { cursor: 'earlier', clockOffsetMillis: 5 });

  await Database.open(sql);

  expect(await selectSyncState(sql)).toMatchObject({ cursor: '', clockOffsetMillis: 5 });
});
