import type { HttpClient } from '@Api/httpClient';
import type { TokenStorage } from '@Api/TokenStorage';

export interface AccountServices {
  /** Reaches the app's own server. */
  httpClient: HttpClient;
  tokenStorage: TokenStorage;
  /** Calls `listener` when the connection returns. Returns a function that unsubscribes. */
  subscribeToReconnect: (listener: () => void) => () => void;
  /** The file must be closed. */
  deleteDatabase: (fileName: string) => Promise<void>;
  /** How many accounts can have a SQLite file on this device at once. */
  maxAccountCount: number;
}
