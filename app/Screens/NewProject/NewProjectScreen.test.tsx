import { navigationRef } from '@Routes/navigationRef';
import { enterText, pickDate, pressControl } from '@test/phone/actions';
import { getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import { buildProjects } from '@test/phone/sites';
import { screen } from '@testing-library/react-native';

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
