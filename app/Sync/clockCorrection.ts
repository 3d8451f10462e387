import { issueTimestamp } from '@Database/clock';
import type { Transaction } from '@Database/Database';
import { selectPendingRecords, selectQueueKeys } from '@Database/pendingQueue';
import { writeStoredRecords } from '@Database/storedRecords';
import { updateSyncState } from '@Database/syncState';
import { groupBy } from '@Utils/collections';
import { EMPTY_TIMESTAMP, parseTimestamp } from '@Utils/timestamps';

/** Above the timeout of a long poll. */
const MAX_ROUND_TRIP_MILLIS = 35_000;

/**
 * Stores the offset between `serverTime` and the device's clock, unless the answer may be stale:
 * a phone can suspend the app for hours between a response and its handling.
 */
export async function updateClockOffset(
  { sql, nowMillis }: Transaction,
  serverTime: number,
  requestStartMillis: number,
): Promise<void> {
  if (nowMillis - requestStartMillis > MAX_ROUND_TRIP_MILLIS) return;
  await updateSyncState(sql, { clockOffsetMillis: serverTime - nowMillis });
}

/**
 * Resets the clock to `serverTime`, and gives a new timestamp to the pending fields that are ahead
 * of it. One timestamp serves them all, since the server compares only within a field.
 */
export async function restampFutureFields(
  transaction: Transaction,
  serverTime: number,
): Promise<void> {
  const { sql, nowMillis } = transaction;
  await updateSyncState(sql, {
    clockOffsetMillis: serverTime - nowMillis,
    lastTimestamp: EMPTY_TIMESTAMP,
  });

  const pendingRecords = await selectPendingRecords(sql, await selectQueueKeys(sql));
  const futureFields = pendingRecords.flatMap((pending) =>
    Object.keys(pending.baseTimestamps)
      .filter(
        (field) => parseTimestamp(pending.timestamps[field] ?? EMPTY_TIMESTAMP).millis > serverTime,
      )
      .map((field) => ({ pending, field })),
  );
  const latestBaseTimestamp = futureFields
    .map(({ pending, field }) => pending.baseTimestamps[field])
    .reduce((latest, base) => (base > latest ? base : latest), EMPTY_TIMESTAMP);
  const timestamp = await issueTimestamp(transaction, latestBaseTimestamp);
  for (const { pending, field } of futureFields) pending.timestamps[field] = timestamp;

  const restampedRecords = new Set(futureFields.map(({ pending }) => pending));
  for (const [type, records] of groupBy(restampedRecords, (pending) => pending.type)) {
    await writeStoredRecords(transaction, type, records);
  }
}
