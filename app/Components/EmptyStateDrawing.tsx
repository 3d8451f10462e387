import { ACCENTS } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const STRING_COLOR = ACCENTS[3].dark;

/** A string line between two batter boards, with a sign that shows `icon`. */
export function EmptyStateDrawing({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  const { colors, getTint } = useTheme();
  const skyColor = getTint(colors.primaryText, 0.09);
  const buildingColor = getTint(colors.primaryText, 0.2);
  const stakeColor = getTint(colors.primaryText, 0.55);
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={240} height={140}>
        <Path d="M20 132a100 124 0 0 1 200 0z" fill={skyColor} />
        <Path d="M52 132V58h26v74zM160 132V70h30v62z" fill={buildingColor} />
        <Path
          d="M172 70V24M132 30h62M172 20l-36 10M172 20l20 10M144 30v12"
          stroke={buildingColor}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d="M16 132V84M38 132V84M202 132V84M224 132V84M120 132v-22M4 132h232"
          stroke={stakeColor}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect x={8} y={92} width={38} height={10} rx={3} fill={colors.primaryText} />
        <Rect x={194} y={92} width={38} height={10} rx={3} fill={colors.primaryText} />
        <Path d="M27 92h186" stroke={STRING_COLOR} strokeWidth={2.5} />
        <Circle cx={27} cy={92} r={4} fill={STRING_COLOR} />
        <Circle cx={213} cy={92} r={4} fill={STRING_COLOR} />
        <Rect x={90} y={52} width={60} height={60} rx={17} fill={colors.primary} />
      </Svg>
      <View style={styles.icon}>
        <Icon size={30} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { marginBottom: 8 },
  icon: { position: 'absolute', left: 105, top: 67 },
});
