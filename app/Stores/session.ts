import type { Api } from '@Api/Api';
import { ApiError } from '@Api/ApiError';
import { requestCode, verifyCode } from '@Api/signInRequests';
import type { Language } from '@Types/language';
import type { User } from '@Types/user';
import { createSerialQueue } from '@Utils/createSerialQueue';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Account,
  closeAccount,
  eraseAccount,
  hasPendingChangesForOthers,
  openAccount,
  type SessionServices,
  signOutAccount,
} from './account';
import { getDatabaseName, readStoredSession, updateStoredSession } from './storedSession';
import { openWorkspace, type Workspace } from './workspace';

export { ApiError };

export interface SessionState {
  /** The account's, or else the guest's. Null until the SQLite file is open. */
  workspace: Workspace | null;
  account: Account | null;
  hasOpenFailed: boolean;
}

/** Owns the workspace that the screens show. A failed request rejects with an `ApiError`. */
export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the data of the last user, without the network. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  requestCode: (email: string, locale: Language) => Promise<void>;
  /** Also renews an expired session. After a failure the current workspace stays as it is. */
  signIn: (email: string, code: string) => Promise<User>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  updateProfile: (profile: Partial<Pick<User, 'displayName' | 'locale'>>) => Promise<void>;
  /** Runs `request` as the signed-in user, then syncs, so that the workspace shows its effect. */
  callApi: <Result>(request: (api: Api) => Promise<Result>) => Promise<Result>;
}

export function createSession(services: SessionServices, getTime?: () => number): Session {
  const { httpClient, tokenStorage, preferenceStorage, reportError } = services;
  const store = createStore<SessionState>(() => ({
    workspace: null,
    account: null,
    hasOpenFailed: false,
  }));
  const runSerially = createSerialQueue();
  let guest: Workspace | null = null;

  function requireAccount(): Account {
    const { account } = store.getState();
    if (!account) throw new ApiError('sign_in_required', 'The request needs a signed-in user.');
    return account;
  }

  async function openUser(user: User | null): Promise<void> {
    guest ??= await openWorkspace(
      await services.openDatabase(getDatabaseName(null)),
      null,
      getTime,
    );
    const account = user && (await openAccount(services, user, guest));
    store.setState({ account, workspace: account?.workspace ?? guest });
  }

  async function start(): Promise<void> {
    if (store.getState().workspace) return;
    try {
      await openUser(readStoredSession(preferenceStorage).user);
    } catch (error) {
      reportError(error);
      store.setState({ hasOpenFailed: true });
    }
  }

  async function stop(): Promise<void> {
    const { account } = store.getState();
    store.setState(store.getInitialState());
    if (account) await closeAccount(account);
    await guest?.database.close();
    guest = null;
  }

  async function switchUser(user: User): Promise<void> {
    const { account: previousAccount } = store.getState();
    if (previousAccount?.userId === user.id) {
      previousAccount.saveUser(user);
      void previousAccount.sync.syncNow();
      return;
    }
    // Stored first, so that the next start completes an interrupted adoption for the same account.
    const { user: previousUser } = readStoredSession(preferenceStorage);
    updateStoredSession(preferenceStorage, { user });
    try {
      await openUser(user);
    } catch (error) {
      updateStoredSession(preferenceStorage, { user: previousUser });
      await tokenStorage.deleteTokens(user.id);
      throw error;
    }
    if (previousAccount) await signOutAccount(services, previousAccount).catch(reportError);
  }

  /** Shows the guest's workspace, then hands the account to `releaseAccount`. */
  async function switchToGuest(releaseAccount: typeof signOutAccount): Promise<void> {
    const account = requireAccount();
    updateStoredSession(preferenceStorage, { user: null });
    store.setState({ account: null, workspace: guest });
    await releaseAccount(services, account).catch(reportError);
  }

  return {
    store,
    start: () => runSerially(start),
    stop: () => runSerially(stop),
    requestCode: (email, locale) => requestCode(httpClient, { email, locale }),
    signIn: async (email, code) => {
      const { user, ...tokens } = await verifyCode(httpClient, { email, code });
      await tokenStorage.writeTokens(user.id, tokens);
      await runSerially(() => switchUser(user));
      return user;
    },
    signOut: () => runSerially(() => switchToGuest(signOutAccount)),
    deleteAccount: async () => {
      const account = requireAccount();
      // Edits of other people's projects outlive the account, so they are sent first.
      await account.sync.syncNow();
      if (await hasPendingChangesForOthers(account)) {
        throw new ApiError('unsent_changes', "The queue holds edits of other users' projects.");
      }
      await account.api.deleteAccount();
      await runSerially(() => switchToGuest(eraseAccount));
    },
    updateProfile: async (profile) => {
      const { api, saveUser } = requireAccount();
      saveUser(await api.updateProfile(profile));
    },
    callApi: async (request) => {
      const { api, sync } = requireAccount();
      const result = await request(api);
      await sync.syncNow();
      return result;
    },
  };
}
