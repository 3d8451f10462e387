import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** A theme colour or accent that tints the card. Without it the card has the surface colour. */
  tintColor?: string;
}

export function Card({ tintColor, style, ...viewProps }: CardProps): ReactElement {
  const { colors, getTint } = useTheme();
  const backgroundColor = tintColor ? getTint(tintColor) : colors.surface;
  return <View {...viewProps} style={[styles.card, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({ card: { padding: 14, borderRadius: RADIUS.card } });
