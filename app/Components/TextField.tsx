import { SIZE } from '@Constants/theme';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, FieldBox, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, AppTextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, containerStyle, boxStyle, leading, trailing, style, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} containerStyle={containerStyle}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)} style={boxStyle}>
        {leading}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: SIZE.touchTarget },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
});
