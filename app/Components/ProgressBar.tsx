import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface ProgressBarProps {
  percent: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the caller shows the percentage as text. */
export function ProgressBar({ percent, color, style }: ProgressBarProps): ReactElement {
  const { getTint } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: getTint(color, 0.24) }, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 4 },
});
