import { commitChanges } from '@Stores/edits';
import { commitTaskEdit } from '@Stores/taskEditor';
import { updateTodoItem } from '@Stores/todos';

import { TODAY } from '../records';
import { buildMemo } from '../todoRecords';
import { syncDevices } from './NetworkDevice';
import { launchTeam } from './realServerSetUp';

test('a task memo that arrives while the Task Editor is open is kept on save', async () => {
  const { owner, member, formwork } = await launchTeam();
  await owner.editRecord(formwork, { memo: 'Crane at 8' });
  await syncDevices(owner, member);

  const edit = { taskId: formwork.id, fields: { memo: 'Crane at 9' }, today: TODAY };
  await commitTaskEdit(member.workspace, formwork.fields.projectId, edit, '');
  await member.syncNow();

  expect(await member.readRecords('textConflict')).toMatchObject([{ text: 'Crane at 8' }]);
});

test('a memo text that arrives while its editor is open is kept on save', async () => {
  const { owner, member, formwork } = await launchTeam();
  const memo = buildMemo({ projectId: formwork.fields.projectId });
  await commitChanges(owner.workspace, [memo]);
  await syncDevices(owner, member);
  const [record] = await member.readRecords('memo');
  await owner.editRecord(memo, { text: 'Gate A' });
  await syncDevices(owner, member);

  await updateTodoItem(member.workspace, { type: 'memo', record }, { ...record, text: 'Gate B' });
  await member.syncNow();

  expect(await member.readRecords('textConflict')).toMatchObject([{ text: 'Gate A' }]);
});
