import { createId } from '@Utils/ids';
import { createTimestampAfter, EMPTY_TIMESTAMP, type Timestamp } from '@Utils/timestamps';

import type { Transaction } from './Database';
import { selectLocalValue, writeLocalValue } from './localValues';
import type { SqlConnection } from './SqlConnection';

interface ClockState {
  deviceId: string;
  lastTimestamp: Timestamp;
  /** Server time minus device time. */
  offsetMillis: number;
}

const CLOCK_KEY = 'clock';
const DEVICE_ID_LENGTH = 12;

async function selectClock(sql: SqlConnection): Promise<ClockState> {
  const clock = await selectLocalValue<ClockState>(sql, CLOCK_KEY);
  if (clock) return clock;
  const deviceId = createId().slice(-DEVICE_ID_LENGTH);
  return { deviceId, lastTimestamp: EMPTY_TIMESTAMP, offsetMillis: 0 };
}

/** Returns a timestamp later than `seenTimestamp` and than every one that this file has issued. */
export async function issueTimestamp(
  { sql, nowMillis }: Transaction,
  seenTimestamp: Timestamp,
): Promise<Timestamp> {
  const clock = await selectClock(sql);
  const previous = seenTimestamp > clock.lastTimestamp ? seenTimestamp : clock.lastTimestamp;
  const timestamp = createTimestampAfter(previous, nowMillis + clock.offsetMillis, clock.deviceId);
  await writeLocalValue(sql, CLOCK_KEY, { ...clock, lastTimestamp: timestamp });
  return timestamp;
}
