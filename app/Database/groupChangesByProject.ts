import type { Change } from '@Types/changes';
import { groupBy } from '@Utils/collections';
import { getProjectId } from '@Utils/records';

import type { SqlConnection } from './SqlConnection';
import { selectStoredRecords } from './storedRecords';

/** Undefined when only the stored record tells. */
function getStatedProjectId(change: Change): string | null | undefined {
  return change.type === 'project' ? change.id : change.fields.projectId;
}

/** Groups `changes` by project id. Those of global or unknown records are under null. */
export async function groupChangesByProject(
  sql: SqlConnection,
  changes: readonly Change[],
): Promise<Map<string | null, Change[]>> {
  const updates = changes.filter((change) => getStatedProjectId(change) === undefined);
  const storedProjectIds = new Map<string, string | null>();
  for (const [type, typeUpdates] of groupBy(updates, (change) => change.type)) {
    const ids = typeUpdates.map(({ id }) => id);
    for (const [id, { record }] of await selectStoredRecords(sql, type, ids)) {
      storedProjectIds.set(id, getProjectId(record));
    }
  }
  return groupBy(
    changes,
    (change) => getStatedProjectId(change) ?? storedProjectIds.get(change.id) ?? null,
  );
}
