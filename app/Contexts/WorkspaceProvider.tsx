import { LoadError, LoadingIndicator } from '@Components/QueryView';
import { useAppFonts } from '@Hooks/useAppFonts';
import { useProfileLocale } from '@Hooks/useProfileLocale';
import { useSyncToasts } from '@Hooks/useSyncToasts';
import { useSyncTriggers } from '@Hooks/useSyncTriggers';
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
  const areFontsReady = useAppFonts();
  const isReady = areFontsReady && (workspace !== null || hasOpenFailed);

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
