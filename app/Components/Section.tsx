import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the heading, usually a text button. */
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { minHeight: 32, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { maxWidth: '55%', marginRight: -12 },
});
