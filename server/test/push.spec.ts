import { v7 as uuidV7 } from 'uuid';

import {
  buildChange,
  buildProject,
  buildTasks,
  buildWithParent,
  CHILD_TYPES,
} from './support/changes.js';
import { expectError, setUpServer } from './support/server.js';
import { createProject } from './support/team.js';

const server = setUpServer();
let owner, project;

beforeEach(async () => {
  ({ owner, project } = await createProject(server));
});

describe('creation', () => {
  it.each(CHILD_TYPES)('returns a %s unchanged in a pull', async (type) => {
    const changes = buildWithParent(type, project.id).map((change) =>
      owner.createEdit(change, change.fields),
    );
    await owner.pushChanges(changes);
    const { id, fields, timestamp } = changes.at(-1);
    const serverFields = {
      dailyReport: { authorId: owner.user.id },
      instruction: { fromId: owner.user.id },
    };
    expect((await owner.pullPage()).records).toContainEqual({
      type,
      record: { id, projectId: project.id, ...fields, ...serverFields[type] },
      timestamp,
    });
  });

  it.each(['/sync/push', '/sync/adopt'])('makes the sender of %s the owner', async (path) => {
    const change = buildProject();
    const { results, records } = await owner.pushChanges([change], { path });
    const expected = {
      id: change.id,
      ...change.fields,
      ownerId: owner.user.id,
      ownerPlan: 'free',
      ownerPlanExpiresAt: null,
    };
    expect(results[0].current.record).toEqual(expected);
    expect(records).toMatchObject([
      { type: 'membership', record: { userId: owner.user.id, role: 'owner' } },
    ]);
    expect(await owner.pullRecord(change)).toEqual(expected);
  });

  it('does not echo accepted records', async () => {
    const { results } = await owner.pushChanges(buildTasks(project.id, 2));
    expect(results).toEqual([{ status: 'accepted' }, { status: 'accepted' }]);
  });

  it('accepts a task whose parent arrives in a later push', async () => {
    const parent = buildChange('task', project.id);
    const child = await owner.createRecord(
      buildChange('task', project.id, { parentId: parent.id }),
    );
    await owner.createRecord(parent);
    expect(await owner.pullRecord(child)).toMatchObject({ parentId: parent.id });
  });

  it('changes nothing when an adoption is repeated', async () => {
    const guestProject = buildProject();
    const changes = [
      guestProject,
      ...CHILD_TYPES.map((type) => buildChange(type, guestProject.id)),
    ].map((change) => owner.createEdit(change, change.fields));
    await owner.pushChanges(changes, { path: '/sync/adopt' });
    await owner.pullAllPages();
    const { results } = await owner.pushChanges(changes, { path: '/sync/adopt' });
    expect(results.filter(({ status }) => status !== 'accepted')).toEqual([]);
    expect((await owner.pullPage()).records).toEqual([]);
  });

  it('creates one project from an adoption and its parallel retry', async () => {
    const change = buildProject();
    const results = await Promise.all([owner.pushChange(change), owner.pushChange(change)]);
    expect(results).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
    expect(
      (await owner.pullRecords('membership')).filter(({ projectId }) => projectId === change.id),
    ).toHaveLength(1);
  });

  it('merges a record that one push holds twice', async () => {
    const task = buildChange('task', project.id);
    await owner.pushChanges([task, { ...task, fields: { name: 'Renamed' } }]);
    expect(await owner.pullRecord(task)).toMatchObject({ name: 'Renamed', durationDays: 5 });
  });
});

describe('bad records', () => {
  it.each([
    ['start', '2027-02-30'],
    ['start', '2100-01-01'],
    ['progress', 101],
    ['durationDays', 2 ** 40],
    ['name', null],
    ['name', 'a\0b'],
    ['name', '\ud83c'],
    ['memo', 'x'.repeat(10_001)],
    ['parentId', 'first'],
    ['wbs', '1.1'],
  ])('rejects a task alone for its %s (case %#)', async (field, value) => {
    const validTask = buildChange('task', project.id);
    const { results } = await owner.pushChanges([
      buildChange('task', project.id, { [field]: value }),
      validTask,
    ]);
    expect(results).toEqual([
      { status: 'rejected', code: 'invalid_record', field, isAbsent: true },
      { status: 'accepted' },
    ]);
    expect(await owner.pullRecords('task')).toMatchObject([{ id: validTask.id }]);
  });

  it.each([
    ['type', 'invoice'],
    ['id', 7],
    ['id', uuidV7().toUpperCase()],
    ['projectId', null],
    ['timestamp', 'now'],
    ['fields', []],
  ])('names an invalid %s (case %#)', async (field, value) => {
    expect(
      await owner.pushChange({ ...buildChange('task', project.id), [field]: value }),
    ).toMatchObject({ code: 'invalid_record', field });
  });

  it('rejects a record that is not an object', async () => {
    const { body } = await owner.sendRequest('post', '/sync/push', { records: [null] }).expect(200);
    expect(body.results).toEqual([{ status: 'rejected', code: 'invalid_record', field: 'record' }]);
  });

  it("returns the server's record for a rejected edit", async () => {
    const result = await owner.pushEdit(project, { name: '' });
    expect(result).toMatchObject({
      status: 'rejected',
      current: { record: { name: project.fields.name } },
    });
  });

  it.each(['calendarException', 'dailyReport', 'reportEntry'])(
    'verifies the derived id of a %s',
    async (type) => {
      expect(
        await owner.pushChange({ ...buildChange(type, project.id), id: uuidV7() }),
      ).toMatchObject({ code: 'invalid_record', field: 'id' });
    },
  );

  it('refuses to change the date from which an id derives', async () => {
    const report = await owner.createRecord(buildChange('dailyReport', project.id));
    expect(await owner.pushEdit(report, { date: '2027-01-05' })).toMatchObject({
      code: 'invalid_record',
    });
  });

  it("keeps the device's copy of a record that the server lacks", async () => {
    expect(await owner.pushEdit(buildChange('task', project.id), { name: 'Roof' })).toEqual({
      status: 'rejected',
      code: 'record_incomplete',
      field: 'order',
    });
  });

  it("keeps the device's copy of a rejected project and its records", async () => {
    const invalidProject = buildProject({ workWeek: [] });
    const { results } = await owner.pushChanges([
      invalidProject,
      buildChange('task', invalidProject.id),
    ]);
    expect(results).toEqual([
      { status: 'rejected', code: 'invalid_record', field: 'workWeek' },
      { status: 'rejected', code: 'project_unknown', field: 'projectId' },
    ]);
  });

  it('accepts a rejected project once it is corrected', async () => {
    const change = buildProject();
    await owner.pushEdit(change, { ...change.fields, workWeek: [] });
    expect(await owner.pushChange(change)).toMatchObject({ status: 'accepted' });
  });
});

