import { useRuntime } from '@Contexts/RuntimeContext';
import { useEffect, useState } from 'react';

import { acquireLock, subscribeToTakeOver } from './databaseLock';
import { activateUpdate, subscribeToActivation } from './serviceWorker';

type WindowStatus = 'loading' | 'active' | 'releasing' | 'updating' | 'inactive' | 'unsupported';

interface WindowLifecycle {
  /** Only an active window may open the database. */
  status: WindowStatus;
  /** Call it once this window has taken the lock over. */
  activateWindow: () => void;
  restartWithUpdate: () => void;
}

const INACTIVE_KEY = 'isReloadingInactive';

/** Reloads without competing for the lock, which belongs to another window. */
function reloadAsInactive(): void {
  sessionStorage.setItem(INACTIVE_KEY, 'true');
  location.reload();
}

async function resolveInitialStatus(): Promise<WindowStatus> {
  // Both are missing on a page that is not served over HTTPS.
  if (!navigator.locks || !navigator.storage?.getDirectory) return 'unsupported';
  const isInactive = sessionStorage.getItem(INACTIVE_KEY) !== null;
  sessionStorage.removeItem(INACTIVE_KEY);
  return !isInactive && (await acquireLock()) ? 'active' : 'inactive';
}

export function useWindowLifecycle(): WindowLifecycle {
  const { session, services } = useRuntime();
  const [status, setStatus] = useState<WindowStatus>('loading');

  useEffect(() => {
    resolveInitialStatus().then(setStatus, (error) => {
      services.reportError(error);
      setStatus('unsupported');
    });
  }, [services]);

  useEffect(() => {
    // An update removes the cached files of this page's version.
    if (status === 'inactive') return subscribeToActivation(reloadAsInactive);
    if (status !== 'active') return undefined;
    // Without this, the browser may delete the database when the disk is nearly full.
    navigator.storage.persist().catch(services.reportError);
    return subscribeToTakeOver(() => setStatus('releasing'));
  }, [services, status]);

  useEffect(() => {
    // The screens have unmounted. `stop` lets their queued writes finish and closes the files.
    const stopSession = (): Promise<void> => session.stop().catch(services.reportError);
    if (status === 'releasing') void stopSession().then(reloadAsInactive);
    if (status === 'updating')
      void stopSession()
        .then(activateUpdate)
        .then(() => location.reload());
  }, [services, session, status]);

  return {
    status,
    activateWindow: () => setStatus('active'),
    restartWithUpdate: () => setStatus('updating'),
  };
}
