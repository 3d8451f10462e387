import { applyChanges } from '@Database/applyChanges';
import { Database } from '@Database/Database';
import { navigationRef } from '@Routes/navigationRef';
import type { Services } from '@Services/Services';
import { getDatabaseName, updateStoredSession } from '@Stores/storedSession';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { Change } from '@Types/changes';
import type { RecordType } from '@Types/records';
import type { User } from '@Types/user';

import { App } from '../../App';
import { buildTokens } from '../sync/MemoryServer';
import { readRecords } from '../workspace';
import { createTestServices } from './createTestServices';

interface RenderOptions {
  /** What the device holds before the app starts. */
  records?: readonly Change[];
  /** The signed-in user, offline unless `services` has an `httpClient`. Default: a guest. */
  user?: User;
  services?: Partial<Services>;
}

/** Starts the whole app on real SQLite, with `TODAY` as the date. */
export async function renderApp({ records = [], user, services: overrides }: RenderOptions = {}) {
  const services = createTestServices(overrides);
  const connection = await services.openDatabase(getDatabaseName(user?.id ?? null));
  const database = await Database.open(connection);
  await database.write((transaction) => applyChanges(transaction, records));
  if (user) {
    updateStoredSession(services.preferenceStorage, { user });
    await services.tokenStorage.writeTokens(user.id, buildTokens(user.id));
  }

  async function launchApp() {
    render(<App services={services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    await flushUpdates();
  }

  await launchApp();
  return {
    services,
    connection,
    readRecords: <Type extends RecordType>(type: Type) => readRecords({ database }, type),
    restartApp: async () => {
      screen.unmount();
      await launchApp();
    },
  };
}

/** Lets pending queries, effects and animation frames finish. */
export async function flushUpdates(millis = 50) {
  await act(() => jest.advanceTimersByTimeAsync(millis));
}

export async function openScreen(...route: Parameters<typeof navigationRef.navigate>) {
  await act(async () => navigationRef.navigate(...route));
  await flushUpdates();
}

export function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}
