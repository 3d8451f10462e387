import { type TextRules, useValidators } from '@Hooks/useValidators';
import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  rules?: TextRules;
}

/** A `TextField` bound to react-hook-form. Text over the limit gets a message and is never cut. */
export function FormTextField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const { control, name, rules, ...fieldProps } = props;
  const { validateText } = useValidators();
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: (text: string) => validateText(text, rules) }}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
