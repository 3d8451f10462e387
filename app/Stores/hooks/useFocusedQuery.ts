import { useIsFocused } from '@react-navigation/native';
import type { QueryState } from '@Types/query';
import type { RecordType } from '@Types/records';
import { useState } from 'react';

import { NO_RECORD_TYPES, type Query, useLiveQuery } from './useLiveQuery';

/**
 * A `useLiveQuery` that ignores commits while another screen covers this one, and runs again on
 * return. While a new `query` loads, it keeps returning the result of the previous one.
 */
export function useFocusedQuery<Data>(
  triggers: readonly RecordType[],
  query: Query<Data>,
): QueryState<Data> {
  const state = useLiveQuery(useIsFocused() ? triggers : NO_RECORD_TYPES, query);
  const [settledState, setSettledState] = useState(state);
  if (state.status === 'loading') return settledState;
  if (state !== settledState) setSettledState(state);
  return state;
}
