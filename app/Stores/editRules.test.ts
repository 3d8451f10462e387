import {
  addDependency,
  addTask,
  deleteTasks,
  dragTask,
  duplicateTask,
  runOutlineCommand,
} from '@Scheduling/index';
import {
  buildAssignment,
  buildDependency,
  buildMembership,
  buildProject,
  buildTask,
  buildUser,
  TODAY,
} from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';
import { createId } from '@Utils/ids';

import { commitChanges, editSchedule, revertLastStep } from './edits';
import { createTodoItem } from './todos';

const ROW_LIMIT = { limit: 'rowLimit' };
const PROJECT_LIMIT = { limit: 'projectLimit' };
const EXPIRY = '2027-02-01T00:00:00.000Z';
const paidUser = buildUser({ plan: 'paid', planExpiresAt: EXPIRY });
const project = buildProject();
const tasks = Array.from({ length: 53 }, (_, order) => buildTask(project, { order }));
const [lastEditable, firstReadOnly, secondReadOnly] = tasks.slice(49);
const olderProjects = [1, 2, 3].map(() => buildProject({ createdAt: '2026-01-01T00:00:00.000Z' }));

let workspace;
const editProject = (buildEdit, origin?) => editSchedule(workspace, project.id, buildEdit, origin);
const addRow = () => editProject((data) => addTask(data, { id: createId() }));
const deleteRow = ({ id }) => editProject((data) => deleteTasks(data, [id]));
const moveRow = ({ id }, command) => editProject((data) => runOutlineCommand(data, [id], command));
const editRecord = ({ type, id }, fields) => editProject(() => [{ type, id, fields }]);
const renameRow = (task) => editRecord(task, { name: 'Rebar' });
const revertStep = (stack) => revertLastStep(workspace, project.id, stack);
const readTasks = () => readRecords(workspace, 'task');
const readTask = async ({ id }) => (await readTasks()).find((task) => task.id === id);
const expirePlan = () => jest.setSystemTime(new Date(EXPIRY));

