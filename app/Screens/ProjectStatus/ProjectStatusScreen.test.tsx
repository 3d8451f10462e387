import { navigationRef } from '@Routes/navigationRef';
import { pressControl } from '@test/phone/actions';
import { getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import {
  buildBaselineTask,
  buildLateSite,
  buildTask,
  buildUser,
  buildViewerAccess,
} from '@test/records';
import { screen } from '@testing-library/react-native';

const { project, rebar, slab, records: lateRecords } = buildLateSite();

async function renderStatus(records, user?) {
  const app = await renderApp({ records, user });
  await openScreen('ProjectStatus', { projectId: project.id });
  return app;
}

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('Site status', () => {
  test('the site card shows a late forecast, and its chip opens the screen', async () => {
    await renderApp({ records: lateRecords });
    expectTexts('Forecast 16 Feb');

    await pressControl('5 days behind');

    expect(getRouteName()).toBe('ProjectStatus');
  });

  test('shows the finishes, the delay and the driving chain', async () => {
    await renderStatus(lateRecords);

    expect(screen.getByTestId('forecast-finish')).toHaveTextContent(/Tue 16 Feb5 days later/);
    expectTexts('Tue 9 Feb', 'Not saved', '(40% − 20%) × 25 ≈', '1 Rebar', '2 Slab');
    expect(screen.getByRole('img', { name: /20% is done/ })).toBeOnTheScreen();
  });

  test('an overdue task opens in the Gantt', async () => {
    const task = buildTask(project, { start: '2027-01-11' });
    await renderStatus([project, task]);

    await pressControl(/was due Fri 15 Jan/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Gantt',
      params: { taskId: task.id },
    });
  });

  test.each([
    ['no tasks', [], 'Nothing to forecast yet'],
    ['a finished project', [buildTask(project, { progress: 100 })], 'All work is done'],
    ['a single milestone', [buildTask(project, { durationDays: 0 })], '1 overdue task'],
    [
      'tasks added and deleted since the baseline',
      [rebar, buildBaselineTask(slab)],
      /1 task added since\s1 task deleted since/,
    ],
  ])('%s shows no NaN', async (_description, records, expectedText) => {
    await renderStatus([project, ...records]);

    expectTexts(expectedText);
    expect(screen.queryByText(/NaN/)).toBeNull();
    expect(screen.UNSAFE_root.findAll(({ props }) => /NaN/.test(props.d))).toHaveLength(0);
  });

  test('the first baseline is saved without a question', async () => {
    await renderStatus(lateRecords);

    await pressControl('Save baseline');

    expectTexts('Against the plan of 20 Jan 2027', 'No slip');
  });

  test.each([
    ['Cancel', 'Against the plan of 4 Jan 2027'],
    ['Replace', 'Against the plan of 20 Jan 2027'],
  ])('replacing a baseline asks first, and follows %s', async (answer, expectedText) => {
    await renderStatus([project, slab, buildBaselineTask(slab)]);

    await pressControl('Replace');
    await pressControl(answer);

    expectTexts(expectedText);
  });

  test('the preview of a reschedule changes no stored date', async () => {
    const { readRecords } = await renderStatus(lateRecords);

    await pressControl('Reschedule to forecast');

    expectTexts('Tue 9 Feb → Tue 16 Feb', '2 tasks move');
    expect(await readRecords('task')).toMatchObject([rebar.fields, slab.fields]);
  });

  test('rescheduling removes the slip until it is undone', async () => {
    await renderStatus(lateRecords);

    await pressControl('Reschedule to forecast');
    await pressControl('Reschedule');
    expect(screen.getByTestId('forecast-finish')).toHaveTextContent(/Tue 16 FebNo slip/);
    await pressControl('Undo');

    expect(screen.getByTestId('forecast-finish')).toHaveTextContent(/5 days later/);
  });

  test('after rescheduling, the forecast still shows its slip against the baseline', async () => {
    await renderStatus(lateRecords);
    await pressControl('Save baseline');

    await pressControl('Reschedule to forecast');
    await pressControl('Reschedule');

    expectTexts('No slip vs schedule', '5 days later vs baseline');
  });

  test('a viewer sees the figures and no edit control', async () => {
    const viewer = buildUser();
    await renderStatus(
      [...lateRecords, ...buildViewerAccess(project, viewer), buildBaselineTask(slab)],
      viewer,
    );

    expectTexts('Tue 16 Feb', 'Fri 22 Jan');
    expect(screen.queryByRole('button', { name: /Reschedule|Replace|Save/ })).toBeNull();
  });
});
