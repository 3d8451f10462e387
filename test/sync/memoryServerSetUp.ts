import { buildProject, buildTask } from '../records';
import { MemoryServer } from './MemoryServer';
import { stopDevices, TestDevice } from './TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(stopDevices);

export async function launchGuest() {
  const server = new MemoryServer();
  const device = await new TestDevice(server.createHttpClient()).launchApp();
  const project = buildProject();
  const task = buildTask(project);
  await device.commitChanges(project, task);
  const signIn = () => device.session.signIn(server.user.email, '482913');
  return { server, device, project, task, signIn };
}

/** Returns a signed-in device whose one project and task have been uploaded. */
export async function launchSyncedDevice() {
  const setup = await launchGuest();
  await setup.signIn();
  await setup.device.syncNow();
  setup.server.requests.length = 0;
  return setup;
}
