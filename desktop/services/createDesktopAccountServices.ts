import { createHttpClient } from '@Api/httpClient';
import type { AccountServices } from '@Services/AccountServices';
import { deleteDatabaseAsync } from 'expo-sqlite';

/** expo-sqlite has six file handles in a browser. The guest's file and two journals take three. */
const MAX_ACCOUNT_COUNT = 3;

export function createDesktopAccountServices(apiUrl: string | undefined): AccountServices {
  return {
    httpClient: createHttpClient(apiUrl),
    tokenStorage: {
      readTokens: async (userId) => JSON.parse(localStorage.getItem(`tokens.${userId}`) ?? 'null'),
      writeTokens: async (userId, tokens) =>
        localStorage.setItem(`tokens.${userId}`, JSON.stringify(tokens)),
      deleteTokens: async (userId) => localStorage.removeItem(`tokens.${userId}`),
    },
    subscribeToReconnect: (listener) => {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
    deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
    maxAccountCount: MAX_ACCOUNT_COUNT,
  };
}
