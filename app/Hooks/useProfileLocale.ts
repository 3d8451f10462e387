import { useRuntime } from '@Contexts/RuntimeContext';
import { useSyncEngine, useSyncSummary } from '@Stores/hooks/useSync';
import { useEffect } from 'react';

import { useLanguage } from './useLanguage';

/** Copies the app's language to the profile, which sets the language of the user's mail. */
export function useProfileLocale(): void {
  const { session } = useRuntime();
  const language = useLanguage();
  const sync = useSyncEngine();
  const { failure, hasSynced } = useSyncSummary();
  const isOnline = hasSynced && failure === null;

  // The profile is no dependency: two devices in different languages would overwrite it forever.
  useEffect(() => {
    const user = session.store.getState().workspace?.store.getState().user;
    if (!isOnline || !user || user.locale === language) return;
    // After a failure, the next reconnect or launch tries again.
    session.updateProfile({ locale: language }).catch(() => undefined);
  }, [isOnline, language, session, sync]);
}
