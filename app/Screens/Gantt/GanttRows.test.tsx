import { enterText, pressControl } from '@test/phone/actions';
import {
  enterRowName,
  finishAnimations,
  getBarDates,
  listRowLabels,
  renderGantt,
  rotateToLandscape,
} from '@test/phone/gantt';
import { flushUpdates, getRouteName } from '@test/phone/renderApp';
import {
  buildAssignment,
  buildDependency,
  buildMembership,
  buildProject,
  buildTask,
  buildUser,
} from '@test/records';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createId } from '@Utils/ids';

const project = buildProject();
const formwork = buildTask(project, { name: 'Formwork', durationDays: 3 });
const rebar = buildTask(project, { name: 'Rebar', start: '2027-01-21', durationDays: 2 });
const unlinkedTasks = [project, formwork, rebar];
const linkedTasks = [...unlinkedTasks, buildDependency(formwork, rebar)];
const mutedErrors = { services: { reportError: jest.fn() } };

describe('rows', () => {
  test('new rows go below the selection, and an empty name adds none', async () => {
    await renderGantt(unlinkedTasks);

    await pressControl('1 Formwork');
    await pressControl('Add row');
    for (const name of ['Props', 'Ties', ' ']) await enterRowName(name);

    expect(listRowLabels()).toEqual(['1 Formwork', '2 Props', '3 Ties', '4 Rebar']);
    expect(screen.queryByLabelText('Task name')).toBeNull();
  });

  test('leaving the screen saves the name being typed', async () => {
    const { readRecords } = await renderGantt([project]);
    await pressControl('Add row');
    await enterText('Task name', 'Scaffold');

    await pressControl('Back');

    expect(await readRecords('task')).toMatchObject([{ name: 'Scaffold' }]);
  });

  test('a name that could not be saved stays in the field', async () => {
    const { connection } = await renderGantt([project], mutedErrors);
    await pressControl('Add row');
    jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk full'));

    await enterRowName('Scaffold');

    expect(screen.getByLabelText('Task name')).toHaveDisplayValue('Scaffold');
  });

  test('a second tap on a name renames the row', async () => {
    await renderGantt(unlinkedTasks);

    await pressControl('2 Rebar');
    await pressControl('2 Rebar');
    await enterRowName('Mesh', 'blur');

    expect(listRowLabels()).toEqual(['1 Formwork', '2 Mesh']);
  });

  test.each([
    [['Indent'], ['1 Formwork', '1.1 Rebar']],
    [
      ['Indent', 'Outdent'],
      ['1 Formwork', '2 Rebar'],
    ],
    [['Move up'], ['1 Rebar', '2 Formwork']],
    [['Duplicate row'], ['1 Formwork', '2 Rebar', '3 Rebar']],
    [
      ['Delete row', 'Undo'],
      ['1 Formwork', '2 Rebar'],
    ],
    [['Delete row', 'Undo', 'Redo'], ['1 Formwork']],
  ])('%j on the second row gives %j', async (toolNames, expectedLabels) => {
    await renderGantt(unlinkedTasks);
    await pressControl('2 Rebar');

    for (const toolName of toolNames) await pressControl(toolName);

    expect(listRowLabels()).toEqual(expectedLabels);
  });

  test('a tap on a bar opens the Task Editor', async () => {
    await renderGantt(unlinkedTasks);

    await pressControl(/^Rebar, /);

    expect(screen.getByDisplayValue('Rebar')).toBeOnTheScreen();
  });

  test('an empty schedule offers an import', async () => {
    await renderGantt([project]);

    await pressControl('Import a schedule');

    expect(getRouteName()).toBe('Import');
  });
});

describe('the task table of a tablet', () => {
  async function fireQueuedEvent(element, eventName) {
    await act(async () => fireEvent(element, eventName));
    await flushUpdates();
  }

  async function tapCellTwice(text) {
    await rotateToLandscape({ width: 1180, height: 820 });
    await finishAnimations();
    for (let tapCount = 0; tapCount < 2; tapCount++) {
      await fireQueuedEvent(screen.getByText(text), 'press');
    }
    return screen.getByTestId('task-table-input');
  }

  test('a second tap edits a cell in place', async () => {
    await renderGantt(linkedTasks);
    const input = await tapCellTwice('20 Jan 2027');
    expect(input).toHaveDisplayValue('20 Jan 2027');

    await fireEvent.changeText(input, '22/1');
    await fireQueuedEvent(input, 'submitEditing');

    expect(getBarDates('Rebar')).toBe('25 – 26 Jan');
  });

  test('assignees follow the name when their column does not fit', async () => {
    await renderGantt([...linkedTasks, buildAssignment(formwork)]);

    await rotateToLandscape({ width: 1180, height: 820 });

    expect(screen.getByText('Formwork Rebar crew')).toBeOnTheScreen();
  });

  test('a viewer cannot open a cell', async () => {
    const viewer = buildUser();
    const sharedProject = buildProject({ ownerId: createId() });
    const membership = buildMembership(sharedProject, viewer, { role: 'viewer' });
    await renderGantt([sharedProject, membership, buildTask(sharedProject)], { user: viewer });

    const input = await tapCellTwice('Formwork');

    expect(input).not.toBeVisible();
    expect(input).toHaveProp('readOnly', true);
  });
});
