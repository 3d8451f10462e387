import { navigationRef } from '@Routes/navigationRef';
import { enterText, pickDate, pressControl } from '@test/phone/actions';
import { getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import { buildMembership, buildProject, buildTask, buildUser, TODAY } from '@test/records';
import { screen, within } from '@testing-library/react-native';
import { createId } from '@Utils/ids';

const PAID_USER = buildUser({ plan: 'paid' });

function buildProjects(count) {
  return Array.from({ length: count }, (_, index) => buildProject({ name: `Site ${index + 1}` }));
}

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

function renderSharedProject(role) {
  const user = buildUser();
  const project = buildProject({ ownerId: createId() });
  return renderApp({ user, records: [project, buildMembership(project, user, { role })] });
}

/** FlashList recycles its cells, so their order on screen is that of their offsets. */
function listSiteNames() {
  const getOffset = (element) => element.props.style?.top ?? getOffset(element.parent);
  return screen
    .getAllByTestId('site-card')
    .sort((left, right) => getOffset(left) - getOffset(right))
    .map((card) => within(card).getByText(/^Site \d/).props.children);
}

function listSheetLabels(title) {
  const texts = within(screen.getByLabelText(title)).getAllByText(/./);
  return texts.map((text) => text.props.children).filter((label) => label !== title);
}

async function chooseMenuItem(siteName, itemLabel) {
  await pressControl(`Menu: ${siteName}`);
  await pressControl(itemLabel);
}

describe('Site Overview', () => {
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

  test.each(['Sort: Oldest first', 'Behind 2'])(
    'on the free plan "%s" opens Plan',
    async (label) => {
      await renderApp({ records: buildDelayedProjects() });

      await pressControl(label);

      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'Plan',
        params: { reason: 'overviewSort' },
      });
    },
  );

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
});

describe('New Project', () => {
  test('saves the name, start date, preset and colour', async () => {
    const { readRecords } = await renderApp();
    await pressControl('Create');

    await enterText('Site name', ' Route 9 Culvert ');
    await pressControl(/^Start date/);
    await pickDate('2027-02-01');
    await pressControl('Civil', 'radio');
    await pressControl('Purple', 'radio');
    await pressControl('Create site');

    expect(await readRecords('project')).toMatchObject([
      {
        name: 'Route 9 Culvert',
        startDate: '2027-02-01',
        industryPreset: 'civil',
        color: '#8348D6',
      },
    ]);
  });

  test('the Gantt replaces the form', async () => {
    await renderApp();
    await pressControl('Add');

    await enterText('Site name', 'Route 9 Culvert');
    await pressControl('Create site');

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Gantt']);
  });

  test.each([
    ['Fill in this field.', '   '],
    ['Use at most 80 characters.', 'x'.repeat(81)],
  ])('an invalid name gets "%s" and creates nothing', async (message, name) => {
    const { readRecords } = await renderApp();
    await pressControl('Create');

    await enterText('Site name', name);
    await pressControl('Create site');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readRecords('project')).toEqual([]);
  });

  test('leaving with a typed name asks first', async () => {
    await renderApp();
    await pressControl('Create');
    await enterText('Site name', 'Route 9');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Route 9');
  });

  test('on the free plan with three sites "+" opens Plan', async () => {
    await renderApp({ records: buildProjects(3) });

    await pressControl('Add');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Plan',
      params: { reason: 'projectLimit' },
    });
  });

  test('a form that is open at the project limit opens Plan and creates nothing', async () => {
    const { readRecords } = await renderApp({ records: buildProjects(3) });
    await openScreen('NewProject');

    await enterText('Site name', 'Site 4');
    await pressControl('Create site');

    expect(getRouteName()).toBe('Plan');
    expect(await readRecords('project')).toHaveLength(3);
  });
});

