import { RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers, and shown as a tooltip on a PC. */
  label: string;
  color?: string;
  /** Draws the surface tile that header buttons have. */
  isFilled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon: Icon, label, color, isFilled, style, ...touchableProps } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      hasHoverFill
      aria-label={label}
      {...touchableProps}
      style={[styles.button, isFilled && { backgroundColor: colors.surface }, style]}
    >
      <Icon size={SIZE.icon} color={color ?? colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
