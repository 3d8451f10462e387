import { RADIUS } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { createStyles } from '@Hooks/useTheme';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import {
  Keyboard,
  type NativeSyntheticEvent,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface SidePanelProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  /** Called for Android's back button, for Escape and for a tap outside the panel. */
  onRequestClose: () => void;
}

const CONTENT_WIDTH = 460;
const FADE_IN = FadeIn.duration(150);

/** Covers its parent. Put the content below it in a `CoverableView`. */
export function SidePanel({ label, onRequestClose, children }: SidePanelProps): ReactElement {
  const { top, right } = useSafeAreaInsets();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const hasMargin = useWindowDimensions().width > CONTENT_WIDTH;
  const { deskInput } = useServices();
  const panelRef = useRef<View>(null);

  useEffect(() => {
    if (deskInput) panelRef.current?.focus();
  }, [deskInput]);

  function handleKeyUp(event: NativeSyntheticEvent<{ key: string }>): void {
    // React also passes up the keys of a dialog that `children` have opened.
    if (event.nativeEvent.key !== 'Escape' || !panelRef.current?.contains(event.target)) return;
    // The same key would close the confirmation that `onRequestClose` may open.
    event.stopPropagation();
    onRequestClose();
  }

  // React Native's types omit `onKeyUp`.
  const keyboardProps = { tabIndex: -1, onKeyUp: handleKeyUp } as const;

  function handleBackdropPress(): void {
    // The number pads of iOS have no key that closes them.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onRequestClose();
  }

  return (
    <Animated.View
      role="dialog"
      aria-modal
      // `View` does not pass `aria-modal` on to iOS.
      accessibilityViewIsModal
      aria-label={label}
      // In a browser an entering view is hidden at first, and so cannot take the focus.
      entering={deskInput ? undefined : FADE_IN}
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
        ref={panelRef}
        {...(deskInput && keyboardProps)}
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
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.background,
  },
  roundedPanel: { borderTopLeftRadius: RADIUS.sheet, borderBottomLeftRadius: RADIUS.sheet },
  content: { flex: 1 },
}));
