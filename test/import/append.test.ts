import { computeSchedule } from '@Scheduling/index';
import { revertLastStep } from '@Stores/edits';
import { appendImportedSchedule } from '@Stores/importedSchedules';
import { loadProjectData } from '@Stores/projectData';

import { buildCategory, buildDependency, buildProject, buildTask, buildUser } from '../records';
import { FRIDAY, NEXT_MONDAY, SATURDAY, THURSDAY } from '../scheduling/fixtures';
import { createWorkspace } from '../workspace';
import { describeDependencies, getRows, parseLines } from './parsing';

const project = buildProject({ workWeek: [1, 2, 3, 4, 5] });
const SATURDAY_LINES = [
  'WBS,name,start,predecessors,work type,assignees',
  '1,Fit-out,,,,',
  `1.1,Wiring,${FRIDAY},,electrical,Ito`,
  `1.2,Testing,${SATURDAY},1.1,,`,
];

function loadData(workspace) {
  return workspace.database.read((sql) => loadProjectData(workspace, sql, project.id));
}

async function appendSaturdayWork(workspace) {
  const { calendar } = await loadData(workspace);
  await appendImportedSchedule(workspace, project.id, parseLines(SATURDAY_LINES, { calendar }));
  return loadData(workspace);
}

function getDates(data) {
  return computeSchedule(data).rows.map(({ start, end }) => ({ start, end }));
}

test('the outline and its dependencies are added below the existing tasks', async () => {
  const workspace = await createWorkspace([
    project,
    buildTask(project, { name: 'Slab', order: 9000 }),
  ]);
  const data = await appendSaturdayWork(workspace);

  expect(getRows(data).map(({ wbs, name }) => `${wbs} ${name}`)).toEqual([
    '1 Slab',
    '2 Fit-out',
    '2.1 Wiring',
    '2.2 Testing',
  ]);
  expect(describeDependencies(data)).toEqual(['Wiring FS+0 Testing']);
});

test('an existing work type of the same name is reused', async () => {
  const workType = buildCategory('workType', project, { name: 'Electrical' });
  const data = await appendSaturdayWork(await createWorkspace([project, workType]));

  expect(data.workTypes).toHaveLength(1);
  expect(data.tasks.find(({ name }) => name === 'Wiring').workTypeId).toBe(workType.id);
});

describe('when a Saturday becomes a working day', () => {
  const spanningTask = buildTask(project, { start: THURSDAY, durationDays: 4, order: 1 });
  const overlappingTask = buildTask(project, { start: FRIDAY, durationDays: 1, order: 2 });
  const records = [
    project,
    spanningTask,
    overlappingTask,
    buildDependency(spanningTask, overlappingTask, { lagDays: -3 }),
    buildTask(project, { start: SATURDAY, durationDays: 1, order: 3 }),
    buildTask(project, { start: NEXT_MONDAY, durationDays: 0, order: 4 }),
  ];

  test('every existing task keeps its dates', async () => {
    const workspace = await createWorkspace(records);
    const expectedDates = getDates(await loadData(workspace));
    const data = await appendSaturdayWork(workspace);

    expect(getDates(data).slice(0, expectedDates.length)).toEqual(expectedDates);
  });

  test('one undo restores the project', async () => {
    const workspace = await createWorkspace(records);
    const expectedData = await loadData(workspace);
    await appendSaturdayWork(workspace);
    await revertLastStep(workspace, project.id, 'undo');

    expect(await loadData(workspace)).toEqual(expectedData);
  });
});

test('a viewer cannot append', async () => {
  const sharedProject = { ...project, fields: { ...project.fields, ownerId: 'another-user' } };
  const workspace = await createWorkspace([sharedProject], buildUser());
  await expect(appendSaturdayWork(workspace)).rejects.toMatchObject({ code: 'readOnlyRole' });
});
