import { setTimeout as sleep } from 'node:timers/promises';

import { RECORD_TYPES } from '@Database/recordTables';
import { updateSyncState } from '@Database/syncState';
import { createId, deriveCalendarExceptionId } from '@Utils/ids';

import { buildDemoSites } from '../../dev/demoSites';
import { startTestServer } from '../../dev/serverProcess';
import { buildProject, buildTask, TODAY } from '../records';
import {
  dropResponse,
  launchSignedInDevice,
  NetworkDevice,
  passRequest,
  syncDevices,
} from './NetworkDevice';
import { launchTeam, server } from './realServerSetUp';

function buildMemo(projectId, text) {
  return {
    type: 'memo',
    id: createId(),
    fields: { projectId, text, updatedAt: new Date().toISOString() },
  };
}

describe("a guest's records", () => {
  test('of every type reach a second device', async () => {
    const changes = buildDemoSites(TODAY);
    const projectId = changes[0].id;
    const holiday = {
      type: 'calendarException',
      id: deriveCalendarExceptionId(projectId, TODAY),
      fields: { projectId, date: TODAY, reason: 'Rain' },
    };
    const phone = await new NetworkDevice(server).launchApp();
    await phone.commitChanges(...changes, holiday, buildMemo(null, 'Renew the licence'));

    await phone.signIn();
    const laptop = await launchSignedInDevice(server, phone.user.email);

    expect(await phone.readRejectedChanges()).toEqual([]);
    for (const type of RECORD_TYPES.filter((name) => name !== 'textConflict')) {
      const records = await laptop.readRecords(type);
      expect(records).not.toEqual([]);
      expect(records).toEqual(await phone.readRecords(type));
    }
  });

  test("merge with the account's existing projects", async () => {
    const { owner } = await launchTeam();
    const guest = await new NetworkDevice(server).launchApp();
    await guest.commitChanges(buildProject({ name: 'Oak Street House' }));

    await guest.signIn(owner.user.email);

    expect(await guest.readRecords('project')).toMatchObject([
      { name: 'Riverside Clinic', ownerId: owner.user.id },
      { name: 'Oak Street House', ownerId: owner.user.id },
    ]);
  });

  test("with another account's ids are rejected, and change nothing there", async () => {
    const { owner, project } = await launchTeam();
    const stranger = await new NetworkDevice(server).launchApp();
    await stranger.editRecord(project, { ...project.fields, name: 'Copy' });

    await stranger.signIn();
    await owner.syncNow();

    expect(await stranger.readRejectedChanges()).toMatchObject([{ reason: 'forbidden' }]);
    expect(await stranger.readRecords('task')).toEqual([]);
    expect(await owner.readRecord(project)).toMatchObject({ name: 'Riverside Clinic' });
  });
});

test("an invalid record returns to the server's values, and blocks no other", async () => {
  const { owner, member, formwork, rebar } = await launchTeam();

  await member.commitChanges(
    { ...formwork, fields: { durationDays: -1 } },
    { ...rebar, fields: { durationDays: 8 } },
  );
  await syncDevices(member, owner);

  expect(await member.readRejectedChanges()).toMatchObject([{ reason: 'invalid' }]);
  expect(await member.readRecord(formwork)).toMatchObject({ durationDays: 5 });
  expect(await owner.readRecord(rebar)).toMatchObject({ durationDays: 8 });
});

describe('an editor who becomes a viewer', () => {
  test("gets the server's values back, and can still read the unsent text", async () => {
    const { owner, member, memberId, formwork } = await launchTeam();
    await member.goOffline();
    await member.editRecord(formwork, { memo: 'Crane at 8' });

    await owner.session.callApi((api) => api.changeRole(memberId, { role: 'viewer' }));
    await syncDevices(member);

    expect(await member.readRecord(formwork)).toMatchObject({ memo: '' });
    expect(await member.readRejectedChanges()).toMatchObject([
      { reason: 'forbidden', summary: { fields: { memo: 'Crane at 8' } } },
    ]);
  });

  test("loses the project's memos", async () => {
    const { owner, member, memberId, project } = await launchTeam();
    await member.commitChanges(buildMemo(project.id, 'Gate code'));
    await member.syncNow();

    await owner.session.callApi((api) => api.changeRole(memberId, { role: 'viewer' }));
    await member.syncNow();

    expect(await member.readRecords('memo')).toEqual([]);
  });
});

