import type { Api } from '@Api/Api';
import type { Database } from '@Database/Database';
import type { User } from '@Types/user';

import type { PageSize } from './PageSize';

/** What the user is told about as it happens. */
export type SyncEvent = 'remoteEdits' | 'rejection' | 'accessLost' | 'sessionExpired';

/** What pushing and pulling need. */
export interface SyncContext {
  api: Api;
  database: Database;
  userId: string;
  /** Aborts when sync stops. */
  signal: AbortSignal;
  pushPageSize: PageSize;
  pullPageSize: PageSize;
  /** Must store `user` before it returns: the cursor then moves past that version of the profile. */
  saveUser: (user: User) => void;
  emitEvent: (event: SyncEvent) => void;
}
