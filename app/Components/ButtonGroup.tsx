import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ButtonGroupProps extends PropsWithChildren {
  /** The row is then reversed, so that it always ends with the main action. */
  isMainActionFirst?: boolean;
}

/** A footer's buttons: side by side in a wide window, and otherwise stacked. */
export function ButtonGroup({ isMainActionFirst, children }: ButtonGroupProps): ReactElement {
  const { isWide } = useWindowLayout();
  const flexDirection = isMainActionFirst ? 'row-reverse' : 'row';
  return <View style={[styles.group, isWide && [styles.row, { flexDirection }]]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  row: { maxWidth: '100%', alignSelf: 'flex-end', flexWrap: 'wrap' },
});
