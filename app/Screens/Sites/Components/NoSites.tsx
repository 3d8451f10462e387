import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { TAB_BAR_CLEARANCE } from '@Components/TabScreen';
import { useNavigation } from '@react-navigation/native';
import { useSyncSummary } from '@Stores/hooks/useSync';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileInput from 'lucide-react-native/icons/file-input';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

const ICONS = { empty: HardHat, downloading: CloudDownload, notDownloaded: CloudOff };

/** Before an account's first download has finished, an empty list does not mean an empty account. */
function useEmptyReason(): keyof typeof ICONS {
  const user = useUser();
  const { hasSynced, failure } = useSyncSummary();
  if (!user || hasSynced) return 'empty';
  return failure ? 'notDownloaded' : 'downloading';
}

export function NoSites(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useUser() === null;
  const reason = useEmptyReason();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`sites.${reason}.title`)}
        message={t(`sites.${reason}.message`)}
      >
        <Button
          icon={Plus}
          label={t('sites.empty.create')}
          onPress={() => navigation.navigate('NewProject')}
        />
        <Button
          variant="secondary"
          icon={FileInput}
          label={t('sites.menu.import')}
          onPress={() => navigation.navigate('Import')}
        />
        {isGuest && (
          <Button
            variant="text"
            label={t('sites.empty.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {reason === 'notDownloaded' && (
          <Button
            variant="text"
            label={t('sites.notDownloaded.action')}
            onPress={() => navigation.navigate('Sync')}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: TAB_BAR_CLEARANCE } });
