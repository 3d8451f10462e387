import { migrateDatabase } from '../src/database/migrate-database.js';
import { buildChange, buildProject, CHILD_TYPES } from './support/changes.js';
import { setUpServer } from './support/server.js';

const server = setUpServer();

it('keeps the records and sessions of a database from before baselines', async () => {
  const device = await server.signIn();
  const project = buildProject();
  const earlierTypes = CHILD_TYPES.filter((type) => type !== 'baselineTask');
  await device.pushChanges([project, ...earlierTypes.map((type) => buildChange(type, project.id))]);
  await device.pullAllPages();
  // The migration only adds this table, so dropping it gives the earlier schema.
  await server.runQuery('DROP TABLE baseline_tasks');
  await server.runQuery("DELETE FROM migrations WHERE name = '0004_baseline_tasks'");

  expect(await migrateDatabase(server.databaseUrl)).toEqual(['0004_baseline_tasks']);

  const newDevice = device.cloneDevice();
  await newDevice.pullAllPages();
  expect(newDevice.records.size).toBeGreaterThan(earlierTypes.length);
  expect(newDevice.records).toEqual(device.records);
});
