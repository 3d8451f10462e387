import { runOperatorCommand } from '../src/cli/operator-commands.js';
import { buildChange, buildProject, buildTasks } from './support/changes.js';
import { expectError, setUpServer } from './support/server.js';
import { addMember, createProject, sendInvite } from './support/team.js';

const server = setUpServer();
let owner, project;

const getIds = ({ records }) => records.map(({ record }) => record.id);

beforeEach(async () => {
  ({ owner, project } = await createProject(server));
});

describe('cursor', () => {
  it('returns nothing when nothing changed', async () => {
    const { cursor } = await owner.pullPage();
    expect(await owner.pullPage()).toEqual({
      records: [],
      roleChanges: [],
      lostProjectIds: [],
      cursor,
      hasMore: false,
      serverTime: expect.any(Number),
    });
  });

  it('returns only the changed records', async () => {
    const tasks = buildTasks(project.id, 3);
    await owner.pushChanges(tasks);
    await owner.pullPage();
    await owner.pushEdit(tasks[1], { name: 'Roof' });
    expect(getIds(await owner.pullPage())).toEqual([tasks[1].id]);
  });

  it('fits 500 projects in 4,000 URL-safe characters', async () => {
    await owner.pushChanges(Array.from({ length: 499 }, () => buildProject()));
    expect(await owner.pullRecords('project')).toHaveLength(500);
    expect(owner.cursor).toMatch(/^[\w.]{1,4000}$/);
    expect((await owner.pullPage()).records).toEqual([]);
  });

  it('is refused when malformed', async () => {
    expectError(await owner.sendRequest('get', '/sync/pull?since=%7B%7D'), 400, 'invalid_cursor', {
      field: 'since',
    });
  });

  it('gives another account nothing', async () => {
    const { cursor } = await owner.pullPage();
    await owner.pushChanges([buildChange('task', project.id), buildChange('todo', null)]);
    const page = await (await server.signIn()).pullPage({ since: cursor });
    expect(page.records).toEqual([]);
    expect(JSON.stringify(page)).not.toContain(project.id);
  });

  it("moves past the device's own upload", async () => {
    const { cursor: since } = await owner.pullPage();
    const newProject = buildProject();
    const { cursor } = await owner.pushChanges(
      [newProject, buildChange('task', newProject.id), buildChange('task', project.id)],
      { since },
    );
    expect((await owner.pullPage({ since: cursor })).records).toEqual([]);
  });

  it("does not move past another device's edit in a push", async () => {
    const { cursor: since } = await owner.pullPage();
    const unseenTask = await owner.cloneDevice().createRecord(buildChange('task', project.id));
    const { cursor } = await owner.pushChanges(buildTasks(project.id, 1), { since });
    expect(getIds(await owner.pullPage({ since: cursor }))).toContain(unseenTask.id);
  });
});

describe('pages', () => {
  let tasks;

  beforeEach(async () => {
    tasks = buildTasks(project.id, 25);
    await owner.pushChanges(tasks);
  });

  it('deliver every record of several projects', async () => {
    const other = buildProject();
    await owner.pushChanges([other, ...buildTasks(other.id, 6)]);
    const pages = await owner.pullAllPages({ limit: 10 });
    // The third page starts the second project, so it also holds that project's membership.
    expect(pages.map(({ records }) => records.length)).toEqual([10, 10, 11, 5]);
    expect(owner.records.size).toBe(35);
  });

  it('start with the project, even when it changed last', async () => {
    await owner.pushEdit(project, { name: 'Renamed' });
    expect(getIds(await owner.pullPage({ limit: 10 }))).toContain(project.id);
  });

  it('deliver records that change between two pages', async () => {
    await owner.pullPage({ limit: 10 });
    await owner.pushChanges(
      [tasks[0], tasks[20]].map((task) => owner.createEdit(task, { name: 'Roof' })),
    );
    expect((await owner.pullRecords('task')).filter(({ name }) => name === 'Roof')).toHaveLength(2);
  });

  it('are compressed', async () => {
    await owner
      .sendRequest('get', '/sync/pull')
      .set('Accept-Encoding', 'gzip')
      .expect('Content-Encoding', 'gzip');
  });
});

