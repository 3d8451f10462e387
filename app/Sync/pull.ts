import type { PullResponse } from '@Api/types';
import type { Transaction } from '@Database/Database';
import { selectStoredRecords } from '@Database/storedRecords';
import { selectSyncState, updateSyncState } from '@Database/syncState';

import { updateClockOffset } from './clockCorrection';
import { evictProject, evictRecordsHiddenFromRole } from './evictRecords';
import { requeueAfterRestore } from './resendRecords';
import { storeServerRecords } from './storeServerRecords';
import type { SyncContext } from './SyncContext';

/**
 * Pulls and stores one page, and returns whether more pages follow. With `waitSeconds`, the server
 * holds the request until something changes.
 */
export async function pullPage(context: SyncContext, waitSeconds = 0): Promise<boolean> {
  const { api, database, signal, pullPageSize } = context;
  const { cursor } = await database.read(selectSyncState);
  const query = { since: cursor, wait: waitSeconds, limit: pullPageSize.recordCount };
  const requestStartMillis = database.getTime();
  const page = await pullPageSize.measureRequest(() => api.pullChanges(query, signal));

  if (page.user) context.saveUser(page.user);
  await database.write(async (transaction) => {
    await updateClockOffset(transaction, page.serverTime, requestStartMillis);
    await applyAccessChanges(context, transaction, page);
    await storePage(context, transaction, page);
  });
  return page.hasMore;
}

async function applyAccessChanges(
  { userId, emitEvent }: SyncContext,
  transaction: Transaction,
  { restore, lostProjectIds, roleChanges }: PullResponse,
): Promise<void> {
  const lostProjects = await selectStoredRecords(transaction.sql, 'project', lostProjectIds);
  for (const { record: project } of lostProjects.values()) {
    await evictProject(transaction, project.id);
    if (!project.deleted) transaction.commitCallbacks.push(() => emitEvent('accessLost'));
  }
  if (restore) await requeueAfterRestore(transaction, userId, restore.projectIds);
  for (const { projectId, role } of roleChanges) {
    await evictRecordsHiddenFromRole(transaction, projectId, role);
  }
}

async function storePage(
  { emitEvent }: SyncContext,
  transaction: Transaction,
  { records, cursor, hasMore }: PullResponse,
): Promise<void> {
  const { sql, nowMillis } = transaction;
  const isFirstDownload = (await selectSyncState(sql)).lastSyncedAt === null;
  const hasRemoteEdits = await storeServerRecords(transaction, records);
  if (hasRemoteEdits && !isFirstDownload) {
    transaction.commitCallbacks.push(() => emitEvent('remoteEdits'));
  }
  const lastSyncedAt = hasMore ? undefined : new Date(nowMillis).toISOString();
  await updateSyncState(sql, { cursor, lastSyncedAt });
}
