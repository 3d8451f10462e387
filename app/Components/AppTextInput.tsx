import { FONT_FAMILIES } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from './AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unframed input. Its font never changes, since that would interrupt an IME composition. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primaryText}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
