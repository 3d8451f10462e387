import { addTask, computeSchedule } from '@Scheduling/index';
import { editSchedule, revertLastStep } from '@Stores/edits';
import { commitBaseline } from '@Stores/replanning';
import { createId } from '@Utils/ids';

import { TODAY } from '../records';
import { syncDevices } from './NetworkDevice';
import { launchTeam } from './realServerSetUp';

test('undone progress reaches the other device', async () => {
  const { owner, member, project, formwork } = await launchTeam();
  const change = { ...formwork, fields: { progress: 60, progressDate: '2027-01-20' } };
  await editSchedule(owner.workspace, project.id, () => [change]);
  await syncDevices(owner, member);
  expect(await member.readRecord(formwork)).toMatchObject({ progress: 60 });

  await revertLastStep(owner.workspace, project.id, 'undo');
  await syncDevices(owner, member);

  expect(await member.readRecord(formwork)).toMatchObject({ progress: 0 });
});

test("undo leaves a colleague's later move of the same task", async () => {
  const { owner, member, project, formwork } = await launchTeam();
  await owner.editRecord(formwork, { propagatedStart: '2027-02-01' });
  await owner.moveTask(formwork, 1);
  await syncDevices(owner, member);
  await member.moveTask(formwork, -5);
  await syncDevices(member, owner);

  await revertLastStep(owner.workspace, project.id, 'undo');

  const { rows } = computeSchedule(await owner.readProjectData(project.id));
  expect(rows[0].start).toBe('2027-01-26');
});

test('undo keeps a new task that a colleague has since written in', async () => {
  const { owner, member, project } = await launchTeam();
  const task = { type: 'task', id: createId() };
  await editSchedule(owner.workspace, project.id, (data) => addTask(data, { id: task.id }));
  await syncDevices(owner, member);
  await member.editRecord(task, { memo: 'Crane at 8' });
  await syncDevices(member, owner);

  await revertLastStep(owner.workspace, project.id, 'undo');

  expect(await owner.readRecord(task)).toMatchObject({ memo: 'Crane at 8', deleted: false });
});

test('undo keeps the baseline that a colleague has since saved', async () => {
  const { owner, member, project } = await launchTeam();
  await commitBaseline(owner.workspace, project.id, TODAY);
  await syncDevices(owner, member);
  await commitBaseline(member.workspace, project.id, TODAY);
  await syncDevices(member, owner);

  await revertLastStep(owner.workspace, project.id, 'undo');

  expect(await owner.readRecords('baselineTask')).toHaveLength(2);
});
