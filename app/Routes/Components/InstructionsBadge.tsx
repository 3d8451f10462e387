import { AppText } from '@Components/AppText';
import { DARK_THEME } from '@Constants/theme';
import { useUnreceivedInstructions } from '@Stores/hooks/useInstructions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const MAX_SHOWN_COUNT = 99;

/** The tab bar is dark in both themes. */
const { colors } = DARK_THEME;

/** Counts the instructions that the user has yet to receive, over the corner of a tab's icon. */
export function InstructionsBadge(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnreceivedInstructions().length;
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText
        aria-label={t('today.unreceivedCount', { count })}
        variant="small"
        weight="semibold"
        color={colors.tabBar}
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    minWidth: 17,
    alignItems: 'center',
    marginTop: -27,
    marginLeft: 4,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 10,
    backgroundColor: colors.warning,
  },
});
