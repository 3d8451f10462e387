import { applyChanges } from '@Database/applyChanges';
import { selectRecords } from '@Database/records';
import { openWorkspace, type Workspace } from '@Stores/workspace';
import type { Change } from '@Types/changes';
import type { RecordType } from '@Types/records';
import type { User } from '@Types/user';

import { createSqlConnection } from './sqlite';

/** Opens a workspace on a new database that holds `records`. */
export async function createWorkspace(records: readonly Change[] = [], user: User | null = null) {
  const workspace = await openWorkspace(createSqlConnection(), user);
  await workspace.database.write((transaction) => applyChanges(transaction, records));
  return workspace;
}

export function readRecords<Type extends RecordType>(
  { database }: Pick<Workspace, 'database'>,
  type: Type,
) {
  return database.read((sql) => selectRecords(sql, type));
}
