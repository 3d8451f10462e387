import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A footer's buttons: side by side in a wide window, and otherwise stacked. */
export function ButtonGroup({ children }: PropsWithChildren): ReactElement {
  const { isWide } = useWindowLayout();
  return <View style={[styles.group, isWide && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