describe('project menu', () => {
  const EDITOR_LABELS = [
    'Daily reports',
    'Instructions',
    'Report',
    'Site status',
    'Workload',
    'To-do & Memos',
    'Members',
    'Import',
    'Site settings',
    'Name and colour',
    'Duplicate',
    'Leave site',
  ];

  test.each([
    ['editor', EDITOR_LABELS],
    ['viewer', ['Daily reports', 'Instructions', 'Report', 'Site status', 'Members', 'Leave site']],
  ])('has only the items for the role %s', async (role, expectedLabels) => {
    await renderSharedProject(role);

    await pressControl('Menu: Riverside Clinic');

    expect(listSheetLabels('Riverside Clinic')).toEqual(expectedLabels);
  });

  test('a switched-off feature is absent from the card and the menu', async () => {
    const featureToggles = { dailyReports: false, instructions: true, workload: true, todos: true };
    await renderApp({ records: [buildProject({ featureToggles })] });

    await pressControl('Menu: Riverside Clinic');

    expect(screen.getAllByLabelText(/^Instructions/, { includeHiddenElements: true })).toHaveLength(
      2,
    );
    expect(screen.queryByLabelText(/^Daily reports/, { includeHiddenElements: true })).toBeNull();
  });

  test('the card shows a new name after a rename', async () => {
    await renderApp({ records: buildProjects(1) });
    await chooseMenuItem('Site 1', 'Name and colour');

    await enterText('Site name', 'Site 7');
    await pressControl('Save');

    expect(listSiteNames()).toEqual(['Site 7']);
  });

  test('Delete stays disabled until the name is typed', async () => {
    await renderApp({ records: buildProjects(1) });
    await chooseMenuItem('Site 1', 'Delete site');

    await enterText("Type the site's name to confirm", 'Site');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('a site that is read-only on a lapsed plan can be deleted', async () => {
    await renderApp({ records: buildProjects(4) });
    expect(screen.getByText(/Read-only/)).toBeOnTheScreen();
    await chooseMenuItem('Site 4', 'Delete site');

    await enterText("Type the site's name to confirm", 'site 4');
    await pressControl('Delete');

    expect(listSiteNames()).toEqual(['Site 1', 'Site 2', 'Site 3']);
  });

  test('Duplicate opens a copy whose tasks start on the chosen date', async () => {
    const project = buildProject();
    const { readRecords } = await renderApp({ records: [project, buildTask(project)] });
    await chooseMenuItem('Riverside Clinic', 'Duplicate');
    await pressControl(/^Start date/);
    await pickDate('2027-03-03');
    expect(screen.getByText('1 task · 3 – 9 Mar')).toBeOnTheScreen();

    await pressControl('Create site');

    const { projectId } = navigationRef.getCurrentRoute().params;
    expect(await readRecords('task')).toContainEqual(
      expect.objectContaining({ projectId, start: '2027-03-03' }),
    );
  });

  test('at the project limit Duplicate opens Plan', async () => {
    await renderApp({ records: buildProjects(3) });

    await chooseMenuItem('Site 1', 'Duplicate');

    expect(getRouteName()).toBe('Plan');
  });
});

describe('the "+" sheet', () => {
  async function openSheet() {
    await pressControl('Settings', 'tab');
    await pressControl('Add');
  }

  test("with one site, Daily report opens that site's report for today", async () => {
    const project = buildProject();
    await renderApp({ records: [project] });
    await openSheet();

    await pressControl('Daily report');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DailyReportEditor',
      params: { projectId: project.id, date: TODAY },
    });
  });

  test('with several sites, Instruction asks which one', async () => {
    const projects = buildProjects(2);
    await renderApp({ records: projects });
    await openSheet();

    await pressControl('Instruction');
    await pressControl('Site 2', 'radio');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'NewInstruction',
      params: { projectId: projects[1].id },
    });
  });

  test('a viewer is offered only a to-do and a site', async () => {
    await renderSharedProject('viewer');

    await openSheet();

    expect(listSheetLabels('What would you like to add?')).toEqual(['To-do', 'Site']);
  });
});
