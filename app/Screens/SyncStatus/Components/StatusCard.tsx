import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { RADIUS, SPACING } from '@Constants/theme';
import { useFormatInstant } from '@Hooks/useFormatInstant';
import { useSyncIndicator } from '@Hooks/useSyncIndicator';
import { useTheme } from '@Hooks/useTheme';
import { useLastSyncedAt, useSyncSummary } from '@Stores/hooks/useSync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function StatusCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatInstant = useFormatInstant();
  const { state, label, icon: Icon, tone } = useSyncIndicator();
  const { failure } = useSyncSummary();
  const lastSyncedAt = useLastSyncedAt();
  const normalColor = state === 'synced' ? colors.success : colors.primaryText;
  const color = tone === 'warning' ? colors.warning : normalColor;
  return (
    <Card tintColor={color} style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.tile, { backgroundColor: color }]}>
          <Icon size={24} color={colors.background} />
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {label}
          </AppText>
          <AppText variant="caption" tone="secondaryText">
            {lastSyncedAt
              ? t('sync.lastSynced', { time: formatInstant(lastSyncedAt) })
              : t('sync.neverSynced')}
          </AppText>
        </View>
      </View>
      <AppText>{t(`sync.explanations.${failure ?? state}`)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  tile: { padding: SPACING.gap, borderRadius: RADIUS.card },
  titles: { flex: 1 },
});
