import { enterText, pressControl } from '@test/phone/actions';
import {
  DAY_WIDTH,
  dragBar,
  drawDependency,
  enterRowName,
  finishAnimations,
  firePan,
  getBar,
  getBarDates,
  getBarPoint,
  holdBar,
  listRowLabels,
  renderGantt,
} from '@test/phone/gantt';
import { flushUpdates, openScreen, renderApp } from '@test/phone/renderApp';
import { buildDependency, buildProject, buildTask } from '@test/records';
import { act, fireEvent, screen } from '@testing-library/react-native';

const project = buildProject();
const formwork = buildTask(project, { name: 'Formwork', durationDays: 3 });
const rebar = buildTask(project, { name: 'Rebar', start: '2027-01-21', durationDays: 2 });
const unlinkedTasks = [project, formwork, rebar];
const linkedTasks = [...unlinkedTasks, buildDependency(formwork, rebar)];
const mutedErrors = { services: { reportError: jest.fn() } };

describe('acceptance', () => {
  test('a guest creates a project and three tasks, numbered 1 to 3, in landscape', async () => {
    const { services } = await renderApp();
    await pressControl('Create');
    await enterText('Site name', 'Riverside Clinic');
    await pressControl('Create site');

    await pressControl('Add a task');
    for (const name of ['Formwork', 'Rebar', 'Pour slab']) await enterRowName(name);

    expect(listRowLabels()).toEqual(['1 Formwork', '2 Rebar', '3 Pour slab']);
    expect(services.lockOrientation).toHaveBeenLastCalledWith('landscape');
  });

  test('a drag of two working days moves the successor, also after a restart', async () => {
    const { restartApp } = await renderGantt(linkedTasks);

    await dragBar('Formwork', 2);
    await restartApp();
    await openScreen('Gantt', { projectId: project.id });
    await finishAnimations();

    expect(getBarDates('Formwork')).toBe('20 – 22 Jan');
    expect(getBarDates('Rebar')).toBe('25 – 26 Jan');
  });

  test('a dependency that would form a cycle is refused', async () => {
    const { readRecords } = await renderGantt(linkedTasks);

    await drawDependency('Rebar', 'Formwork');

    expect(screen.getByText('This would create a loop.')).toBeOnTheScreen();
    expect(await readRecords('dependency')).toHaveLength(1);
  });
});

describe('dragging', () => {
  test('a held drag shows its dates and moves the successor, with a tick per snap', async () => {
    const { services } = await renderGantt(linkedTasks);
    const initialX = getBarPoint('Rebar', 0).x;

    const finger = holdBar('Formwork');
    await finger.moveTo(1);
    await finger.moveTo(2);

    expect(screen.getByText('20 – 22 Jan · +2 days')).toBeOnTheScreen();
    expect(getBarPoint('Rebar', 0).x).toBe(initialX + 4 * DAY_WIDTH);
    expect(services.playHapticTick).toHaveBeenCalledTimes(2);
    await finger.cancelTouch();
  });

  test('the toast counts the moved tasks and undoes the drag', async () => {
    await renderGantt(linkedTasks);
    await dragBar('Formwork', 2);
    expect(screen.getByText('2 tasks moved')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(getBarDates('Rebar')).toBe('21 – 22 Jan');
  });

  test.each([
    ['end', 1, '18 – 21 Jan'],
    ['start', 0, '19 – 20 Jan'],
  ])('dragging the %s edge resizes the task', async (_edge, share, expectedDates) => {
    await renderGantt(unlinkedTasks);

    await dragBar('Formwork', 1, share);

    expect(getBarDates('Formwork')).toBe(expectedDates);
  });

  test('a drag that a predecessor stops names it', async () => {
    await renderGantt(linkedTasks);

    await dragBar('Rebar', -2);

    expect(screen.getByText('Waits for Formwork')).toBeOnTheScreen();
    expect(getBarDates('Rebar')).toBe('21 – 22 Jan');
  });

  test('a bar stays where it was released until the write fails, and then returns', async () => {
    const { connection } = await renderGantt(linkedTasks, mutedErrors);
    const initialX = getBarPoint('Formwork').x;
    let rejectWrite;
    jest
      .spyOn(connection, 'runAsync')
      .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectWrite = reject)));

    await dragBar('Formwork', 2);
    expect(getBarPoint('Formwork').x).toBe(initialX + 2 * DAY_WIDTH);
    await act(async () => rejectWrite(new Error('disk full')));
    await flushUpdates();

    expect(getBarPoint('Formwork').x).toBe(initialX);
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('a cancelled touch changes nothing', async () => {
    await renderGantt(linkedTasks);
    const initialPoint = getBarPoint('Formwork');

    const finger = holdBar('Formwork');
    await finger.moveTo(2);
    await finger.cancelTouch();

    expect(getBarPoint('Formwork')).toEqual(initialPoint);
  });

  test('a bar held at the edge scrolls on past the screen', async () => {
    await renderGantt(unlinkedTasks);

    const finger = holdBar('Formwork');
    await finger.moveTo(19);
    await flushUpdates(2000);
    await finger.releaseBar();

    expect(getBarDates('Formwork')).toMatch(/Mar$/);
  });

  test('a diagonal swipe on a bar does not move it', async () => {
    await renderGantt(linkedTasks);
    const { x, y } = getBarPoint('Formwork');

    await firePan({ x, y }, { x: x + 60, y: y + 50 });

    expect(getBarDates('Formwork')).toBe('18 – 20 Jan');
  });

  test('the lock turns dragging off', async () => {
    await renderGantt(linkedTasks);

    await pressControl('Lock bars', 'switch');
    await dragBar('Formwork', 2);

    expect(getBarDates('Formwork')).toBe('18 – 20 Jan');
  });

  test('a summary drags only when it is selected', async () => {
    const child = buildTask(project, { name: 'Props', parentId: formwork.id, durationDays: 3 });
    await renderGantt([project, formwork, child]);
    await dragBar('Formwork', 2);
    expect(getBarDates('Props')).toBe('18 – 20 Jan');

    await pressControl('1 Formwork');
    await dragBar('Formwork', 2);

    expect(getBarDates('Props')).toBe('20 – 22 Jan');
  });

  test('a long press and a drag add a finish-to-start dependency', async () => {
    const { readRecords } = await renderGantt(unlinkedTasks);

    await drawDependency('Formwork', 'Rebar');

    expect(await readRecords('dependency')).toMatchObject([
      { fromTaskId: formwork.id, toTaskId: rebar.id, type: 'FS', lagDays: 0 },
    ]);
  });

  test.each([
    ['moveLater', '19 – 21 Jan'],
    ['shorten', '18 – 19 Jan'],
  ])('the screen reader action %s edits the bar', async (actionName, expectedDates) => {
    await renderGantt(linkedTasks);

    await act(async () =>
      fireEvent(getBar('Formwork'), 'accessibilityAction', { nativeEvent: { actionName } }),
    );
    await flushUpdates();

    expect(getBarDates('Formwork')).toBe(expectedDates);
  });
});
