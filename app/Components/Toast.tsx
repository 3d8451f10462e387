import { RADIUS, SIZE, SPACING } from '@Constants/theme';
import { useIsScreenReaderEnabled } from '@Hooks/useIsScreenReaderEnabled';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from 'react-native-flash-message';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { TAB_BAR_CLEARANCE } from './TabScreen';
import { Touchable } from './Touchable';

interface ToastProps {
  message: string;
  /** An error shows at the top, where the keyboard cannot cover it. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MILLIS = 3000;
const DURATION_MILLIS = 6000;
/** The user must first find the action on the screen. */
const SCREEN_READER_DURATION_MILLIS = 20_000;

export function showToast(toast: ToastProps): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  showMessage({
    message: toast.message,
    position: toast.isError ? 'top' : 'bottom',
    ...(!toast.isError && !toast.action && { duration: SHORT_DURATION_MILLIS }),
    renderCustomContent: () => <Toast {...toast} />,
  });
}

export function ToastHost(): ReactElement {
  const duration = useIsScreenReaderEnabled() ? SCREEN_READER_DURATION_MILLIS : DURATION_MILLIS;
  // The library's hide animation removes a message that is shown while it runs.
  return <FlashMessage animated={false} duration={duration} MessageComponent={ToastContent} />;
}

function ToastContent({
  message,
  renderCustomContent,
}: MessageComponentProps): ReactElement | null {
  return renderCustomContent?.({ message: message.message }) ?? null;
}

/** Touches pass through everything but the action, so a toast never blocks the screen below it. */
function Toast({ message, isError, action }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const { isShort, isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const margins = isError
    ? { marginTop: insets.top + 8 }
    : { marginBottom: insets.bottom + (isShort || isWide ? SPACING.gap : TAB_BAR_CLEARANCE) };
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.toast, isError && styles.error, margins]}
    >
      <View style={styles.message}>
        {isError && <CircleAlert size={SIZE.icon} color={colors.background} />}
        <AppText role="alert" color={colors.background} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
        >
          <AppText weight="semibold" color={colors.background} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    maxWidth: '92%',
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.danger },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  action: { minWidth: SIZE.touchTarget, justifyContent: 'center', paddingRight: SPACING.page },
  actionLabel: { textDecorationLine: 'underline' },
}));
