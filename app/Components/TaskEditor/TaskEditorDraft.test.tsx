import { writeFormDraft } from '@Database/formDrafts';
import { AUTOSAVE_DELAY_MILLIS } from '@Hooks/useAutosave';
import { enterText, moveSlider, pressControl } from '@test/phone/actions';
import {
  queryDraftBanner,
  readBaseTimestamps,
  readFormDrafts,
  restartAfterAutosave,
  writeSyncedChanges,
} from '@test/phone/formDrafts';
import { flushUpdates, openScreen, renderApp } from '@test/phone/renderApp';
import { dependency, formwork, openEditor, project, rebar } from '@test/phone/taskEditor';
import { screen } from '@testing-library/react-native';
import { EMPTY_TIMESTAMP } from '@Utils/timestamps';

jest.mock('@Screens/Gantt/GanttScreen', () => ({
  GanttScreen: jest.requireActual('@test/phone/TaskEditorHost').TaskEditorHost,
}));

const DURATION_LABEL = 'Duration (working days)';

async function reopenEditor(app, syncedChanges = []) {
  await writeSyncedChanges(app, syncedChanges);
  await restartAfterAutosave(app);
  await openScreen('Gantt', { projectId: project.id, taskId: rebar.id });
}

async function restoreMemo(syncedChanges = []) {
  const app = await openEditor(rebar, [dependency]);
  await enterText('Memo', 'Crane booked');
  await reopenEditor(app, syncedChanges);
  return app;
}

test('changed fields are restored after a restart, with a notice', async () => {
  const app = await openEditor(rebar);
  await enterText(DURATION_LABEL, '8');
  await moveSlider('Progress', 55);

  await reopenEditor(app);

  expect(screen.getByLabelText(DURATION_LABEL)).toHaveDisplayValue('8');
  expect(screen.getByText('55%')).toBeOnTheScreen();
  expect(queryDraftBanner()).toBeOnTheScreen();
});

test("saving a draft keeps a colleague's edit of another field", async () => {
  const app = await restoreMemo([{ ...rebar, fields: { name: 'Mesh' } }]);

  await pressControl('Save');

  expect(await app.readTask(rebar)).toMatchObject({ name: 'Mesh', memo: 'Crane booked' });
});

test('saving a draft does not restore a predecessor that a colleague deleted', async () => {
  const app = await restoreMemo([{ ...dependency, fields: { deleted: true } }]);

  await pressControl('Save');

  expect(await app.readRecords('dependency')).toEqual([]);
});

test("a memo restored twice still makes the server keep a colleague's newer text", async () => {
  const app = await restoreMemo([{ ...rebar, fields: { memo: 'Pump at 9' } }]);
  await enterText('Memo', 'Crane booked for 8');
  await reopenEditor(app);

  await pressControl('Save');

  expect(await readBaseTimestamps(app, rebar)).toEqual({ memo: EMPTY_TIMESTAMP });
});

test('a task that became a summary does not take the duration of its draft', async () => {
  const app = await openEditor(rebar);
  await enterText(DURATION_LABEL, '8');

  await reopenEditor(app, [{ ...formwork, fields: { parentId: rebar.id } }]);

  expect(queryDraftBanner()).toBeNull();
  expect(await readFormDrafts(app)).toEqual([]);
});

test('invalid and unknown fields of a stored draft are skipped', async () => {
  const app = await renderApp({ records: [project, rebar] });
  const draft = {
    name: { value: null },
    start: { value: 'soon' },
    workTypeId: { value: 'deleted' },
    progress: 7,
    color: { value: 'red' },
    memo: { value: 'Crane booked', baseValue: '' },
  };
  await writeFormDraft(app.connection, { formName: 'task', recordId: rebar.id }, draft);

  await reopenEditor(app);

  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Crane booked');
  expect(await readFormDrafts(app)).toEqual([{ memo: draft.memo }]);
});

test.each([[['Save']], [['Close', 'Discard']], [['Discard draft', 'Discard']], [['Delete task']]])(
  '%j removes the draft',
  async (labels) => {
    const app = await restoreMemo();
    await enterText('Name', 'Mesh');

    for (const label of labels) await pressControl(label);
    await flushUpdates(AUTOSAVE_DELAY_MILLIS);

    expect(await readFormDrafts(app)).toEqual([]);
  },
);
