import { SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** The panel's actions are at the top, since a landscape keyboard leaves no room for a footer. */
export function PanelHeader({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().header}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: SPACING.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
}));
