import { showToast } from '@Components/Toast';
import { navigationRef } from '@Routes/navigationRef';
import { useSyncEngine } from '@Stores/hooks/useSync';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** The toast for others' edits keeps this distance from the last sync toast, and replaces none. */
const MIN_TOAST_INTERVAL_MILLIS = 30_000;

export function useSyncToasts(): void {
  const { t } = useTranslation();
  const sync = useSyncEngine();

  useEffect(() => {
    let lastToastMillis = -Infinity;
    return sync?.subscribeToEvents((event) => {
      const isTooSoon = Date.now() - lastToastMillis < MIN_TOAST_INTERVAL_MILLIS;
      if (event === 'remoteEdits' && isTooSoon) return;
      lastToastMillis = Date.now();
      const actions = {
        rejection: { label: t('sync.review'), onPress: () => navigationRef.navigate('Sync') },
        sessionExpired: {
          label: t('account.signIn.title'),
          onPress: () => navigationRef.navigate('SignIn'),
        },
      };
      const message = t(`sync.toasts.${event}`);
      const isError = event === 'rejection' || event === 'sessionExpired';
      showToast({ message, isError, action: isError ? actions[event] : undefined });
    });
  }, [sync, t]);
}
