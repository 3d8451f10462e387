import { Button } from '@Components/Button';
import { FormScrollView } from '@Components/FormScrollView';
import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { SignInPrompt } from '@Components/SignInPrompt';
import { useSyncNow } from '@Hooks/useSyncNow';
import { useNavigation } from '@react-navigation/native';
import { useSyncSummary, useUnsentChanges } from '@Stores/hooks/useSync';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from './Components/ChangeList';
import { StatusCard } from './Components/StatusCard';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncNow();
  const isSessionExpired = useSyncSummary().failure === 'sessionExpired';
  const changesQuery = useUnsentChanges();
  if (!sync) return <SignInPrompt title={t('sync.title')} />;

  const footer = isSessionExpired ? (
    <Button label={t('account.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
  ) : (
    <Button
      icon={RefreshCw}
      label={t('sync.syncNow')}
      isBusy={sync.isSyncing}
      onPress={sync.syncNow}
    />
  );
  if (
    changesQuery.status === 'ready' &&
    changesQuery.data.pending.length + changesQuery.data.rejected.length === 0
  ) {
    return (
      <Screen card="form" title={t('sync.title')} footer={footer}>
        <FormScrollView>
          <StatusCard />
        </FormScrollView>
      </Screen>
    );
  }
  return (
    <Screen title={t('sync.title')} footer={footer}>
      <QueryView query={changesQuery}>{(changes) => <ChangeList {...changes} />}</QueryView>
    </Screen>
  );
}
