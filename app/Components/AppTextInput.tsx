import { FONT_FAMILIES } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { createContext, type ReactElement, type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from './AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The enclosing form's action for Enter in a single-line input without `onSubmitEditing`. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** An unframed input. Its font never changes, since that would interrupt an IME composition. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const submitForm = useContext(SubmitContext);
  const styles = useStyles();
  return (
    <TextInput
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primaryText}
      onSubmitEditing={submitForm && !inputProps.multiline ? () => submitForm() : undefined}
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
