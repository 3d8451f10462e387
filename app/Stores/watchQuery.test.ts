import { buildProject } from '@test/records';
import { createWorkspace } from '@test/workspace';

import { commitChanges } from './edits';
import { watchQuery } from './watchQuery';

const QUERY_MILLIS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves at the end of the query's first run. */
async function watchSlowQuery() {
  const workspace = await createWorkspace();
  const query = jest.fn(() => new Promise((resolve) => setTimeout(resolve, QUERY_MILLIS)));
  const observer = { onData: jest.fn(), onError: jest.fn() };
  const stopWatching = watchQuery(workspace.database, 'everyCommit', query, observer);
  await jest.advanceTimersByTimeAsync(QUERY_MILLIS);
  const storePulledPage = () => workspace.database.write(async () => undefined);
  return { workspace, query, stopWatching, storePulledPage };
}

test('pages pulled during the cooldown share one rerun', async () => {
  const { query, storePulledPage } = await watchSlowQuery();

  await Promise.all([storePulledPage(), storePulledPage(), storePulledPage()]);
  await jest.runAllTimersAsync();

  expect(query).toHaveBeenCalledTimes(2);
});

test("the user's own edit reruns the query without a cooldown", async () => {
  const { workspace, query } = await watchSlowQuery();

  await commitChanges(workspace, [buildProject()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(query).toHaveBeenCalledTimes(2);
});

test('stopping cancels a waiting rerun', async () => {
  const { query, stopWatching, storePulledPage } = await watchSlowQuery();
  await storePulledPage();

  stopWatching();
  await jest.runAllTimersAsync();

  expect(query).toHaveBeenCalledTimes(1);
});
