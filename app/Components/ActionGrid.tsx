import { RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface GridAction {
  label: string;
  icon: LucideIcon;
  /** Colours the icon and tints the tile. */
  color: string;
  onPress: () => void;
}

interface ActionGridProps {
  actions: readonly GridAction[];
  columnCount: 2 | 3;
}

const CELL_WIDTHS = { 2: '50%', 3: '33.33%' } as const;
const THREE_COLUMN_MAX_FONT_SCALE = 1.3;

/** The tiles of a menu sheet. In a short window each label is beside its icon, to save height. */
export function ActionGrid({ actions, columnCount }: ActionGridProps): ReactElement {
  const { getTint } = useTheme();
  const { isShort, isNarrow } = useWindowLayout();
  const hasLargeText = useWindowDimensions().fontScale > THREE_COLUMN_MAX_FONT_SCALE;
  const cellWidth = CELL_WIDTHS[isNarrow || hasLargeText ? 2 : columnCount];
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon: Icon, color, onPress }) => (
        <View key={label} style={[styles.cell, { width: cellWidth }]}>
          <Touchable
            aria-label={label}
            onPress={onPress}
            style={[styles.tile, isShort && styles.shortTile, { backgroundColor: getTint(color) }]}
          >
            <Icon size={isShort ? SIZE.icon : 26} color={color} />
            <AppText variant="caption" style={isShort ? styles.shortLabel : styles.label}>
              {label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  cell: { flexGrow: 1, padding: 4 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
  },
  shortTile: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    paddingLeft: 12,
    paddingVertical: 4,
  },
  label: { textAlign: 'center' },
  shortLabel: { flex: 1 },
});
