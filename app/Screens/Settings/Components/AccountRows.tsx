import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestNameRow } from './GuestNameRow';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { isPaid } = usePlanGate();
  return (
    <RowGroup>
      {user ? (
        <ListRow
          icon={RefreshCw}
          title={t('settings.sync')}
          subtitle={t('settings.syncHint')}
          onPress={() => navigation.navigate('Sync')}
        />
      ) : (
        <GuestNameRow />
      )}
      <ListRow
        icon={BadgeCheck}
        title={t('account.plan.title')}
        subtitle={t(isPaid ? 'account.plan.paid' : 'account.plan.free')}
        onPress={() => navigation.navigate('Plan')}
      />
    </RowGroup>
  );
}
