import type { FormTextField } from '@Components/FormTextField';
import { MAX_NAME_LENGTH } from '@Constants/fields';
import type { ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequest } from './useRequest';

interface NameForm {
  fieldProps: ComponentProps<typeof FormTextField<{ displayName: string }>>;
  isBusy: boolean;
  saveName: () => void;
}

/** Edits the profile's name. A failed request shows at the field. */
export function useNameForm(initialName: string, onSaved: () => void): NameForm {
  const { t } = useTranslation();
  const { isBusy, runRequest } = useRequest();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { displayName: initialName },
  });

  const saveName = handleSubmit(async (values) => {
    if (isBusy) return;
    const displayName = values.displayName.trim();
    const result = await runRequest((session) => session.updateProfile({ displayName }));
    if (result.isOk) onSaved();
    else setError('displayName', { message: result.message });
  });

  return {
    isBusy,
    saveName,
    fieldProps: {
      control,
      name: 'displayName',
      rules: { isRequired: true, maxLength: MAX_NAME_LENGTH },
      label: t('account.name'),
      autoFocus: true,
      autoCapitalize: 'words',
      autoComplete: 'name',
      enterKeyHint: 'done',
      onSubmitEditing: () => saveName(),
    },
  };
}
