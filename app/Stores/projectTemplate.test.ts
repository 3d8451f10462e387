import { selectProjectData } from '@Database/projects';
import { getSchedule } from '@Scheduling/index';
import {
  buildAssignment,
  buildCategory,
  buildDependency,
  buildProject,
  buildTask,
  TODAY,
} from '@test/records';
import { createWorkspace } from '@test/workspace';
import { createId, deriveCalendarExceptionId } from '@Utils/ids';

import { createProject } from './projects';
import { buildCopyChanges } from './projectTemplate';

const THURSDAY = '2027-03-04';
const project = buildProject({ location: { lat: 35, lon: 139 }, ownerId: createId() });

async function copyProject(records, startDate = THURSDAY) {
  const workspace = await createWorkspace([project, ...records]);
  const loadData = (id) =>
    workspace.database.read((sql) =>
      selectProjectData(sql, workspace.store.getState().projects.get(id)),
    );
  const original = await loadData(project.id);
  const copyId = createId();
  const values = { name: 'Copy', color: '#0B7F8C', startDate };
  await createProject(workspace, buildCopyChanges(original, copyId, values));
  return { original, originalAfterCopy: await loadData(project.id), copy: await loadData(copyId) };
}

function listDates(data) {
  return getSchedule(data).rows.map(({ wbs, start, end }) => [wbs, start, end]);
}

test('tasks keep their outline and their offsets in working days', async () => {
  const summary = buildTask(project);
  const { copy } = await copyProject([
    summary,
    buildTask(project, { parentId: summary.id, start: '2027-01-18', durationDays: 2 }),
    buildTask(project, { parentId: summary.id, start: '2027-01-21', durationDays: 1 }),
  ]);

  expect(listDates(copy)).toEqual([
    ['1', THURSDAY, '2027-03-09'],
    ['1.1', THURSDAY, '2027-03-05'],
    ['1.2', '2027-03-09', '2027-03-09'],
  ]);
});

test('the calendar is kept, and the copy skips its holidays', async () => {
  const date = '2027-03-05';
  const holiday = {
    type: 'calendarException',
    id: deriveCalendarExceptionId(project.id, date),
    fields: { projectId: project.id, date },
  };

  const { copy } = await copyProject([holiday, buildTask(project, { durationDays: 2 })]);

  expect(copy.calendarExceptions).toMatchObject([
    { id: deriveCalendarExceptionId(copy.project.id, date), date },
  ]);
  expect(listDates(copy)).toEqual([['1', THURSDAY, '2027-03-08']]);
});

test('progress is cleared', async () => {
  const { copy } = await copyProject([buildTask(project, { progress: 60, progressDate: TODAY })]);

  expect(copy.tasks).toMatchObject([{ progress: 0, progressDate: null }]);
});

test('every reference points to a record of the copy', async () => {
  const workType = buildCategory('workType', project);
  const group = buildCategory('group', project);
  const first = buildTask(project, { workTypeId: workType.id, groupId: group.id });
  const second = buildTask(project);

  const { copy } = await copyProject([
    workType,
    group,
    first,
    second,
    buildDependency(first, second, { type: 'SS', lagDays: 2 }),
    buildAssignment(first, { memberId: createId() }),
  ]);

  const [firstCopy, secondCopy] = copy.tasks;
  expect(firstCopy).toMatchObject({ workTypeId: copy.workTypes[0].id, groupId: copy.groups[0].id });
  expect(copy.dependencies).toMatchObject([
    { fromTaskId: firstCopy.id, toTaskId: secondCopy.id, type: 'SS', lagDays: 2 },
  ]);
  expect(copy.assignments).toMatchObject([{ taskId: firstCopy.id, memberId: null }]);
});

test('the copy has neither the location nor the owner of the original', async () => {
  const { copy } = await copyProject([]);

  expect(copy.project).toMatchObject({ name: 'Copy', location: null, ownerId: null });
});

test('the original is unchanged', async () => {
  const task = buildTask(project, { progress: 60 });

  const { original, originalAfterCopy } = await copyProject([task, buildAssignment(task)]);

  expect(originalAfterCopy).toEqual(original);
});

test('a copy that would end after 2099 is refused', async () => {
  await expect(copyProject([buildTask(project)], '2099-12-30')).rejects.toMatchObject({
    code: 'dateOutOfRange',
  });
});
