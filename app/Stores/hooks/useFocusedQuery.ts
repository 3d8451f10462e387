import { useNavigation } from '@react-navigation/native';
import type { QueryState } from '@Types/query';
import type { RecordType } from '@Types/records';
import { useCallback, useEffect, useState } from 'react';

import { NO_RECORD_TYPES, type Query, useLiveQuery } from './useLiveQuery';

/** Counts the returns to this screen. Leaving it renders nothing, so the next one opens sooner. */
function useReturnCount(): number {
  const navigation = useNavigation();
  const [returnCount, setReturnCount] = useState(0);
  useEffect(() => {
    let wasCovered = !navigation.isFocused();
    const subscriptions = [
      navigation.addListener('blur', () => (wasCovered = true)),
      navigation.addListener('focus', () => wasCovered && setReturnCount((count) => count + 1)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation]);
  return returnCount;
}

/**
 * A `useLiveQuery` that has only `coveredTriggers` while another screen covers this one, and runs
 * again on return. While a new `query` loads, it keeps returning the result of the previous one.
 */
export function useFocusedQuery<Data>(
  triggers: readonly RecordType[],
  query: Query<Data>,
  coveredTriggers = NO_RECORD_TYPES,
): QueryState<Data> {
  const navigation = useNavigation();
  const getTriggers = useCallback(
    () => (navigation.isFocused() ? triggers : coveredTriggers),
    [coveredTriggers, navigation, triggers],
  );
  const state = useLiveQuery(getTriggers, query, useReturnCount());
  const [settledState, setSettledState] = useState(state);
  if (state.status === 'loading') return settledState;
  if (state !== settledState) setSettledState(state);
  return state;
}
