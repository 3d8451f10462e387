import { pressControl } from '@test/phone/actions';
import { DAY_WIDTH, getBar, getBarDates, measureInChart, renderGantt } from '@test/phone/gantt';
import { getRouteName } from '@test/phone/renderApp';
import {
  buildBaselineTask,
  buildDependency,
  buildProject,
  buildTask,
  buildUser,
  buildViewerAccess,
} from '@test/records';
import { fireEvent, screen } from '@testing-library/react-native';

const HIDDEN = { includeHiddenElements: true };

const project = buildProject();
const formwork = buildTask(project);
const rebar = buildTask(project, { name: 'Rebar', start: '2027-01-27' });
const records = [
  project,
  formwork,
  rebar,
  buildDependency(formwork, rebar),
  buildBaselineTask(rebar),
];

test('a baseline bar stays on its own dates, and the slip is beside the task', async () => {
  await renderGantt(records);

  expect(measureInChart(screen.getByTestId('gantt-baseline-bar'))).toMatchObject({
    x: measureInChart(getBar('Formwork')).x,
    width: 5 * DAY_WIDTH,
  });
  expect(screen.getByText('+7 d', HIDDEN)).toBeOnTheScreen();
});

test('the baseline can be hidden', async () => {
  await renderGantt(records);

  await pressControl('More');
  await pressControl('Baseline');

  expect(screen.queryByTestId('gantt-baseline-bar', HIDDEN)).toBeNull();
});

test('the progress line bends back to the start of a task that has not begun', async () => {
  await renderGantt(records);

  await pressControl('More');
  await pressControl('Progress line');

  const [line] = screen.getAllByTestId('gantt-progress-line', HIDDEN);
  const [todayX, , formworkX] = line.props.d.match(/-?\d+/g).map(Number);
  expect(todayX - formworkX).toBe(2.5 * DAY_WIDTH);
});

test('a date in the header is closed without leaving the Gantt', async () => {
  await renderGantt(records);

  const wednesdayX = measureInChart(getBar('Formwork')).x + 2.5 * DAY_WIDTH;
  fireEvent.press(screen.getByTestId('gantt-header'), { nativeEvent: { pageX: wednesdayX } });
  await pressControl('Next working day');
  await pressControl(/Shift all later work/, 'switch');
  await pressControl('Close this day');

  expect(screen.getByText('Thu 21 Jan closed')).toBeOnTheScreen();
  expect(getBarDates('Rebar')).toBe('28 Jan – 3 Feb');
});

test('the menu opens the rain day on today', async () => {
  await renderGantt(records);

  await pressControl('More');
  await pressControl('Rain day');
  await pressControl('Close this day');

  expect(screen.getByText('Wed 20 Jan closed')).toBeOnTheScreen();
});

test("Close gaps pulls the selected task's successor back", async () => {
  await renderGantt(records);

  await pressControl('1 Formwork');
  await pressControl('Close gaps');

  expect(getBarDates('Rebar')).toBe('25 – 29 Jan');
});

test('the delay opens the site status', async () => {
  await renderGantt(records);

  await pressControl(/2 days behind/);

  expect(getRouteName()).toBe('ProjectStatus');
});

test('a viewer sees the baseline and cannot close a day', async () => {
  const viewer = buildUser();
  await renderGantt([...records, ...buildViewerAccess(project, viewer)], { user: viewer });

  expect(screen.getByTestId('gantt-baseline-bar')).toBeOnTheScreen();
  expect(screen.queryByTestId('gantt-header')).toBeNull();
  await pressControl('More');
  expect(screen.queryAllByRole('button', { name: /Rain day/ })).toEqual([]);
});
