import { buildCategory, buildProject, buildTask } from '@test/records';
import { createWorkspace, readRecords } from '@test/workspace';
import { sortByOrder } from '@Utils/collections';

import { createCategory, deleteCategory, moveCategory, updateCategory } from './categories';

const project = buildProject();
const groups = ['A', 'B', 'C'].map((name) => buildCategory('group', project, { name }));
const firstGroup = { id: groups[0].id, ...groups[0].fields };
const task = buildTask(project, { groupId: firstGroup.id });
let workspace;

beforeEach(async () => {
  workspace = await createWorkspace([project, ...groups, task]);
});

async function readNames() {
  return sortByOrder(await readRecords(workspace, 'group')).map(({ name }) => name);
}

test('a new category comes last', async () => {
  await createCategory(workspace, project.id, 'group', { name: ' Roof ' });

  expect(await readNames()).toEqual(['A', 'B', 'C', 'Roof']);
});

test('creating an existing name returns the existing category', async () => {
  expect(await createCategory(workspace, project.id, 'group', { name: 'ａ' })).toBe(firstGroup.id);
});

test('two moves in quick succession both apply', async () => {
  await Promise.all([1, 1].map((offset) => moveCategory(workspace, 'group', firstGroup, offset)));

  expect(await readNames()).toEqual(['B', 'C', 'A']);
});

test('the first category cannot move further up', async () => {
  await moveCategory(workspace, 'group', firstGroup, -1);

  expect(await readNames()).toEqual(['A', 'B', 'C']);
});

test('deleting a category does not write its tasks', async () => {
  await deleteCategory(workspace, 'group', firstGroup);

  expect(await readRecords(workspace, 'task')).toEqual([{ id: task.id, ...task.fields }]);
});

test('renaming a deleted category is refused', async () => {
  await deleteCategory(workspace, 'group', firstGroup);

  const update = updateCategory(workspace, 'group', firstGroup, { name: 'D' });

  await expect(update).rejects.toMatchObject({ code: 'recordMissing' });
});
