import { type FontWeight, TEXT_VARIANTS, type TextVariant, type Tone } from '@Constants/theme';
import { useFontStyle } from '@Hooks/useFontStyle';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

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
  const { colors } = useTheme();
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const fontStyle = useFontStyle(String(props.children), weight ?? defaultWeight);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[fontStyle, { fontSize, lineHeight, color: color ?? colors[tone] }, style]}
    />
  );
}
