import { enterText, pressControl } from '@test/phone/actions';
import {
  readBaseTimestamps,
  readFormDrafts,
  restartAfterAutosave,
  writeSyncedChanges,
} from '@test/phone/formDrafts';
import { openScreen, renderApp } from '@test/phone/renderApp';
import { buildProject } from '@test/records';
import { buildMemo, buildTodo } from '@test/todoRecords';
import { EMPTY_TIMESTAMP } from '@Utils/timestamps';

const TEXT_LABEL = /^What /;
const TEXT = 'Gate C from Monday';
const project = buildProject();

async function restoreNewMemo(syncedChanges = []) {
  const app = await renderApp({ records: [project] });
  await openScreen('TodoEditor', { type: 'memo' });
  await enterText(TEXT_LABEL, TEXT);
  await pressControl('Site: Personal');
  await pressControl('Riverside Clinic', 'radio');
  await writeSyncedChanges(app, syncedChanges);
  await restartAfterAutosave(app);
  await openScreen('TodoEditor', { type: 'memo' });
  return app;
}

async function restoreItem(item, colleagueFields = {}) {
  const { type, id } = item;
  const app = await renderApp({ records: [item] });
  await openScreen('TodoEditor', { type, itemId: id });
  await enterText(TEXT_LABEL, TEXT);
  await writeSyncedChanges(app, [{ type, id, fields: colleagueFields }]);
  await restartAfterAutosave(app);
  await openScreen('TodoEditor', { type, itemId: id });
  return app;
}

test('a new memo keeps its text and its project over a restart', async () => {
  const app = await restoreNewMemo();

  await pressControl('Save');

  expect(await app.readRecords('memo')).toMatchObject([{ projectId: project.id, text: TEXT }]);
});

test('a new memo whose project was deleted keeps its text', async () => {
  const app = await restoreNewMemo([{ ...project, fields: { deleted: true } }]);

  await pressControl('Save');

  expect(await app.readRecords('memo')).toMatchObject([{ projectId: null, text: TEXT }]);
});

test('a new to-do without text leaves no draft', async () => {
  const app = await renderApp();
  await openScreen('TodoEditor');
  await pressControl('Next week');

  await restartAfterAutosave(app);

  expect(await readFormDrafts(app)).toEqual([]);
});

test("a restored text does not overwrite a colleague's due date", async () => {
  const app = await restoreItem(buildTodo(), { dueDate: '2027-02-01' });

  await pressControl('Save');

  expect(await app.readRecords('todo')).toMatchObject([{ text: TEXT, dueDate: '2027-02-01' }]);
});

test("a restored memo makes the server keep a colleague's newer text", async () => {
  const memo = buildMemo();
  const app = await restoreItem(memo, { text: 'Gate A is closed' });

  await pressControl('Save');

  expect(await readBaseTimestamps(app, memo)).toMatchObject({ text: EMPTY_TIMESTAMP });
});

test.each(['Save', 'Delete'])('%s removes the draft', async (label) => {
  const app = await restoreItem(buildMemo());

  await pressControl(label);

  expect(await readFormDrafts(app)).toEqual([]);
});
