import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { TAB_BAR_CLEARANCE } from '@Components/TabScreen';
import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

export function NoSites(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon={HardHat} title={t('sites.empty.title')} message={t('sites.empty.message')}>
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
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: TAB_BAR_CLEARANCE } });
