import { enterText, pickDate, pressControl } from '@test/phone/actions';
import { openScreen, renderApp } from '@test/phone/renderApp';
import { buildMembership, buildProject, buildUser } from '@test/records';
import { buildMemo, buildTodo } from '@test/todoRecords';
import { screen } from '@testing-library/react-native';
import { createId } from '@Utils/ids';

const TEXT_LABEL = 'What needs doing?';
const project = buildProject();
const projectTodo = buildTodo({ projectId: project.id, text: 'Book the pump' });

async function openTodos(records = [], options = {}) {
  const app = await renderApp({ records, ...options });
  await pressControl('To-do', 'tab');
  return app;
}

test('"+" creates a personal to-do with a suggested due date', async () => {
  const { readRecords } = await openTodos([project]);

  await pressControl('Add');
  await enterText(TEXT_LABEL, ' Call the surveyor ');
  await pressControl('Next week');
  await pressControl('Save');

  expect(screen.getByRole('checkbox', { name: 'Call the surveyor' })).not.toBeChecked();
  expect(await readRecords('todo')).toMatchObject([{ projectId: null, dueDate: '2027-01-25' }]);
});

test('"+" creates the to-do in the site that the filter shows', async () => {
  const { readRecords } = await openTodos([project]);
  await pressControl('Riverside Clinic');

  await pressControl('Add');
  await enterText(TEXT_LABEL, 'Call the surveyor');
  await pressControl('Save');

  expect(await readRecords('todo')).toMatchObject([{ projectId: project.id }]);
});

test('a to-do that is added from another screen is confirmed', async () => {
  await renderApp();
  await openScreen('TodoEditor');

  await enterText(TEXT_LABEL, 'Call the surveyor');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('To-do added');
});

test('a memo is created in the chosen site', async () => {
  const { readRecords } = await openTodos([project]);

  await pressControl('New memo');
  await enterText('What do you want to remember?', 'Gate B only');
  await pressControl('Site: Personal');
  await pressControl('Riverside Clinic', 'radio');
  await pressControl('Save');

  expect(await readRecords('memo')).toMatchObject([{ projectId: project.id, text: 'Gate B only' }]);
});

test('an empty text is refused at the field', async () => {
  await openTodos();

  await pressControl('New to-do');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
});

test('leaving typed text asks first', async () => {
  await openTodos();
  await pressControl('Add');
  await enterText(TEXT_LABEL, 'Call');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a picked date in the past makes a to-do overdue', async () => {
  await openTodos([buildTodo()]);

  await pressControl('Order rebar');
  await pressControl('Due date: None');
  await pickDate('2027-01-15');
  await pressControl('Save');

  expect(screen.getByText('1 open · 1 overdue')).toBeOnTheScreen();
});

test('a ticked to-do moves into the collapsed Done section', async () => {
  await openTodos([buildTodo()]);

  await pressControl('Order rebar', 'checkbox');
  expect(screen.queryByText('Order rebar')).toBeNull();
  await pressControl(/^Done/);

  expect(screen.getByRole('checkbox', { name: 'Order rebar' })).toBeChecked();
});

test('a deletion can be undone', async () => {
  await openTodos([buildMemo()]);
  await pressControl(/^Gate opens at 7/);
  await pressControl('Delete');
  expect(screen.queryByText('Gate opens at 7')).toBeNull();

  await pressControl('Undo');

  expect(screen.getByText('Gate opens at 7')).toBeOnTheScreen();
});

test('an overwritten memo text can be restored', async () => {
  const memo = buildMemo();
  const fields = {
    recordType: 'memo',
    recordId: memo.id,
    text: 'Gate opens at 6',
    createdAt: memo.fields.updatedAt,
  };
  const { readRecords } = await openTodos([memo, { type: 'textConflict', id: createId(), fields }]);

  await pressControl(/^Gate opens at 7/);
  await pressControl('Use this text');
  await pressControl('Save');

  expect(await readRecords('memo')).toMatchObject([{ text: 'Gate opens at 6' }]);
});

test('a failed save is shown and keeps the typed text', async () => {
  const { connection } = await openTodos([], { services: { reportError: jest.fn() } });
  await pressControl('Add');
  await enterText(TEXT_LABEL, 'Call');
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('Disk full'));

  await pressControl('Save');

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Call');
});

test("a site's screen lists only its own items", async () => {
  await renderApp({ records: [project, projectTodo, buildTodo()] });

  await openScreen('ProjectTodos', { projectId: project.id });

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Book the pump');
});

test.each([
  ['a deleted site', { deleted: true }],
  ['a site where the user is a viewer', { ownerId: buildUser().id }],
])('the items of %s are hidden', async (_description, fields) => {
  const user = buildUser();
  const membership = buildMembership(project, user, { role: 'viewer' });
  const memo = buildMemo({ projectId: project.id });

  await openTodos([project, { ...project, fields }, membership, projectTodo, memo], { user });

  expect(screen.getByText('Nothing to do yet')).toBeOnTheScreen();
});

test("a to-do of a site past the free plan's limit cannot be ticked", async () => {
  const olderProjects = [1, 2, 3].map(() =>
    buildProject({ createdAt: '2026-01-01T00:00:00.000Z' }),
  );

  await openTodos([...olderProjects, project, projectTodo]);

  expect(screen.getByRole('checkbox')).toBeDisabled();
});
