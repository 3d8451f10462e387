// Opens and closes what one account has on this device.
import { Api } from '@Api/Api';
import { ApiError } from '@Api/ApiError';
import { createMemoryTokenStorage } from '@Api/TokenStorage';
import { hasFormDrafts } from '@Database/formDrafts';
import { selectChangeCounts } from '@Database/rejectedChanges';
import { hasReportDrafts } from '@Database/reportDrafts';
import type { AccountServices } from '@Services/AccountServices';
import type { DeviceServices } from '@Services/DeviceServices';
import { adoptGuestData } from '@Sync/adoptGuestData';
import { SyncEngine } from '@Sync/SyncEngine';
import type { User } from '@Types/user';

import { loadGanttViews } from './ganttView';
import { getDatabaseName, readStoredSession, updateStoredSession } from './storedSession';
import { openWorkspace, type Workspace } from './workspace';

export type SessionServices = AccountServices &
  Pick<DeviceServices, 'openDatabase' | 'preferenceStorage' | 'reportError'>;

export interface Account {
  userId: string;
  workspace: Workspace;
  api: Api;
  sync: SyncEngine;
  saveUser: (user: User) => void;
}

/** Needs no network. It also moves in whatever `guest` holds. */
export async function openAccount(
  services: SessionServices,
  user: User,
  guest: Workspace,
): Promise<Account> {
  const { httpClient, tokenStorage, preferenceStorage, reportError } = services;
  const userId = user.id;
  reserveDatabase(services, userId);
  const connection = await services.openDatabase(getDatabaseName(userId));
  const workspace = await openWorkspace(connection, user, guest.database.getTime);
  const { database } = workspace;

  function saveUser(nextUser: User): void {
    workspace.store.setState({ user: nextUser });
    const isSignedIn = readStoredSession(preferenceStorage).user?.id === userId;
    if (isSignedIn) updateStoredSession(preferenceStorage, { user: nextUser });
  }

  const api = new Api(httpClient, tokenStorage, userId);
  const sync = new SyncEngine({ api, database, userId, saveUser, reportError });
  try {
    await adoptGuestData(guest.database, database);
    await loadGanttViews(workspace);
    await sync.start();
  } catch (error) {
    await database.close();
    throw error;
  }
  return { userId, workspace, api, sync, saveUser };
}

function reserveDatabase(
  { preferenceStorage, maxAccountCount }: SessionServices,
  userId: string,
): void {
  const { databaseUserIds } = readStoredSession(preferenceStorage);
  if (databaseUserIds.includes(userId)) return;
  if (databaseUserIds.length >= maxAccountCount) {
    throw new ApiError(
      'account_limit',
      `The device holds the files of ${maxAccountCount} accounts.`,
    );
  }
  updateStoredSession(preferenceStorage, { databaseUserIds: [...databaseUserIds, userId] });
}

export async function closeAccount({ sync, workspace }: Account): Promise<void> {
  await sync.stop();
  await workspace.database.close();
}

/** Ends the account's session. Its file stays only if it holds work that the server lacks. */
export async function signOutAccount(services: SessionServices, account: Account): Promise<void> {
  await account.sync.stop();
  await revokeTokens(services, account.userId);
  const hasUnsentWork = await account.workspace.database.read(
    async (sql) =>
      (await selectChangeCounts(sql)).size > 0 ||
      (await hasReportDrafts(sql)) ||
      hasFormDrafts(sql),
  );
  await (hasUnsentWork ? closeAccount(account) : eraseAccount(services, account));
}

/** Returns true when the queue holds an edit of a project that another user owns. */
export async function hasPendingChangesForOthers({ userId, workspace }: Account): Promise<boolean> {
  const countsByProjectId = await workspace.database.read(selectChangeCounts);
  // A project has no `ownerId` until its first upload.
  return [...workspace.store.getState().projects.values()]
    .filter(({ ownerId }) => ownerId !== null && ownerId !== userId)
    .some(({ id }) => (countsByProjectId.get(id)?.pendingCount ?? 0) > 0);
}

export async function eraseAccount(services: SessionServices, account: Account): Promise<void> {
  const { preferenceStorage, tokenStorage } = services;
  await closeAccount(account);
  await tokenStorage.deleteTokens(account.userId);
  await services.deleteDatabase(getDatabaseName(account.userId));
  const { databaseUserIds } = readStoredSession(preferenceStorage);
  updateStoredSession(preferenceStorage, {
    databaseUserIds: databaseUserIds.filter((id) => id !== account.userId),
  });
}

async function revokeTokens(
  { httpClient, tokenStorage }: SessionServices,
  userId: string,
): Promise<void> {
  const tokens = await tokenStorage.readTokens(userId);
  if (!tokens) return;
  await tokenStorage.deleteTokens(userId);
  const lastTokens = createMemoryTokenStorage();
  await lastTokens.writeTokens(userId, tokens);
  // Sign-out works offline. A session that the server was not told about expires unused.
  new Api(httpClient, lastTokens, userId).signOut().catch(() => undefined);
}
