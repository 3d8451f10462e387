import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { PrimaryTile } from '@Components/PrimaryTile';
import { Touchable } from '@Components/Touchable';
import { SIZE, SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardHat from 'lucide-react-native/icons/hard-hat';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Opens the account of a signed-in user, and the sign-in form for a guest. */
export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { colors } = useTheme();
  const Icon = user ? HardHat : LogIn;
  const label = t(user ? 'settings.account' : 'settings.signIn');
  const description = user?.email ?? t('settings.signInHint');
  return (
    <Touchable
      aria-label={user ? `${label}: ${user.displayName}` : label}
      accessibilityHint={description}
      onPress={() => navigation.navigate(user ? 'Account' : 'SignIn')}
    >
      <Card tintColor={colors.primaryText} style={styles.card}>
        <PrimaryTile>
          <Icon size={24} color={colors.onPrimary} />
        </PrimaryTile>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {user?.displayName || label}
          </AppText>
          <AppText variant="caption" tone="secondaryText">
            {description}
          </AppText>
        </View>
        <ChevronRight size={SIZE.icon} color={colors.primaryText} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
