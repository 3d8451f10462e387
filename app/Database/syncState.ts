import type { IsoDateTime } from '@Types/dates';
import { EMPTY_TIMESTAMP, type Timestamp } from '@Utils/timestamps';

import type { SqlConnection } from './SqlConnection';

interface SyncState {
  /** Null until this file issues its first timestamp. */
  deviceId: string | null;
  lastTimestamp: Timestamp;
  /** Server time minus device time. */
  clockOffsetMillis: number;
  cursor: string;
  /** True from a guest's sign-in until the guest's records have been uploaded. */
  isAdopting: boolean;
  /** The end of the last complete pull, by the device's clock. */
  lastSyncedAt: IsoDateTime | null;
}

const INITIAL_STATE: SyncState = {
  deviceId: null,
  lastTimestamp: EMPTY_TIMESTAMP,
  clockOffsetMillis: 0,
  cursor: '',
  isAdopting: false,
  lastSyncedAt: null,
};

export async function selectSyncState(sql: SqlConnection): Promise<SyncState> {
  const [{ json }] = await sql.getAllAsync<{ json: string }>(
    'SELECT json_group_object(key, json(value)) AS json FROM sync_state',
    [],
  );
  return { ...INITIAL_STATE, ...JSON.parse(json) };
}

export async function updateSyncState(
  sql: SqlConnection,
  values: Partial<SyncState>,
): Promise<void> {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  await sql.runAsync(
    'INSERT OR REPLACE INTO sync_state SELECT value ->> 0, value -> 1 FROM json_each(?)',
    [JSON.stringify(entries)],
  );
}
