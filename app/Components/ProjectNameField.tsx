import { MAX_PROJECT_NAME_LENGTH } from '@Constants/limits';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormTextField';

interface ProjectNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  autoFocus?: boolean;
}

const NAME_RULES = { isRequired: true, maxLength: MAX_PROJECT_NAME_LENGTH };

export function ProjectNameField<Values extends FieldValues>(
  props: ProjectNameFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('sites.form.name')}
      placeholder={t('sites.form.namePlaceholder')}
      rules={NAME_RULES}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}
