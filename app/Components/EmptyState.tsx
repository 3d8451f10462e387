import { SPACING } from '@Constants/theme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { EmptyStateDrawing } from './EmptyStateDrawing';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** `children` are the buttons for the next step. */
export function EmptyState({
  icon,
  title,
  message,
  style,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort, isNarrow } = useWindowLayout();
  return (
    <View style={[styles.container, style]}>
      {!isShort && !isNarrow && <EmptyStateDrawing icon={icon} />}
      <AppText role="heading" variant="figure" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  text: { maxWidth: 340, textAlign: 'center' },
  buttons: { width: '100%', maxWidth: 300, gap: 10, marginTop: SPACING.gap },
});
