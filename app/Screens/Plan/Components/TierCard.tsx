import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { PrimaryTile } from '@Components/PrimaryTile';
import { SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import { toLocalIsoDate } from '@Utils/dates';
import Gem from 'lucide-react-native/icons/gem';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UsageMeters } from './UsageMeters';

export function TierCard({ isPaid }: { isPaid: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { colors } = useTheme();
  const expiresAt = useUser()?.planExpiresAt;
  const Icon = isPaid ? Gem : HardHat;
  return (
    <Card tintColor={colors.primaryText} style={styles.card}>
      <View style={styles.header}>
        <PrimaryTile>
          <Icon size={24} color={colors.onPrimary} />
        </PrimaryTile>
        <View style={styles.titles}>
          <AppText role="heading" variant="figure">
            {t(isPaid ? 'plan.tier.paid' : 'plan.tier.free')}
          </AppText>
          <AppText variant="caption" tone="secondaryText">
            {expiresAt
              ? t(isPaid ? 'plan.tier.validUntil' : 'plan.tier.lapsed', {
                  date: formatDate(toLocalIsoDate(new Date(expiresAt)), 'dayMonthYear'),
                })
              : t('plan.tier.noExpiry')}
          </AppText>
        </View>
      </View>
      <UsageMeters isPaid={isPaid} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titles: { flex: 1 },
});
