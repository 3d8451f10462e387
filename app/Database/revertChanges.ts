import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { RecordMap, RecordType } from '@Types/records';
import { groupBy } from '@Utils/collections';
import { getFieldValue } from '@Utils/records';
import isEqual from 'fast-deep-equal';

import type { AppliedChange } from './applyChanges';
import type { FieldValues } from './normalizeChanges';
import { selectStoredRecords } from './records';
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
    const storedRecords = await selectStoredRecords(sql, type, ids);
    for (const applied of appliedChanges) {
      const record = storedRecords.get(applied.id)?.record;
      if (!record) continue;
      changes.push({ type, id: applied.id, fields: buildRevertFields(applied, record, today) });
    }
  }
  return changes;
}

function buildRevertFields(
  { before, after }: AppliedChange,
  record: RecordMap[RecordType],
  today: IsoDate,
): FieldValues {
  const fields: FieldValues = {};
  for (const field of Object.keys(after)) {
    const isUnchangedSince = isEqual(getFieldValue(record, field), after[field]);
    if (isUnchangedSince && field !== 'progressDate') fields[field] = before[field];
  }
  // Progress merges by date first, so restoring the earlier date would lose on the server.
  if ('progress' in fields && 'progressDate' in record) {
    const { progressDate } = record;
    fields.progressDate = progressDate !== null && progressDate > today ? progressDate : today;
  }
  return fields;
}
