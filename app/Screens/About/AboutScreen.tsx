import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { FormScrollView } from '@Components/FormScrollView';
import { Screen } from '@Components/Screen';
import { RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import Constants from 'expo-constants';
import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Ruler from 'lucide-react-native/icons/ruler';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

const TOPICS = [
  { key: 'name', icon: Ruler },
  { key: 'delay', icon: Clock },
  { key: 'storage', icon: HardDrive },
  { key: 'credits', icon: ScrollText },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen card="form" title={t('settings.about.title')}>
      <FormScrollView>
        <View style={styles.identity}>
          <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
          <AppText variant="title">{t('settings.about.appName')}</AppText>
          <AppText variant="caption" tone="secondaryText" selectable>
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        {TOPICS.map(({ key, icon: Icon }) => (
          <Card key={key} style={styles.topic}>
            <View style={styles.topicHeader}>
              <Icon size={SIZE.icon} color={colors.primaryText} />
              <AppText role="heading" variant="heading" style={styles.topicTitle}>
                {t(`settings.about.${key}.title`)}
              </AppText>
            </View>
            <AppText tone="secondaryText">{t(`settings.about.${key}.text`)}</AppText>
          </Card>
        ))}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 8 },
  icon: { width: 84, height: 84, marginBottom: 10, borderRadius: RADIUS.sheet },
  topic: { gap: 6 },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  topicTitle: { flex: 1 },
});
