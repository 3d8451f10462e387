import { useServices } from '@Contexts/RuntimeContext';
import { useWorkspace } from '@Contexts/WorkspaceContext';
import type { SqlConnection } from '@Database/SqlConnection';
import type { QueryState } from '@Types/query';
import type { RecordType } from '@Types/records';
import { useEffect, useState } from 'react';

export type Query<Data> = (sql: SqlConnection) => Promise<Data>;

/** For a query that runs once. */
export const NO_RECORD_TYPES: readonly RecordType[] = [];

const LOADING_STATE = { status: 'loading' } as const;

/**
 * Runs `query`, and again after each commit that writes one of `triggers`. Both arguments must keep
 * their identity between renders: a new `query` starts from the loading state.
 */
export function useLiveQuery<Data>(
  triggers: readonly RecordType[] | 'everyCommit',
  query: Query<Data>,
): QueryState<Data> {
  const { database } = useWorkspace();
  const { reportError } = useServices();
  const [result, setResult] = useState<{ query: Query<Data>; state: QueryState<Data> }>();

  useEffect(() => {
    let isMounted = true;

    async function runQuery(): Promise<void> {
      let state: QueryState<Data>;
      try {
        state = { status: 'ready', data: await database.read(query) };
      } catch (error) {
        if (isMounted) reportError(error);
        state = { status: 'error', retry: runQuery };
      }
      if (isMounted) setResult({ query, state });
    }

    void runQuery();
    const unsubscribe = database.subscribe((records) => {
      if (triggers === 'everyCommit' || records.some(({ type }) => triggers.includes(type))) {
        void runQuery();
      }
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [database, query, reportError, triggers]);

  return result?.query === query ? result.state : LOADING_STATE;
}
