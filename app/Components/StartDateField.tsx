import type { ReactElement } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from './DateField';

export function StartDateField<Values extends FieldValues>(
  props: UseControllerProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  return (
    <DateField
      label={t('sites.form.startDate')}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
