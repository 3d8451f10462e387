import { PhoneDatePicker } from '@Services/Phone/PhoneDatePicker';
import type { Services } from '@Services/Services';

import { createSqlConnection } from '../sqlite';

/** One device: its SQLite files and preferences outlive a restart of the app. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const connections = new Map();
  const preferences = new Map();
  return {
    openDatabase: async (fileName) => {
      if (!connections.has(fileName)) connections.set(fileName, createSqlConnection());
      return connections.get(fileName);
    },
    preferenceStorage: {
      getItem: (key) => preferences.get(key) ?? null,
      setItem: (key, value) => preferences.set(key, value),
      removeItem: (key) => preferences.delete(key),
    },
    DatePicker: PhoneDatePicker,
    lockOrientation: jest.fn(async () => undefined),
    playHapticTick: jest.fn(),
    pickFile: jest.fn(async () => null),
    readClipboardText: jest.fn(async () => ''),
    getCurrentLocation: jest.fn(async () => null),
    reportError: (error) => console.error(error),
    ...overrides,
  };
}
