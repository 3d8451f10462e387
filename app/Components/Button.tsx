import { RADIUS, SIZE, SPACING, type ThemeColors } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, Ref } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  ref?: Ref<View>;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** A smaller button for use inside cards and dialogs. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, colors: ThemeColors): [string, string] {
  switch (variant) {
    case 'primary':
      return [colors.primary, colors.onPrimary];
    case 'secondary':
      return [colors.surface, colors.text];
    case 'danger':
      return [colors.danger, colors.background];
    case 'text':
      return ['transparent', colors.primaryText];
  }
}

export function Button(props: ButtonProps): ReactElement {
  const { ref, label, onPress, variant = 'primary', icon: Icon, isDisabled, isBusy, style } = props;
  const [backgroundColor, color] = getButtonColors(variant, useTheme().colors);
  const isCompact = props.isCompact ?? variant === 'text';
  return (
    <Touchable
      ref={ref}
      hasHoverFill={variant === 'text' || variant === 'secondary'}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : Icon && <Icon size={18} color={color} />}
      <AppText
        variant={isCompact ? 'body' : 'heading'}
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 112,
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SPACING.page,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  compact: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.gap,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
