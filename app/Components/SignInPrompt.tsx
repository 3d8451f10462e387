import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** What a guest sees in place of the screen named `title`. */
export function SignInPrompt({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen card="form" title={title}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={HardDrive}
          title={t('account.guest.title')}
          message={t('account.guest.message')}
        >
          <Button label={t('account.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
