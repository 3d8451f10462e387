import { applyChanges } from '@Database/applyChanges';
import { Database } from '@Database/Database';
import { selectLocalValues } from '@Database/localValues';
import { clearQueue, selectQueueEntries } from '@Database/pendingQueue';
import { AUTOSAVE_DELAY_MILLIS } from '@Hooks/useAutosave';
import { screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Waits for the timer, since a killed app stores nothing on unmount. */
export async function restartAfterAutosave({ restartApp }) {
  await flushUpdates(AUTOSAVE_DELAY_MILLIS);
  await restartApp();
}

export function queryDraftBanner() {
  return screen.queryByText('Draft restored. Not saved yet.');
}

export async function readFormDrafts({ connection }) {
  return [...(await selectLocalValues(connection, 'formDraft:')).values()];
}

/** Leaves the SQLite file as a pull of `changes` would: with nothing pending. */
export async function writeSyncedChanges({ connection }, changes) {
  const database = await Database.open(connection);
  await database.write(async (transaction) => {
    await applyChanges(transaction, changes);
    await clearQueue(transaction.sql);
  });
}

export async function readBaseTimestamps({ connection }, record) {
  const [entry] = await selectQueueEntries(connection, [record]);
  return entry.baseTimestamps;
}
