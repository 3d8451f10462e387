import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { HexColor } from '@Types/records';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface IconTileProps {
  icon: LucideIcon;
  /** The stored colour of a project, work type or group. */
  color: HexColor;
}

/** A solid tile for the start of a `ListRow`. */
export function IconTile({ icon: Icon, color }: IconTileProps): ReactElement {
  const { colors, getAccent } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: getAccent(color) }]}>
      <Icon size={SIZE.icon} color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
