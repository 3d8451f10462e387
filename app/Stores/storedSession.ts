import type { KeyValueStorage } from '@Services/DeviceServices';
import type { User } from '@Types/user';

/** What the app needs to start offline. Tokens are stored apart. */
interface StoredSession {
  /** The signed-in user, with the last known plan; null for the guest. */
  user: User | null;
  /** The users who have a SQLite file on this device. */
  databaseUserIds: string[];
}

const STORAGE_KEY = 'session';

/** Returns the SQLite file of an account, or for a null `userId` the guest's. */
export function getDatabaseName(userId: string | null): string {
  return userId === null ? 'guest.db' : `${userId}.db`;
}

export function readStoredSession(storage: KeyValueStorage): StoredSession {
  return { user: null, databaseUserIds: [], ...JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updateStoredSession(
  storage: KeyValueStorage,
  values: Partial<StoredSession>,
): void {
  storage.setItem(STORAGE_KEY, JSON.stringify({ ...readStoredSession(storage), ...values }));
}
