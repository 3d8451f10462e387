import { applyChanges } from '@Database/applyChanges';
import { preserveUnseenText } from '@Database/textConflicts';
import { addDependency, computeSchedule } from '@Scheduling/index';
import { editSchedule } from '@Stores/edits';
import { issueInstruction } from '@Stores/instructions';
import { dismissTextConflict } from '@Stores/syncActions';
import { createId, deriveDailyReportId } from '@Utils/ids';

import { buildDependency } from '../records';
import { dropResponse, syncDevices } from './NetworkDevice';
import { launchOfflineTeam, launchTeam } from './realServerSetUp';

const DAY_MILLIS = 86_400_000;

async function createDependency(device, from, to) {
  const dependency = { id: createId(), fromTaskId: from.id, toTaskId: to.id };
  await editSchedule(device.workspace, from.fields.projectId, (data) =>
    addDependency(data, dependency),
  );
  return dependency.id;
}

test('offline edits of different fields both survive', async () => {
  const { owner, member, formwork } = await launchOfflineTeam();
  await owner.editRecord(formwork, { name: 'Formwork, east' });
  await member.editRecord(formwork, { durationDays: 8 });

  await syncDevices(owner, member);

  expect(await owner.readRecord(formwork)).toMatchObject({
    name: 'Formwork, east',
    durationDays: 8,
  });
  expect(await member.readRecord(formwork)).toEqual(await owner.readRecord(formwork));
});

test('opposite dependencies made offline give both devices the same schedule', async () => {
  const { owner, member, project, formwork, rebar } = await launchOfflineTeam();
  await createDependency(owner, formwork, rebar);
  const laterId = await createDependency(member, rebar, formwork);

  await syncDevices(member, owner);

  const ownerSchedule = computeSchedule(await owner.readProjectData(project.id));
  const memberSchedule = computeSchedule(await member.readProjectData(project.id));
  expect([...ownerSchedule.ignoredDependencyIds]).toEqual([laterId]);
  expect(memberSchedule.rows).toEqual(ownerSchedule.rows);
});

test('a deliberate move survives a later propagated one', async () => {
  const { owner, member, project, formwork, rebar } = await launchTeam();
  await owner.commitChanges(buildDependency(formwork, rebar));
  await owner.goOffline();
  await member.goOffline();
  await member.moveTask(rebar, 10);
  await owner.moveTask(formwork, 2);

  await syncDevices(member, owner);

  const { rows } = computeSchedule(await owner.readProjectData(project.id));
  expect(rows.map(({ start }) => start)).toEqual(['2027-01-20', '2027-02-08']);
});

test("an older report's progress that syncs last does not win", async () => {
  const { owner, member, formwork } = await launchOfflineTeam();
  await owner.editRecord(formwork, { progress: 60, progressDate: '2027-01-20' });
  await syncDevices(owner);
  await member.editRecord(formwork, { progress: 30, progressDate: '2027-01-19' });

  await syncDevices(member, owner);

  expect(await member.readRecord(formwork)).toMatchObject({ progress: 60 });
  expect(await owner.readRecord(formwork)).toMatchObject({ progress: 60 });
});

test("one day's report from two devices becomes one report", async () => {
  const { owner, member, project } = await launchOfflineTeam();
  const fields = { projectId: project.id, date: '2027-01-20', deleted: false };
  const report = { type: 'dailyReport', id: deriveDailyReportId(project.id, fields.date) };
  await owner.editRecord(report, { ...fields, weather: 'rain' });
  await member.editRecord(report, { ...fields, headcount: 14 });

  await syncDevices(owner, member);

  const expected = [{ weather: 'rain', headcount: 14, authorId: owner.user.id }];
  expect(await owner.readRecords('dailyReport')).toMatchObject(expected);
  expect(await member.readRecords('dailyReport')).toMatchObject(expected);
});

describe('a memo', () => {
  async function createConflict() {
    const team = await launchOfflineTeam();
    await team.owner.editRecord(team.formwork, { memo: 'Crane at 8' });
    await team.member.editRecord(team.formwork, { memo: 'Crane at 9' });
    await syncDevices(team.owner, team.member);
    return team;
  }

  test('changed on two devices keeps both texts', async () => {
    const { owner, formwork } = await createConflict();

    const { memo } = await owner.readRecord(formwork);
    const conflicts = await owner.readRecords('textConflict');
    expect([memo, ...conflicts.map(({ text }) => text)].sort()).toEqual([
      'Crane at 8',
      'Crane at 9',
    ]);
  });

  test('that arrives while a form is open is kept when the form is saved', async () => {
    const { owner, member, formwork } = await launchTeam();
    await owner.editRecord(formwork, { memo: 'Crane at 8' });
    await syncDevices(owner, member);

    await member.workspace.database.write(async (transaction) => {
      await preserveUnseenText(transaction, formwork, '');
      await applyChanges(transaction, [{ ...formwork, fields: { memo: 'Crane at 9' } }]);
    });
    await member.syncNow();

    expect(await member.readRecords('textConflict')).toMatchObject([{ text: 'Crane at 8' }]);
  });

  test('loses its overwritten text on every device once that is dismissed', async () => {
    const { owner, member } = await createConflict();
    const [conflict] = await member.readRecords('textConflict');

    await dismissTextConflict(member.workspace, conflict.id);
    await syncDevices(member, owner);

    expect(await owner.readRecords('textConflict')).toEqual([]);
  });

  test('changed in turn makes no conflict, even when a push is repeated', async () => {
    const { owner, member, formwork } = await launchTeam();
    owner.interceptor = dropResponse;
    await owner.editRecord(formwork, { memo: 'Crane at 8' });
    await owner.syncNow();
    await member.syncNow();

    await member.editRecord(formwork, { memo: 'Crane at 9' });
    await syncDevices(member, owner);

    expect(await owner.readRecord(formwork)).toMatchObject({ memo: 'Crane at 9' });
    expect(await owner.readRecords('textConflict')).toEqual([]);
  });
});

describe('a wrong clock', () => {
  test('a day ahead syncs its edit, and does not beat a later one', async () => {
    const { owner, member, formwork } = await launchTeam();
    member.getTime = () => Date.now() + DAY_MILLIS;
    await member.editRecord(formwork, { name: 'First', durationDays: 8 });
    await syncDevices(member, owner);

    await owner.editRecord(formwork, { name: 'Second' });
    await syncDevices(owner, member);

    expect(await owner.readRecord(formwork)).toMatchObject({ name: 'Second', durationDays: 8 });
  });

  test("a day ahead does not shift an instruction's issue time", async () => {
    const { member, project } = await launchTeam();
    member.getTime = () => Date.now() + DAY_MILLIS;
    await member.syncNow();
    const names = { fromName: 'Site office', toName: 'Rebar crew', subject: 'Add spacers' };

    await issueInstruction(member.workspace, { ...names, projectId: project.id });

    const [{ issuedAt }] = await member.readRecords('instruction');
    expect(Date.parse(issuedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('a day behind still beats the value that it has seen', async () => {
    const { owner, member, formwork } = await launchTeam();
    member.getTime = () => Date.now() - DAY_MILLIS;

    await member.editRecord(formwork, { name: 'Formwork, east' });
    await syncDevices(member, owner);

    expect(await owner.readRecord(formwork)).toMatchObject({ name: 'Formwork, east' });
  });
});
