import type { Services } from '@Services/Services';

import { createSqlConnection } from './sqlite';

/** One device's SQLite files and preferences, which outlive a restart of the app. */
export function createTestStorage(): Pick<
  Services,
  'openDatabase' | 'deleteDatabase' | 'preferenceStorage'
> {
  const connections = new Map();
  const preferences = new Map();
  return {
    openDatabase: async (fileName) => {
      if (!connections.has(fileName)) connections.set(fileName, createSqlConnection());
      return connections.get(fileName);
    },
    deleteDatabase: async (fileName) => void connections.delete(fileName),
    preferenceStorage: {
      getItem: (key) => preferences.get(key) ?? null,
      setItem: (key, value) => preferences.set(key, value),
      removeItem: (key) => preferences.delete(key),
    },
  };
}
