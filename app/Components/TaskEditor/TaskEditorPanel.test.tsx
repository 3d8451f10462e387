import { commitChanges } from '@Stores/edits';
import { getHistory } from '@Stores/history';
import { enterText, moveSlider, pickDate, pressControl } from '@test/phone/actions';
import { flushUpdates, getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import { getHostWorkspace } from '@test/phone/TaskEditorHost';
import {
  buildAssignment,
  buildCategory,
  buildDependency,
  buildMembership,
  buildProject,
  buildTask,
  buildUser,
  TODAY,
} from '@test/records';
import { act, screen } from '@testing-library/react-native';
import { createId } from '@Utils/ids';
import { DeviceEventEmitter, Platform } from 'react-native';

jest.mock('@Screens/Gantt/GanttScreen', () => ({
  GanttScreen: jest.requireActual('@test/phone/TaskEditorHost').TaskEditorHost,
}));

const project = buildProject();
const formwork = buildTask(project, { name: 'Formwork' });
const rebar = buildTask(project, { name: 'Rebar' });
const dependency = buildDependency(formwork, rebar);
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

/** Opens the editor on `task`, in a project that has Formwork, Rebar and `records`. */
async function openEditor(task, records = [], user = undefined) {
  const app = await renderApp({ records: [project, formwork, rebar, ...records], user });
  await openScreen('Gantt', { projectId: project.id, taskId: task.id });
  const readTask = async ({ id }) =>
    (await app.readRecords('task')).find((record) => record.id === id);
  return { ...app, readTask };
}

async function receiveChanges(changes) {
  await act(() => commitChanges(getHostWorkspace(), changes));
  await flushUpdates();
}

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

function getLastWrittenFields() {
  const step = getHistory(getHostWorkspace().store.getState(), project.id).undo.at(-1);
  return step.map(({ after }) => after);
}

function queryPanel() {
  return screen.queryByLabelText('Task Editor');
}

describe('fields', () => {
  test('Save writes the name, start, duration, progress and memo, and closes', async () => {
    const { readTask } = await openEditor(formwork);

    await enterText('Name', ' Slab formwork ');
    await pressControl(/^Start:/);
    await pickDate('2027-02-01');
    await enterText('Duration (working days)', '１２');
    await moveSlider('Progress', 60);
    await enterText('Memo', 'Crane booked');
    await pressControl('Save');

    expect(await readTask(formwork)).toMatchObject({
      name: 'Slab formwork',
      start: '2027-02-01',
      durationDays: 12,
      progress: 60,
      progressDate: TODAY,
      memo: 'Crane booked',
    });
    expect(queryPanel()).toBeNull();
  });

  test('the end date follows the duration across a weekend', async () => {
    await openEditor(formwork);

    await pressControl('Increase: Duration (working days)');

    expect(screen.getByText('Ends Mon 25 Jan 2027')).toBeOnTheScreen();
  });

  test('an invalid duration is named at the field and nothing is saved', async () => {
    const { readTask } = await openEditor(formwork);

    await enterText('Duration (working days)', '2.5');
    await pressControl('Save');

    expect(screen.getByText('Enter a whole number from 0 to 9999.')).toBeOnTheScreen();
    expect(await readTask(formwork)).toMatchObject({ durationDays: 5 });
  });

  test('a duration of 0 is a milestone that can sit at the end of its day', async () => {
    const { readTask } = await openEditor(formwork);

    await enterText('Duration (working days)', '0');
    await pressControl('End of day', 'radio');
    await pressControl('Save');

    expect(await readTask(formwork)).toMatchObject({ durationDays: 0, isEndOfDay: true });
  });

  test.each([
    ['2027-01-19', 'Its predecessors allow Mon 25 Jan at the earliest, so it will start then.'],
    ['2027-01-30', 'That is a day off, so it will start on Mon 1 Feb.'],
    ['2099-12-30', 'Dates must stay between 1990 and 2099.'],
  ])('the start %s gets "%s"', async (start, message) => {
    await openEditor(rebar, [dependency]);

    await pressControl(/^Start:/);
    await pickDate(start);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a work type can be chosen', async () => {
    const workType = buildCategory('workType', project);
    const { readTask } = await openEditor(formwork, [workType]);

    await pressControl('Work type: None');
    await pressControl('Concrete', 'radio');
    await pressControl('Save');

    expect(await readTask(formwork)).toMatchObject({ workTypeId: workType.id });
  });

  test('a group can be created from its picker', async () => {
    const { readTask, readRecords } = await openEditor(formwork);

    await pressControl('Group: None');
    await enterText('Find or add a group', 'East wing');
    await pressControl('Add “East wing”');
    await pressControl('Save');

    const { groupId } = await readTask(formwork);
    expect(await readRecords('group')).toMatchObject([{ id: groupId, name: 'East wing' }]);
  });

  test('a summary shows its derived figures instead of their fields', async () => {
    const child = buildTask(project, { parentId: formwork.id, durationDays: 8, progress: 25 });
    await openEditor(formwork, [child]);

    expect(screen.getByText('8 days')).toBeOnTheScreen();
    expect(screen.getByText('25%')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Duration (working days)')).toBeNull();
  });
});

test('a save does not make the covered Sites screen recompute its summary', async () => {
  const { connection } = await openEditor(formwork);

  await enterText('Duration (working days)', '7');
  await pressControl('Save');

  expect(await connection.getAllAsync('SELECT key FROM schedule_cache', [])).toEqual([]);
});

describe('assignees', () => {
  test('a typed name is saved with its hours', async () => {
    const { readRecords } = await openEditor(formwork);

    await pressControl('Add assignee');
    await enterText('Find or add a person or crew', 'Carpentry crew');
    await pressControl('Add “Carpentry crew”');
    await enterText('Hours a day: Carpentry crew', '6,5');
    await pressControl('Save');

    expect(await readRecords('assignment')).toMatchObject([
      { taskId: formwork.id, personName: 'Carpentry crew', memberId: null, hoursPerDay: 6.5 },
    ]);
  });

  test('a name from another site is suggested', async () => {
    const otherProject = buildProject();
    const otherTask = buildTask(otherProject);
    await openEditor(formwork, [otherProject, otherTask, buildAssignment(otherTask)]);

    await pressControl('Add assignee');

    expect(screen.getByRole('radio', { name: 'Rebar crew' })).toBeOnTheScreen();
  });

  test('choosing a member stores the membership', async () => {
    const membership = buildMembership(project, buildUser({ displayName: 'Aiko' }));
    const { readRecords } = await openEditor(formwork, [membership]);

    await pressControl('Add assignee');
    await pressControl(/^Aiko/, 'radio');
    await pressControl('Save');

    expect(await readRecords('assignment')).toMatchObject([
      { personName: 'Aiko', memberId: membership.id },
    ]);
  });

  test('removing one assignee keeps the next with its hours', async () => {
    const assignments = [
      buildAssignment(formwork),
      buildAssignment(formwork, { personName: 'Aiko', hoursPerDay: 4 }),
    ];
    const { readRecords } = await openEditor(formwork, assignments);

    await pressControl('Remove: Rebar crew');
    await pressControl('Save');

    expect(await readRecords('assignment')).toMatchObject([{ personName: 'Aiko', hoursPerDay: 4 }]);
  });
});

describe('predecessors', () => {
  test('a new predecessor with a type and lag moves the task', async () => {
    const { readTask } = await openEditor(rebar);

    await pressControl('Add predecessor');
    await pressControl(/^1 Formwork/, 'radio');
    await pressControl('SS', 'radio');
    await enterText('Lag (working days): 1 Formwork', '2');
    expect(await screen.findByText('Ends Tue 26 Jan 2027')).toBeOnTheScreen();
    await pressControl('Save');

    expect(await readTask(rebar)).toMatchObject({ propagatedStart: '2027-01-20' });
  });

  test('a predecessor that would close a cycle is refused', async () => {
    await openEditor(formwork, [dependency]);

    await pressControl('Add predecessor');
    await pressControl(/^2 Rebar/, 'radio');
    await pressControl('Back');

    expect(screen.getByText('This would create a loop.')).toBeOnTheScreen();
    expect(screen.queryByText('2 Rebar')).toBeNull();
  });

  test('removing a predecessor does not move the task back', async () => {
    const { readTask, readRecords } = await openEditor(rebar, [dependency]);

    await pressControl('Remove: 1 Formwork');
    await pressControl('Save');

    expect(await readRecords('dependency')).toEqual([]);
    expect(await readTask(rebar)).toMatchObject({ propagatedStart: '2027-01-25' });
  });

  test('a dependency that a merge made cyclic is marked as ignored', async () => {
    await openEditor(formwork, [dependency, buildDependency(rebar, formwork)]);

    expect(screen.getByText(/^Ignored/)).toBeOnTheScreen();
  });

  test('search finds a task far past the rows that the picker has mounted', async () => {
    const tasks = Array.from({ length: 2000 }, (_, index) =>
      buildTask(project, { name: `Pile ${index}` }),
    );
    await openEditor(formwork, tasks);
    await pressControl('Add predecessor');
    expect(screen.getAllByRole('radio').length).toBeLessThan(50);

    await enterText('Find a task by name or number', 'pile 1999');

    expect(await screen.findByRole('radio', { name: /^2002 Pile 1999/ })).toBeOnTheScreen();
  });
});

describe('deleting and closing', () => {
  test('Delete removes the task and its dependencies', async () => {
    const { readTask, readRecords } = await openEditor(formwork, [dependency]);

    await pressControl('Delete task');

    expect(await readTask(formwork)).toBeUndefined();
    expect(await readRecords('dependency')).toEqual([]);
  });

  test('Undo restores a deleted task and its dependencies', async () => {
    const { readTask, readRecords } = await openEditor(formwork, [dependency]);
    await pressControl('Delete task');

    await pressControl('Undo');

    expect(await readTask(formwork)).toMatchObject({ name: 'Formwork' });
    expect(await readRecords('dependency')).toHaveLength(1);
  });

  test('an unchanged form closes without a question', async () => {
    await openEditor(rebar, [dependency, buildAssignment(rebar)]);

    await pressControl('Close');

    expect(queryPanel()).toBeNull();
  });

  test('a changed form stays open when the user keeps editing', async () => {
    await openEditor(formwork);
    await enterText('Memo', 'Crane booked');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Crane booked');
  });

  testOnAndroid(
    'the back button closes the picker, then the panel, and not the Gantt',
    async () => {
      await openEditor(formwork);
      await pressControl('Add predecessor');

      await pressHardwareBack();
      expect(screen.getByLabelText('Name')).toBeOnTheScreen();
      await pressHardwareBack();

      expect(queryPanel()).toBeNull();
      expect(getRouteName()).toBe('Gantt');
    },
  );
});

describe('changes that arrive while the form is open', () => {
  const colleagueEdit = { type: 'task', id: rebar.id, fields: { name: 'Mesh', durationDays: 9 } };

  test('untouched fields follow them, and an edited field keeps its text', async () => {
    await openEditor(rebar);
    await enterText('Name', 'Slab rebar');

    await receiveChanges([colleagueEdit, dependency]);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Slab rebar');
    expect(screen.getByLabelText('Duration (working days)')).toHaveDisplayValue('9');
    expect(screen.getByText('1 Formwork')).toBeOnTheScreen();
  });

  test('they do not count as unsaved changes', async () => {
    await openEditor(rebar);
    await receiveChanges([colleagueEdit, dependency]);

    await pressControl('Close');

    expect(queryPanel()).toBeNull();
  });

  test('Save writes only the field that the user changed', async () => {
    await openEditor(rebar);
    await enterText('Memo', 'Crane booked');
    await receiveChanges([colleagueEdit, dependency]);

    await pressControl('Save');

    expect(getLastWrittenFields()).toEqual([{ memo: 'Crane booked' }]);
  });

  test('a memo that a colleague overwrote can be put back', async () => {
    const { readTask } = await openEditor(rebar);
    const fields = {
      projectId: project.id,
      recordType: 'task',
      recordId: rebar.id,
      text: 'Crane booked',
      createdAt: new Date().toISOString(),
    };
    await receiveChanges([{ type: 'textConflict', id: createId(), fields }]);

    await pressControl('Use this text');
    await pressControl('Save');

    expect(await readTask(rebar)).toMatchObject({ memo: 'Crane booked' });
  });

  test('a user who becomes a viewer keeps the typed text but cannot save it', async () => {
    await openEditor(rebar, [], buildUser());
    await enterText('Memo', 'Crane booked');

    await receiveChanges([{ type: 'project', id: project.id, fields: { ownerId: createId() } }]);

    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Crane booked');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a deleted task can be saved as a new one with what was typed', async () => {
    const { readRecords } = await openEditor(rebar, [dependency]);
    await enterText('Memo', 'Crane booked');
    await receiveChanges(
      [rebar, dependency].map(({ type, id }) => ({ type, id, fields: { deleted: true } })),
    );

    await pressControl('Save as new task');

    const task = (await readRecords('task')).find(({ name }) => name === 'Rebar');
    expect(task).toMatchObject({ memo: 'Crane booked', start: '2027-01-25', durationDays: 5 });
    expect(await readRecords('dependency')).toMatchObject([
      { fromTaskId: formwork.id, toTaskId: task.id },
    ]);
  });
});

describe('read-only tasks', () => {
  const extraTasks = Array.from({ length: 49 }, () => buildTask(project));

  test('a viewer sees the task and the reason, and can only close the panel', async () => {
    const user = buildUser();
    const ownership = { type: 'project', id: project.id, fields: { ownerId: createId() } };
    const membership = buildMembership(project, user, { role: 'viewer' });
    await openEditor(rebar, [ownership, membership, buildAssignment(rebar)], user);

    expect(screen.getByText(/^View only/)).toBeOnTheScreen();
    expect(screen.getByText('Rebar crew · 8 h a day')).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Close');
  });

  test('row 50 of a free site can be saved', async () => {
    await openEditor(extraTasks[47], extraTasks);

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('row 51 of a free site cannot be saved, and its reason leads to Plan', async () => {
    await openEditor(extraTasks[48], extraTasks);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

    await pressControl(/first 50 rows/);

    expect(getRouteName()).toBe('Plan');
  });

  testOnAndroid('the back button leaves the Plan screen that the panel opened', async () => {
    await openEditor(extraTasks[48], extraTasks);
    await pressControl(/first 50 rows/);

    await pressHardwareBack();

    expect(getRouteName()).toBe('Gantt');
  });

  test('row 51 of a free site can be deleted', async () => {
    const { readTask } = await openEditor(extraTasks[48], extraTasks);

    await pressControl('Delete task');

    expect(await readTask(extraTasks[48])).toBeUndefined();
  });
});
