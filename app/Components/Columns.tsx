import { SPACING } from '@Constants/theme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Each child is a column in a wide window; otherwise they are stacked. `gap` is vertical. */
export function Columns({
  gap = SPACING.page,
  children,
}: PropsWithChildren<{ gap?: number }>): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <View style={isWide ? styles.row : { gap }}>
      {Children.map(
        children,
        (child) => child && <View style={[{ gap }, isWide && styles.column]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 24 },
  column: { flex: 1 },
});
