// Queues records that the server acknowledged but no longer has, as after a restored backup.
import type { Transaction } from '@Database/Database';
import { enqueueEntries, type QueueEntry } from '@Database/pendingQueue';
import { selectProjectOwners } from '@Database/projects';
import { selectProjectRecords } from '@Database/records';
import { RECORD_TYPES } from '@Database/recordTables';
import { selectStoredProjectRecords, type StoredRecord } from '@Database/storedRecords';
import type { RecordType } from '@Types/records';
import { getProjectId } from '@Utils/records';

import { evictProject } from './evictRecords';
import { RECEIPT_FIELDS } from './receipts';

const RESENT_TYPES = RECORD_TYPES.filter(
  (type) => type !== 'membership' && type !== 'textConflict',
);

/** Marks every written field as pending. A timestamp that is its own base makes no text conflict. */
export function buildResendEntry(
  type: RecordType,
  { record, timestamps }: StoredRecord,
): QueueEntry {
  const hasMemberRecipient = 'toId' in record && record.toId !== null;
  const baseTimestamps: QueueEntry['baseTimestamps'] = {};
  for (const [field, timestamp] of Object.entries(timestamps)) {
    const isMemberReceipt = hasMemberRecipient && RECEIPT_FIELDS.includes(field);
    if (timestamp && !isMemberReceipt) baseTimestamps[field] = timestamp;
  }
  return { type, id: record.id, projectId: getProjectId(record), baseTimestamps };
}

/** `serverProjectIds` are the projects that the user has in the restored database. */
export async function requeueAfterRestore(
  transaction: Transaction,
  userId: string,
  serverProjectIds: readonly string[],
): Promise<void> {
  await requeueProject(transaction, userId, null);
  for (const { id, ownerId } of await selectProjectOwners(transaction.sql)) {
    if (ownerId === null || ownerId === userId) {
      await requeueProject(transaction, userId, id);
    } else if (!serverProjectIds.includes(id)) {
      await evictProject(transaction, id);
    } else if (await isEditor(transaction, userId, id)) {
      await requeueProject(transaction, userId, id);
    }
  }
}

async function isEditor({ sql }: Transaction, userId: string, projectId: string): Promise<boolean> {
  const memberships = await selectProjectRecords(sql, 'membership', projectId);
  return memberships.some(
    (member) => member.userId === userId && member.status === 'active' && member.role === 'editor',
  );
}

async function requeueProject(
  transaction: Transaction,
  userId: string,
  projectId: string | null,
): Promise<void> {
  for (const type of RESENT_TYPES) {
    const storedRecords = await selectStoredProjectRecords(transaction.sql, type, projectId);
    const entries = storedRecords
      .filter(({ record }) => !('fromId' in record) || (record.fromId ?? userId) === userId)
      .map((stored) => buildResendEntry(type, stored));
    await enqueueEntries(transaction, entries);
  }
}
