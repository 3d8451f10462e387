import { Banner } from '@Components/Banner';
import { FormScrollView } from '@Components/FormScrollView';
import { ListRow } from '@Components/ListRow';
import { PlanRow } from '@Components/PlanRow';
import { RowGroup } from '@Components/RowGroup';
import { Screen } from '@Components/Screen';
import { SignInPrompt } from '@Components/SignInPrompt';
import { SyncRow } from '@Components/SyncRow';
import { showToast } from '@Components/Toast';
import { useConfirm } from '@Contexts/ConfirmProvider';
import { useRequest } from '@Hooks/useRequest';
import { useSyncIndicator } from '@Hooks/useSyncIndicator';
import type { ScreenProps } from '@Routes/types';
import { useSyncSummary } from '@Stores/hooks/useSync';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountDialog } from './Components/DeleteAccountDialog';
import { NameDialog } from './Components/NameDialog';
import { ProfileCard } from './Components/ProfileCard';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const syncIndicator = useSyncIndicator();
  const { pendingCount } = useSyncSummary();
  const requestConfirmation = useConfirm();
  const { runRequest } = useRequest();
  const [dialog, setDialog] = useState<'name' | 'deletion' | null>(null);
  if (!user) return <SignInPrompt title={t('account.title')} />;

  /** Unmounts every screen, so that none keeps anything of the account. */
  function resetScreens(message: string): void {
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    showToast({ message });
  }

  async function signOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message:
        pendingCount > 0
          ? t('account.signOut.pendingMessage', { count: pendingCount })
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (!isConfirmed) return;
    const result = await runRequest((session) => session.signOut());
    if (result.isOk) resetScreens(t('account.signOut.done'));
    else showToast({ message: result.message, isError: true });
  }

  return (
    <Screen card="form" title={t('account.title')}>
      <FormScrollView>
        <ProfileCard user={user} />
        {syncIndicator.state === 'sessionExpired' && (
          <Banner
            icon={LogIn}
            tone="warning"
            message={t('sync.toasts.sessionExpired')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <RowGroup>
          <ListRow
            icon={Pencil}
            title={t('account.changeName')}
            onPress={() => setDialog('name')}
          />
          <SyncRow />
          <PlanRow />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={LogOut}
            title={t('account.signOut.action')}
            trailing={null}
            onPress={signOut}
          />
          <ListRow
            icon={UserRoundX}
            tone="danger"
            title={t('account.deletion.action')}
            trailing={null}
            onPress={() => setDialog('deletion')}
          />
        </RowGroup>
      </FormScrollView>
      {dialog === 'name' && (
        <NameDialog displayName={user.displayName} onClose={() => setDialog(null)} />
      )}
      {dialog === 'deletion' && (
        <DeleteAccountDialog
          email={user.email}
          onDeleted={() => resetScreens(t('account.deletion.done'))}
          onCancel={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
