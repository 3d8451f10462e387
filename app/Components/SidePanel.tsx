import { RADIUS } from '@Constants/theme';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { createStyles } from '@Hooks/useTheme';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface SidePanelProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  /** Called for Android's back button and for a tap outside the panel. */
  onRequestClose: () => void;
}

const CONTENT_WIDTH = 460;
const FADE_IN = FadeIn.duration(150);

export function SidePanel({ label, onRequestClose, children }: SidePanelProps): ReactElement {
  const { top, right } = useSafeAreaInsets();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const hasMargin = useWindowDimensions().width > CONTENT_WIDTH;

  function handleBackdropPress(): void {
    // The number pads of iOS have no key that closes them.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onRequestClose();
  }

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      entering={FADE_IN}
      onAccessibilityEscape={onRequestClose}
      style={styles.overlay}
    >
      {isFocused && <HardwareBackHandler onBack={onRequestClose} />}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.panel,
          hasMargin && styles.roundedPanel,
          { maxWidth: CONTENT_WIDTH + right, paddingTop: top, paddingRight: right },
        ]}
      >
        <View style={styles.content}>{children}</View>
      </View>
    </Animated.View>
  );
}

/** Mounted only while no other screen, such as Plan, covers the Gantt. */
export function HardwareBackHandler({ onBack }: { onBack: () => void }): null {
  useHardwareBack(onBack);
  return null;
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  panel: {
    flex: 1,
    width: '100%',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  roundedPanel: { borderTopLeftRadius: RADIUS.sheet, borderBottomLeftRadius: RADIUS.sheet },
  content: { flex: 1 },
}));