async function openAsMember(role, projectFields = {}, user = buildUser()) {
  const fields = { ...project.fields, ownerId: createId(), ownerPlan: 'free', ...projectFields };
  const membership = buildMembership(project, user, { role });
  workspace = await createWorkspace([{ ...project, fields }, membership, ...tasks], user);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T10:00:00`) }));

describe('with 49 rows on the free plan', () => {
  beforeEach(async () => {
    workspace = await createWorkspace([project, ...tasks.slice(0, 49)]);
  });

  test('the 50th row is the last that can be added', async () => {
    await addRow();

    await expect(addRow()).rejects.toMatchObject({ ...ROW_LIMIT, role: 'owner' });
    expect(await readTasks()).toHaveLength(50);
  });

  test('a summary with one child cannot be duplicated', async () => {
    await moveRow(tasks[1], 'indent');

    await expect(
      editProject((data) => duplicateTask(data, tasks[0].id, createId)),
    ).rejects.toMatchObject(ROW_LIMIT);
  });

  test('commitChanges adds no row past the limit', async () => {
    await expect(commitChanges(workspace, tasks.slice(49))).rejects.toMatchObject(ROW_LIMIT);
  });

  test('an import is added whole', async () => {
    await editProject(() => tasks.slice(49), 'import');

    expect(await readTasks()).toHaveLength(53);
  });
});

describe('with 53 rows on the free plan', () => {
  const dependency = buildDependency(tasks[0], firstReadOnly);
  const assignment = buildAssignment(firstReadOnly);

  beforeEach(async () => {
    workspace = await createWorkspace([project, ...tasks, dependency, assignment]);
  });

  test('row 50 is editable', async () => {
    await renameRow(lastEditable);

    expect(await readTask(lastEditable)).toMatchObject({ name: 'Rebar' });
  });

  test.each([
    ['name', () => renameRow(firstReadOnly)],
    ['dates', () => editProject((data) => dragTask(data, firstReadOnly.id, 'move', 2))],
    ['position', () => moveRow(secondReadOnly, 'moveDown')],
    ['lag', () => editRecord(dependency, { lagDays: 2 })],
    ['hours', () => editRecord(assignment, { hoursPerDay: 4 })],
    ['assignees', () => editProject(() => [buildAssignment(secondReadOnly)])],
    ['predecessors', () => editProject(() => [buildDependency(tasks[1], secondReadOnly)])],
  ])('a later row keeps its %s', async (_name, runEdit) => {
    await expect(runEdit()).rejects.toMatchObject(ROW_LIMIT);
  });

  test('a dependency moves a read-only row', async () => {
    await editProject((data) => dragTask(data, tasks[0].id, 'move', 2));

    expect(await readTask(firstReadOnly)).toMatchObject({ propagatedStart: '2027-01-27' });
  });

  test('a read-only row can become the predecessor of an editable one', async () => {
    await editProject((data) =>
      addDependency(data, { id: createId(), fromTaskId: secondReadOnly.id, toTaskId: tasks[1].id }),
    );

    expect(await readTask(tasks[1])).toMatchObject({ propagatedStart: '2027-01-25' });
  });

  test('moving an editable row may renumber read-only ones', async () => {
    await moveRow(tasks[0], 'moveDown');

    expect((await readTask(firstReadOnly)).order).toBeGreaterThan(50);
  });

  test('moving a row past the limit can be undone', async () => {
    await moveRow(lastEditable, 'moveDown');

    await revertStep('undo');

    expect(await readTask(lastEditable)).toMatchObject({ order: 49 });
  });

  test('a read-only row can be deleted, and undo restores it', async () => {
    await deleteRow(firstReadOnly);
    expect(await readTasks()).toHaveLength(52);

    await revertStep('undo');
    expect(await readTasks()).toHaveLength(53);
  });

  test('deleting an earlier row makes row 51 editable', async () => {
    await deleteRow(tasks[1]);

    await renameRow(firstReadOnly);

    expect(await readTask(firstReadOnly)).toMatchObject({ name: 'Rebar' });
  });
});

describe('when the plan has lapsed', () => {
  beforeEach(async () => {
    workspace = await createWorkspace([project, ...tasks], paidUser);
  });

  test('undo does not edit a read-only row', async () => {
    await renameRow(firstReadOnly);
    expirePlan();

    await expect(revertStep('undo')).rejects.toMatchObject(ROW_LIMIT);
  });

  test('redo adds no row', async () => {
    await addRow();
    await revertStep('undo');
    expirePlan();

    await expect(revertStep('redo')).rejects.toMatchObject(ROW_LIMIT);
  });
});

describe('with four projects on the free plan', () => {
  beforeEach(async () => {
    workspace = await createWorkspace([...olderProjects, project, tasks[0]]);
  });

  test('no project can be added', async () => {
    await expect(commitChanges(workspace, [buildProject()])).rejects.toMatchObject(PROJECT_LIMIT);
  });

  test('the newest is read-only', async () => {
    await expect(renameRow(tasks[0])).rejects.toMatchObject(PROJECT_LIMIT);
  });

  test("commitChanges finds a stored record's project", async () => {
    const change = { ...tasks[0], fields: { name: 'Rebar' } };

    await expect(commitChanges(workspace, [change])).rejects.toMatchObject(PROJECT_LIMIT);
  });

  test('a row of the newest can be deleted', async () => {
    await deleteRow(tasks[0]);

    expect(await readTasks()).toEqual([]);
  });

  test('deleting an older project makes the newest editable', async () => {
    await commitChanges(workspace, [{ ...olderProjects[0], fields: { deleted: true } }]);

    await renameRow(tasks[0]);

    expect(await readTasks()).toMatchObject([{ name: 'Rebar' }]);
  });
});

describe('an editor', () => {
  test("has a free owner's row limit, whatever the editor's own plan", async () => {
    await openAsMember('editor', {}, paidUser);

    await expect(addRow()).rejects.toMatchObject({ ...ROW_LIMIT, role: 'editor' });
  });

  test("has no limit until the owner's plan expires", async () => {
    const ownerFields = { ownerPlan: 'paid', ownerPlanExpiresAt: EXPIRY, isBeyondFreeLimit: true };
    await openAsMember('editor', ownerFields);
    await addRow();

    expirePlan();

    await expect(renameRow(tasks[0])).rejects.toMatchObject({ ...PROJECT_LIMIT, role: 'editor' });
  });
});

describe('a viewer', () => {
  const addTodo = (projectId) =>
    createTodoItem(workspace, { type: 'todo', projectId, text: 'Order rebar', dueDate: null });

  beforeEach(() => openAsMember('viewer'));

  test.each([
    ['edit a row', () => renameRow(tasks[0])],
    ['delete a row', () => deleteRow(tasks[0])],
    ['import', () => editProject(() => [buildTask(project)], 'import')],
    ["add to the project's to-dos", () => addTodo(project.id)],
  ])('cannot %s', async (_name, runEdit) => {
    await expect(runEdit()).rejects.toMatchObject({ code: 'readOnlyRole' });
  });

  test('can add a global to-do', async () => {
    await addTodo(null);

    expect(await readRecords(workspace, 'todo')).toHaveLength(1);
  });
});
