import { navigationRef } from '@Routes/navigationRef';
import { enterText, pickDate, pressControl } from '@test/phone/actions';
import { getRouteName, renderApp } from '@test/phone/renderApp';
import {
  buildProjects,
  chooseMenuItem,
  listSheetLabels,
  listSiteNames,
  renderSharedProject,
} from '@test/phone/sites';
import { buildProject, buildTask } from '@test/records';
import { screen } from '@testing-library/react-native';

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
