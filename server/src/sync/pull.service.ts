import { Injectable } from '@nestjs/common';

import { RecordsRepository } from '../records/records.repository.js';
import { ScopesRepository, type SyncState, type UserScope } from '../records/scopes.repository.js';
import type { StoredRecord } from '../records/stored-record.js';
import { UsersRepository } from '../users/users.repository.js';
import {
  type Cursor,
  formatCursor,
  getDeliveredVersion,
  isCursorAhead,
  parseCursor,
  setDeliveredVersion,
} from './cursor.js';
import { ScopeListenerService } from './scope-listener.service.js';
import type { PullQuery, PullResponse } from './sync.schemas.js';
import { serializeForRole } from './visibility.js';

function isCursorCurrent(cursor: Cursor, state: SyncState): boolean {
  return (
    !isCursorAhead(cursor, state) &&
    state.scopes.every((scope) => getDeliveredVersion(cursor, scope) === scope.version)
  );
}

@Injectable()
export class PullService {
  constructor(
    private readonly listener: ScopeListenerService,
    private readonly records: RecordsRepository,
    private readonly scopes: ScopesRepository,
    private readonly users: UsersRepository,
  ) {}

  async pullChanges(
    userId: string,
    { since, wait, limit }: PullQuery,
    signal: AbortSignal,
  ): Promise<PullResponse> {
    let state = await this.scopes.getSyncState(userId);
    const cursor = parseCursor(since, state.epoch);
    if (wait > 0 && isCursorCurrent(cursor, state)) {
      state = await this.waitForChange(userId, cursor, state, wait * 1000, signal);
    }
    if (!isCursorAhead(cursor, state)) return this.readPage(userId, cursor, state, limit);

    const projectIds = state.scopes
      .filter(({ id, role }) => role && id !== userId)
      .map(({ id }) => id);
    const page = await this.readPage(userId, parseCursor('', state.epoch), state, limit);
    return { ...page, restore: { projectIds } };
  }

  /** Returns the state after a notification, or the unchanged state after a timeout or abort. */
  private async waitForChange(
    userId: string,
    cursor: Cursor,
    { scopes }: SyncState,
    timeoutMs: number,
    signal: AbortSignal,
  ): Promise<SyncState> {
    let endWait: (isNotified: boolean) => void;
    const notification = new Promise<boolean>((resolve) => (endWait = resolve));
    const unsubscribe = this.listener.subscribeToScopes(
      scopes.map(({ id }) => id),
      () => endWait(true),
    );
    const timer = setTimeout(() => endWait(false), timeoutMs);
    signal.addEventListener('abort', () => endWait(false));
    try {
      // A commit between the caller's read and the subscription notified nobody.
      const state = await this.scopes.getSyncState(userId);
      if (!isCursorCurrent(cursor, state) || signal.aborted || this.listener.isShuttingDown) {
        return state;
      }
      return (await notification) ? await this.scopes.getSyncState(userId) : state;
    } finally {
      clearTimeout(timer);
      unsubscribe();
    }
  }

  /**
   * Reads the changes after `cursor` and advances it. It needs no snapshot: a record that is
   * rewritten meanwhile gets a version above those of `state`, so the next pull delivers it.
   */
  private async readPage(
    userId: string,
    cursor: Cursor,
    state: SyncState,
    limit: number,
  ): Promise<PullResponse> {
    const page: Pick<PullResponse, 'records' | 'roleChanges' | 'lostProjectIds' | 'user'> = {
      records: [],
      roleChanges: [],
      lostProjectIds: [],
    };
    let remainingCount = limit;

    for (const scope of state.scopes) {
      if (remainingCount <= 0) break;
      const deliveredVersion = getDeliveredVersion(cursor, scope);
      if (deliveredVersion === scope.version) continue;

      const { role } = scope;
      if (!role) {
        page.lostProjectIds.push(scope.id);
        setDeliveredVersion(cursor, scope, scope.version);
        continue;
      }
      if (scope.id === userId) page.user = await this.users.getUser(userId);
      else if (deliveredVersion === undefined) page.roleChanges.push({ projectId: scope.id, role });

      const { records, untilVersion } = await this.readScope(
        scope,
        deliveredVersion ?? 0,
        remainingCount,
      );
      page.records.push(...records.flatMap((record) => serializeForRole(record, role) ?? []));
      remainingCount -= records.length;
      setDeliveredVersion(cursor, scope, untilVersion);
    }

    return {
      ...page,
      cursor: formatCursor(cursor),
      hasMore: !isCursorCurrent(cursor, state),
      serverTime: Date.now(),
    };
  }

  private async readScope(
    scope: UserScope,
    afterVersion: number,
    limit: number,
  ): Promise<{ records: StoredRecord[]; untilVersion: number }> {
    let untilVersion = scope.version;
    if (scope.isDeleted) {
      return { records: await this.records.findRecords('project', 'id', [scope.id]), untilVersion };
    }
    // Each record has its own version, so a narrower range cannot exceed `limit`.
    if (untilVersion - afterVersion > limit) {
      const { recordCount, lastVersion } = await this.records.findPageEnd(
        scope.id,
        afterVersion,
        limit,
      );
      if (recordCount === limit) untilVersion = Math.min(lastVersion, untilVersion);
    }
    const records = await this.records.findRecordsInRange({
      scopeId: scope.id,
      afterVersion,
      untilVersion,
      // The first page of a backfill always holds the project and its members.
      projectUntilVersion: afterVersion === 0 ? scope.version : untilVersion,
    });
    return { records, untilVersion };
  }
}
