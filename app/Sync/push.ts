import { ApiError, hasErrorCode } from '@Api/ApiError';
import type { PushRecord } from '@Api/types';
import {
  type PendingRecord,
  type RecordKey,
  selectPendingRecords,
  selectQueueKeys,
} from '@Database/pendingQueue';
import { selectSyncState, updateSyncState } from '@Database/syncState';
import { getFieldValue } from '@Utils/records';
import { EMPTY_TIMESTAMP } from '@Utils/timestamps';

import { applyPushResults } from './applyPushResults';
import { restampFutureFields, updateClockOffset } from './clockCorrection';
import { isMemberReceipt, sendReceipt } from './receipts';
import { storeServerRecords } from './storeServerRecords';
import type { SyncContext } from './SyncContext';

/** Sends what is queued now, in pages, parents first. Later edits wait for the next call. */
export async function pushQueue(context: SyncContext): Promise<void> {
  try {
    await pushPages(context);
  } catch (error) {
    const isFutureTimestamp = error instanceof ApiError && error.code === 'timestamp_in_future';
    const serverTime = isFutureTimestamp ? error.details.serverTime : undefined;
    if (serverTime === undefined) throw error;
    await context.database.write((transaction) => restampFutureFields(transaction, serverTime));
    await pushPages(context);
  }
}

async function pushPages(context: SyncContext): Promise<void> {
  const { database, pushPageSize } = context;
  const keys = await database.read(selectQueueKeys);
  while (keys.length > 0) await pushPage(context, keys.splice(0, pushPageSize.recordCount));

  if ((await database.read(selectSyncState)).isAdopting) {
    await database.write(({ sql }) => updateSyncState(sql, { isAdopting: false }));
  }
}

async function pushPage(context: SyncContext, keys: readonly RecordKey[]): Promise<void> {
  const { database, userId } = context;
  const page: PendingRecord[] = [];
  for (const pending of await database.read((sql) => selectPendingRecords(sql, keys))) {
    if (isMemberReceipt(pending, userId)) {
      const outcome = { ...(await sendReceipt(context, pending)), pushed: pending };
      await database.write((transaction) => applyPushResults(transaction, [outcome]));
    } else {
      page.push(pending);
    }
  }
  if (page.length === 0) return;

  try {
    await pushRecords(context, page);
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden')) throw error;
    await rejectPage(context, page);
  }
}

async function pushRecords(context: SyncContext, page: readonly PendingRecord[]): Promise<void> {
  const { api, database, signal, pushPageSize, emitEvent } = context;
  const { cursor, isAdopting } = await database.read(selectSyncState);
  const request = { since: cursor, records: page.map(toPushRecord) };
  const requestStartMillis = database.getTime();
  const response = await pushPageSize.measureRequest(
    () => api.pushRecords(isAdopting ? 'adopt' : 'push', request, signal),
    page.length,
  );
  if (response.results.length !== page.length) {
    throw new Error(`A push of ${page.length} records got ${response.results.length} results.`);
  }

  const outcomes = page.map((pushed, index) => ({ ...response.results[index], pushed }));
  const hasRemoteEdits = await database.write(async (transaction) => {
    await updateClockOffset(transaction, response.serverTime, requestStartMillis);
    await updateSyncState(transaction.sql, { cursor: response.cursor });
    await storeServerRecords(transaction, response.records);
    return applyPushResults(transaction, outcomes);
  });
  if (hasRemoteEdits) emitEvent('remoteEdits');
}

/** A 403 for the whole request carries no records, so a full pull restores the server's values. */
function rejectPage({ database }: SyncContext, page: readonly PendingRecord[]): Promise<void> {
  return database.write(async (transaction) => {
    await applyPushResults(
      transaction,
      page.map((pushed) => ({ status: 'rejected', code: 'forbidden', pushed })),
    );
    await updateSyncState(transaction.sql, { cursor: '' });
  });
}

function toPushRecord(pending: PendingRecord): PushRecord {
  const { type, id, projectId, record, timestamps, baseTimestamps } = pending;
  const fields = Object.keys(baseTimestamps).filter((field) => field !== 'projectId');
  // The server requires a valid timestamp even when no pending field is left.
  const timestamp = timestamps[fields[0]] ?? Object.values(timestamps)[0] ?? EMPTY_TIMESTAMP;
  const pushRecord: PushRecord = { type, id, projectId, fields: {}, timestamp };
  for (const field of fields) {
    // The server learns which switches have changed from their keys in `timestamps`.
    const isSwitch = !(field in record);
    if (!isSwitch) pushRecord.fields[field] = getFieldValue(record, field);
    if (isSwitch || timestamps[field] !== timestamp) {
      pushRecord.timestamps = { ...pushRecord.timestamps, [field]: timestamps[field] ?? timestamp };
    }
    if (baseTimestamps[field] !== EMPTY_TIMESTAMP) {
      pushRecord.baseTimestamps = { ...pushRecord.baseTimestamps, [field]: baseTimestamps[field] };
    }
  }
  return pushRecord;
}