describe('limits', () => {
  it('applies nothing from a push with a future timestamp', async () => {
    const [first, second] = buildTasks(project.id, 2);
    const records = [
      { ...first, timestamp: owner.createTimestamp() },
      { ...second, timestamp: owner.createTimestamp(Date.now() + 86_400_000) },
    ];
    expectError(
      await owner.sendRequest('post', '/sync/push', { records }),
      409,
      'timestamp_in_future',
      { serverTime: expect.any(Number) },
    );
    expect(await owner.pullRecords('task')).toEqual([]);
  });

  it('refuses more than 1,000 records', async () => {
    const response = await owner.sendRequest('post', '/sync/push', {
      records: buildTasks(project.id, 1001),
    });
    expectError(response, 400, 'invalid_request', { field: 'records' });
  });

  it('refuses more than 10 MB', async () => {
    expectError(
      await owner.sendRequest('post', '/sync/push', { records: ['x'.repeat(10 * 1024 * 1024)] }),
      413,
      'payload_too_large',
    );
  });

  it('allows 20,000 undeleted tasks in a project', async () => {
    const tasks = buildTasks(project.id, 20_000);
    for (let index = 0; index < tasks.length; index += 1000) {
      await owner.pushChanges(tasks.slice(index, index + 1000));
    }
    const extraTask = buildChange('task', project.id);
    const { results } = await owner.pushChanges([
      extraTask,
      { ...tasks[0], fields: { deleted: true } },
      extraTask,
    ]);
    expect(results).toMatchObject([
      { code: 'limit_exceeded' },
      { status: 'accepted' },
      { status: 'accepted' },
    ]);
  });
});

describe.each(['/sync/push', '/sync/adopt'])("another account's ids in %s", (path) => {
  let stranger, strangerProject, task;
  const pushAsStranger = async (change) =>
    (await stranger.pushChanges([change], { path })).results[0];

  beforeEach(async () => {
    ({ owner: stranger, project: strangerProject } = await createProject(server));
    await stranger.createRecord(buildChange('dailyReport', strangerProject.id));
    task = await owner.createRecord(buildChange('task', project.id));
  });

  it('cannot occupy the id of a future report entry', async () => {
    const reportId = buildChange('dailyReport', project.id).id;
    expect(
      await pushAsStranger(buildChange('reportEntry', strangerProject.id, { reportId })),
    ).toMatchObject({ status: 'rejected', field: 'reportId' });
  });

  it('cannot take a project', async () => {
    expect(await pushAsStranger(stranger.createEdit(project, project.fields))).toEqual({
      status: 'rejected',
      code: 'forbidden',
    });
  });

  it("cannot use a user's id as a project id", async () => {
    const { id } = owner.user;
    expect(await pushAsStranger({ ...buildProject(), id, projectId: id })).toEqual({
      status: 'rejected',
      code: 'forbidden',
    });
  });

  it('cannot move or read a task', async () => {
    expect(await pushAsStranger({ ...task, projectId: strangerProject.id })).toEqual({
      status: 'rejected',
      code: 'project_mismatch',
      field: 'id',
      isAbsent: true,
    });
  });

  it('cannot change or read a global memo', async () => {
    const memo = await owner.createRecord(buildChange('memo', null));
    expect(await pushAsStranger(stranger.createEdit(memo, { text: 'Mine' }))).toEqual({
      status: 'rejected',
      code: 'project_mismatch',
      field: 'id',
      isAbsent: true,
    });
  });

  it.each([
    ['task', 'parentId'],
    ['dependency', 'fromTaskId'],
    ['dependency', 'toTaskId'],
    ['assignment', 'taskId'],
    ['reportEntry', 'taskId'],
  ])('cannot refer to a task through %s.%s', async (type, field) => {
    expect(
      await pushAsStranger(buildChange(type, strangerProject.id, { [field]: task.id })),
    ).toMatchObject({ code: 'project_mismatch', field });
  });

  it.each([
    ['project', 'ownerId'],
    ['project', 'ownerPlan'],
    ['dailyReport', 'authorId'],
    ['instruction', 'fromId'],
    ['membership', 'userId'],
  ])('cannot write %s.%s', async (type, field) => {
    const fields = { [field]: field === 'ownerPlan' ? 'paid' : owner.user.id };
    const change =
      type === 'project' ? buildProject(fields) : buildChange(type, strangerProject.id, fields);
    expect(await pushAsStranger(change)).toMatchObject({ code: 'invalid_record', field });
  });
});
