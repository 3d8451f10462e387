import { MAX_HEADER_FONT_SCALE, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from './AppText';

/** The bottom padding that keeps scrolled content clear of the tab bar and its raised button. */
export const TAB_BAR_CLEARANCE = 108;

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** A line above the title. */
  caption: string;
  actions?: ReactNode;
}

/** The frame of a tab. Its content runs under the tab bar: pad it by `TAB_BAR_CLEARANCE`. */
export function TabScreen({ title, caption, actions, children }: TabScreenProps): ReactElement {
  const { isWide } = useWindowLayout();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={[styles.header, isWide && styles.wideHeader]}>
        <View style={styles.titles}>
          <AppText
            variant="caption"
            tone="secondaryText"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {caption}
          </AppText>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
        {actions}
      </View>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.page,
    paddingBottom: 6,
  },
  wideHeader: { paddingBottom: SPACING.gap },
  titles: { flex: 1 },
}));
