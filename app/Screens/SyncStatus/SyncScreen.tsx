import { Button } from '@Components/Button';
import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { SignInPrompt } from '@Components/SignInPrompt';
import { showToast } from '@Components/Toast';
import { useNavigation } from '@react-navigation/native';
import { useSyncEngine, useSyncSummary, useUnsentChanges } from '@Stores/hooks/useSync';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from './Components/ChangeList';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncEngine();
  const isSessionExpired = useSyncSummary().failure === 'sessionExpired';
  const changesQuery = useUnsentChanges();
  const [isSyncing, setIsSyncing] = useState(false);
  if (!sync) return <SignInPrompt title={t('sync.title')} />;

  const syncNow = async (): Promise<void> => {
    setIsSyncing(true);
    await sync.syncNow();
    setIsSyncing(false);
    const { failure } = sync.store.getState();
    if (failure === 'offline' || failure === 'failed') {
      showToast({ message: t(`sync.toasts.${failure}`), isError: true });
    }
  };

  const footer = isSessionExpired ? (
    <Button label={t('account.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
  ) : (
    <Button icon={RefreshCw} label={t('sync.syncNow')} isBusy={isSyncing} onPress={syncNow} />
  );
  return (
    <Screen title={t('sync.title')} footer={footer}>
      <QueryView query={changesQuery}>{(changes) => <ChangeList {...changes} />}</QueryView>
    </Screen>
  );
}
