import { EmptyState } from '@Components/EmptyState';
import { LoadingIndicator } from '@Components/QueryView';
import { useAppFonts } from '@Hooks/useAppFonts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OtherWindowScreen } from './OtherWindowScreen';
import { UpdatePrompt } from './UpdatePrompt';
import { useDocumentAppearance } from './useDocumentAppearance';
import { useWindowLifecycle } from './useWindowLifecycle';

/** Mounts `children`, which open the database, only in the window that holds its lock. */
export function DesktopShell({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const areFontsReady = useAppFonts();
  const { status, activateWindow, restartWithUpdate } = useWindowLifecycle();
  useDocumentAppearance();

  if (status === 'active') {
    return (
      <>
        <UpdatePrompt onRestart={restartWithUpdate} />
        {children}
      </>
    );
  }
  if (areFontsReady && status === 'inactive')
    return <OtherWindowScreen onTakenOver={activateWindow} />;
  if (areFontsReady && status === 'unsupported') {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('desktop.unsupported.title')}
        message={t('desktop.unsupported.message')}
      />
    );
  }
  return <LoadingIndicator />;
}
