import type { Database, Transaction } from '@Database/Database';
import { selectAllLocalValues, writeLocalValue } from '@Database/localValues';
import {
  deleteQueueEntries,
  enqueueEntries,
  type PendingRecord,
  type QueueEntry,
  selectPendingRecords,
  selectQueueKeys,
} from '@Database/pendingQueue';
import {
  removeRecords,
  selectStoredRecords,
  type StoredRecord,
  writeStoredRecords,
} from '@Database/records';
import { updateSyncState } from '@Database/syncState';
import type { RecordType } from '@Types/records';
import { groupBy } from '@Utils/collections';
import { EMPTY_TIMESTAMP } from '@Utils/timestamps';

import { copyFields } from './storeServerRecords';

/**
 * Moves the guest's records and drafts into an account's file, and queues the records for upload.
 * The account commits before the guest's file is emptied, and copying twice changes nothing, so a
 * call after an interruption completes the move.
 */
export function adoptGuestData(guestDatabase: Database, accountDatabase: Database): Promise<void> {
  return guestDatabase.write(async (guest) => {
    // A guest never syncs, so the queue lists every record.
    const records = await selectPendingRecords(guest.sql, await selectQueueKeys(guest.sql));
    const localValues = await selectAllLocalValues(guest.sql);
    if (records.length === 0 && localValues.size === 0) return;

    await accountDatabase.write(async (account) => {
      for (const [type, typeRecords] of groupByType(omitDeletedProjects(records))) {
        await copyRecords(account, type, typeRecords);
      }
      for (const [key, value] of localValues) await writeLocalValue(account.sql, key, value);
      await updateSyncState(account.sql, { isAdopting: true });
    });

    for (const [type, typeRecords] of groupByType(records)) {
      await removeRecords(
        guest,
        type,
        typeRecords.map(({ record }) => record),
      );
    }
    await deleteQueueEntries(guest.sql, records);
    for (const key of localValues.keys()) await writeLocalValue(guest.sql, key, null);
  });
}

function groupByType(records: readonly PendingRecord[]): Map<RecordType, PendingRecord[]> {
  return groupBy(records, ({ type }) => type);
}

function omitDeletedProjects(records: readonly PendingRecord[]): PendingRecord[] {
  const deletedProjects = records.filter(
    ({ type, record }) => type === 'project' && record.deleted,
  );
  const deletedProjectIds = new Set(deletedProjects.map(({ projectId }) => projectId));
  return records.filter(({ projectId }) => !deletedProjectIds.has(projectId));
}

/** Copies the fields that are newer than the account's copy of the record, if it has one. */
async function copyRecords(
  account: Transaction,
  type: RecordType,
  guestRecords: readonly PendingRecord[],
): Promise<void> {
  const existingRecords = await selectStoredRecords(
    account.sql,
    type,
    guestRecords.map(({ id }) => id),
  );
  const copies: StoredRecord[] = [];
  const entries: QueueEntry[] = [];
  for (const guestRecord of guestRecords) {
    const { id, projectId, record, timestamps } = guestRecord;
    const existing: StoredRecord = existingRecords.get(id) ?? { record, timestamps: {} };
    const baseTimestamps: QueueEntry['baseTimestamps'] = {};
    for (const [field, timestamp = EMPTY_TIMESTAMP] of Object.entries(timestamps)) {
      const existingTimestamp = existing.timestamps[field] ?? EMPTY_TIMESTAMP;
      if (timestamp > existingTimestamp) baseTimestamps[field] = existingTimestamp;
    }
    const newerFields = Object.keys(baseTimestamps);
    if (newerFields.length === 0) continue;
    copies.push(copyFields(guestRecord, existing, newerFields));
    entries.push({ type, id, projectId, baseTimestamps });
  }
  await writeStoredRecords(account, type, copies);
  await enqueueEntries(account, entries);
}
