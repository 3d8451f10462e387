import { selectReportDraft } from '@Database/reportDrafts';
import { EMPTY_DRAFT, storeReportDraft } from '@Stores/dailyReports/drafts';
import { getDatabaseName, readStoredSession } from '@Stores/storedSession';
import { createId } from '@Utils/ids';

import { buildUser, TODAY } from '../records';
import { launchGuest, launchSyncedDevice } from './memoryServerSetUp';

const DRAFT = { ...EMPTY_DRAFT, fields: { notes: 'Rain' } };

function writeDraft(device, project) {
  return storeReportDraft(device.workspace, { projectId: project.id, date: TODAY }, DRAFT);
}

function readDraft(device, project) {
  const key = { projectId: project.id, date: TODAY };
  return device.workspace.database.read((sql) => selectReportDraft(sql, key));
}

/** Fails every write to a SQLite file, until `mockRestore` is called on the result. */
async function failWrites(device, userId) {
  const connection = await device.services.openDatabase(getDatabaseName(userId));
  return jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('Disk full'));
}

function expireSession(server) {
  server.failures.set('/sync/push', { status: 401, code: 'unauthorized' });
  server.failures.set('/auth/refresh', { status: 401, code: 'session_expired' });
}

describe('a guest', () => {
  test('makes no request', async () => {
    const { server } = await launchGuest();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.requests).toEqual([]);
  });

  test('keeps the local data when sign-in is refused', async () => {
    const { server, device, signIn } = await launchGuest();
    server.failures.set('/auth/verify', { status: 401, code: 'code_incorrect' });

    await expect(signIn()).rejects.toMatchObject({ code: 'code_incorrect' });

    expect(device.user).toBeNull();
    expect(await device.readRecords('task')).toHaveLength(1);
  });
});

describe('adoption', () => {
  test('uploads through /sync/adopt, parents first', async () => {
    const { server, device, signIn } = await launchGuest();

    await signIn();
    await device.syncNow();

    const [{ body }] = server.listRequests('/sync/adopt');
    expect(body.records.map(({ type }) => type)).toEqual(['project', 'task']);
  });

  test('leaves out a deleted project', async () => {
    const { device, project, signIn } = await launchGuest();
    await device.editRecord(project, { deleted: true });

    await signIn();

    expect(await device.countPendingChanges()).toBe(0);
  });

  test('moves drafts', async () => {
    const { device, project, signIn } = await launchGuest();
    await writeDraft(device, project);

    await signIn();

    expect(await readDraft(device, project)).toEqual(DRAFT);
  });

  test("leaves the guest's data in place when the copy fails", async () => {
    const { server, device, signIn } = await launchGuest();
    await failWrites(device, server.user.id);

    await expect(signIn()).rejects.toThrow('Disk full');
    await device.launchApp();

    expect(device.user).toBeNull();
    expect(await device.readRecords('task')).toHaveLength(1);
  });

  test('repeated after an interruption, keeps an edit made in between', async () => {
    const { device, task, signIn } = await launchGuest();
    const failure = await failWrites(device, null);
    await expect(signIn()).rejects.toThrow('Disk full');
    failure.mockRestore();

    await device.editRecord(task, { name: 'Rebar' });
    await signIn();

    expect(await device.readRecords('task')).toMatchObject([{ name: 'Rebar' }]);
    expect(await device.countPendingChanges()).toBe(2);
  });
});

describe('a signed-in user', () => {
  test('starts offline with the last known plan', async () => {
    const { server, device } = await launchSyncedDevice();
    server.publishPage({ user: { ...server.user, plan: 'paid' } });
    await device.syncNow();
    server.isReachable = false;

    await device.launchApp();

    expect(device.user).toMatchObject({ id: server.user.id, plan: 'paid' });
    expect(await device.readRecords('task')).toHaveLength(1);
  });

  test('refreshes the tokens once for parallel requests', async () => {
    const { server, device } = await launchSyncedDevice();
    server.failures.set('/plan', { status: 401, code: 'unauthorized' });

    await Promise.allSettled([device.account.api.getPlan(), device.account.api.getPlan()]);

    expect(server.listRequests('/auth/refresh')).toHaveLength(1);
  });

  test('whose session expired sends the pending edit after signing in again', async () => {
    const { server, device, task, signIn } = await launchSyncedDevice();
    expireSession(server);
    await device.editRecord(task, { name: 'Rebar' });
    await device.syncNow();
    expect(device.failure).toBe('sessionExpired');

    server.failures.clear();
    await signIn();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.failure).toBeNull();
    expect(await device.countPendingChanges()).toBe(0);
  });
});

