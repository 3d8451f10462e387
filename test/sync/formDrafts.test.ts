import { readFormDraft, storeFormDraft } from '@Stores/formDrafts';
import { readStoredSession } from '@Stores/storedSession';

import { launchSyncedDevice } from './memoryServerSetUp';

const DRAFT = { memo: { value: 'Crane booked', baseValue: '' } };

async function launchWithDraft() {
  const setup = await launchSyncedDevice();
  const key = { formName: 'task', recordId: setup.task.id } as const;
  await storeFormDraft(setup.device.workspace, key, DRAFT);
  return { ...setup, readDraft: () => readFormDraft(setup.device.workspace, key) };
}

test("sign-out hides a form's draft from the guest, and keeps it for the account", async () => {
  const { device, signIn, readDraft } = await launchWithDraft();

  await device.session.signOut();
  expect(await readDraft()).toBeNull();

  await signIn();
  expect(await readDraft()).toEqual(DRAFT);
});

test('deleting a record outside its form removes its draft', async () => {
  const { device, task, readDraft } = await launchWithDraft();

  await device.editRecord(task, { deleted: true });

  expect(await readDraft()).toBeNull();
});

test('sign-out erases a file whose only draft is of a task in a deleted project', async () => {
  const { device, project } = await launchWithDraft();
  await device.editRecord(project, { deleted: true });
  await device.syncNow();

  await device.session.signOut();

  expect(readStoredSession(device.services.preferenceStorage).databaseUserIds).toEqual([]);
});
