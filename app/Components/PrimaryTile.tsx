import { RADIUS } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** The tile at the start of a screen's main card. `children` take the `onPrimary` colour. */
export function PrimaryTile({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-hidden style={useStyles().tile}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
}));
