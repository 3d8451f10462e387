import { enterText, pressControl } from '@test/phone/actions';
import { getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import { buildMembership, buildProject, buildUser } from '@test/records';
import { MemoryServer } from '@test/sync/MemoryServer';
import { screen } from '@testing-library/react-native';

const owner = buildUser({ displayName: 'Aiko' });
const editor = buildUser({ displayName: 'Ken' });
const project = buildProject({ ownerId: owner.id });
const membership = buildMembership(project, editor);
const invite = buildMembership(project, editor, {
  userId: null,
  displayName: '',
  email: 'sato@example.com',
  status: 'invited',
});
const records = [project, buildMembership(project, owner, { role: 'owner' }), membership, invite];
const INVITES_URL = `/projects/${project.id}/invites`;

async function openMembers(user, { isMailSent = true, isReachable = true } = {}) {
  const server = Object.assign(new MemoryServer(), { user, isReachable });
  const httpClient = server.createHttpClient();
  httpClient.interceptors.response.use((response) =>
    /(invites|resend)$/.test(response.config.url)
      ? { ...response, data: { membership: invite.fields, isMailSent } }
      : response,
  );
  await renderApp({ user, records, services: { httpClient } });
  await openScreen('Members', { projectId: project.id });
  return server;
}

async function sendInvite(email) {
  await pressControl('Invite by e-mail');
  await enterText('E-mail address', email);
  await pressControl(/^Viewer/, 'radio');
  await pressControl('Send invitation');
}

test('a guest is led to sign in', async () => {
  const localProject = buildProject();
  await renderApp({ records: [localProject] });
  await openScreen('Members', { projectId: localProject.id });

  await pressControl('Sign in to invite');

  expect(getRouteName()).toBe('SignIn');
});

describe('an invite', () => {
  test('sends the normalized address and the role', async () => {
    const server = await openMembers(owner);

    await sendInvite(' Sato＠Example.com ');

    expect(server.listRequests(INVITES_URL)).toMatchObject([
      { body: { email: 'sato@example.com', role: 'viewer' } },
    ]);
  });

  test('takes the address and role of a member of another site', async () => {
    const otherProject = buildProject({ ownerId: owner.id });
    const partner = buildUser({ displayName: 'Maria', email: 'maria@example.com' });
    const otherMembership = buildMembership(otherProject, partner, {
      role: 'viewer',
      email: partner.email,
    });
    await renderApp({ user: owner, records: [...records, otherProject, otherMembership] });
    await openScreen('Members', { projectId: project.id });
    await pressControl('Invite by e-mail');

    await pressControl('Maria');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('maria@example.com');
    expect(screen.getByRole('radio', { name: /^Viewer/ })).toBeChecked();
  });

  test('follows the upload of pending changes', async () => {
    const server = await openMembers(owner, { isReachable: false });
    server.isReachable = true;
    server.requests.length = 0;

    await sendInvite('sato@example.com');

    const urls = server.requests.map(({ url }) => url).filter((url) => url !== '/sync/pull');
    expect(urls).toEqual(['/sync/push', INVITES_URL]);
  });

  test('needs a valid address', async () => {
    const server = await openMembers(owner);

    await sendInvite('sato@example');

    expect(screen.getByText(/^Enter an e-mail address like/)).toBeOnTheScreen();
    expect(server.listRequests(INVITES_URL)).toEqual([]);
  });

  test("shows the server's refusal and keeps the address", async () => {
    const server = await openMembers(owner);
    server.failures.set(INVITES_URL, { status: 409, code: 'already_invited' });

    await sendInvite('sato@example.com');

    expect(screen.getByText('This address has already been invited.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('sato@example.com')).toBeOnTheScreen();
  });

  test('says when its mail was not sent', async () => {
    await openMembers(owner, { isMailSent: false });

    await sendInvite('sato@example.com');

    expect(await screen.findByText(/the e-mail could not be sent/)).toBeOnTheScreen();
  });
});

test.each([
  [/^Make viewer/, /Ken/, 'Make viewer', `/members/${membership.id}`, { role: 'viewer' }],
  ['Remove from site', /Ken/, 'Remove', `/members/${membership.id}`, undefined],
  [
    'Transfer ownership',
    /Ken/,
    'Transfer',
    `/projects/${project.id}/transfer`,
    { memberId: membership.id },
  ],
  ['Resend invitation', /sato@/, 'Resend', `/members/${invite.id}/resend`, undefined],
  ['Withdraw invitation', /sato@/, 'Withdraw', `/members/${invite.id}`, undefined],
])('%s is sent only after confirmation', async (action, rowName, confirmLabel, url, body) => {
  const server = await openMembers(owner);
  await pressControl(rowName);
  await pressControl(action);
  expect(server.listRequests(url)).toEqual([]);

  await pressControl(confirmLabel);

  expect(server.listRequests(url)).toMatchObject([{ body }]);
});

test('an action without a connection says that it needs one', async () => {
  await openMembers(owner, { isReachable: false });

  await pressControl(/Ken/);
  await pressControl('Remove from site');
  await pressControl('Remove');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('an editor sees names but no invite and no control over others', async () => {
  await openMembers(editor);

  expect(screen.getByText('Aiko')).toBeOnTheScreen();
  expect(screen.queryByText('sato@example.com')).toBeNull();
  expect(screen.queryByRole('button', { name: /Aiko|Invite/ })).toBeNull();
});

test('leaving warns of unsent changes', async () => {
  await openMembers(editor, { isReachable: false });

  await pressControl('Leave site');

  expect(screen.getByText(/not synced yet.*before you leave/)).toBeOnTheScreen();
});

test('leaving returns to Sites', async () => {
  const server = await openMembers(editor);

  await pressControl('Leave site');
  await pressControl('Leave');

  expect(server.listRequests(`/projects/${project.id}/leave`)).toHaveLength(1);
  expect(getRouteName()).toBe('Sites');
});

test("a member leaves from the site's menu", async () => {
  const server = await openMembers(editor);
  await pressControl('Back');

  await pressControl('Menu: Riverside Clinic');
  await pressControl('Leave site');
  await pressControl('Leave');

  expect(server.listRequests(`/projects/${project.id}/leave`)).toHaveLength(1);
});
