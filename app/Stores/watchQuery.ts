import type { Database } from '@Database/Database';
import type { SqlConnection } from '@Database/SqlConnection';
import type { RecordType } from '@Types/records';

export type Query<Data> = (sql: SqlConnection) => Promise<Data>;
export type QueryTriggers = readonly RecordType[] | (() => readonly RecordType[]) | 'everyCommit';

interface QueryObserver<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown, retry: () => void) => void;
}

/** During a long download, a query then takes at most a fifth of the time. */
const COOLDOWN_FACTOR = 4;

/**
 * Runs `query` now, and again after a commit that writes one of `triggers`: at once for the user's
 * own edit, and otherwise after a cooldown in proportion to the query's duration. Returns a
 * function that stops watching.
 */
export function watchQuery<Data>(
  database: Database,
  triggers: QueryTriggers,
  query: Query<Data>,
  { onData, onError }: QueryObserver<Data>,
): () => void {
  let isWatching = true;
  let cooldownEndTime = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runTimedQuery(sql: SqlConnection): Promise<Data> {
    const startTime = performance.now();
    const data = await query(sql);
    const endTime = performance.now();
    cooldownEndTime = endTime + (endTime - startTime) * COOLDOWN_FACTOR;
    return data;
  }

  function runQuery(): void {
    database.read(runTimedQuery).then(
      (data) => isWatching && onData(data),
      (error) => isWatching && onError(error, runQuery),
    );
  }

  runQuery();
  const unsubscribe = database.subscribe((records, hasQueuedChanges) => {
    const types = typeof triggers === 'function' ? triggers() : triggers;
    if (types !== 'everyCommit' && !records.some(({ type }) => types.includes(type))) return;
    clearTimeout(timer);
    const cooldownMillis = cooldownEndTime - performance.now();
    if (hasQueuedChanges || cooldownMillis <= 0) runQuery();
    else timer = setTimeout(runQuery, cooldownMillis);
  });
  return () => {
    isWatching = false;
    clearTimeout(timer);
    unsubscribe();
  };
}
