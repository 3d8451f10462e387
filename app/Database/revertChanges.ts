import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import { groupBy } from '@Utils/collections';
import isEqual from 'fast-deep-equal';

import type { AppliedChange } from './applyChanges';
import type { FieldValues } from './normalizeChanges';
import { selectFieldValues } from './records';
import type { SqlConnection } from './SqlConnection';

/** Returns the changes that revert `step`, without the fields that have changed since. */
export async function buildRevertChanges(
  sql: SqlConnection,
  step: readonly AppliedChange[],
  today: IsoDate,
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const [type, appliedChanges] of groupBy(step, (change) => change.type)) {
    const ids = appliedChanges.map((change) => change.id);
    const currentValuesById = await selectFieldValues(sql, type, ids, listFields(appliedChanges));
    for (const applied of appliedChanges) {
      const current = currentValuesById.get(applied.id);
      if (!current) continue;
      changes.push({ type, id: applied.id, fields: buildRevertFields(applied, current, today) });
    }
  }
  return changes;
}

/** Returns the fields that `buildRevertFields` reads. */
function listFields(appliedChanges: readonly AppliedChange[]): string[] {
  const fields = new Set(appliedChanges.flatMap(({ after }) => Object.keys(after)));
  if (fields.has('progress') && appliedChanges[0].type === 'task') fields.add('progressDate');
  return [...fields];
}

function buildRevertFields(
  { type, before, after }: AppliedChange,
  current: FieldValues,
  today: IsoDate,
): FieldValues {
  const fields: FieldValues = {};
  for (const field of Object.keys(after)) {
    const isUnchangedSince = isEqual(current[field], after[field]);
    if (isUnchangedSince && field !== 'progressDate') fields[field] = before[field];
  }
  // Progress merges by date first, so restoring the earlier date would lose on the server.
  if (type === 'task' && 'progress' in fields) {
    const progressDate = current.progressDate as IsoDate | null;
    fields.progressDate = progressDate !== null && progressDate > today ? progressDate : today;
  }
  return fields;
}
