import { toggleFeature, toggleRequiredReportField } from '@Stores/projectSettings';

import { dropResponse, syncDevices } from './NetworkDevice';
import { launchOfflineTeam, launchTeam } from './realServerSetUp';

const DAY_MILLIS = 86_400_000;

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
