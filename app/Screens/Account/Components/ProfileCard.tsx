import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { PrimaryTile } from '@Components/PrimaryTile';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { User } from '@Types/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { colors } = useTheme();
  const [initial] = user.displayName.toUpperCase();
  return (
    <Card tintColor={colors.primaryText} style={styles.card}>
      <PrimaryTile>
        <AppText variant="figure" color={colors.onPrimary} maxFontSizeMultiplier={1.3}>
          {initial}
        </AppText>
      </PrimaryTile>
      <View style={styles.names}>
        <AppText variant="figure">{user.displayName}</AppText>
        <AppText selectable variant="caption" tone="secondaryText">
          {user.email}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  names: { flex: 1 },
});
