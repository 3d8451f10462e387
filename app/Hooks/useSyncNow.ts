import { showToast } from '@Components/Toast';
import { useSyncEngine } from '@Stores/hooks/useSync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** A sync that the user asks for, and whose failure is shown. Null for the guest. */
export function useSyncNow(): { isSyncing: boolean; syncNow: () => Promise<void> } | null {
  const { t } = useTranslation();
  const sync = useSyncEngine();
  const [isSyncing, setIsSyncing] = useState(false);
  if (!sync) return null;

  const syncNow = async (): Promise<void> => {
    setIsSyncing(true);
    await sync.syncNow();
    setIsSyncing(false);
    const { failure } = sync.store.getState();
    if (failure === 'offline' || failure === 'failed') {
      showToast({ message: t(`sync.toasts.${failure}`), isError: true });
    }
  };
  return { isSyncing, syncNow };
}
