import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { RADIUS, SPACING } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { User } from '@Types/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [initial] = user.displayName.toUpperCase();
  return (
    <Card tintColor={colors.primaryText} style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="title" color={colors.onPrimary} maxFontSizeMultiplier={1.3}>
          {initial}
        </AppText>
      </View>
      <View style={styles.names}>
        <AppText variant="figure">{user.displayName}</AppText>
        <AppText selectable tone="secondaryText">
          {user.email}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  names: { flex: 1 },
}));
