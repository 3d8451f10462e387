import { buildDailyReport } from '@test/dailyRecords';
import {
  buildAssignment,
  buildCategory,
  buildDependency,
  buildProject,
  buildTask,
  TODAY,
} from '@test/records';
import { createWorkspace } from '@test/workspace';
import { deriveCalendarExceptionId } from '@Utils/ids';

import { commitChanges } from './edits';
import { loadSiteDays } from './siteDays';

const project = buildProject();
const formwork = buildTask(project, { name: 'Formwork', durationDays: 2 });
const rebar = buildTask(project, { name: 'Rebar', durationDays: 2 });
const records = [project, formwork, rebar, buildDependency(formwork, rebar)];

async function readSiteDay(workspace, date = TODAY) {
  const [site] = await workspace.database.read((sql) => loadSiteDays(workspace, sql, date, TODAY));
  return site;
}

it('splits active from overdue tasks by their effective dates', async () => {
  expect(await readSiteDay(await createWorkspace(records))).toMatchObject({
    activeTasks: [{ name: 'Rebar', end: '2027-01-21' }],
    overdueTasks: [{ name: 'Formwork' }],
  });
});

it('drops an overdue task once it is finished', async () => {
  const workspace = await createWorkspace(records);
  await readSiteDay(workspace);
  await commitChanges(workspace, [{ type: 'task', id: formwork.id, fields: { progress: 100 } }]);
  expect((await readSiteDay(workspace)).overdueTasks).toEqual([]);
});

it('gives a task its assignees and the colour of its work type', async () => {
  const workType = buildCategory('workType', project);
  const task = buildTask(project, { workTypeId: workType.id });
  const workspace = await createWorkspace([project, workType, task, buildAssignment(task)]);
  expect((await readSiteDay(workspace)).activeTasks).toMatchObject([
    { assigneeNames: ['Rebar crew'], color: workType.fields.color },
  ]);
});

it('lists no active task on a holiday, and gives its reason', async () => {
  const holiday = {
    type: 'calendarException',
    id: deriveCalendarExceptionId(project.id, TODAY),
    fields: { projectId: project.id, date: TODAY, reason: 'Snow' },
  };
  expect(
    await readSiteDay(await createWorkspace([project, buildTask(project), holiday])),
  ).toMatchObject({
    activeTasks: [],
    holidayReason: 'Snow',
  });
});

it('lists no overdue task on a future date', async () => {
  const site = await readSiteDay(await createWorkspace(records), '2027-01-22');
  expect(site.overdueTasks).toEqual([]);
});

it('counts a report for its own date only', async () => {
  const workspace = await createWorkspace([project, buildDailyReport(project)]);
  expect((await readSiteDay(workspace)).reportStatus).toBe('saved');
  expect((await readSiteDay(workspace, '2027-01-19')).reportStatus).toBe('missing');
});

it('gives a task the name of its summary', async () => {
  const summary = buildTask(project, { name: 'Level 2' });
  const task = buildTask(project, { name: 'Formwork', parentId: summary.id });
  const workspace = await createWorkspace([project, summary, task]);
  expect((await readSiteDay(workspace)).activeTasks).toMatchObject([{ parentName: 'Level 2' }]);
});

it('lists the tasks when the cache cannot be written', async () => {
  const workspace = await createWorkspace(records);
  await workspace.database.read(async (sql) => {
    jest.spyOn(sql, 'runAsync').mockRejectedValue(new Error('database or disk is full'));
  });
  expect((await readSiteDay(workspace)).activeTasks).toMatchObject([{ name: 'Rebar' }]);
});
