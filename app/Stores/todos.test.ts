import { buildProject, TODAY } from '@test/records';
import { buildMemo, buildTodo } from '@test/todoRecords';
import { createWorkspace, readRecords } from '@test/workspace';

import { commitChanges } from './edits';
import { setTodoItemDeleted, updateTodoItem } from './todos';

async function openItem(change) {
  const workspace = await createWorkspace([change]);
  const [record] = await readRecords(workspace, change.type);
  return { workspace, item: { type: change.type, record } };
}

test('changing the due date keeps a text that changed while the form was open', async () => {
  const { workspace, item } = await openItem(buildTodo());
  await commitChanges(workspace, [{ type: 'todo', id: item.record.id, fields: { text: 'New' } }]);

  await updateTodoItem(workspace, item, { ...item.record, dueDate: TODAY });

  expect(await readRecords(workspace, 'todo')).toMatchObject([{ text: 'New', dueDate: TODAY }]);
});

test('a due date can be removed', async () => {
  const { workspace, item } = await openItem(buildTodo({ dueDate: TODAY }));

  await updateTodoItem(workspace, item, { ...item.record, dueDate: null });

  expect(await readRecords(workspace, 'todo')).toMatchObject([{ dueDate: null }]);
});

test('saving an unchanged memo keeps its date', async () => {
  const { workspace, item } = await openItem(buildMemo());

  await updateTodoItem(workspace, item, item.record);

  expect(await readRecords(workspace, 'memo')).toEqual([item.record]);
});

test('an edit of a deleted item is refused', async () => {
  const { workspace, item } = await openItem(buildMemo());
  await setTodoItemDeleted(workspace, item, true);

  const update = updateTodoItem(workspace, item, { ...item.record, text: 'New' });

  await expect(update).rejects.toMatchObject({ code: 'recordMissing' });
});

test('a deletion on a project past the free limit can be undone', async () => {
  const projects = Array.from({ length: 4 }, () => buildProject());
  const workspace = await createWorkspace([...projects, buildMemo({ projectId: projects[3].id })]);
  const [record] = await readRecords(workspace, 'memo');
  await setTodoItemDeleted(workspace, { type: 'memo', record }, true);

  await setTodoItemDeleted(workspace, { type: 'memo', record }, false);

  expect(await readRecords(workspace, 'memo')).toEqual([record]);
});