describe('access changes', () => {
  it('backfill a newly shared project', async () => {
    const task = await owner.createRecord(buildChange('task', project.id));
    const member = await server.signIn();
    await member.pullPage();
    await sendInvite(owner, project, member.user.email);
    const page = await member.pullPage();
    expect(page.roleChanges).toEqual([{ projectId: project.id, role: 'viewer' }]);
    expect(getIds(page)).toContain(task.id);
  });

  it('backfill to-dos for a raised role', async () => {
    const todo = await owner.createRecord(buildChange('todo', project.id));
    const member = await addMember(owner, project, 'viewer');
    await member.pullPage();
    await owner.sendRequest('patch', `/members/${member.memberId}`, { role: 'editor' });
    expect(getIds(await member.pullPage())).toContain(todo.id);
  });

  it('report a lowered role', async () => {
    const member = await addMember(owner, project, 'editor');
    await member.pullPage();
    await owner.sendRequest('patch', `/members/${member.memberId}`, { role: 'viewer' });
    expect((await member.pullPage()).roleChanges).toEqual([
      { projectId: project.id, role: 'viewer' },
    ]);
  });

  it('report lost access once', async () => {
    const member = await addMember(owner, project, 'editor');
    await member.pullPage();
    await owner.sendRequest('delete', `/members/${member.memberId}`);
    expect(await member.pullPage()).toMatchObject({ lostProjectIds: [project.id], records: [] });
    await owner.pushEdit(project, { name: 'Renamed' });
    expect(await member.pullPage()).toMatchObject({ lostProjectIds: [], records: [] });
  });

  it('send only the project record of a deleted project', async () => {
    await owner.pushChanges([
      buildChange('task', project.id),
      owner.createEdit(project, { deleted: true }),
    ]);
    expect(getIds(await owner.pullPage())).toEqual([project.id]);
  });

  it('deliver edits made to a deleted project once it is restored', async () => {
    const editor = await addMember(owner, project, 'editor');
    await owner.pushEdit(project, { deleted: true });
    const task = await editor.createRecord(buildChange('task', project.id));
    const { cursor: since } = await owner.pullPage();
    const { cursor } = await owner.pushChanges([owner.createEdit(project, { deleted: false })], {
      since,
    });
    expect(getIds(await owner.pullPage({ since: cursor }))).toContain(task.id);
  });
});

describe('a restored backup', () => {
  let task;

  /** Leaves the database as it was before `task`, which the device has pulled. */
  beforeEach(async () => {
    task = await owner.createRecord(buildChange('task', project.id));
    await owner.pullPage();
    await server.runQuery('DELETE FROM tasks WHERE id = $1', [task.id]);
    await server.runQuery('UPDATE sync_scopes SET version = version - 1 WHERE id = $1', [
      project.id,
    ]);
  });

  it('restarts a cursor that is ahead of the server', async () => {
    const page = await owner.pullPage();
    expect(page).toMatchObject({ restore: { projectIds: [project.id] }, lostProjectIds: [] });
    expect(getIds(page)).toContain(project.id);
    expect((await owner.pullPage()).restore).toBeUndefined();
  });

  it("is still reported after the device's own push has overtaken its cursor", async () => {
    const { cursor } = await owner.pushChanges(buildTasks(project.id, 3), { since: owner.cursor });
    expect((await owner.pullPage({ since: cursor })).restore).toBeDefined();
  });

  it("is reported after other devices' pushes, once the operator has marked it", async () => {
    await runOperatorCommand(server.app, ['mark-restored']);
    await owner.cloneDevice().pushChanges(buildTasks(project.id, 3));
    expect((await owner.pullPage()).restore).toBeDefined();
  });

  it('takes back a resent text without a conflict', async () => {
    const memo = await owner.cloneDevice().createRecord(buildChange('memo', project.id));
    const edit = owner.createEdit(memo, { text: 'After the backup' });
    const { records } = await owner.pushChanges([
      { ...edit, baseTimestamps: { text: edit.timestamp } },
    ]);
    expect(records).toEqual([]);
    expect(await owner.pullRecord(memo)).toMatchObject(edit.fields);
  });
});
