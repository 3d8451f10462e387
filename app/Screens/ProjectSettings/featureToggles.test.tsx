import { buildDailyReport, buildInstruction } from '@test/dailyRecords';
import { pressControl } from '@test/phone/actions';
import { openScreen, renderApp } from '@test/phone/renderApp';
import { buildAssignment, buildProject, buildTask, buildUser, TODAY } from '@test/records';
import { buildTodo } from '@test/todoRecords';
import { screen } from '@testing-library/react-native';

const user = buildUser();
const project = buildProject();
const task = buildTask(project);
const params = { projectId: project.id };
const records = [
  project,
  task,
  buildAssignment(task),
  buildDailyReport(project, { date: TODAY, notes: 'Slab poured' }),
  buildInstruction(project, { toId: user.id, subject: 'Keep gate B clear' }),
  buildTodo({ projectId: project.id, text: 'Book the pump' }),
];

async function toggleFeature(label) {
  await openScreen('ProjectSettings', params);
  await pressControl(label, 'switch');
  await pressControl('Back');
}

function isShown(pattern) {
  return screen.queryAllByText(pattern).length + screen.queryAllByLabelText(pattern).length > 0;
}

/** Visits every view that can show a feature, and returns those in which `pattern` matches. */
async function findViewsShowing(pattern) {
  const views = [];
  for (const tab of ['To-do', 'Today', 'Sites']) {
    await pressControl(new RegExp(`^${tab}`), 'tab');
    if (isShown(pattern)) views.push(tab);
  }
  for (const [view, tab, button] of [
    ['menu', 'Sites', 'Menu: Riverside Clinic'],
    ['add', 'Settings', 'Add'],
  ]) {
    await pressControl(tab, 'tab');
    await pressControl(button);
    if (screen.queryByText(pattern)) views.push(view);
    await pressControl('Close');
  }
  return views;
}

describe.each([
  {
    label: 'Daily reports',
    pattern: /daily report|reported|write report/i,
    views: ['Today', 'Sites', 'menu', 'add'],
    routeName: 'DailyReports',
    storedText: 'Slab poured',
  },
  {
    label: 'Instructions',
    pattern: /instruction/i,
    views: ['Today', 'Sites', 'menu', 'add'],
    routeName: 'Instructions',
    storedText: 'Keep gate B clear',
  },
  {
    label: 'Workload',
    pattern: /Workload/,
    views: ['menu'],
    routeName: 'Workload',
    storedText: 'Rebar crew',
  },
  {
    label: 'To-do & Memos',
    pattern: /To-do & Memos|Book the pump/,
    views: ['To-do', 'menu'],
    routeName: 'ProjectTodos',
    storedText: 'Book the pump',
  },
])('switching off $label', ({ label, pattern, views, routeName, storedText }) => {
  it('removes it from every tab and menu', async () => {
    await renderApp({ records, user });
    expect(await findViewsShowing(pattern)).toEqual(expect.arrayContaining(views));

    await toggleFeature(label);

    expect(await findViewsShowing(pattern)).toEqual([]);
  });

  it('hides its data until it is switched on again', async () => {
    await renderApp({ records, user });
    await toggleFeature(label);
    await openScreen(routeName, params);
    expect(screen.queryByText(storedText)).toBeNull();

    await toggleFeature(label);

    expect(screen.getByText(storedText)).toBeOnTheScreen();
  });
});
