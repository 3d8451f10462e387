import { type FontWeight, TEXT_VARIANTS, type TextVariant, type Tone } from '@Constants/theme';
import { useFontStyle } from '@Hooks/useFontStyle';
import { createStyles } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: Tone;
  /** Overrides `tone`, for text on a fill or in an accent. */
  color?: string;
}

export const MAX_FONT_SCALE = 2;

export function AppText(props: AppTextProps): ReactElement {
  const { variant = 'body', weight, tone = 'text', color, style, ...textProps } = props;
  const toneStyles = useToneStyles();
  const fontStyle = useFontStyle(String(props.children), weight ?? TEXT_VARIANTS[variant].weight);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[fontStyle, sizeStyles[variant], color ? { color } : toneStyles[tone], style]}
    />
  );
}

const sizeStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([variant, { fontSize, lineHeight }]) => [
      variant,
      { fontSize, lineHeight },
    ]),
  ),
);

const useToneStyles = createStyles(({ colors }) => ({
  text: { color: colors.text },
  secondaryText: { color: colors.secondaryText },
  primaryText: { color: colors.primaryText },
  danger: { color: colors.danger },
  warning: { color: colors.warning },
  success: { color: colors.success },
}));
