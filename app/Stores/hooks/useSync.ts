import { useRuntime } from '@Contexts/RuntimeContext';
import { summarizeChanges } from '@Database/changeSummaries';
import { selectPendingRecords, selectQueueKeys } from '@Database/pendingQueue';
import { selectRejectedChanges } from '@Database/rejectedChanges';
import type { SqlConnection } from '@Database/SqlConnection';
import { selectTextConflicts } from '@Database/textConflicts';
import type { SyncEngine } from '@Sync/SyncEngine';
import { INITIAL_SYNC_STATUS, sumChangeCounts, type SyncFailure } from '@Sync/syncStatus';
import type { IsoDateTime } from '@Types/dates';
import type { QueryState } from '@Types/query';
import type { RecordType, TextConflict } from '@Types/records';
import type { ChangeCounts, ChangeSummary, RejectedChange } from '@Types/sync';
import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useLiveQuery } from './useLiveQuery';

export interface SyncSummary extends ChangeCounts {
  failure: SyncFailure | null;
  /** False until the account's first download has finished on this device. */
  hasSynced: boolean;
}

export interface UnsentChanges {
  /** At most `MAX_LISTED_PENDING_COUNT`. */
  pending: ChangeSummary[];
  rejected: RejectedChange[];
}

const MAX_LISTED_PENDING_COUNT = 100;
const GUEST_STATUS_STORE = createStore(() => INITIAL_SYNC_STATUS);
const TEXT_CONFLICT_TYPES: readonly RecordType[] = ['textConflict'];

/** Null for the guest. */
export function useSyncEngine(): SyncEngine | null {
  return useStore(useRuntime().session.store, (state) => state.account?.sync ?? null);
}

/** Describes one project, or without `projectId` the whole account. */
export function useSyncSummary(projectId?: string): SyncSummary {
  return useStore(
    useSyncEngine()?.store ?? GUEST_STATUS_STORE,
    useShallow((status) => ({
      ...sumChangeCounts(status, projectId),
      failure: status.failure,
      hasSynced: status.lastSyncedAt !== null,
    })),
  );
}

export function useLastSyncedAt(): IsoDateTime | null {
  return useStore(useSyncEngine()?.store ?? GUEST_STATUS_STORE, (status) => status.lastSyncedAt);
}

async function selectUnsentChanges(sql: SqlConnection): Promise<UnsentChanges> {
  const keys = (await selectQueueKeys(sql)).slice(0, MAX_LISTED_PENDING_COUNT);
  return {
    pending: await summarizeChanges(sql, await selectPendingRecords(sql, keys)),
    rejected: await selectRejectedChanges(sql),
  };
}

export function useUnsentChanges(): QueryState<UnsentChanges> {
  return useLiveQuery('everyCommit', selectUnsentChanges);
}

export function useTextConflicts(recordId: string): QueryState<TextConflict[]> {
  const query = useCallback((sql: SqlConnection) => selectTextConflicts(sql, recordId), [recordId]);
  return useLiveQuery(TEXT_CONFLICT_TYPES, query);
}
