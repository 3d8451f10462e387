import { FONT_FAMILIES } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { createStyles, useTheme } from '@Hooks/useTheme';
import {
  createContext,
  type ReactElement,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from './AppText';
import { IsInDialogContext } from './IsInDialogContext';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The enclosing form's action for Enter in a single-line input without `onSubmitEditing`. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/**
 * Android opens the keyboard only for a window that has the focus. A modal's window gets it after
 * `autoFocus` has run, and React Native has no event for that.
 */
const DIALOG_FOCUS_DELAY_MILLIS = 200;

function getSubmitProps(submitForm: () => void, hasHardwareKeyboard: boolean): TextInputProps {
  return {
    onSubmitEditing: () => submitForm(),
    // On a PC the field keeps the focus, for correcting a refused value.
    blurOnSubmit: hasHardwareKeyboard ? false : undefined,
  };
}

/** An unframed input. Its font never changes, since that would interrupt an IME composition. */
export function AppTextInput(props: AppTextInputProps): ReactElement {
  const { ref, autoFocus, style, ...inputProps } = props;
  const { colors, isDark } = useTheme();
  const { deskInput } = useServices();
  const submitForm = useContext(SubmitContext);
  const styles = useStyles();
  const isInDialog = useContext(IsInDialogContext);
  const isFocusDelayed = autoFocus && isInDialog && Platform.OS === 'android';
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  useEffect(() => {
    if (!isFocusDelayed) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), DIALOG_FOCUS_DELAY_MILLIS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primaryText}
      {...(submitForm &&
        !inputProps.multiline &&
        getSubmitProps(submitForm, deskInput !== undefined))}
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
