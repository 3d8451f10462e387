import { LoadError, LoadingIndicator } from '@Components/QueryView';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { useProfileLocale } from '@Hooks/useProfileLocale';
import { useSyncToasts } from '@Hooks/useSyncToasts';
import { useSyncTriggers } from '@Hooks/useSyncTriggers';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './RuntimeContext';
import { WorkspaceContext } from './WorkspaceContext';

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts are loaded and the SQLite file is open. */
export function WorkspaceProvider({ children }: PropsWithChildren): ReactElement {
  const { session } = useRuntime();
  const { workspace, hasOpenFailed } = useStore(session.store);
  const [areFontsLoaded, fontError] = useFonts({
    SpaceGrotesk_500Medium,
    SpaceGrotesk_600SemiBold,
  });
  const isReady = (areFontsLoaded || fontError !== null) && (workspace !== null || hasOpenFailed);

  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);

  useSyncTriggers();
  useSyncToasts();
  useProfileLocale();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return <LoadingIndicator />;
  if (!workspace) return <LoadError onRetry={session.start} />;
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}
