// Removes what the user may no longer read. Unsent edits of those records become rejected changes.
import type { Transaction } from '@Database/Database';
import { deleteQueueEntries, selectPendingRecords } from '@Database/pendingQueue';
import { RECORD_TYPES } from '@Database/recordTables';
import {
  insertRejectedChanges,
  markRejectionsAsAccessLost,
  rejectReportDrafts,
} from '@Database/rejectedChanges';
import {
  removeRecords,
  selectStoredProjectRecords,
  type StoredRecord,
} from '@Database/storedRecords';
import type { RecordType, Role } from '@Types/records';
import type { RejectionReason } from '@Types/sync';

const TYPES_HIDDEN_FROM_VIEWERS: readonly RecordType[] = ['todo', 'memo', 'textConflict'];

export async function evictRecords(
  transaction: Transaction,
  type: RecordType,
  storedRecords: readonly StoredRecord[],
  reason: RejectionReason,
): Promise<void> {
  if (storedRecords.length === 0) return;
  const { sql } = transaction;
  const records = storedRecords.map(({ record }) => record);
  const pendingRecords = await selectPendingRecords(
    sql,
    records.map(({ id }) => ({ type, id })),
  );
  await insertRejectedChanges(sql, pendingRecords, reason);
  await deleteQueueEntries(sql, pendingRecords);
  await removeRecords(transaction, type, records);
}

export async function evictProject(transaction: Transaction, projectId: string): Promise<void> {
  await markRejectionsAsAccessLost(transaction.sql, projectId);
  await rejectReportDrafts(transaction.sql, projectId, 'accessLost');
  // Children first: the summary of an unsent edit reads the names of its project and tasks.
  for (const type of [...RECORD_TYPES].reverse()) {
    const storedRecords = await selectStoredProjectRecords(transaction.sql, type, projectId);
    await evictRecords(transaction, type, storedRecords, 'accessLost');
  }
}

export async function evictRecordsHiddenFromRole(
  transaction: Transaction,
  projectId: string,
  role: Role,
): Promise<void> {
  if (role === 'owner') return;
  const memberships = await selectStoredProjectRecords(transaction.sql, 'membership', projectId);
  const invites = memberships.filter(({ record }) => record.userId === null);
  await evictRecords(transaction, 'membership', invites, 'forbidden');

  if (role === 'editor') return;
  await rejectReportDrafts(transaction.sql, projectId, 'forbidden');
  for (const type of TYPES_HIDDEN_FROM_VIEWERS) {
    const storedRecords = await selectStoredProjectRecords(transaction.sql, type, projectId);
    await evictRecords(transaction, type, storedRecords, 'forbidden');
  }
}
