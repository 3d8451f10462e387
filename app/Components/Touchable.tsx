import { createStyles } from '@Hooks/useTheme';
import { type ReactElement, type Ref, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onHoverIn' | 'onHoverOut'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** For a control without a background: a pointer over it fills it instead of dimming it. */
  hasHoverFill?: boolean;
}

/** The base of every control: a button by default, dimmed while hovered, pressed or disabled. */
export function Touchable({
  style,
  hasHoverFill,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  // A disabled control gets no hover-out event.
  if (isHovered && pressableProps.disabled) setIsHovered(false);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        isHovered && (hasHoverFill ? styles.hoverFill : styles.hovered),
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  hovered: { opacity: 0.82 },
  hoverFill: { backgroundColor: `${colors.secondaryText}26` },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}));
