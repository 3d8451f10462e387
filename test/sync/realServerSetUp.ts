import { startTestServer, type TestServer } from '../../dev/serverProcess';
import { buildProject, buildTask } from '../records';
import { addMember, launchSignedInDevice } from './NetworkDevice';
import { stopDevices } from './TestDevice';

/** One server process and database per test file. */
export let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(stopDevices);
afterAll(() => server?.stop());

/** Returns the devices of an owner and a member, who share a project with two tasks. */
export async function launchTeam(role: 'editor' | 'viewer' = 'editor') {
  const project = buildProject();
  const formwork = buildTask(project, { name: 'Formwork' });
  const rebar = buildTask(project, { name: 'Rebar', start: '2027-01-25' });
  const owner = await launchSignedInDevice(server);
  await owner.commitChanges(project, formwork, rebar);
  await owner.syncNow();
  return { owner, project, formwork, rebar, ...(await addMember(server, owner, project.id, role)) };
}

export async function launchOfflineTeam() {
  const team = await launchTeam();
  await team.owner.goOffline();
  await team.member.goOffline();
  return team;
}
