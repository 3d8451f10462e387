import { SIZE, SPACING, type Tone } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  /** For a subtitle of the user's own text. */
  maxSubtitleLineCount?: number;
  /** Drawn on a tinted tile. */
  icon?: LucideIcon;
  /** Colours the icon and the title, for example for a destructive action. */
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a settings list or a menu. */
export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    maxSubtitleLineCount,
    icon: Icon,
    tone,
    leading,
    trailing,
    onPress,
    ...touchableProps
  } = props;
  const { colors, isDark, getTint } = useTheme();
  const iconColor = colors[tone ?? 'primaryText'];
  const chevron = onPress && <ChevronRight size={SIZE.icon} color={colors.secondaryText} />;
  const content = (
    <>
      {leading}
      {Icon && (
        <View style={[styles.tile, { backgroundColor: getTint(iconColor, isDark ? 0.24 : 0.14) }]}>
          <Icon size={SIZE.icon} color={iconColor} />
        </View>
      )}
      <View style={styles.text}>
        <AppText tone={tone} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondaryText" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      hasHoverFill
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.row, styles.hoverArea]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 7,
  },
  hoverArea: { marginHorizontal: -8, paddingHorizontal: 8, borderRadius: 12 },
  tile: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  text: { flex: 1 },
});
