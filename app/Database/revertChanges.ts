import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import { groupBy } from '@Utils/collections';
import { getFieldValue } from '@Utils/records';
import { EMPTY_TIMESTAMP, parseTimestamp, type Timestamp } from '@Utils/timestamps';
import isEqual from 'fast-deep-equal';

import type { AppliedChange } from './applyChanges';
import type { FieldValues } from './normalizeChanges';
import type { FieldTimestamps } from './packedTimestamps';
import { selectStoredRecords, type StoredRecord } from './records';
import type { SqlConnection } from './SqlConnection';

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
    const storedRecords = await selectStoredRecords(sql, type, ids);
    for (const applied of appliedChanges) {
      const stored = storedRecords.get(applied.id);
      if (!stored) continue;
      changes.push({ type, id: applied.id, fields: buildRevertFields(applied, stored, today) });
    }
  }
  return changes;
}

/** Returns the fields that a device other than that of `stepTimestamp` has written after it. */
function listRemoteFields(timestamps: FieldTimestamps, stepTimestamp: Timestamp): string[] {
  const { deviceId } = parseTimestamp(stepTimestamp);
  return Object.keys(timestamps).filter((field) => {
    const timestamp = timestamps[field] ?? EMPTY_TIMESTAMP;
    return timestamp > stepTimestamp && !timestamp.endsWith(deviceId);
  });
}

function buildRevertFields(
  { before, after, timestamp }: AppliedChange,
  { record, timestamps }: StoredRecord,
  today: IsoDate,
): FieldValues {
  const remoteFields = listRemoteFields(timestamps, timestamp);
  if (before.deleted && remoteFields.some((field) => !INDIRECT_FIELDS.includes(field))) return {};

  const fields: FieldValues = {};
  for (const field of Object.keys(after)) {
    const isUnchangedSince =
      !remoteFields.includes(field) && isEqual(getFieldValue(record, field), after[field]);
    if (isUnchangedSince && field !== 'progressDate') fields[field] = before[field];
  }
  // Progress merges by date first, so restoring the earlier date would lose on the server.
  if ('progress' in fields && 'progressDate' in record) {
    const { progressDate } = record;
    fields.progressDate = progressDate !== null && progressDate > today ? progressDate : today;
  }
  return fields;
}
