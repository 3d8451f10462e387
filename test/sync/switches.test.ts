import { migrateDatabase } from '@Database/migrateDatabase';
import { MIGRATIONS } from '@Database/migrations/index';
import { toggleFeature, toggleRequiredReportField } from '@Stores/projectSettings';

import { dropResponse, syncDevices } from './NetworkDevice';
import { launchOfflineTeam, launchTeam } from './realServerSetUp';

const DAY_MILLIS = 86_400_000;

/** Leaves an unsent edit of the `todos` switch as schema version 3 stored it. */
const DOWNGRADE_TO_VERSION_3 = `
  UPDATE projects SET field_timestamps = json_remove(field_timestamps, '$."featureToggles.todos"');
  UPDATE pending_changes SET base_timestamps = json_remove(base_timestamps, '$."featureToggles.todos"');
  PRAGMA user_version = 3`;

describe('project switches', () => {
  async function expectProject(devices, project, expected) {
    for (const device of devices) expect(await device.readRecord(project)).toMatchObject(expected);
  }

  test('of different features that are turned off offline both stay off', async () => {
    const { owner, member, project } = await launchOfflineTeam();
    await toggleFeature(owner.workspace, project.id, 'workload');
    await toggleFeature(member.workspace, project.id, 'todos');

    await syncDevices(member, owner);

    const featureToggles = { dailyReports: true, workload: false, todos: false };
    await expectProject([owner, member], project, { featureToggles });
  });

  test('of different report fields that are flipped offline both count', async () => {
    const { owner, member, project } = await launchTeam();
    await owner.editRecord(project, { requiredReportFields: ['weather'] });
    await syncDevices(owner, member);
    await member.goOffline();
    await toggleRequiredReportField(owner.workspace, project.id, 'weather');
    await toggleRequiredReportField(member.workspace, project.id, 'notes');

    await syncDevices(owner, member);

    await expectProject([owner, member], project, { requiredReportFields: ['notes'] });
  });

  test('that are flipped offline before and after an upgrade both count', async () => {
    const { owner, member, project } = await launchOfflineTeam();
    await toggleFeature(member.workspace, project.id, 'todos');
    await member.workspace.database.read(async (sql) => {
      await sql.execAsync(DOWNGRADE_TO_VERSION_3);
      await migrateDatabase(sql, MIGRATIONS.slice(0, 4));
    });
    await toggleFeature(member.workspace, project.id, 'workload');
    await member.syncNow();

    await syncDevices(member, owner);

    const featureToggles = { workload: false, todos: false };
    await expectProject([owner, member], project, { featureToggles });
  });

  test('are not flipped again by a repeated push', async () => {
    const { owner, member, project } = await launchTeam();
    owner.interceptor = dropResponse;
    await toggleFeature(owner.workspace, project.id, 'todos');
    await owner.syncNow();
    await member.syncNow();

    await toggleFeature(member.workspace, project.id, 'todos');
    await syncDevices(member, owner);

    await expectProject([owner, member], project, { featureToggles: { todos: true } });
  });

  test('sync from a device whose clock is a day ahead', async () => {
    const { owner, member, project } = await launchTeam();
    member.getTime = () => Date.now() + DAY_MILLIS;

    await toggleFeature(member.workspace, project.id, 'todos');
    await syncDevices(member, owner);

    await expectProject([owner, member], project, { featureToggles: { todos: false } });
  });
});
