import { createAddress, expectError, setUpServer } from './support/server.js';
import { createTeam, sendInvite } from './support/team.js';

const server = setUpServer();
let owner, editor, viewer, project;

const createInvite = async () => (await sendInvite(owner, project).expect(200)).body.membership;
const transferTo = (memberId) =>
  owner.sendRequest('post', `/projects/${project.id}/transfer`, { memberId });

beforeEach(async () => {
  ({ owner, editor, viewer, project } = await createTeam(server));
});

describe('invites', () => {
  it("mail an unknown address in the owner's language", async () => {
    await owner.sendRequest('patch', '/me', { displayName: '佐藤', locale: 'ja' });
    const { email, status } = await createInvite();
    expect(status).toBe('invited');
    expect(server.getMails(email)).toMatchObject([
      { subject: '佐藤さんから Mizuito の現場「Riverside Clinic」に招待されました' },
    ]);
  });

  it('end their mail with APP_URL', async () => {
    const instance = await server.startInstance({ APP_URL: 'https://app.example.com' });
    const { body } = await sendInvite(owner.cloneDevice(instance), project).expect(200);
    const [{ text }] = instance.getMails(body.membership.email);
    expect(text.trim().split('\n').at(-1)).toBe('https://app.example.com');
  });

  it('become active when the address signs in', async () => {
    const invite = await createInvite();
    const invitee = await server.signIn(invite.email);
    expect(await invitee.pullRecord(invite)).toMatchObject({
      status: 'active',
      role: 'viewer',
      userId: invitee.user.id,
    });
  });

  it('become active when they race with the first sign-in', async () => {
    const email = createAddress();
    const code = await server.requestCode(email);
    const [{ body }] = await Promise.all([
      sendInvite(owner, project, email),
      server.sendRequest('post', '/auth/verify', { email, code }),
    ]);
    expect(await owner.pullRecord(body.membership)).toMatchObject({ status: 'active' });
  });

  it('keep a line break in a name out of the mail headers', async () => {
    await owner.pushEdit(project, { name: 'A\r\nBcc: other@example.com' });
    const { email } = await createInvite();
    expect(server.getMails(email)[0].subject).toContain('Bcc: other@example.com');
    expect(server.getMails('other@example.com')).toEqual([]);
  });

  it('stay valid when the mail fails', async () => {
    const instance = await server.startInstance();
    await instance.mailCatcher.close();
    const { body } = await sendInvite(owner.cloneDevice(instance), project).expect(200);
    expect(body).toMatchObject({ isMailSent: false, membership: { status: 'invited' } });
  });

  it('can be resent', async () => {
    const { id, email } = await createInvite();
    await owner.sendRequest('post', `/members/${id}/resend`).expect(200);
    expect(server.getMails(email)).toHaveLength(2);
  });

  it('cannot be resent to an active member', async () => {
    expectError(
      await owner.sendRequest('post', `/members/${editor.memberId}/resend`),
      409,
      'invite_not_pending',
    );
  });

  it('grant nothing once cancelled', async () => {
    const { id, email } = await createInvite();
    await owner.sendRequest('delete', `/members/${id}`).expect(204);
    expect(await (await server.signIn(email)).pullRecord(project)).toBeUndefined();
  });

  it('stay hidden from members once cancelled', async () => {
    const invite = await createInvite();
    await owner.sendRequest('delete', `/members/${invite.id}`);
    expect(await editor.pullRecord(invite)).toBeUndefined();
  });

  it('bring a former member back under the same membership', async () => {
    await editor.sendRequest('post', `/projects/${project.id}/leave`).expect(204);
    await editor.pullPage();
    await sendInvite(owner, project, editor.user.email);
    expect(await editor.pullRecord({ id: editor.memberId })).toMatchObject({
      status: 'active',
      role: 'viewer',
    });
  });

  it('refuse an invalid address', async () => {
    expectError(await sendInvite(owner, project, 'sato@'), 400, 'invalid_request', {
      field: 'email',
    });
  });

  it('refuse the owner role', async () => {
    expectError(
      await sendInvite(owner, project, createAddress(), 'owner'),
      400,
      'invalid_request',
      { field: 'role' },
    );
  });

  it('refuse a repeated address in any letter case', async () => {
    const { email } = await createInvite();
    expectError(await sendInvite(owner, project, email.toUpperCase()), 409, 'already_invited');
  });

  it("refuse a member's address", async () => {
    expectError(await sendInvite(owner, project, owner.user.email), 409, 'already_member');
  });

  it('are limited per owner', async () => {
    const instance = await server.startInstance({ RATE_LIMIT_INVITES_PER_USER: '2' });
    expectError(await sendInvite(owner.cloneDevice(instance), project), 429, 'rate_limited');
  });

  it('are limited per address', async () => {
    const { id } = await createInvite();
    const instance = await server.startInstance({ RATE_LIMIT_INVITES_PER_ADDRESS: '1' });
    expectError(
      await owner.cloneDevice(instance).sendRequest('post', `/members/${id}/resend`),
      429,
      'rate_limited',
    );
  });
});

describe('the owner', () => {
  it.each(['patch', 'delete'])("cannot %s the owner's membership", async (method) => {
    const { id } = (await owner.pullRecords('membership')).find(({ role }) => role === 'owner');
    expectError(
      await owner.sendRequest(method, `/members/${id}`, { role: 'editor' }),
      409,
      'owner_required',
    );
  });

  it('cannot leave', async () => {
    expectError(
      await owner.sendRequest('post', `/projects/${project.id}/leave`),
      409,
      'owner_required',
    );
  });
});

describe('a transfer', () => {
  it('makes the old owner an editor', async () => {
    await transferTo(viewer.memberId).expect(204);
    expect((await owner.pullPage()).roleChanges).toEqual([
      { projectId: project.id, role: 'editor' },
    ]);
    expect(await owner.pullRecord(project)).toMatchObject({ ownerId: viewer.user.id });
  });

  it('delivers earlier invites to the new owner', async () => {
    const invite = await createInvite();
    await editor.pullPage();
    await transferTo(editor.memberId);
    expect(await editor.pullRecord(invite)).toEqual(invite);
  });

  it('refuses a pending invitee', async () => {
    expectError(await transferTo((await createInvite()).id), 409, 'member_not_active');
  });

  it("refuses another project's member", async () => {
    expectError(await transferTo((await createTeam(server)).editor.memberId), 404, 'not_found');
  });

  it('leaves exactly one owner when two run at once', async () => {
    const responses = await Promise.all([transferTo(editor.memberId), transferTo(viewer.memberId)]);
    expect(responses.map(({ status }) => status)).toEqual(expect.arrayContaining([204, 403]));
    const owners = (await owner.pullRecords('membership')).filter(({ role }) => role === 'owner');
    expect(owners).toMatchObject([{ userId: (await owner.pullRecord(project)).ownerId }]);
  });
});
