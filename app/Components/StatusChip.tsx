import { RADIUS, type Tone } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function StatusChip({ label, tone, icon: Icon }: StatusChipProps): ReactElement {
  const { colors, getTint } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(colors[tone]) }]}>
      {Icon && <Icon size={14} color={colors[tone]} />}
      <AppText variant="caption" weight="semibold" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