describe('sign-out', () => {
  async function signOutWithPendingEdit() {
    const setup = await launchSyncedDevice();
    setup.server.isReachable = false;
    await setup.device.editRecord(setup.task, { name: 'Rebar' });
    await setup.device.session.signOut();
    setup.server.isReachable = true;
    return setup;
  }

  test('keeps pending changes for the account', async () => {
    const { device, task, signIn } = await signOutWithPendingEdit();

    await signIn();

    expect(await device.readRecord(task)).toMatchObject({ name: 'Rebar' });
    expect(await device.countPendingChanges()).toBe(1);
  });

  test('keeps a draft for the account', async () => {
    const { device, project, signIn } = await launchSyncedDevice();
    await writeDraft(device, project);

    await device.session.signOut();
    await signIn();

    expect(await readDraft(device, project)).toEqual(DRAFT);
  });

  test('erases the file when its only draft is of a deleted project', async () => {
    const { device, project } = await launchSyncedDevice();
    await writeDraft(device, project);
    await device.editRecord(project, { deleted: true });
    await device.syncNow();

    await device.session.signOut();

    expect(readStoredSession(device.services.preferenceStorage).databaseUserIds).toEqual([]);
  });

  test("shows none of the account's data to the guest or the next user", async () => {
    const { server, device, signIn } = await signOutWithPendingEdit();
    expect(device.workspace.store.getState().projects.size).toBe(0);

    server.user = buildUser();
    await signIn();

    expect(await device.readRecords('task')).toEqual([]);
  });

  test('ends the session on the server and on the device', async () => {
    const { server, device } = await launchSyncedDevice();

    await device.session.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.listRequests('/auth/sign-out')).toHaveLength(1);
    expect(await device.services.tokenStorage.readTokens(server.user.id)).toBeNull();
  });

  test("frees a synced account's file for the next account", async () => {
    const { server, device, signIn } = await launchSyncedDevice();
    device.services.maxAccountCount = 1;
    await device.session.signOut();
    server.user = buildUser();

    await signIn();

    expect(device.user).toEqual(server.user);
  });

  test("never gives up a file with pending changes for the next account's", async () => {
    const { server, device, signIn } = await signOutWithPendingEdit();
    device.services.maxAccountCount = 1;
    server.user = buildUser();

    await expect(signIn()).rejects.toMatchObject({ code: 'account_limit' });
  });
});

test('deleting the account erases its file, drafts included', async () => {
  const { device, project, signIn } = await launchSyncedDevice();
  await writeDraft(device, project);

  await device.session.deleteAccount();
  await signIn();

  expect(await readDraft(device, project)).toBeNull();
  expect(await device.readRecords('task')).toEqual([]);
});

describe('deleting the account while pushes fail', () => {
  async function launchWithUnsentEdit(ownerId) {
    const { server, device, project, task } = await launchSyncedDevice();
    server.failures.set('/sync/push', { status: 503, code: 'service_unavailable' });
    await device.editRecord(task, { name: 'Rebar' });
    await device.editRecord(project, { ownerId: ownerId ?? server.user.id });
    return { server, device };
  }

  test("stops when an edit of another user's project is pending", async () => {
    const { server, device } = await launchWithUnsentEdit(createId());

    await expect(device.session.deleteAccount()).rejects.toMatchObject({ code: 'unsent_changes' });

    expect(device.user).toEqual(server.user);
  });

  test("proceeds when the pending edits are of the user's own projects", async () => {
    const { device } = await launchWithUnsentEdit();

    await device.session.deleteAccount();

    expect(device.user).toBeNull();
  });
});

describe('a report draft', () => {
  test.each([
    ['accessLost', (projectId) => ({ lostProjectIds: [projectId] })],
    ['forbidden', (projectId) => ({ roleChanges: [{ projectId, role: 'viewer' }] })],
  ])('that can no longer be saved stays readable as %s', async (reason, buildPage) => {
    const { server, device, project } = await launchSyncedDevice();
    await writeDraft(device, project);

    server.publishPage(buildPage(project.id));
    await jest.advanceTimersByTimeAsync(0);
    await device.syncNow();

    expect(await device.readRejectedChanges()).toMatchObject([
      { reason, summary: { projectName: 'Riverside Clinic', title: TODAY, fields: DRAFT.fields } },
    ]);
    expect(await readDraft(device, project)).toBeNull();
  });
});

test('a refused assignment names its task and its person', async () => {
  const { server, device, project } = await launchSyncedDevice();
  const [task] = await device.readRecords('task');
  const fields = { projectId: project.id, taskId: task.id, personName: 'Ito', hoursPerDay: 8 };
  server.getPushResult = () => ({ status: 'rejected', code: 'forbidden', isAbsent: true });

  await device.commitChanges({ type: 'assignment', id: createId(), fields });
  await device.syncNow();

  expect(await device.readRejectedChanges()).toMatchObject([
    { summary: { title: task.name, fields: { personName: 'Ito' } } },
  ]);
});
