import { useTheme } from '@Hooks/useTheme';
import type { HexColor } from '@Types/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows the stored colour of a project, work type or group beside its name. */
export function ColorDot({ color }: { color: HexColor }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: useTheme().getAccent(color) }]} />;
}

const styles = StyleSheet.create({ dot: { width: 14, height: 14, borderRadius: 5 } });
