import type { Services } from '@Services/Services';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { openWorkspace, type Workspace } from './workspace';

export const GUEST_DATABASE_NAME = 'guest.db';

export interface SessionState {
  /** Null until the SQLite file is open. */
  workspace: Workspace | null;
  hasOpenFailed: boolean;
}

/** Owns the workspace that the screens show. */
export interface Session {
  store: StoreApi<SessionState>;
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createSession(services: Services): Session {
  const store = createStore<SessionState>(() => ({ workspace: null, hasOpenFailed: false }));

  async function start(): Promise<void> {
    store.setState({ hasOpenFailed: false });
    try {
      const connection = await services.openDatabase(GUEST_DATABASE_NAME);
      store.setState({ workspace: await openWorkspace(connection, null) });
    } catch (error) {
      services.reportError(error);
      store.setState({ hasOpenFailed: true });
    }
  }

  async function stop(): Promise<void> {
    await store.getState().workspace?.database.close();
  }

  return { store, start, stop };
}
