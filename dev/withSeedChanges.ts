import { applyChanges } from '@Database/applyChanges';
import { Database } from '@Database/Database';
import type { Services } from '@Services/Services';

import { SEED_CHANGES_KEY } from './storageKeys';

/** Applies the changes stored under `SEED_CHANGES_KEY`, once, to the next database that opens. */
export function withSeedChanges(services: Services): Services {
  return {
    ...services,
    openDatabase: async (fileName) => {
      const connection = await services.openDatabase(fileName);
      const json = services.preferenceStorage.getItem(SEED_CHANGES_KEY);
      if (json !== null) {
        const database = await Database.open(connection);
        await database.write((transaction) => applyChanges(transaction, JSON.parse(json)));
        services.preferenceStorage.removeItem(SEED_CHANGES_KEY);
      }
      return connection;
    },
  };
}
