import type { Database, Transaction } from '@Database/Database';
import { selectLocalValues, writeLocalValue } from '@Database/localValues';
import {
  clearQueue,
  enqueueEntries,
  type QueueEntry,
  selectQueuedTypes,
} from '@Database/pendingQueue';
import {
  removeRecords,
  selectStoredRecords,
  selectStoredRows,
  type StoredRecord,
  writeStoredRecords,
} from '@Database/storedRecords';
import { updateSyncState } from '@Database/syncState';
import type { RecordType } from '@Types/records';
import { getProjectId } from '@Utils/records';
import { EMPTY_TIMESTAMP } from '@Utils/timestamps';

import { copyFields } from './storeServerRecords';

/**
 * Moves the guest's records and drafts into an account's file, and queues the records for upload.
 * The account commits before the guest's file is emptied, and copying twice changes nothing, so a
 * call after an interruption completes the move.
 */
export function adoptGuestData(guestDatabase: Database, accountDatabase: Database): Promise<void> {
  return guestDatabase.write(async (guest) => {
    const recordsByType = new Map<RecordType, StoredRecord[]>();
    // A guest never syncs, so the queue lists every record.
    for (const type of await selectQueuedTypes(guest.sql)) {
      recordsByType.set(type, await selectStoredRows(guest.sql, type));
    }
    const localValues = await selectLocalValues(guest.sql);
    if (recordsByType.size === 0 && localValues.size === 0) return;

    const deletedProjects = recordsByType.get('project')?.filter(({ record }) => record.deleted);
    const deletedIds = new Set<string | null>(deletedProjects?.map(({ record }) => record.id));
    await accountDatabase.write(async (account) => {
      for (const [type, records] of recordsByType) {
        const keptRecords = records.filter(({ record }) => !deletedIds.has(getProjectId(record)));
        await copyRecords(account, type, keptRecords);
      }
      for (const [key, value] of localValues) await writeLocalValue(account.sql, key, value);
      await updateSyncState(account.sql, { isAdopting: true });
    });

    for (const [type, records] of recordsByType) {
      await removeRecords(
        guest,
        type,
        records.map(({ record }) => record),
      );
    }
    await clearQueue(guest.sql);
    for (const key of localValues.keys()) await writeLocalValue(guest.sql, key, null);
  });
}

/** Copies the fields that are newer than the account's copy of the record, if it has one. */
async function copyRecords(
  account: Transaction,
  type: RecordType,
  guestRecords: readonly StoredRecord[],
): Promise<void> {
  const existingRecords = await selectStoredRecords(
    account.sql,
    type,
    guestRecords.map(({ record }) => record.id),
  );
  const copies: StoredRecord[] = [];
  const entries: QueueEntry[] = [];
  for (const guestRecord of guestRecords) {
    const { record, timestamps } = guestRecord;
    const existing = existingRecords.get(record.id);
    const baseTimestamps: QueueEntry['baseTimestamps'] = {};
    for (const field in timestamps) {
      const baseTimestamp = existing?.timestamps[field] ?? EMPTY_TIMESTAMP;
      const isNewer = (timestamps[field] ?? EMPTY_TIMESTAMP) > baseTimestamp;
      if (isNewer) baseTimestamps[field] = baseTimestamp;
    }
    const newerFields = Object.keys(baseTimestamps);
    if (newerFields.length === 0) continue;
    copies.push(existing ? copyFields(guestRecord, existing, newerFields) : guestRecord);
    entries.push({ type, id: record.id, projectId: getProjectId(record), baseTimestamps });
  }
  await writeStoredRecords(account, type, copies);
  await enqueueEntries(account, entries);
}
