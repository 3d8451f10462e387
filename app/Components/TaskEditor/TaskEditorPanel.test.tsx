import { enterText, pressControl } from '@test/phone/actions';
import { flushUpdates, getRouteName } from '@test/phone/renderApp';
import {
  dependency,
  formwork,
  openEditor,
  project,
  queryPanel,
  rebar,
} from '@test/phone/taskEditor';
import { buildAssignment, buildMembership, buildTask, buildUser } from '@test/records';
import { act, screen } from '@testing-library/react-native';
import { createId } from '@Utils/ids';
import { DeviceEventEmitter, Platform } from 'react-native';

jest.mock('@Screens/Gantt/GanttScreen', () => ({
  GanttScreen: jest.requireActual('@test/phone/TaskEditorHost').TaskEditorHost,
}));

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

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
