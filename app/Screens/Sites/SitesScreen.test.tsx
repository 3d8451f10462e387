import { navigationRef } from '@Routes/navigationRef';
import { buildInstruction, getInstant } from '@test/dailyRecords';
import { enterText, pressControl } from '@test/phone/actions';
import { flushUpdates, getRouteName, renderApp } from '@test/phone/renderApp';
import { buildProjects, listSiteNames } from '@test/phone/sites';
import { buildMembership, buildProject, buildTask, buildUser, TODAY } from '@test/records';
import { MemoryServer } from '@test/sync/MemoryServer';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

const PAID_USER = buildUser({ plan: 'paid' });

/** Site 1 is one working day behind, Site 2 five, and Site 3 is on schedule. */
function buildDelayedProjects() {
  const projects = buildProjects(3);
  const starts = ['2027-01-19', '2027-01-13', TODAY];
  return [
    ...projects,
    ...projects.map((project, index) =>
      buildTask(project, { start: starts[index], durationDays: 20 }),
    ),
  ];
}

test('without a site it offers to import one', async () => {
  await renderApp();
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();

  await pressControl('Import');

  expect(getRouteName()).toBe('Import');
});

test('without a site it offers a guest to sign in', async () => {
  await renderApp();

  await pressControl(/Sign in$/);

  expect(getRouteName()).toBe('SignIn');
});

test('an account that has never synced is not shown as empty', async () => {
  await renderApp({ user: buildUser() });

  expect(await screen.findByText('Your sites are not here yet')).toBeOnTheScreen();
});

test('a card shows the end date, delay, progress and overdue tasks', async () => {
  const project = buildProject();
  await renderApp({
    records: [
      project,
      buildTask(project, { start: '2027-01-11', durationDays: 5, progress: 40 }),
      buildTask(project, { start: '2027-01-18', durationDays: 5 }),
    ],
  });

  for (const text of ['Ends 22 Jan', '5 days behind', '20%', 'Planned 70%', '1 task overdue']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a card opens its Gantt', async () => {
  const projects = buildProjects(2);
  await renderApp({ records: projects });

  await pressControl(/^Site 2/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Gantt',
    params: { projectId: projects[1].id },
  });
});

test('on a paid plan the site that is five days behind is listed first', async () => {
  await renderApp({ user: PAID_USER, records: buildDelayedProjects() });

  expect(listSiteNames()).toEqual(['Site 2', 'Site 1', 'Site 3']);
});

test('on a paid plan another order can be chosen', async () => {
  await renderApp({ user: PAID_USER, records: buildDelayedProjects() });

  await pressControl('Sort: Most behind');
  await pressControl('Name', 'radio');

  expect(listSiteNames()).toEqual(['Site 1', 'Site 2', 'Site 3']);
});

test('on a paid plan the Behind filter hides a site that is on schedule', async () => {
  await renderApp({ user: PAID_USER, records: buildDelayedProjects() });

  await pressControl('Behind 2');

  expect(listSiteNames()).toEqual(['Site 2', 'Site 1']);
});

test('the free plan lists sites in creation order', async () => {
  await renderApp({ records: buildDelayedProjects() });

  expect(listSiteNames()).toEqual(['Site 1', 'Site 2', 'Site 3']);
});

test.each(['Sort: Oldest first', 'Behind 2'])('on the free plan "%s" opens Plan', async (label) => {
  await renderApp({ records: buildDelayedProjects() });

  await pressControl(label);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Plan',
    params: { reason: 'overviewSort' },
  });
});

test('search is free, and ignores letter case and character width', async () => {
  await renderApp({ records: buildProjects(3) });

  await pressControl('Search');
  await enterText('Search sites', 'SITE ２');

  expect(listSiteNames()).toEqual(['Site 2']);
});

test('a search without a match leads back to all sites', async () => {
  await renderApp({ records: buildProjects(2) });
  await pressControl('Search');
  await enterText('Search sites', 'bridge');
  expect(screen.getByText('No sites match')).toBeOnTheScreen();

  await pressControl('Show all sites');

  expect(listSiteNames()).toEqual(['Site 1', 'Site 2']);
});

test('the theme switch is remembered after a restart', async () => {
  const { restartApp } = await renderApp();

  await pressControl('Switch to dark theme');
  await restartApp();

  expect(screen.getByRole('button', { name: 'Switch to light theme' })).toBeOnTheScreen();
});

test('a single site has no sort or filter controls', async () => {
  await renderApp({ records: buildProjects(1) });

  expect(listSiteNames()).toEqual(['Site 1']);
  expect(screen.queryByLabelText(/^(Sort|Behind)/)).toBeNull();
});

test.each([
  ['editor', '2 instructions not received'],
  ['viewer', '1 instruction not received'],
])('a card counts the open instructions that concern the role %s', async (role, expectedLabel) => {
  const user = buildUser();
  const project = buildProject({ ownerId: buildUser().id });
  const instructions = [
    {},
    { toId: user.id },
    { receivedAt: getInstant('09:00') },
    { withdrawnAt: getInstant('09:00') },
  ].map((fields) => buildInstruction(project, fields));

  await renderApp({
    user,
    records: [project, buildMembership(project, user, { role }), ...instructions],
  });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('pulling the list down syncs', async () => {
  const server = Object.assign(new MemoryServer(), { isReachable: false });
  const services = { httpClient: server.createHttpClient() };
  await renderApp({ user: server.user, records: buildProjects(1), services });
  server.isReachable = true;

  await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushUpdates();

  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

describe('the end of a paid plan', () => {
  function renderWithExpiry(date: string) {
    const user = buildUser({ plan: 'paid', planExpiresAt: getInstant('12:00', date) });
    return renderApp({ user, records: buildProjects(1) });
  }

  test.each([
    ['2027-01-27', 'Your paid plan ends on Wed 27 Jan'],
    ['2027-01-13', /^Your paid plan ended on Wed 13 Jan/],
  ])('on %s has a banner that opens Plan', async (date, expectedMessage) => {
    await renderWithExpiry(date);

    await pressControl(expectedMessage);

    expect(getRouteName()).toBe('Plan');
  });

  test.each(['2027-01-28', '2027-01-12'])('on %s, over a week away, has none', async (date) => {
    await renderWithExpiry(date);

    expect(screen.queryByText(/^Your paid plan/)).toBeNull();
  });
});
