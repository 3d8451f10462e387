import { createId } from '@Utils/ids';

import { buildTask } from '../records';
import { launchSyncedDevice } from './memoryServerSetUp';

const SERVER_ERROR = { status: 500, code: 'internal_error' };

function listPushedFields(server) {
  return server.listRequests('/sync/push').map(({ body }) => body.records[0].fields);
}

function listPageSizes(server) {
  return server.listRequests('/sync/push').map(({ body }) => body.records.length);
}

function buildServerTask(task, fields = {}) {
  const record = { id: task.id, ...task.fields, ...fields };
  return { type: 'task', record, timestamp: `${Date.now()}-0000-aaaaaaaaaaaa` };
}

describe('push', () => {
  test('an edit is sent without waiting for the long poll', async () => {
    const { server, device, task } = await launchSyncedDevice();
    device.account.sync.setIsForeground(true);
    await jest.advanceTimersByTimeAsync(1000);

    await device.editRecord(task, { name: 'Rebar' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listPushedFields(server)).toEqual([{ name: 'Rebar' }]);
  });

  test('an edit made while a push is in flight is sent by the next push', async () => {
    const { server, device, task } = await launchSyncedDevice();
    server.delayMillis = 1000;
    await device.editRecord(task, { name: 'Rebar', durationDays: 2 });
    await jest.advanceTimersByTimeAsync(500);

    await device.editRecord(task, { name: 'Rebar, grid C' });
    await jest.advanceTimersByTimeAsync(5000);

    expect(listPushedFields(server)).toEqual([
      { name: 'Rebar', durationDays: 2 },
      { name: 'Rebar, grid C' },
    ]);
  });

  test('progress is sent with its date', async () => {
    const { server, device, task } = await launchSyncedDevice();

    await device.editRecord(task, { progress: 40 });
    await device.syncNow();

    expect(listPushedFields(server)).toEqual([{ progress: 40, progressDate: null }]);
  });

  test('a long queue is sent in pages of 1,000 records', async () => {
    const { server, device, project } = await launchSyncedDevice();

    await device.commitChanges(...Array.from({ length: 1200 }, () => buildTask(project)));
    await device.syncNow();

    expect(listPageSizes(server)).toEqual([1000, 200]);
  });

  test('a page that times out is halved', async () => {
    const { server, device, project } = await launchSyncedDevice();
    server.delayMillis = 11_000;
    await device.commitChanges(...Array.from({ length: 8 }, () => buildTask(project)));
    await jest.advanceTimersByTimeAsync(10_000);

    server.delayMillis = 0;
    await device.syncNow();

    expect(listPageSizes(server)).toEqual([8, 4, 4]);
  });
});

describe('failures', () => {
  test('a request is given up after 10 s, and its record stays pending', async () => {
    const { server, device, task } = await launchSyncedDevice();
    server.delayMillis = 60_000;

    await device.editRecord(task, { name: 'Rebar' });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(device.failure).toBe('offline');
    expect(await device.countPendingChanges()).toBe(1);
  });

  test('retries back off from 2 s to 5 min', async () => {
    const { server, device } = await launchSyncedDevice();
    server.failures.set('/sync/pull', SERVER_ERROR);

    device.account.sync.setIsForeground(true);
    await jest.advanceTimersByTimeAsync(20 * 60_000);

    const times = server.requests.map(({ timeMillis }) => timeMillis);
    const delaySeconds = times.slice(1).map((time, index) => (time - times[index]) / 1000);
    expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('a failed push is retried in the background too', async () => {
    const { server, device, task } = await launchSyncedDevice();
    server.isReachable = false;
    await device.editRecord(task, { name: 'Rebar' });
    await jest.advanceTimersByTimeAsync(1000);

    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(1000);

    expect(await device.countPendingChanges()).toBe(0);
  });

  test('a refused receipt is taken back', async () => {
    const { server, device, project } = await launchSyncedDevice();
    const instruction = { type: 'instruction', id: createId() };
    const issuedAt = new Date().toISOString();
    const texts = { fromName: 'Site office', toName: 'Partner', subject: 'Keep gate B clear' };
    await device.editRecord(instruction, {
      ...texts,
      projectId: project.id,
      toId: server.user.id,
      issuedAt,
    });
    await device.syncNow();
    server.failures.set(`/instructions/${instruction.id}/receive`, {
      status: 403,
      code: 'forbidden',
    });

    await device.editRecord(instruction, { receivedAt: issuedAt });
    await device.syncNow();

    expect(await device.readRecord(instruction)).toMatchObject({ receivedAt: null });
    expect(await device.readRejectedChanges()).toMatchObject([{ reason: 'forbidden' }]);
  });

  test('syncNow resets the backoff', async () => {
    const { server, device } = await launchSyncedDevice();
    server.isReachable = false;
    device.account.sync.setIsForeground(true);
    await jest.advanceTimersByTimeAsync(10 * 60_000);

    await device.syncNow();
    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(2000);

    expect(device.failure).toBeNull();
  });

  test('a failure that repeats is reported once', async () => {
    const { server, device } = await launchSyncedDevice();
    server.failures.set('/sync/pull', SERVER_ERROR);

    await device.syncNow();
    await device.syncNow();

    expect(device.services.reportError).toHaveBeenCalledTimes(1);
  });

  test("a 403 rejects the edit, keeps its text and restores the server's value", async () => {
    const { server, device, task } = await launchSyncedDevice();
    const events = device.collectEvents();
    server.failures.set('/sync/push', { status: 403, code: 'forbidden' });
    server.publishPage({ records: [buildServerTask(task)] });

    await device.editRecord(task, { memo: 'Crane at 8' });
    await device.syncNow();

    expect(await device.readRejectedChanges()).toMatchObject([
      { reason: 'forbidden', summary: { title: 'Formwork', fields: { memo: 'Crane at 8' } } },
    ]);
    expect(server.listRequests('/sync/pull')[0].params.since).toBe('');
    expect(await device.readRecord(task)).toMatchObject({ memo: '' });
    expect(events[0]).toBe('rejection');
  });

  test("a proxy's 403 leaves the edit pending", async () => {
    const { server, device, task } = await launchSyncedDevice();
    server.failures.set('/sync/push', { status: 403 });

    await device.editRecord(task, { memo: 'Crane at 8' });
    await device.syncNow();

    expect(await device.countPendingChanges()).toBe(1);
  });

  test('an invalid cursor is dropped', async () => {
    const { server, device } = await launchSyncedDevice();
    server.failures.set('/sync/pull', { status: 400, code: 'invalid_cursor' });

    await device.syncNow();
    await device.syncNow();

    expect(server.requests.map(({ params }) => params.since)).toEqual(['1', '']);
  });

  test('a record that the server lacks is sent again whole', async () => {
    const { server, device, task } = await launchSyncedDevice();
    server.getPushResult = ({ fields }) =>
      'start' in fields
        ? { status: 'accepted' }
        : { status: 'rejected', code: 'record_incomplete' };

    await device.editRecord(task, { name: 'Rebar' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listPushedFields(server)[1]).toMatchObject({ name: 'Rebar', start: task.fields.start });
    expect(await device.readRejectedChanges()).toEqual([]);
  });
});

describe('pull', () => {
  test('a pending field stays on top of a pulled record', async () => {
    const { server, device, task } = await launchSyncedDevice();
    server.delayMillis = 1000;
    server.publishPage({ records: [buildServerTask(task, { name: 'Theirs', durationDays: 9 })] });
    void device.syncNow();
    await jest.advanceTimersByTimeAsync(500);

    await device.editRecord(task, { name: 'Mine' });
    await jest.advanceTimersByTimeAsync(600);

    expect(await device.readRecord(task)).toMatchObject({ name: 'Mine', durationDays: 9 });
  });

  test('pages are pulled until none is left', async () => {
    const { server, device, project } = await launchSyncedDevice();
    server.publishPage({ records: [buildServerTask(buildTask(project))], hasMore: true });
    server.publishPage({ records: [buildServerTask(buildTask(project))] });

    await device.syncNow();

    expect(await device.readRecords('task')).toHaveLength(3);
  });

  test("the device's own edit is not announced as a change from others", async () => {
    const { server, device, task } = await launchSyncedDevice();
    const events = device.collectEvents();
    server.publishPage({ records: [buildServerTask(task)] });

    await device.syncNow();

    expect(events).toEqual([]);
  });

  test('no long poll runs in the background', async () => {
    const { server, device } = await launchSyncedDevice();
    device.account.sync.setIsForeground(true);
    await jest.advanceTimersByTimeAsync(1000);
    server.requests.length = 0;

    device.account.sync.setIsForeground(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.requests).toEqual([]);
  });
});
