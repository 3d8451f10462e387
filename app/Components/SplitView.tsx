import { createStyles } from '@Hooks/useTheme';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Tells a `Screen` which pane it fills. */
export const PaneContext = createContext<'list' | 'detail' | null>(null);

/** A list beside its open item, for a wide window. Each pane holds a `Screen`. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <PaneContext value="list">{list}</PaneContext>
      </View>
      <View style={styles.detail}>
        <PaneContext value="detail">{detail}</PaneContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '46%', maxWidth: 440, borderRightWidth: 1, borderRightColor: colors.line },
  detail: { flex: 1 },
}));
