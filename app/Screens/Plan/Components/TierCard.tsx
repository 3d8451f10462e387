import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { RADIUS, SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import { toLocalIsoDate } from '@Utils/dates';
import Gem from 'lucide-react-native/icons/gem';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UsageMeters } from './UsageMeters';

export function TierCard({ isPaid }: { isPaid: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const expiresAt = useUser()?.planExpiresAt;
  const Icon = isPaid ? Gem : HardHat;
  return (
    <Card tintColor={colors.primaryText} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.tile}>
          <Icon size={24} color={colors.onPrimary} />
        </View>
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

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  titles: { flex: 1 },
}));
