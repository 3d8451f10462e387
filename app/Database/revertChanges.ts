import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import { groupBy } from '@Utils/collections';
import { getFieldValue } from '@Utils/records';
import { parseTimestamp } from '@Utils/timestamps';
import isEqual from 'fast-deep-equal';

import type { AppliedChange } from './applyChanges';
import type { FieldValues } from './normalizeChanges';
import { getPackedTimestamp } from './packedTimestamps';
import type { SqlConnection } from './SqlConnection';
import { type PackedRecord, selectPackedRecords } from './storedRecords';

/** Written as a side effect of an edit of another record. */
const INDIRECT_FIELDS = ['propagatedStart', 'order'];

/**
 * Returns the changes that revert `step`. They leave out the fields that have changed or that
 * another device has written since, and they delete no record that another device has edited since.
 */
export async function buildRevertChanges(
  sql: SqlConnection,
  step: readonly AppliedChange[],
  today: IsoDate,
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const [type, appliedChanges] of groupBy(step, (change) => change.type)) {
    const ids = appliedChanges.map((change) => change.id);
    const storedRecords = await selectPackedRecords(sql, type, ids);
    for (const applied of appliedChanges) {
      const stored = storedRecords.get(applied.id);
      if (!stored) continue;
      changes.push({ type, id: applied.id, fields: buildRevertFields(applied, stored, today) });
    }
  }
  return changes;
}

function buildRevertFields(
  { before, after, timestamp }: AppliedChange,
  { record, packed }: PackedRecord,
  today: IsoDate,
): FieldValues {
  function isWrittenElsewhere(field: string): boolean {
    const fieldTimestamp = getPackedTimestamp(packed, field);
    return (
      fieldTimestamp > timestamp &&
      parseTimestamp(fieldTimestamp).deviceId !== parseTimestamp(timestamp).deviceId
    );
  }

  if (before.deleted) {
    const remoteFields = Object.keys(record).filter(isWrittenElsewhere);
    if (remoteFields.some((field) => !INDIRECT_FIELDS.includes(field))) return {};
  }

  const fields: FieldValues = {};
  for (const field in after) {
    const isUnchangedSince =
      !isWrittenElsewhere(field) && isEqual(getFieldValue(record, field), after[field]);
    if (isUnchangedSince && field !== 'progressDate') fields[field] = before[field];
  }
  // Progress merges by date first, so restoring the earlier date would lose on the server.
  if ('progress' in fields && 'progressDate' in record) {
    const { progressDate } = record;
    fields.progressDate = progressDate !== null && progressDate > today ? progressDate : today;
  }
  return fields;
}
