import { navigationRef } from '@Routes/navigationRef';
import { buildDailyReport } from '@test/dailyRecords';
import { moveSlider, pressControl } from '@test/phone/actions';
import { flushUpdates, renderApp } from '@test/phone/renderApp';
import { buildProject, buildTask } from '@test/records';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const project = buildProject();
const rebar = buildTask(project, { name: 'Rebar', progress: 40 });

async function openToday(records = [project, rebar]) {
  const app = await renderApp({ records });
  await pressControl('Today', 'tab');
  return app;
}

test('a saved report shows as reported, with its progress', async () => {
  await openToday();

  await pressControl('Write report: Riverside Clinic');
  await moveSlider('Progress: Rebar', 60);
  await pressControl('Save report');

  expect(screen.getByText('Reported')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Rebar/ })).toHaveTextContent(/60%/);
});

test('a task opens the Gantt at it', async () => {
  await openToday();

  await pressControl(/Rebar/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Gantt',
    params: { taskId: rebar.id },
  });
});

test('a swipe on the date strip selects the next week', async () => {
  await openToday();

  act(() => fireGestureHandler(getByGestureTestId('dateStrip'), [{ translationX: -120 }]));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Wed 27 Jan' })).toBeOnTheScreen();
});

test('a future date offers no report until the user returns to today', async () => {
  await openToday();
  await pressControl('Thursday, 21 January');
  expect(screen.queryByText('Write report')).toBeNull();

  await pressControl('Today');

  expect(screen.getByText('Write report')).toBeOnTheScreen();
});

test('a long list shows all its tasks on request', async () => {
  const tasks = [...'ABCDEFG'].map((bay) => buildTask(project, { name: `Bay ${bay}` }));
  await openToday([project, ...tasks]);
  expect(screen.queryByText('Bay G')).toBeNull();

  await pressControl('Show all 7');

  expect(screen.getByText('Bay G')).toBeOnTheScreen();
});

test('switched-off daily reports are absent while their data stays', async () => {
  const featureToggles = { ...project.fields.featureToggles, dailyReports: false };
  const site = buildProject({ featureToggles });

  const app = await openToday([site, buildTask(site), buildDailyReport(site)]);

  expect(screen.getByText('Formwork')).toBeOnTheScreen();
  expect(screen.queryByText(/Reported|Write report/)).toBeNull();
  expect(await app.readRecords('dailyReport')).toHaveLength(1);
});
