import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface CoverableViewProps extends ViewProps {
  isCovered: boolean;
}

/**
 * The content below a sheet or a side panel. While `isCovered`, screen readers and the Tab key skip
 * it. Android has no property with which the covering view could do that itself.
 */
export function CoverableView({
  isCovered,
  style,
  ...viewProps
}: CoverableViewProps): ReactElement {
  // React Native's types omit `inert`, which only a PC reads.
  const coverProps = { 'aria-hidden': isCovered, inert: isCovered };
  return <View {...viewProps} {...coverProps} collapsable={false} style={[styles.view, style]} />;
}

const styles = StyleSheet.create({ view: { flex: 1 } });
