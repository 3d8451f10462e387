import type { IsoDateTime } from '@Types/dates';
import { createId } from '@Utils/ids';
import { createTimestampAfter, type Timestamp } from '@Utils/timestamps';

import type { Transaction } from './Database';
import { selectSyncState, updateSyncState } from './syncState';

const DEVICE_ID_LENGTH = 12;

/** Returns a timestamp later than `seenTimestamp` and than every one that this file has issued. */
export async function issueTimestamp(
  { sql, nowMillis }: Transaction,
  seenTimestamp: Timestamp,
): Promise<Timestamp> {
  const state = await selectSyncState(sql);
  const deviceId = state.deviceId ?? createId().slice(-DEVICE_ID_LENGTH);
  const previous = seenTimestamp > state.lastTimestamp ? seenTimestamp : state.lastTimestamp;
  const timestamp = createTimestampAfter(previous, nowMillis + state.clockOffsetMillis, deviceId);
  await updateSyncState(sql, { deviceId, lastTimestamp: timestamp });
  return timestamp;
}

/** Returns the current time, corrected by the last known offset to the server's clock. */
export async function readCorrectedTime({ sql, nowMillis }: Transaction): Promise<IsoDateTime> {
  const { clockOffsetMillis } = await selectSyncState(sql);
  return new Date(nowMillis + clockOffsetMillis).toISOString();
}
