import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { Project, RecordMap, RecordType } from '@Types/records';
import { getFieldValue, getProjectId } from '@Utils/records';
import { EMPTY_TIMESTAMP, type Timestamp } from '@Utils/timestamps';

import { issueTimestamp } from './clock';
import type { Transaction } from './Database';
import { deleteFormDrafts } from './formDrafts';
import { type FieldValues, normalizeChanges } from './normalizeChanges';
import { getPackedTimestamp, type PackedTimestamps } from './packedTimestamps';
import { enqueueEntries, type QueueEntry } from './pendingQueue';
import { getFieldDefinitions } from './recordTables';
import { type PackedRecord, selectPackedRecords, writePackedRecords } from './storedRecords';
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
  existing: PackedRecord | undefined;
}

type StampedRecord = PackedRecord & Pick<QueueEntry, 'baseTimestamps'>;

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
    const stored = await selectPackedRecords(transaction.sql, type, [...valuesById.keys()]);
    const edits: RecordEdit[] = [];
    valuesById.forEach((values, id) => edits.push({ type, id, values, existing: stored.get(id) }));
    editsByType.set(type, edits);
  }
  const allEdits = [...editsByType.values()].flat();
  if (allEdits.length === 0) return [];

  const timestamp = await issueTimestamp(transaction, findLatestTimestamp(allEdits));
  const queueEntries: QueueEntry[] = [];
  for (const [type, edits] of editsByType) {
    const stampedRecords = edits.map((edit) =>
      edit.existing ? stampUpdate(edit, edit.existing, timestamp) : stampCreation(edit, timestamp),
    );
    await writePackedRecords(transaction, type, stampedRecords);
    for (const { record, baseTimestamps } of stampedRecords) {
      queueEntries.push({ type, id: record.id, projectId: getProjectId(record), baseTimestamps });
    }
  }
  await enqueueEntries(transaction, queueEntries);
  const deletedIds = allEdits.filter(({ values }) => values.deleted).map(({ id }) => id);
  await deleteFormDrafts(transaction.sql, deletedIds);
  return allEdits.map((edit) => describeEdit(edit, timestamp));
}

function findLatestTimestamp(edits: readonly RecordEdit[]): Timestamp {
  let latest = EMPTY_TIMESTAMP;
  for (const { existing } of edits) {
    for (const key in existing?.packed) {
      const timestamp = existing.packed[key];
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

function stampUpdate(
  edit: RecordEdit,
  existing: PackedRecord,
  timestamp: Timestamp,
): StampedRecord {
  const record = { ...existing.record, ...edit.values };
  const packed = { ...existing.packed };
  const baseTimestamps: Record<string, Timestamp> = {};
  for (const key of listStampedKeys(edit, record)) {
    baseTimestamps[key] = getPackedTimestamp(packed, key);
    packed[key] = timestamp;
  }
  return { record, packed, baseTimestamps };
}

function stampCreation(edit: RecordEdit, timestamp: Timestamp): StampedRecord {
  const record = createRecord(edit);
  const baseTimestamps: Record<string, Timestamp> = {};
  for (const key of listStampedKeys(edit, record)) baseTimestamps[key] = EMPTY_TIMESTAMP;
  const packed: PackedTimestamps = { common: timestamp };
  for (const field in record) {
    if (field !== 'id' && !(field in baseTimestamps)) packed[field] = EMPTY_TIMESTAMP;
  }
  return { record, packed, baseTimestamps };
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
