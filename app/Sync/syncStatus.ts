import { hasErrorCode } from '@Api/ApiError';
import { selectChangeCounts } from '@Database/rejectedChanges';
import type { SqlConnection } from '@Database/SqlConnection';
import { selectSyncState } from '@Database/syncState';
import type { IsoDateTime } from '@Types/dates';
import type { ChangeCounts } from '@Types/sync';

export type SyncFailure = 'offline' | 'sessionExpired' | 'failed';

interface StoredSyncStatus {
  lastSyncedAt: IsoDateTime | null;
  /** By project id; global records count under null. */
  changeCounts: ReadonlyMap<string | null, ChangeCounts>;
}

export interface SyncStatus extends StoredSyncStatus {
  /** Why the last attempt failed; null after a success. */
  failure: SyncFailure | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  failure: null,
  lastSyncedAt: null,
  changeCounts: new Map(),
};

export async function selectStoredStatus(sql: SqlConnection): Promise<StoredSyncStatus> {
  const { lastSyncedAt } = await selectSyncState(sql);
  return { lastSyncedAt, changeCounts: await selectChangeCounts(sql) };
}

/** Returns the counts of one project, or without `projectId` those of the whole account. */
export function sumChangeCounts(
  { changeCounts }: StoredSyncStatus,
  projectId?: string,
): ChangeCounts {
  const total = { pendingCount: 0, rejectedCount: 0 };
  for (const [id, counts] of changeCounts) {
    if (projectId !== undefined && id !== projectId) continue;
    total.pendingCount += counts.pendingCount;
    total.rejectedCount += counts.rejectedCount;
  }
  return total;
}

export function classifyFailure(error: unknown): SyncFailure {
  if (hasErrorCode(error, 'offline', 'timeout')) return 'offline';
  return hasErrorCode(error, 'session_expired') ? 'sessionExpired' : 'failed';
}
