import { useServices } from '@Contexts/RuntimeContext';
import { useWorkspace } from '@Contexts/WorkspaceContext';
import type { QueryState } from '@Types/query';
import type { RecordType } from '@Types/records';
import { useEffect, useState } from 'react';

import { type Query, type QueryTriggers, watchQuery } from '../watchQuery';

export type { Query };

/** For a query that runs once. */
export const NO_RECORD_TYPES: readonly RecordType[] = [];

const LOADING_STATE = { status: 'loading' } as const;

/**
 * Runs `query`, and again after each commit that writes one of `triggers`. Both arguments must keep
 * their identity between renders: a new `query` starts from the loading state. A new
 * `refreshCount` runs it again.
 */
export function useLiveQuery<Data>(
  triggers: QueryTriggers,
  query: Query<Data>,
  refreshCount = 0,
): QueryState<Data> {
  const { database } = useWorkspace();
  const { reportError } = useServices();
  const [result, setResult] = useState<{ query: Query<Data>; state: QueryState<Data> }>();

  useEffect(
    () =>
      watchQuery(database, triggers, query, {
        onData: (data) => setResult({ query, state: { status: 'ready', data } }),
        onError: (error, retry) => {
          reportError(error);
          setResult({ query, state: { status: 'error', retry } });
        },
      }),
    [database, query, refreshCount, reportError, triggers],
  );

  return result?.query === query ? result.state : LOADING_STATE;
}
