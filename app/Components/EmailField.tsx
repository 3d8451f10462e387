import { hasEmailForm } from '@Utils/email';
import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AppTextInputProps } from './AppTextInput';
import { TextField } from './TextField';

interface EmailFieldProps<Values extends FieldValues> extends AppTextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A form's required e-mail address. */
export function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { control, name, ...inputProps } = props;
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      rules={{
        validate: (text: string) => hasEmailForm(text) || t('account.errors.invalid_email'),
      }}
      render={({ field, fieldState }) => (
        <TextField
          label={t('account.email')}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="email"
          {...inputProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
        />
      )}
    />
  );
}
