import {
  buildDependency,
  buildProject,
  buildTask,
  buildUser,
  buildViewerAccess,
  MONDAY,
  TODAY,
} from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';
import { indexById } from '@Utils/collections';
import { createId } from '@Utils/ids';

import { revertLastStep } from './edits';
import { loadProjectData } from './projectData';
import { buildCopyChanges } from './projectTemplate';
import { commitBaseline, commitDayClosure, commitForecast, commitGapClosure } from './replanning';

const project = buildProject();
const tasks = [buildTask(project), buildTask(project, { start: '2027-01-26' })];
const records = [project, ...tasks, buildDependency(...tasks)];
const closure = {
  date: TODAY,
  reason: 'Rain',
  shiftsLaterWork: true,
  indoorTaskIds: [tasks[0].id],
};

const EDITS = Object.entries({
  commitBaseline: (workspace) => commitBaseline(workspace, project.id, TODAY),
  commitForecast: (workspace) => commitForecast(workspace, project.id, TODAY),
  commitDayClosure: (workspace) => commitDayClosure(workspace, project.id, closure),
  commitGapClosure: (workspace) => commitGapClosure(workspace, project.id, tasks[0].id, TODAY),
});

function readSchedule(workspace) {
  const types = ['task', 'dependency', 'calendarException', 'baselineTask'];
  return Promise.all(types.map(async (type) => indexById(await readRecords(workspace, type))));
}

test.each(EDITS)('one undo reverts all of %s', async (_name, runEdit) => {
  const workspace = await createWorkspace(records);
  const expected = await readSchedule(workspace);

  await runEdit(workspace);
  expect(await readSchedule(workspace)).not.toEqual(expected);
  await revertLastStep(workspace, project.id, 'undo');

  expect(await readSchedule(workspace)).toEqual(expected);
});

test.each(EDITS)('%s refuses a viewer', async (_name, runEdit) => {
  const viewer = buildUser();
  const workspace = await createWorkspace(
    [...records, ...buildViewerAccess(project, viewer)],
    viewer,
  );

  await expect(runEdit(workspace)).rejects.toMatchObject({ code: 'readOnlyRole' });
});

test('undo restores a replaced baseline', async () => {
  const workspace = await createWorkspace(records);
  await commitBaseline(workspace, project.id, MONDAY);
  await commitForecast(workspace, project.id, TODAY);
  const expected = await readSchedule(workspace);

  await commitBaseline(workspace, project.id, TODAY);
  await revertLastStep(workspace, project.id, 'undo');

  expect(await readSchedule(workspace)).toEqual(expected);
});

test('a copy of a project has no baseline', async () => {
  const workspace = await createWorkspace(records);
  await commitBaseline(workspace, project.id, TODAY);
  const data = await workspace.database.read((sql) => loadProjectData(workspace, sql, project.id));

  const changes = buildCopyChanges(data, createId(), {
    name: 'Copy',
    startDate: TODAY,
    color: '#405DF0',
  });

  expect(changes.map(({ type }) => type)).not.toContain('baselineTask');
});

describe('with late rows past the free row limit', () => {
  const largeProject = [...records, ...Array.from({ length: 58 }, () => buildTask(project))];

  test('a baseline covers every row', async () => {
    const workspace = await createWorkspace(largeProject);
    await commitBaseline(workspace, project.id, TODAY);
    expect(await readRecords(workspace, 'baselineTask')).toHaveLength(60);
  });

  test('a day can be closed', async () => {
    const workspace = await createWorkspace(largeProject);
    await commitDayClosure(workspace, project.id, closure);
    expect(await readRecords(workspace, 'calendarException')).toMatchObject([
      { date: TODAY, reason: 'Rain' },
    ]);
  });

  test('a day inside a finished row past the limit can be closed and opened again', async () => {
    const finishedTask = buildTask(project, { progress: 100 });
    const workspace = await createWorkspace([...largeProject, finishedTask]);
    const expected = await readSchedule(workspace);

    await commitDayClosure(workspace, project.id, closure);
    expect(await readSchedule(workspace)).not.toEqual(expected);
    await revertLastStep(workspace, project.id, 'undo');

    expect(await readSchedule(workspace)).toEqual(expected);
  });

  test('rescheduling is refused', async () => {
    const workspace = await createWorkspace(largeProject);
    await expect(commitForecast(workspace, project.id, TODAY)).rejects.toMatchObject({
      code: 'planRowLimit',
    });
  });
});
