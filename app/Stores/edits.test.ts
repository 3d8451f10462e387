import { buildProject, buildTask, TODAY } from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';

import { commitChanges, editSchedule, revertLastStep } from './edits';

const project = buildProject();
const task = buildTask(project, { name: 'Formwork', progress: 20, progressDate: '2027-01-18' });
const buildTaskEdit = (fields) => [{ type: 'task', id: task.id, fields }];

let workspace;
const editTask = (fields) => editSchedule(workspace, project.id, () => buildTaskEdit(fields));
const undoStep = () => revertLastStep(workspace, project.id, 'undo');
const redoStep = () => revertLastStep(workspace, project.id, 'redo');
const readTasks = () => readRecords(workspace, 'task');

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T10:00:00`) });
  workspace = await createWorkspace([project, task]);
});

test('the store shows a committed edit', async () => {
  await editTask({ name: 'Rebar' });

  expect(workspace.store.getState().projectData.get(project.id).tasks).toEqual(await readTasks());
});

test('each of two overlapping edits builds on the one before', async () => {
  const extendTask = () =>
    editSchedule(workspace, project.id, ({ tasks }) =>
      buildTaskEdit({ durationDays: tasks[0].durationDays + 1 }),
    );

  await Promise.all([extendTask(), extendTask()]);

  expect(await readTasks()).toMatchObject([{ durationDays: 7 }]);
});

test('undo reverts steps in reverse order', async () => {
  await editTask({ name: 'Rebar' });
  await editTask({ name: 'Pour slab' });

  await Promise.all([undoStep(), undoStep()]);

  expect(await readTasks()).toMatchObject([{ name: 'Formwork' }]);
});

test('undo removes a created record, and redo restores it', async () => {
  await editSchedule(workspace, project.id, () => [buildTask(project)]);

  await undoStep();
  expect(await readTasks()).toHaveLength(1);
  await redoStep();
  expect(await readTasks()).toHaveLength(2);
});

test('undo skips a field that has changed since', async () => {
  await editTask({ name: 'Rebar', memo: 'Grid C' });
  await commitChanges(workspace, buildTaskEdit({ name: 'Changed by a colleague' }));

  await undoStep();

  expect(await readTasks()).toMatchObject([{ name: 'Changed by a colleague', memo: '' }]);
});

test('undone progress is dated today', async () => {
  await editTask({ progress: 60, progressDate: '2027-01-19' });

  await undoStep();

  expect(await readTasks()).toMatchObject([{ progress: 20, progressDate: TODAY }]);
});

test('a new edit clears the redo stack', async () => {
  await editTask({ name: 'Rebar' });
  await undoStep();
  await editTask({ memo: 'Grid C' });

  await redoStep();

  expect(await readTasks()).toMatchObject([{ name: 'Formwork' }]);
});
