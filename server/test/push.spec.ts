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
      isBeyondFreeLimit: false,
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

  it('gives omitted fields their default and no timestamp', async () => {
    const task = owner.createEdit(buildChange('task', project.id), {
      name: 'Roof',
      start: '2027-01-04',
      durationDays: 1,
      deleted: false,
    });
    await owner.pushChange(task);
    await owner.pullPage();
    expect(owner.records.get(task.id)).toMatchObject({
      record: { order: 0, memo: '' },
      timestamps: { order: '', memo: '' },
    });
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
    ['order', 1.5],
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

  it.each(['calendarException', 'baselineTask', 'dailyReport', 'reportEntry'])(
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
      field: 'start',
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
