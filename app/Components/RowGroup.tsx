import { createStyles } from '@Hooks/useTheme';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of settings rows with a line between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.separated}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: 4 },
  separated: { borderTopWidth: 1, borderTopColor: colors.line },
}));
