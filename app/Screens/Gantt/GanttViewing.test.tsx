import { pressControl } from '@test/phone/actions';
import {
  DAY_WIDTH,
  dragBar,
  finishAnimations,
  firePan,
  getBar,
  getBarDates,
  getBarPoint,
  listRowLabels,
  measureInChart,
  renderGantt,
  rotateToLandscape,
} from '@test/phone/gantt';
import { measureGanttCosts } from '@test/phone/ganttCosts';
import { getRouteName, openScreen } from '@test/phone/renderApp';
import {
  buildAssignment,
  buildCategory,
  buildDependency,
  buildMembership,
  buildProject,
  buildTask,
  buildUser,
} from '@test/records';
import { act, screen, within } from '@testing-library/react-native';
import { createId } from '@Utils/ids';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Svg from 'react-native-svg';

import { TOUCH_ROW_HEIGHT, WIDE_PANE_WIDTH } from './model/metrics';

const project = buildProject();
const carpentry = buildCategory('workType', project, { name: 'Carpentry' });
const blockA = buildCategory('group', project, { name: 'Block A' });
const foundation = buildTask(project, { name: 'Foundation' });
const formwork = buildTask(project, {
  parentId: foundation.id,
  progress: 60,
  workTypeId: carpentry.id,
  groupId: blockA.id,
});
const roofing = buildTask(project, { name: 'Roofing', start: '2027-06-07' });
const records = [project, carpentry, blockA, foundation, formwork, roofing];
const paidUser = buildUser({ plan: 'paid' });

function buildChain(taskCount) {
  const tasks = Array.from({ length: taskCount }, (_, index) =>
    buildTask(project, { name: `Task ${index + 1}`, order: index, durationDays: 3 }),
  );
  const dependencies = tasks.slice(1).map((task, index) => buildDependency(tasks[index], task));
  return [project, ...tasks, ...dependencies];
}

function isBarInView(taskName) {
  const { x } = getBarPoint(taskName);
  return x > WIDE_PANE_WIDTH && x < 844;
}

async function openTask(task) {
  await openScreen('Gantt', { projectId: project.id, taskId: task.id });
  await finishAnimations();
}

describe('the view', () => {
  test('a row shows its assignees, and its bar its dates and progress', async () => {
    await renderGantt([...records, buildAssignment(formwork)]);

    expect(screen.getByText('Rebar crew')).toBeOnTheScreen();
    expect(getBar('Formwork')).toHaveAccessibleName('Formwork, 18 – 22 Jan, 60% done');
    expect(within(getBar('Formwork')).getByText('60%')).toBeOnTheScreen();
  });

  test('a percentage stays in view when the start of its bar scrolls away', async () => {
    await renderGantt(records);

    await firePan({ x: 700, y: 300 }, { x: 700 - 4 * DAY_WIDTH, y: 300 });

    expect(getBarPoint('Formwork', 0).x).toBeLessThan(WIDE_PANE_WIDTH);
    expect(measureInChart(within(getBar('Formwork')).getByText('60%')).x).toBe(WIDE_PANE_WIDTH);
  });

  test('a schedule of tasks that last for months opens at month zoom', async () => {
    await renderGantt([project, buildTask(project, { durationDays: 200 })]);

    expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  });

  test('an edge chip scrolls to its bar, and Today scrolls back', async () => {
    await renderGantt(records);

    await pressControl('Scroll to Roofing');
    await finishAnimations();
    expect(['Formwork', 'Roofing'].filter(isBarInView)).toEqual(['Roofing']);
    await pressControl('Go to today');
    await finishAnimations();

    expect(['Formwork', 'Roofing'].filter(isBarInView)).toEqual(['Formwork']);
  });

  test('Fit shows the whole project', async () => {
    await renderGantt(records);

    await pressControl('Fit', 'radio');
    await finishAnimations();

    expect(['Formwork', 'Roofing'].filter(isBarInView)).toHaveLength(2);
  });

  test('zooming in from Fit keeps the first bar in view when today is not', async () => {
    const piling = buildTask(project, { name: 'Piling', start: '2027-04-05' });
    await renderGantt([project, piling, buildTask(project, { start: '2028-04-03' })]);
    await pressControl('Fit', 'radio');

    await pressControl('Day', 'radio');
    await finishAnimations();

    expect(isBarInView('Piling')).toBe(true);
  });

  test('a pinch zooms around the point between the fingers', async () => {
    await renderGantt(records);
    const { x } = getBarPoint('Formwork', 0);

    const events = [1, 1, 2].map((scale) => ({ scale, focalX: x }));
    await act(async () => fireGestureHandler(getByGestureTestId('gantt-pinch'), events));
    await finishAnimations();

    expect(measureInChart(getBar('Formwork'))).toMatchObject({ x, width: 10 * DAY_WIDTH });
  });

  test('a fling scrolls on after the finger lifts', async () => {
    await renderGantt(buildChain(50));
    const initialY = getBarPoint('Task 7').y;

    await firePan({ x: 100, y: 200 }, { x: 100, y: 180 }, { velocityY: -3000 });

    expect(initialY - getBarPoint('Task 7').y).toBeGreaterThan(200);
  });

  test('zoom and collapsed rows are remembered after a restart', async () => {
    const { restartApp } = await renderGantt(records);
    await pressControl('Week', 'radio');
    await pressControl('Collapse Foundation');

    await restartApp();
    await openScreen('Gantt', { projectId: project.id });
    await finishAnimations();

    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
    expect(listRowLabels()).toEqual(['1 Foundation', '2 Roofing']);
  });

  test('the group filter keeps the summaries of matching rows', async () => {
    await renderGantt(records);

    await pressControl('Filter by group');
    await pressControl('Block A', 'radio');

    expect(listRowLabels()).toEqual(['1 Foundation', '1.1 Formwork']);
  });

  test('the legend follows the colour source', async () => {
    await renderGantt(records);
    expect(screen.getByLabelText('Legend')).toHaveTextContent('Carpentry');

    await pressControl('More');
    await pressControl('Group', 'radio');
    await pressControl('Close');

    expect(screen.getByLabelText('Legend')).toHaveTextContent('Block A');
  });

  test('the taskId parameter expands the summary and selects the row', async () => {
    await renderGantt(records);
    await pressControl('Collapse Foundation');

    await openTask(formwork);

    expect(screen.getByLabelText('1.1 Formwork')).toBeSelected();
  });

  test('a dependency that a merge made cyclic is marked', async () => {
    await renderGantt([
      ...records,
      buildDependency(formwork, roofing),
      buildDependency(roofing, formwork),
    ]);

    expect(screen.getAllByTestId('gantt-ignored-dependencies')).not.toHaveLength(0);
    expect(screen.getByText('Dashed link: not applied')).toBeOnTheScreen();
  });

  test('a new row stays above the keyboard on a small phone', async () => {
    await renderGantt(buildChain(20));
    await rotateToLandscape({ width: 640, height: 360 });
    const keyboard = { isVisible: true, height: 230 };

    await jest.mocked(useKeyboardState).withImplementation(
      (select) => select(keyboard),
      async () => {
        await pressControl('Add row');
        await finishAnimations();
      },
    );

    const fieldY = measureInChart(screen.getByLabelText('Task name')).y;
    expect(screen.queryByLabelText('Add row')).toBeNull();
    expect(fieldY + TOUCH_ROW_HEIGHT).toBeLessThanOrEqual(360 - keyboard.height);
    expect(listRowLabels()).toContain('20 Task 20');
  });
});

