import { buildProject, buildTask, TODAY } from '@test/records';
import { createWorkspace } from '@test/workspace';

import { commitChanges } from './edits';
import { filterSites, loadSites, sortSites } from './siteOverview';

const project = buildProject();
const task = buildTask(project);

function listSites(workspace, today = TODAY) {
  return workspace.database.read((sql) => loadSites(workspace, sql, today));
}

function spyOnConnection(workspace, method) {
  return workspace.database.read(async (sql) => jest.spyOn(sql, method));
}

async function createSites(taskFieldsByName) {
  const records = Object.entries(taskFieldsByName).flatMap(([name, taskFields]) => {
    const namedProject = buildProject({ name });
    return taskFields ? [namedProject, buildTask(namedProject, taskFields)] : [namedProject];
  });
  return listSites(await createWorkspace(records));
}

function listNames(sites) {
  return sites.map((site) => site.project.name);
}

test('an unchanged project is listed without reading its tasks', async () => {
  const workspace = await createWorkspace([project, task]);
  const expected = await listSites(workspace);
  const getAllAsync = await spyOnConnection(workspace, 'getAllAsync');

  expect(await listSites(workspace)).toEqual(expected);
  expect(getAllAsync).not.toHaveBeenCalledWith(
    expect.stringContaining('FROM tasks'),
    expect.anything(),
  );
});

test('an edit shows in the next list', async () => {
  const workspace = await createWorkspace([project, task]);
  await listSites(workspace);

  await commitChanges(workspace, [{ type: 'task', id: task.id, fields: { progress: 40 } }]);

  expect(await listSites(workspace)).toMatchObject([
    { status: { actualPercent: 40, delayDays: 0 } },
  ]);
});

test('the delay of an unchanged project grows on the next day', async () => {
  const workspace = await createWorkspace([project, task]);

  expect(await listSites(workspace)).toMatchObject([{ status: { delayDays: 2 } }]);
  expect(await listSites(workspace, '2027-01-21')).toMatchObject([{ status: { delayDays: 3 } }]);
});

test('the forecast of an unchanged project moves on the next day without reading its tasks', async () => {
  const workspace = await createWorkspace([project, task]);
  expect(await listSites(workspace)).toMatchObject([{ lateFinish: '2027-01-26' }]);
  const getAllAsync = await spyOnConnection(workspace, 'getAllAsync');

  expect(await listSites(workspace, '2027-01-21')).toMatchObject([{ lateFinish: '2027-01-27' }]);
  expect(getAllAsync.mock.calls.join()).not.toContain('FROM tasks');
});

test('sites are listed when the cache cannot be written', async () => {
  const workspace = await createWorkspace([project, task]);
  const runAsync = await spyOnConnection(workspace, 'runAsync');
  runAsync.mockRejectedValue(new Error('database or disk is full'));

  expect(await listSites(workspace)).toHaveLength(1);
});

test.each([
  ['name', ['block 2', 'Block 10', 'Yard']],
  ['endDate', ['Block 10', 'block 2', 'Yard']],
  ['progress', ['Yard', 'block 2', 'Block 10']],
])('sites sort by %s', async (sortKey, expected) => {
  const sites = await createSites({
    Yard: null,
    'Block 10': { durationDays: 3, progress: 50 },
    'block 2': { durationDays: 9, progress: 10 },
  });

  expect(listNames(sortSites(sites, sortKey, 'en'))).toEqual(expected);
});

test('a site is finished only when all its work is done', async () => {
  const sites = await createSites({
    Yard: null,
    Clinic: { progress: 100 },
    House: { progress: 99 },
  });

  expect(listNames(filterSites(sites, 'finished'))).toEqual(['Clinic']);
});
