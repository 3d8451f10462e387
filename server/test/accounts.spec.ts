import { fakePurchaseVerifier } from '../dev/fake-purchase-verifier.js';
import { runOperatorCommand } from '../src/cli/operator-commands.js';
import { buildChange } from './support/changes.js';
import { expectError, setUpServer } from './support/server.js';
import { addMember, createProject, sendInvite } from './support/team.js';

const server = setUpServer();
let owner, editor, project;

const setPlan = ({ user }, ...args) =>
  runOperatorCommand(server.app, ['set-plan', user.email, ...args]);
const transferToEditor = () =>
  owner
    .sendRequest('post', `/projects/${project.id}/transfer`, { memberId: editor.memberId })
    .expect(204);

beforeEach(async () => {
  ({ owner, project } = await createProject(server));
  editor = await addMember(owner, project, 'editor');
  await Promise.all([owner.pullPage(), editor.pullPage()]);
});

describe('profile', () => {
  it("reaches the user's devices", async () => {
    await owner.sendRequest('patch', '/me', { locale: 'ko' }).expect(200);
    expect((await owner.pullPage()).user).toEqual({ ...owner.user, locale: 'ko' });
  });

  it('renames the member for colleagues', async () => {
    await editor.sendRequest('patch', '/me', { displayName: ' Kim ' });
    expect(await owner.pullRecord({ id: editor.memberId })).toMatchObject({ displayName: 'Kim' });
  });

  it('refuses a blank name', async () => {
    expectError(
      await owner.sendRequest('patch', '/me', { displayName: ' ' }),
      400,
      'invalid_request',
      { field: 'displayName' },
    );
  });
});

describe('plans', () => {
  it("reach the user's devices", async () => {
    await setPlan(owner, 'paid');
    expect((await owner.pullPage()).user).toMatchObject({ plan: 'paid', planExpiresAt: null });
  });

  it("reach the members of the owner's projects", async () => {
    await setPlan(owner, 'paid', '2099-03-31');
    expect(await editor.pullRecord(project)).toMatchObject({
      ownerPlan: 'paid',
      ownerPlanExpiresAt: '2099-03-31T23:59:59.999Z',
    });
  });

  it("follow a project's new owner", async () => {
    await setPlan(owner, 'paid');
    await transferToEditor();
    expect(await editor.pullRecord(project)).toMatchObject({ ownerPlan: 'free' });
  });

  it('are free after their expiry', async () => {
    await setPlan(owner, 'paid', '2020-01-31');
    await owner
      .sendRequest('get', '/plan')
      .expect(200, { plan: 'free', expiresAt: '2020-01-31T23:59:59.999Z' });
  });

  it('cannot be granted over HTTP without a verifier', async () => {
    expectError(
      await owner.sendRequest('post', '/plan/purchase', { planId: 'paid' }),
      501,
      'purchase_unavailable',
    );
    await owner.sendRequest('patch', '/me', { plan: 'paid' }).expect(400);
    await owner.sendRequest('get', '/plan').expect(200, { plan: 'free', expiresAt: null });
  });

  it("are granted by the entry point's verifier", async () => {
    const instance = await server.startInstance({}, fakePurchaseVerifier);
    await owner
      .cloneDevice(instance)
      .sendRequest('post', '/plan/purchase', { planId: 'paid' })
      .expect(200);
    expect((await owner.sendRequest('get', '/plan')).body.plan).toBe('paid');
  });

  it('are not granted for a purchase that the verifier rejects', async () => {
    const instance = await server.startInstance({}, { verifyPurchase: async () => null });
    expectError(
      await owner.cloneDevice(instance).sendRequest('post', '/plan/purchase', { planId: 'paid' }),
      402,
      'purchase_rejected',
    );
  });

  it.each([
    [['set-plan', 'nobody@example.com', 'paid'], 'No account has email nobody@example.com'],
    [['set-plan', 'nobody@example.com', 'gold'], 'at plan'],
    [['set-plan', 'nobody@example.com', 'paid', '31/03/2028'], 'at lastDate'],
    [[], 'Usage'],
  ])('tell the operator what is wrong with %j', async (args, message) => {
    await expect(runOperatorCommand(server.app, args)).rejects.toThrow(message);
  });
});

describe('account deletion', () => {
  it('is refused to the owner of a shared project', async () => {
    expectError(await owner.sendRequest('delete', '/me'), 409, 'owns_shared_projects', {
      projectIds: [project.id],
    });
  });

  it('leaves a transferred project whole', async () => {
    const task = await owner.createRecord(buildChange('task', project.id));
    await transferToEditor();
    await owner.sendRequest('delete', '/me').expect(204);
    expect(await editor.pullRecord(task)).toMatchObject(task.fields);
  });

  it("is reported to the members of the owner's deleted project", async () => {
    await owner.pushEdit(project, { deleted: true });
    await owner.sendRequest('delete', '/me').expect(204);
    expect((await editor.pullPage()).lostProjectIds).toEqual([project.id]);
  });

  it('works for a former member of an erased project', async () => {
    await owner.pushEdit(project, { deleted: true });
    await owner.sendRequest('delete', '/me');
    await editor.sendRequest('delete', '/me').expect(204);
  });

  it("erases a member's name and address from colleagues' devices", async () => {
    await editor.sendRequest('delete', '/me');
    expect(await owner.pullRecord({ id: editor.memberId })).toMatchObject({
      status: 'removed',
      userId: null,
      email: null,
      displayName: '',
    });
  });

  it('erases own projects, global records and invited addresses', async () => {
    await owner.pushChanges([project.id, null].map((projectId) => buildChange('memo', projectId)));
    await sendInvite(owner, project);
    await editor.sendRequest('post', `/projects/${project.id}/leave`);
    await owner.sendRequest('delete', '/me').expect(204);
    expect(await server.runQuery('SELECT FROM memos')).toEqual([]);
    expect(
      await server.runQuery('SELECT FROM memberships WHERE project_id = $1 AND email IS NOT NULL', [
        project.id,
      ]),
    ).toEqual([]);
  });

  it('ends the sessions', async () => {
    await editor.sendRequest('delete', '/me');
    await editor.sendRequest('get', '/me').expect(401);
  });

  it('lets the address start an empty account', async () => {
    await editor.sendRequest('delete', '/me');
    expect((await (await server.signIn(editor.user.email)).pullPage()).records).toEqual([]);
  });
});
