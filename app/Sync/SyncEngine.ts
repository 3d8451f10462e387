import { hasErrorCode } from '@Api/ApiError';
import { MAX_PUSH_RECORD_COUNT } from '@Constants/limits';
import { updateSyncState } from '@Database/syncState';
import { createStore } from 'zustand/vanilla';

import { getRetryDelayMillis, waitForAbort } from './backoff';
import { PageSize } from './PageSize';
import { pullPage } from './pull';
import { pushQueue } from './push';
import type { SyncContext, SyncEvent } from './SyncContext';
import {
  classifyFailure,
  INITIAL_SYNC_STATUS,
  selectStoredStatus,
  sumChangeCounts,
  type SyncStatus,
} from './syncStatus';

const MAX_PULL_RECORD_COUNT = 2500;
const POLL_WAIT_SECONDS = 20;

interface SyncOptions extends Pick<SyncContext, 'api' | 'database' | 'userId' | 'saveUser'> {
  reportError: (error: unknown) => void;
}

/**
 * Decides when one account syncs. A single loop makes one request at a time: it syncs when that
 * has been requested, and otherwise waits in a long poll or for the next retry.
 */
export class SyncEngine {
  readonly store = createStore<SyncStatus>(() => INITIAL_SYNC_STATUS);

  private readonly context: SyncContext;
  private readonly reportError: SyncOptions['reportError'];
  private readonly listeners = new Set<(event: SyncEvent) => void>();
  private readonly stopController = new AbortController();
  /** Ends the current long poll or retry delay. */
  private waitController = new AbortController();
  /** One callback per `requestSync` call that no sync has started for yet. */
  private syncRequests: (() => void)[] = [];
  private failureCount = 0;
  private isForeground = false;
  private loop = Promise.resolve();

  constructor({ reportError, ...options }: SyncOptions) {
    this.reportError = reportError;
    this.context = {
      ...options,
      signal: this.stopController.signal,
      pushPageSize: new PageSize(MAX_PUSH_RECORD_COUNT),
      pullPageSize: new PageSize(MAX_PULL_RECORD_COUNT),
      emitEvent: (event) => this.listeners.forEach((listener) => listener(event)),
    };
  }

  /** Loads the status, and syncs after each edit from then on. It makes no request by itself. */
  async start(): Promise<void> {
    const { database } = this.context;
    this.store.setState(await database.read(selectStoredStatus));
    const unsubscribe = database.subscribe((_records, hasQueuedChanges) => {
      this.refreshStatus().catch(this.reportError);
      if (hasQueuedChanges && !this.isSessionExpired()) void this.requestSync();
    });
    this.loop = this.runLoop().finally(unsubscribe);
  }

  /** Aborts the current request, and resolves once the database is no longer in use. */
  stop(): Promise<void> {
    this.stopController.abort();
    this.waitController.abort();
    return this.loop;
  }

  /** Resets the backoff and syncs. Never rejects: a failure shows in `store`. */
  syncNow(): Promise<void> {
    this.failureCount = 0;
    return this.requestSync();
  }

  /** Long polls run only in the foreground. Pushes and retries run in either state. */
  setIsForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (isForeground) void this.requestSync();
    else this.waitController.abort();
  }

  /** Returns a function that unsubscribes. */
  subscribeToEvents(listener: (event: SyncEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves at the end of a sync that starts after this call. */
  private async requestSync(): Promise<void> {
    if (this.context.signal.aborted) return;
    this.waitController.abort();
    await new Promise<void>((resolve) => this.syncRequests.push(resolve));
  }

  private async runLoop(): Promise<void> {
    while (!this.context.signal.aborted) {
      const requests = this.syncRequests.splice(0);
      try {
        await (requests.length > 0 ? this.runSync() : this.waitForWork());
      } catch (error) {
        await this.handleFailure(error).catch(this.reportError);
      }
      requests.forEach((resolve) => resolve());
    }
    this.syncRequests.forEach((resolve) => resolve());
  }

  private async runSync(): Promise<void> {
    // Pushing before each page keeps a long download from delaying an edit.
    let hasMore = true;
    while (hasMore) {
      await pushQueue(this.context);
      hasMore = await pullPage(this.context);
    }
    await this.refreshStatus();
    this.failureCount = 0;
    this.store.setState({ failure: null });
  }

  private async waitForWork(): Promise<void> {
    this.waitController = new AbortController();
    const { signal } = this.waitController;
    if (this.failureCount > 0 && !this.isSessionExpired()) {
      await waitForAbort(signal, getRetryDelayMillis(this.failureCount));
      if (!signal.aborted) void this.requestSync();
    } else if (!this.isForeground || this.isSessionExpired()) {
      await waitForAbort(signal);
    } else {
      const hasMore = await pullPage({ ...this.context, signal }, POLL_WAIT_SECONDS);
      if (hasMore) void this.requestSync();
    }
  }

  private async handleFailure(error: unknown): Promise<void> {
    if (hasErrorCode(error, 'cancelled')) return;
    const failure = classifyFailure(error);
    const isRepeated = failure === this.store.getState().failure;
    this.failureCount++;
    this.store.setState({ failure });
    if (!isRepeated && failure === 'failed') this.reportError(error);
    if (!isRepeated && failure === 'sessionExpired') this.context.emitEvent('sessionExpired');
    if (hasErrorCode(error, 'invalid_cursor')) {
      await this.context.database.write(({ sql }) => updateSyncState(sql, { cursor: '' }));
    }
  }

  private async refreshStatus(): Promise<void> {
    const status = await this.context.database.read(selectStoredStatus);
    const previousCounts = sumChangeCounts(this.store.getState());
    this.store.setState(status);
    if (sumChangeCounts(status).rejectedCount > previousCounts.rejectedCount) {
      this.context.emitEvent('rejection');
    }
  }

  private isSessionExpired(): boolean {
    return this.store.getState().failure === 'sessionExpired';
  }
}
