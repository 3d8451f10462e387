import { useSyncIndicator } from '@Hooks/useSyncIndicator';
import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from './ListRow';

/** Shows the account's sync state, and opens the Sync screen. */
export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label } = useSyncIndicator();
  return (
    <ListRow
      icon={RefreshCw}
      title={t('sync.title')}
      subtitle={label}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
