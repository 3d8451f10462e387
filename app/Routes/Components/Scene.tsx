import { useServices } from '@Contexts/RuntimeContext';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * In a browser, hides a covered screen from view and from the Tab key, and keeps its layout. Under
 * `display: none` a `FlashList` would measure 0, mount every row and lose its scroll offset.
 */
export function Scene({ children }: PropsWithChildren): ReactNode {
  const { linking } = useServices();
  const isFocused = useIsFocused();
  if (!linking) return children;
  return <View style={[styles.scene, !isFocused && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // React Native's types omit `visibility`, which only a browser reads.
  covered: { visibility: 'hidden' } as ViewStyle,
});