describe('roles and plans', () => {
  test('a viewer sees the reason, has no edit control and cannot drag', async () => {
    const viewer = buildUser();
    const sharedProject = buildProject({ ownerId: createId() });
    const membership = buildMembership(sharedProject, viewer, { role: 'viewer' });
    await renderGantt([sharedProject, membership, buildTask(sharedProject)], { user: viewer });

    await pressControl('1 Formwork');
    await dragBar('Formwork', 2);

    expect(screen.getByText('View only. You are a viewer of this site.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Add row|Delete row|Indent|Undo)$/)).toBeNull();
    expect(getBar('Formwork').props.accessibilityActions).toEqual([]);
    expect(getBarDates('Formwork')).toBe('18 – 22 Jan');
  });

  test('the critical path opens the Plan screen on the free plan', async () => {
    await renderGantt(records);

    await pressControl('Critical path', 'switch');

    expect(getRouteName()).toBe('Plan');
  });

  test('the critical path marks the tasks without float on a paid plan', async () => {
    await renderGantt(records, { user: paidUser });

    await pressControl('Critical path', 'switch');

    expect(getBar('Roofing')).toHaveAccessibleName(/Critical path$/);
    expect(getBar('Formwork')).toHaveAccessibleName(/done$/);
  });

  test.each(['Add row', 'Duplicate row'])(
    '%s at the row limit opens the Plan screen',
    async (toolName) => {
      await renderGantt(buildChain(50));
      await pressControl('1 Task 1');

      await pressControl(toolName);

      expect(getRouteName()).toBe('Plan');
    },
  );

  test('a row past the limit cannot be dragged, but can be deleted', async () => {
    const chain = buildChain(51);
    const { readRecords } = await renderGantt(chain);
    await openTask(chain[51]);
    const initialDates = getBarDates('Task 51');
    expect(screen.getByText(/rows after the first 50 are read-only/)).toBeOnTheScreen();

    await dragBar('Task 51', 7);
    expect(getBarDates('Task 51')).toBe(initialDates);
    await pressControl('Delete row');

    expect(await readRecords('task')).toHaveLength(50);
  });
});

describe('cost', () => {
  test('5,000 tasks mount and render as much as 50', async () => {
    const smallCosts = await measureGanttCosts(buildChain(50), 'Task 1');
    const { viewCount, dragRenderCount, scrollRenderCount } = smallCosts;

    expect(Math.min(viewCount, dragRenderCount, scrollRenderCount)).toBeGreaterThan(0);
    expect(await measureGanttCosts(buildChain(5000), 'Task 1')).toEqual(smallCosts);
  });

  test('nothing renders between two snaps of a drag', async () => {
    const { betweenSnapsRenderCount } = await measureGanttCosts(buildChain(5), 'Task 1');

    expect(betweenSnapsRenderCount).toBe(0);
  });

  test('a ten-year dependency needs no Svg wider than the screen', async () => {
    const handover = buildTask(project, { name: 'Handover', start: '2037-01-19' });
    await renderGantt([...records, handover, buildDependency(formwork, handover)]);

    const widths = screen
      .getByTestId('gantt-chart')
      .findAllByType(Svg)
      .map((svg) => svg.props.width);

    expect(screen.getAllByTestId('gantt-normal-dependencies')).not.toHaveLength(0);
    expect(Math.max(...widths)).toBeLessThan(844);
  });
});
