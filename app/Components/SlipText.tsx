import { useSlipLabel } from '@Hooks/useSlipLabel';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** A slip at the end of a row. */
export function SlipText({ slipDays }: { slipDays: number }): ReactElement {
  const { label, tone } = useSlipLabel()(slipDays);
  return (
    <AppText variant="caption" weight="semibold" tone={tone} style={styles.text}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '40%', textAlign: 'right' } });
