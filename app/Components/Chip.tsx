import { RADIUS, SIZE, SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
}

/** A filter or a suggestion. */
export function Chip({ label, onPress, isSelected, icon: Icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.background : colors.text;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
        {Icon && <Icon size={14} color={color} />}
        <AppText variant="caption" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge of a phone. In a wide window it wraps, for a mouse. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <ScrollView
      horizontal={!isWide}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, isWide && styles.wideRow]}
      contentContainerStyle={[styles.rowContent, isWide && styles.wideRowContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touchTarget,
    maxWidth: 290,
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
  },
  chip: {
    minHeight: 35,
    minWidth: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { columnGap: 8, paddingHorizontal: SPACING.page },
  wideRow: { maxHeight: SIZE.touchTarget * 3.5 },
  wideRowContent: { flexDirection: 'row', flexWrap: 'wrap' },
});
