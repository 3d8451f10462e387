import { AUTOSAVE_DELAY_MILLIS } from '@Hooks/useAutosave';
import { enterText, pressControl } from '@test/phone/actions';
import { queryDraftBanner, readFormDrafts, restartAfterAutosave } from '@test/phone/formDrafts';
import { flushUpdates, openScreen, renderApp } from '@test/phone/renderApp';
import { buildProject } from '@test/records';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const project = buildProject();
const otherProject = buildProject({ name: 'Hillside School' });
const BODY = 'Level 2, east side';
const EXPECTED_DRAFT = { body: { value: BODY, baseValue: '' } };

function openForm({ id } = project) {
  return openScreen('NewInstruction', { projectId: id });
}

async function typeDetails() {
  const app = await renderApp({ records: [project, otherProject] });
  AppState.addEventListener.mockClear();
  await openForm();
  await enterText('Details', BODY);
  return app;
}

async function restoreDetails() {
  const app = await typeDetails();
  await restartAfterAutosave(app);
  await openForm();
  return app;
}

/** Blocks reads of drafts. Returns a function that unblocks them. */
function blockDraftReads({ connection }) {
  let unblockReads;
  const unblocked = new Promise((resolve) => (unblockReads = resolve));
  const getAllAsync = connection.getAllAsync.bind(connection);
  jest.spyOn(connection, 'getAllAsync').mockImplementation(async (source, params) => {
    if (String(params?.[0]).startsWith('formDraft:')) await unblocked;
    return getAllAsync(source, params);
  });
  return unblockReads;
}

test('a change is stored while the form stays open', async () => {
  const app = await typeDetails();

  await flushUpdates(AUTOSAVE_DELAY_MILLIS);

  expect(await readFormDrafts(app)).toEqual([EXPECTED_DRAFT]);
});

test('going to the background stores a change without the delay', async () => {
  const app = await typeDetails();

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );

  expect(await readFormDrafts(app)).toEqual([EXPECTED_DRAFT]);
});

test('the text is restored after a restart, with a notice', async () => {
  await restoreDetails();

  expect(screen.getByLabelText('Details')).toHaveDisplayValue(BODY);
  expect(queryDraftBanner()).toBeOnTheScreen();
});

test("another project's form stays empty", async () => {
  const app = await typeDetails();

  await restartAfterAutosave(app);
  await openForm(otherProject);

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('');
});

test('a draft that loads late fills only the fields that are still unchanged', async () => {
  const app = await typeDetails();
  await enterText('Subject', 'Add spacers');
  await restartAfterAutosave(app);
  const unblockReads = blockDraftReads(app);
  await openForm();

  await enterText('Subject', 'Cap the drains');
  unblockReads();
  await flushUpdates();

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Cap the drains');
  expect(screen.getByLabelText('Details')).toHaveDisplayValue(BODY);
});

test('issuing saves the restored text and removes the draft', async () => {
  const app = await restoreDetails();
  await enterText('Your name', 'Aiko');
  await enterText('To', 'Rebar crew');
  await enterText('Subject', 'Add spacers');

  await pressControl('Issue instruction');
  await flushUpdates(AUTOSAVE_DELAY_MILLIS);

  expect(await app.readRecords('instruction')).toMatchObject([{ body: BODY }]);
  expect(await readFormDrafts(app)).toEqual([]);
});

test('"Discard draft" empties the form and removes the draft', async () => {
  const app = await restoreDetails();

  await pressControl('Discard draft');
  await pressControl('Discard');

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('');
  expect(queryDraftBanner()).toBeNull();
  expect(await readFormDrafts(app)).toEqual([]);
});

test('leaving a restored form asks, and Discard removes the draft', async () => {
  const app = await restoreDetails();

  await pressControl('Back');
  await pressControl('Discard');

  expect(await readFormDrafts(app)).toEqual([]);
});
