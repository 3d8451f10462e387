import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { Project, RecordMap, RecordType } from '@Types/records';
import { getFieldValue, getProjectId } from '@Utils/records';
import { EMPTY_TIMESTAMP, type Timestamp } from '@Utils/timestamps';

import { issueTimestamp } from './clock';
import type { Transaction } from './Database';
import { type FieldValues, normalizeChanges } from './normalizeChanges';
import { enqueueEntries, type QueueEntry } from './pendingQueue';
import { selectStoredRecords, type StoredRecord, writeStoredRecords } from './records';
import { getFieldDefinitions } from './recordTables';
import { listChangedSwitchKeys } from './switches';

/** What an edit did to one record. A creation is described as a change of `deleted`. */
export interface AppliedChange {
  type: RecordType;
  id: string;
  before: FieldValues;
  after: FieldValues;
  timestamp: Timestamp;
}

interface RecordEdit {
  type: RecordType;
  id: string;
  values: FieldValues;
  existing: StoredRecord | undefined;
}

/**
 * The one way in which a user's edit reaches SQLite: writes the fields, gives each a new
 * timestamp and queues the records for sync.
 */
export async function applyChanges(
  transaction: Transaction,
  changes: readonly Change[],
): Promise<AppliedChange[]> {
  const editsByType = new Map<RecordType, RecordEdit[]>();
  for (const [type, valuesById] of normalizeChanges(changes)) {
    const stored = await selectStoredRecords(transaction.sql, type, [...valuesById.keys()]);
    editsByType.set(
      type,
      [...valuesById].map(([id, values]) => ({ type, id, values, existing: stored.get(id) })),
    );
  }
  const allEdits = [...editsByType.values()].flat();
  if (allEdits.length === 0) return [];

  const timestamp = await issueTimestamp(transaction, findLatestTimestamp(allEdits));
  const queueEntries: QueueEntry[] = [];
  for (const [type, edits] of editsByType) {
    const storedRecords: StoredRecord[] = [];
    for (const edit of edits) {
      const { storedRecord, queueEntry } = stampEdit(edit, timestamp);
      storedRecords.push(storedRecord);
      queueEntries.push(queueEntry);
    }
    await writeStoredRecords(transaction, type, storedRecords);
  }
  await enqueueEntries(transaction, queueEntries);
  return allEdits.map((edit) => describeEdit(edit, timestamp));
}

function findLatestTimestamp(edits: readonly RecordEdit[]): Timestamp {
  let latest = EMPTY_TIMESTAMP;
  for (const { existing } of edits) {
    for (const timestamp of Object.values(existing?.timestamps ?? {})) {
      if (timestamp && timestamp > latest) latest = timestamp;
    }
  }
  return latest;
}

/** Returns the fields and switches to which `edit` gives a new timestamp. */
function listStampedKeys({ type, values, existing }: RecordEdit, record: object): string[] {
  const definitions = getFieldDefinitions(type);
  const fields = Object.keys(values).filter((field) => {
    if (!definitions[field]) throw new Error(`Record type ${type} has no field ${field}.`);
    return !definitions[field].isServerOwned;
  });
  if (type === 'project') {
    const previous = existing?.record as Project | undefined;
    return [...fields, ...listChangedSwitchKeys(previous, record as Project)];
  }
  // A task's `progress` and `progressDate` merge as one value, so an edit of either stamps both.
  const isPartialProgress = type === 'task' && 'progress' in values !== 'progressDate' in values;
  return isPartialProgress ? [...new Set([...fields, 'progress', 'progressDate'])] : fields;
}

function stampEdit(
  edit: RecordEdit,
  timestamp: Timestamp,
): { storedRecord: StoredRecord; queueEntry: QueueEntry } {
  const { type, id, values, existing } = edit;
  const record = existing ? { ...existing.record, ...values } : createRecord(edit);
  const timestamps = { ...existing?.timestamps };
  const baseTimestamps: Record<string, Timestamp> = {};
  for (const key of listStampedKeys(edit, record)) {
    baseTimestamps[key] = timestamps[key] ?? EMPTY_TIMESTAMP;
    timestamps[key] = timestamp;
  }
  return {
    storedRecord: { record, timestamps },
    queueEntry: { type, id, projectId: getProjectId(record), baseTimestamps },
  };
}

function createRecord({ type, id, values }: RecordEdit): RecordMap[RecordType] {
  const record: FieldValues = { id, ...values };
  const definitions = getFieldDefinitions(type);
  for (const field in definitions) {
    if (field in record) continue;
    const { defaultValue } = definitions[field];
    if (defaultValue === undefined) {
      throw new EditError('recordMissing', `No ${type} has id ${id}; a new one needs ${field}.`);
    }
    record[field] = defaultValue;
  }
  return record as unknown as RecordMap[RecordType];
}

function describeEdit(
  { type, id, values, existing }: RecordEdit,
  timestamp: Timestamp,
): AppliedChange {
  if (!existing)
    return { type, id, before: { deleted: true }, after: { deleted: false }, timestamp };
  const before: FieldValues = {};
  for (const field in values) before[field] = getFieldValue(existing.record, field);
  return { type, id, before, after: values, timestamp };
}
