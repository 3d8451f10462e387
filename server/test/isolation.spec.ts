import { buildChange, buildProject } from './support/changes.js';
import { setUpServer } from './support/server.js';
import { createProject } from './support/team.js';

const server = setUpServer();

describe.each(['/sync/push', '/sync/adopt'])("another account's ids in %s", (path) => {
  let owner, project, stranger, strangerProject, task;
  const pushAsStranger = async (change) =>
    (await stranger.pushChanges([change], { path })).results[0];

  beforeEach(async () => {
    ({ owner, project } = await createProject(server));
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
    ['baselineTask', 'taskId'],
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
