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
  // The outline shows the chip on a card of the same tint.
  const chipColors = {
    backgroundColor: getTint(colors[tone]),
    borderColor: getTint(colors[tone], 0.24),
  };
  return (
    <View style={[styles.chip, chipColors]}>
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
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
