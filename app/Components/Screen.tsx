import { MAX_HEADER_FONT_SCALE, RADIUS, SIZE, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { SubmitContext } from './AppTextInput';
import { IconButton } from './IconButton';
import { PaneContext } from './SplitView';

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action. It is pinned at the bottom, and rises with the keyboard. */
  footer?: ReactNode;
  /** Uses the whole width of a wide window instead of a centred card. */
  isFullWidth?: boolean;
  /**
   * The card in a wide window. A `list` card has the window's height. The others are as high as
   * their `FormScrollView`, and a `columns` card is wide enough for `Columns`.
   */
  card?: 'list' | 'form' | 'columns';
  /** Called by Enter in a single-line field, in a wide window. */
  onSubmit?: () => void;
}

const CARD_WIDTHS = { list: SIZE.contentMaxWidth, form: 600, columns: 1080 };

/** The frame of a screen on the stack: safe areas, a header with Back, and a pinned footer. */
export function Screen(props: ScreenProps): ReactElement {
  const {
    title,
    subtitle,
    actions,
    footer,
    isFullWidth,
    card = 'list',
    onSubmit,
    children,
  } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const pane = useContext(PaneContext);
  const styles = useStyles();
  const isCard = isWide && !isFullWidth && pane === null;
  const hasContentHeight = isCard && card !== 'list';
  const heightStyle = hasContentHeight ? styles.contentHeight : styles.fullHeight;
  return (
    <SafeAreaView style={[styles.screen, isCard && styles.cardBackdrop]}>
      <View
        style={[
          heightStyle,
          !isFullWidth && styles.readableColumn,
          isCard && [styles.card, { maxWidth: CARD_WIDTHS[card] }],
        ]}
      >
        <View style={styles.header}>
          {pane !== 'detail' && (
            <IconButton
              isFilled
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="figure"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                tone="secondaryText"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        <View style={heightStyle}>
          <SubmitContext value={isWide ? onSubmit : undefined}>{children}</SubmitContext>
        </View>
        {footer ? (
          <KeyboardStickyView
            // A footer that is not at the bottom would rise over the fields.
            enabled={!hasContentHeight}
            offset={{ opened: insets.bottom }}
            style={styles.footer}
          >
            <View
              style={[styles.footerContent, isWide && pane !== 'list' && styles.wideFooterContent]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  cardBackdrop: { padding: 24, backgroundColor: isDark ? colors.dayOff : colors.surface },
  fullHeight: { flex: 1 },
  contentHeight: { flexShrink: 1 },
  readableColumn: { width: '100%', maxWidth: SIZE.contentMaxWidth, alignSelf: 'center' },
  card: { padding: 8, borderRadius: RADIUS.sheet, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.page,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
    backgroundColor: colors.background,
  },
  footerContent: { gap: 8 },
  wideFooterContent: { minWidth: 220, maxWidth: '100%', alignSelf: 'flex-end' },
}));
