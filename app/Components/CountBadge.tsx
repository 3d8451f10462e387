import { DARK_THEME } from '@Constants/theme';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

interface CountBadgeProps {
  count: number;
  /** Says what is counted, for screen readers. */
  label: string;
  /** Positions the badge in its parent. */
  style: StyleProp<ViewStyle>;
}

const MAX_SHOWN_COUNT = 99;

/** The same in both themes, since the tab bar is always dark. */
const { colors } = DARK_THEME;

/** A count over the corner of an icon. Renders nothing for 0. */
export function CountBadge({ count, label, style }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText
        aria-label={label}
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
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 10,
    backgroundColor: colors.warning,
    pointerEvents: 'none',
  },
});
