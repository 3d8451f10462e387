import { navigationRef } from '@Routes/navigationRef';
import { buildDailyReport, buildOverwrittenNotes } from '@test/dailyRecords';
import { enterText, moveSlider, pressControl } from '@test/phone/actions';
import { advanceToDate } from '@test/phone/clock';
import { flushUpdates, renderApp } from '@test/phone/renderApp';
import { buildProject, buildTask, buildUser, MONDAY } from '@test/records';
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

test('a date selected yesterday gives way to today', async () => {
  await openToday();
  await pressControl('Monday, 18 January');

  await advanceToDate('2027-01-21');

  expect(screen.getByRole('button', { name: 'Thursday, 21 January' })).toBeSelected();
});

test("overdue tasks are counted apart from the day's tasks", async () => {
  await openToday([project, rebar, buildTask(project, { start: '2027-01-04' })]);

  expect(screen.getByText('1 site · 1 task · 1 overdue')).toBeOnTheScreen();
});

test('a site says that its changes are waiting for a signal', async () => {
  await renderApp({ records: [project, rebar], user: buildUser() });

  await pressControl('Today', 'tab');

  expect(screen.getByText('2 changes waiting')).toBeOnTheScreen();
});

describe('the banner of unfinished reports', () => {
  const MESSAGE = '1 daily report to finish';

  test('leads to a draft once its day is over', async () => {
    await openToday();
    await pressControl('Write report: Riverside Clinic');
    await enterText('Notes', 'Boards delivered');
    await pressControl('Back');
    expect(screen.queryByText(MESSAGE)).toBeNull();

    await advanceToDate('2027-01-21');
    await pressControl(MESSAGE);

    expect(screen.getByDisplayValue('Boards delivered')).toBeOnTheScreen();
  });

  test('shows for overwritten notes until they are restored', async () => {
    const report = buildDailyReport(project, { date: MONDAY, notes: 'Crane stood down' });
    await openToday([project, report, buildOverwrittenNotes(report, 'Drains passed')]);

    await pressControl(MESSAGE);
    await pressControl('Keep both');
    await pressControl('Save report');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});

test("a task's caption names its summary, here and in the report", async () => {
  const floor = buildTask(project, { name: 'Level 2' });
  await openToday([project, floor, buildTask(project, { parentId: floor.id })]);
  expect(screen.getByText('until Fri 22 Jan · Level 2')).toBeOnTheScreen();

  await pressControl('Write report: Riverside Clinic');

  expect(screen.getByText('1.1 · was 0% · Level 2')).toBeOnTheScreen();
});
