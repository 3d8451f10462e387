import { DatabaseService } from '../src/database/database.service.js';
import { ScopeListenerService } from '../src/sync/scope-listener.service.js';
import { buildChange, buildProject } from './support/changes.js';
import { setUpServer } from './support/server.js';
import { addMember, createProject, sendInvite } from './support/team.js';

const POLL_OPTIONS = { timeout: 20_000 };

const server = setUpServer();
let owner, project;

beforeEach(async () => {
  ({ owner, project } = await createProject(server));
});

async function countBlockedQueries() {
  const rows = await server.runQuery(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length;
}

/** Starts a push that stays uncommitted, with its versions allocated, until `commitPush`. */
async function startBlockedPush() {
  const blocker = server.app.get(DatabaseService).createClient();
  await blocker.connect();
  await blocker.query('BEGIN; LOCK TABLE todos IN SHARE MODE');
  const change = buildChange('todo', project.id);
  const todo = owner.createEdit(change, change.fields);
  const status = owner
    .sendRequest('post', '/sync/push', { records: [todo] })
    .then((response) => response.status);
  await expect.poll(countBlockedQueries, POLL_OPTIONS).toBe(1);
  return { todo, commitPush: () => blocker.end().then(() => status) };
}

describe('concurrent writers', () => {
  it('do not make a cursor skip a late commit', async () => {
    const editor = await addMember(owner, project, 'editor');
    const { todo, commitPush } = await startBlockedPush();
    const laterProject = await editor.createRecord(buildProject());
    const laterTask = editor.createRecord(buildChange('task', project.id));
    await expect.poll(countBlockedQueries, POLL_OPTIONS).toBe(2);
    expect(await editor.pullRecord(laterProject)).toBeDefined();

    await commitPush();
    expect(await editor.pullRecord(await laterTask)).toBeDefined();
    expect(await editor.pullRecord(todo)).toBeDefined();
  });

  it('neither deadlock nor hide a record when they span projects in opposite orders', async () => {
    const otherProject = await owner.createRecord(buildProject());
    const editors = await Promise.all(
      Array.from({ length: 8 }, () => addMember(owner, project, 'editor')),
    );
    await Promise.all(
      editors.map(({ user }) => sendInvite(owner, otherProject, user.email, 'editor')),
    );

    await Promise.all(
      editors.map(async (editor, index) => {
        const projects = index % 2 ? [project, otherProject] : [otherProject, project];
        for (let round = 0; round < 15; round++) {
          await editor.pushChanges(projects.map(({ id }) => buildChange('task', id)));
          await editor.pullPage();
        }
      }),
    );
    for (const editor of editors) expect(await editor.pullRecords('task')).toHaveLength(8 * 15 * 2);
  });

  it('can repeat a push whose database connection was lost', async () => {
    const { todo, commitPush } = await startBlockedPush();
    await server.runQuery(
      "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    expect(await commitPush()).toBe(500);
    await owner.pushChange(todo);
    expect(await owner.pullRecord(todo)).toBeDefined();
  });
});

// A poll that times out returns no records, so these pass only through a notification.
describe('a long poll on a second instance', () => {
  let instance;

  beforeEach(async () => {
    instance = await server.startInstance({
      DATABASE_URL: `${server.databaseUrl}?application_name=second`,
    });
  });

  /** Resolves once the poll is waiting. */
  async function startLongPoll(account) {
    const device = account.cloneDevice(instance);
    await device.pullAllPages();
    const subscribe = vi.spyOn(instance.app.get(ScopeListenerService), 'subscribeToScopes');
    const page = device.pullPage({ wait: 25 });
    await vi.waitFor(() => expect(subscribe).toHaveBeenCalled(), POLL_OPTIONS);
    return { page };
  }

  it('returns an edit', async () => {
    const { page } = await startLongPoll(owner);
    await owner.pushEdit(project, { name: 'Renamed' });
    expect((await page).records).toMatchObject([{ record: { name: 'Renamed' } }]);
  });

  it('returns a project created on another device', async () => {
    const { page } = await startLongPoll(owner);
    const { id } = await owner.createRecord(buildProject());
    expect((await page).roleChanges).toEqual([{ projectId: id, role: 'owner' }]);
  });

  it('returns a newly shared project', async () => {
    const invitee = await server.signIn();
    const { page } = await startLongPoll(invitee);
    await sendInvite(owner, project, invitee.user.email);
    expect((await page).roleChanges).toEqual([{ projectId: project.id, role: 'viewer' }]);
  });

  it('returns a removal', async () => {
    const member = await addMember(owner, project, 'viewer');
    const { page } = await startLongPoll(member);
    await owner.sendRequest('delete', `/members/${member.memberId}`);
    expect((await page).lostProjectIds).toEqual([project.id]);
  });

  it('returns an edit after the instance lost all its database connections', async () => {
    const { page } = await startLongPoll(owner);
    await instance.sendRequest('get', '/health');
    await server.runQuery(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'second' AND state = 'idle'",
    );
    await owner.pushEdit(project, { name: 'Renamed' });
    expect((await page).records).toMatchObject([{ record: { name: 'Renamed' } }]);
  });

  it('ends empty after its wait', async () => {
    const device = owner.cloneDevice(instance);
    const { cursor } = await device.pullPage();
    expect(await device.pullPage({ wait: 0.1 })).toMatchObject({ records: [], cursor });
  });

  it('is answered at shutdown', { timeout: 20_000 }, async () => {
    const { page } = await startLongPoll(owner);
    await instance.stop();
    expect((await page).records).toEqual([]);
  });
});
