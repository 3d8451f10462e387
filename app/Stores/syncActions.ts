import { deleteRejectedChanges } from '@Database/rejectedChanges';

import { commitChanges } from './edits';
import type { Workspace } from './workspace';

export function dismissRejectedChanges(
  { database }: Workspace,
  ids: readonly number[],
): Promise<void> {
  return database.write(({ sql }) => deleteRejectedChanges(sql, ids));
}

export async function dismissTextConflict(workspace: Workspace, id: string): Promise<void> {
  await commitChanges(workspace, [{ type: 'textConflict', id, fields: { deleted: true } }]);
}
