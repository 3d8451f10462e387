import { navigationRef } from '@Routes/navigationRef';
import { pressControl } from '@test/phone/actions';
import { openScreen, renderApp } from '@test/phone/renderApp';
import { buildAssignment, buildProject, buildTask, TODAY } from '@test/records';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const project = buildProject();
const otherProject = buildProject({ name: 'Oak Street House' });

function buildBooking(site, taskFields = {}, assignmentFields = {}) {
  const task = buildTask(site, { start: TODAY, durationDays: 1, ...taskFields });
  return [task, buildAssignment(task, assignmentFields)];
}

async function openWorkload(records) {
  await renderApp({ records: [project, otherProject, ...records] });
  await openScreen('Workload', { projectId: project.id });
}

test('a site without assignments says what to do', async () => {
  await openWorkload([]);

  expect(screen.getByRole('button', { name: 'Open the schedule' })).toBeOnTheScreen();
});

test('a wide window names the month where a new one starts', async () => {
  const size = { width: 1440, height: 900, scale: 1, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });

  await openWorkload(buildBooking(project));

  expect(screen.getByText('Feb')).toBeOnTheScreen();
});

test('summing all sites shows a crew that is booked twice', async () => {
  await openWorkload([...buildBooking(project), ...buildBooking(otherProject)]);
  expect(screen.getByLabelText('Rebar crew, Wed 20 Jan, 8 h')).toBeOnTheScreen();

  await pressControl(/^All sites/, 'switch');

  expect(screen.getByLabelText('Rebar crew, Wed 20 Jan, 16 h, Over 8 h')).toBeOnTheScreen();
});

test("a cell's task opens the Gantt of its own site", async () => {
  const booking = buildBooking(otherProject);
  await openWorkload(booking);
  await pressControl(/^All sites/, 'switch');

  await pressControl('Rebar crew, Wed 20 Jan, 8 h');
  await pressControl(/^Formwork/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Gantt',
    params: { projectId: otherProject.id, taskId: booking[0].id },
  });
});

test('the next overload is one tap away', async () => {
  const overload = buildBooking(project, { start: '2029-06-05' }, { hoursPerDay: 8.5 });
  await openWorkload([...buildBooking(project), ...overload]);

  await pressControl('Next overload: Tue 5 Jun 2029');

  expect(screen.getByLabelText('Rebar crew, Tue 5 Jun, 8.5 h, Over 8 h')).toBeOnTheScreen();
});

test('a week without work leads to the nearest booked week', async () => {
  await openWorkload(buildBooking(project, { start: '2027-03-03' }));

  await pressControl(/^Nobody is booked/);

  expect(screen.getByLabelText('Rebar crew, Wed 3 Mar, 8 h')).toBeOnTheScreen();
});

test('a swipe to the left shows the next week', async () => {
  await openWorkload(buildBooking(project));

  await act(async () =>
    fireGestureHandler(getByGestureTestId('workload-swipe'), [
      { state: State.ACTIVE, translationX: -40 },
      { state: State.END, translationX: -120 },
    ]),
  );

  expect(screen.getByText('25 – 31 Jan')).toBeOnTheScreen();
});

test('200 people over ten years mount about a screenful of cells', async () => {
  const bookings = Array.from({ length: 200 }, (_, index) =>
    buildBooking(project, { durationDays: 2600 }, { personName: `Crew ${index}` }),
  );

  await openWorkload(bookings.flat());

  expect(screen.getAllByLabelText(/^Crew \d+, /).length).toBeLessThan(200);
});
