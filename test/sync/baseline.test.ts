import { MAX_TASK_COUNT } from '@Constants/limits';
import { editSchedule } from '@Stores/edits';
import { commitBaseline } from '@Stores/replanning';

import { buildProject, buildTask, MONDAY, TODAY } from '../records';
import { launchSignedInDevice, NetworkDevice, syncDevices } from './NetworkDevice';
import { launchTeam, server } from './realServerSetUp';

test('a viewer receives the baseline', async () => {
  const { owner, member, project } = await launchTeam('viewer');
  await commitBaseline(owner.workspace, project.id, TODAY);

  await syncDevices(owner, member);

  expect(await member.readRecords('baselineTask')).toMatchObject([
    { savedOn: TODAY },
    { savedOn: TODAY },
  ]);
});

test('the later of two baselines saved offline wins whole', async () => {
  const { owner, member, project, formwork } = await launchTeam();
  await owner.goOffline();
  await member.goOffline();
  await owner.editRecord(formwork, { durationDays: 8 });
  await commitBaseline(owner.workspace, project.id, MONDAY);
  member.getTime = () => Date.now() + 1000;
  await commitBaseline(member.workspace, project.id, TODAY);
  const expected = await member.readRecords('baselineTask');

  await syncDevices(member, owner);

  expect(await owner.readRecords('baselineTask')).toEqual(expected);
});

test("a guest's baseline of 20,000 tasks reaches a second device after sign-in", async () => {
  const project = buildProject();
  const tasks = Array.from({ length: MAX_TASK_COUNT }, () => buildTask(project));
  const guest = await new NetworkDevice(server).launchApp();
  await guest.commitChanges(project);
  await editSchedule(guest.workspace, project.id, () => tasks, 'import');
  await commitBaseline(guest.workspace, project.id, TODAY);

  await guest.signIn();
  const secondDevice = await launchSignedInDevice(server, guest.user.email);

  expect((await secondDevice.readRecords('baselineTask')).length).toBe(MAX_TASK_COUNT);
}, 600_000);
