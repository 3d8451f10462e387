import { commitChanges } from '@Stores/edits';
import { getHistory } from '@Stores/history';
import { enterText, pressControl } from '@test/phone/actions';
import { flushUpdates } from '@test/phone/renderApp';
import {
  dependency,
  formwork,
  openEditor,
  project,
  queryPanel,
  rebar,
} from '@test/phone/taskEditor';
import { getHostWorkspace } from '@test/phone/TaskEditorHost';
import { buildUser } from '@test/records';
import { act, screen } from '@testing-library/react-native';
import { createId } from '@Utils/ids';

jest.mock('@Screens/Gantt/GanttScreen', () => ({
  GanttScreen: jest.requireActual('@test/phone/TaskEditorHost').TaskEditorHost,
}));

async function receiveChanges(changes) {
  await act(() => commitChanges(getHostWorkspace(), changes));
  await flushUpdates();
}

function getLastWrittenFields() {
  const step = getHistory(getHostWorkspace().store.getState(), project.id).undo.at(-1);
  return step.map(({ after }) => after);
}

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
