import { createMemoryTokenStorage } from '@Api/TokenStorage';
import type { AccountServices } from '@Services/AccountServices';

import { MemoryServer } from './sync/MemoryServer';

/** A device without a connection. */
export function createTestAccountServices(): Omit<AccountServices, 'deleteDatabase'> {
  const server = new MemoryServer();
  server.isReachable = false;
  return {
    httpClient: server.createHttpClient(),
    tokenStorage: createMemoryTokenStorage(),
    subscribeToReconnect: jest.fn(() => () => undefined),
    maxAccountCount: Infinity,
  };
}
