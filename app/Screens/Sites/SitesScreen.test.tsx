import { navigationRef } from '@Routes/navigationRef';
import { enterText, pressControl } from '@test/phone/actions';
import { getRouteName, renderApp } from '@test/phone/renderApp';
import { buildProjects, listSiteNames } from '@test/phone/sites';
import { buildProject, buildTask, buildUser, TODAY } from '@test/records';
import { screen } from '@testing-library/react-native';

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
