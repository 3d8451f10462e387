import { RECORD_DEFINITIONS, type RecordValues } from '../../records/record.registry.js';
import type { StoredRecord } from '../../records/stored-record.js';
import { copySwitch } from '../../records/switches.js';
import {
  EMPTY_TIMESTAMP,
  type FieldTimestamps,
  packTimestamps,
  unpackTimestamps,
} from '../../records/timestamps.js';
import { type Change, Rejection } from './change.js';

const PROGRESS_FIELDS = ['progress', 'progressDate'];

/** Sorts a task's progress by its date, with no date first, and then by its timestamp. */
function getProgressSortKey(
  { progressDate }: Record<string, unknown>,
  timestamps: FieldTimestamps,
): string {
  const date = typeof progressDate === 'string' ? progressDate : '0000-00-00';
  const { progress: first, progressDate: second } = timestamps;
  return `${date} ${first > second ? first : second}`;
}

/** Builds the record that `change` creates. Omitted fields take their default and no timestamp. */
export function createRecord(change: Change): StoredRecord {
  const { type, id, projectId, scopeId, fields } = change;
  const { defaults, deviceFields, timestampKeys } = RECORD_DEFINITIONS[type];
  const values: RecordValues = Object.assign({ id, deleted: false }, defaults, fields);
  if (type !== 'project') values.projectId = projectId;

  const missingField = deviceFields.find((field) => values[field] === undefined);
  if (missingField) throw new Rejection('record_incomplete', missingField);

  const timestamps = unpackTimestamps(timestampKeys, {
    timestamp: EMPTY_TIMESTAMP,
    timestamps: change.timestamps,
  });
  return { type, scopeId, values, ...packTimestamps(timestamps) };
}

/** Merges field by field and switch by switch: the later timestamp wins. */
export function mergeChange(stored: StoredRecord, change: Change): StoredRecord {
  const { switches, timestampKeys } = RECORD_DEFINITIONS[change.type];
  const timestamps = unpackTimestamps(timestampKeys, stored);
  const fields = Object.keys(change.fields);
  const winningFields = new Set(
    fields.filter((field) => change.timestamps[field] > timestamps[field]),
  );

  if (change.type === 'task' && PROGRESS_FIELDS.every((field) => fields.includes(field))) {
    const isLater =
      getProgressSortKey(change.fields, change.timestamps) >
      getProgressSortKey(stored.values, timestamps);
    for (const field of PROGRESS_FIELDS) {
      if (isLater) winningFields.add(field);
      else winningFields.delete(field);
    }
  }

  const values = { ...stored.values };
  for (const field of winningFields) {
    if (!switches.some((entry) => entry.field === field)) values[field] = change.fields[field];
    timestamps[field] = change.timestamps[field];
  }
  for (const entry of switches.filter(({ key }) => change.timestamps[key] > timestamps[key])) {
    values[entry.field] = copySwitch(entry, change.fields, values);
    timestamps[entry.key] = change.timestamps[entry.key];
  }
  return { ...stored, values, ...packTimestamps(timestamps) };
}

/** Returns `merged` with the values and timestamps that `fields` have in `stored`. */
export function revertFields<Values extends RecordValues>(
  merged: StoredRecord<Values>,
  stored: StoredRecord<Values>,
  fields: (keyof Values & string)[],
): StoredRecord<Values> {
  const values = { ...merged.values };
  for (const field of fields) values[field] = stored.values[field];
  const timestamps = {
    ...unpackTimestamps(RECORD_DEFINITIONS[merged.type].timestampKeys, merged),
    ...unpackTimestamps(fields, stored),
  };
  return { ...merged, values, ...packTimestamps(timestamps) };
}
