import { useServices } from '@Contexts/RuntimeContext';
import { useSyncEngine } from '@Stores/hooks/useSync';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Syncs the signed-in account at launch, on foreground and on reconnect. */
export function useSyncTriggers(): void {
  const { subscribeToReconnect } = useServices();
  const sync = useSyncEngine();

  useEffect(() => {
    if (!sync) return undefined;
    const handleAppState = (state: AppStateStatus): void =>
      sync.setIsForeground(state !== 'background');
    handleAppState(AppState.currentState);
    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    const unsubscribeFromReconnect = subscribeToReconnect(() => void sync.syncNow());
    return () => {
      appStateSubscription.remove();
      unsubscribeFromReconnect();
    };
  }, [subscribeToReconnect, sync]);
}
