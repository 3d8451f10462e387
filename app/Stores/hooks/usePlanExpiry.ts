import { useWorkspace } from '@Contexts/WorkspaceContext';
import { useEffect } from 'react';

import { getNextPlanExpiry } from '../access';
import { useWorkspaceState } from './useWorkspaceState';

/** A single timeout would overflow after 25 days, and does not count the time a device sleeps. */
const POLL_INTERVAL_MILLIS = 10_000;

/** Makes every selector run again when the plan of the user, or of a project's owner, expires. */
export function usePlanExpiry(): void {
  const { store } = useWorkspace();
  const expiryMillis = useWorkspaceState(getNextPlanExpiry);

  useEffect(() => {
    if (expiryMillis === Infinity) return;
    const interval = setInterval(() => {
      if (Date.now() >= expiryMillis) store.setState({});
    }, POLL_INTERVAL_MILLIS);
    return () => clearInterval(interval);
  }, [expiryMillis, store]);
}