describe('a removed member', () => {
  const EXPECTED_REJECTION = {
    reason: 'accessLost',
    summary: { projectName: 'Riverside Clinic', title: 'Formwork', fields: { memo: 'Crane at 8' } },
  };

  test('loses the project, and can still read an unsent edit', async () => {
    const { owner, member, memberId, formwork } = await launchTeam();
    await member.goOffline();
    await member.editRecord(formwork, { memo: 'Crane at 8' });

    await owner.session.callApi((api) => api.removeMember(memberId));
    await syncDevices(member);

    expect(member.workspace.store.getState().projects.size).toBe(0);
    expect(await member.readRecords('task')).toEqual([]);
    expect(await member.readRejectedChanges()).toMatchObject([EXPECTED_REJECTION]);
  });

  test('can read an edit made while the removal was being pulled', async () => {
    const { owner, member, memberId, formwork } = await launchTeam();
    await owner.session.callApi((api) => api.removeMember(memberId));

    member.runDuringNextRequest(() => member.editRecord(formwork, { memo: 'Crane at 8' }));
    await member.syncNow();

    expect(await member.readRejectedChanges()).toMatchObject([EXPECTED_REJECTION]);
    expect(await member.countPendingChanges()).toBe(0);
  });
});

test("a viewer's offline receipt reaches the sender with the time of the tap", async () => {
  const { owner, member, project } = await launchTeam('viewer');
  const instruction = { type: 'instruction', id: createId() };
  const receivedAt = new Date(Date.now() - 60_000).toISOString();
  await owner.editRecord(instruction, {
    projectId: project.id,
    fromName: 'Site office',
    toName: 'Partner',
    toId: member.user.id,
    subject: 'Keep gate B clear',
    issuedAt: new Date(Date.now() - 120_000).toISOString(),
  });
  await owner.syncNow();
  await member.goOffline();

  await member.editRecord(instruction, { receivedAt });
  await syncDevices(member, owner);

  expect(await owner.readRecord(instruction)).toMatchObject({ receivedAt });
  expect(await member.countPendingChanges()).toBe(0);
});

test('a session survives a lost refresh response', async () => {
  const device = await launchSignedInDevice(server);
  const { tokenStorage } = device.services;
  const { refreshToken } = await tokenStorage.readTokens(device.user.id);
  await tokenStorage.writeTokens(device.user.id, { accessToken: 'expired', refreshToken });
  device.interceptor = (config, sendRequest) =>
    config.url === '/auth/refresh' ? dropResponse(config, sendRequest) : sendRequest(config);
  await device.syncNow();
  expect(device.failure).toBe('offline');

  await syncDevices(device);

  expect(await tokenStorage.readTokens(device.user.id)).not.toMatchObject({ refreshToken });
});

test('records that a restored backup lacks are uploaded again', async () => {
  const { owner, member, project, formwork } = await launchTeam();
  // The server acknowledges without storing, which is what a restore does to later pushes.
  member.interceptor = async (config, sendRequest) => {
    if (config.url !== '/sync/push') return sendRequest(config);
    const results = JSON.parse(config.data).records.map(() => ({ status: 'accepted' }));
    return { status: 200, headers: {}, data: { results, records: [], serverTime: Date.now() } };
  };
  await member.commitChanges(buildTask(project, { name: 'Pour' }), {
    ...formwork,
    fields: { name: 'Forms' },
  });
  await member.goOffline();
  const cursorOfEarlierEpoch = '0';
  await member.workspace.database.write(({ sql }) =>
    updateSyncState(sql, { cursor: cursorOfEarlierEpoch }),
  );

  await syncDevices(member, owner);

  expect((await owner.readRecords('task')).map(({ name }) => name)).toEqual([
    'Forms',
    'Rebar',
    'Pour',
  ]);
  expect(await member.readRejectedChanges()).toEqual([]);
});

test('an edit wakes the long poll of a device on another server instance', async () => {
  const secondServer = await startTestServer({ SHARED_DATABASE_URL: server.databaseUrl });
  try {
    const { owner, formwork } = await launchTeam();
    const laptop = await launchSignedInDevice(secondServer, owner.user.email);
    const arrival = new Promise((resolve) => laptop.account.sync.subscribeToEvents(resolve));
    laptop.account.sync.setIsForeground(true);
    await laptop.syncNow();
    await sleep(500);

    await owner.editRecord(formwork, { name: 'Formwork, east' });
    // Half of the long poll's wait: only a notification delivers the edit by then.
    await Promise.race([arrival, sleep(10_000, undefined, { ref: false })]);

    expect(await laptop.readRecord(formwork)).toMatchObject({ name: 'Formwork, east' });
  } finally {
    await secondServer.stop();
  }
});

test("deleting an account first sends its pending edits of other people's projects", async () => {
  const { owner, member, formwork } = await launchTeam();
  await member.goOffline();
  await member.editRecord(formwork, { memo: 'Crane at 8' });
  await member.syncNow();
  member.interceptor = passRequest;

  await member.session.deleteAccount();
  await syncDevices(owner);

  expect(await owner.readRecord(formwork)).toMatchObject({ memo: 'Crane at 8' });
});
