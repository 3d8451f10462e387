import { SIZE, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action. It is pinned at the bottom, and rises with the keyboard. */
  footer?: ReactNode;
  /** Uses the whole width of a wide window instead of a readable column. */
  isFullWidth?: boolean;
}

/** The frame of a screen on the stack: safe areas, a header with Back, and a pinned footer. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, actions, footer, isFullWidth, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={[styles.column, !isFullWidth && styles.readableColumn]}>
        <View style={styles.header}>
          <IconButton
            isFilled
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.titles}>
            <AppText role="heading" variant="figure" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" tone="secondaryText" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        <View style={styles.column}>{children}</View>
        {footer ? (
          <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1 },
  readableColumn: { width: '100%', maxWidth: SIZE.contentMaxWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.page,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
    backgroundColor: colors.background,
  },
}));
