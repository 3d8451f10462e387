import { FormTextField } from '@Components/FormTextField';
import { useNameForm } from '@Hooks/useNameForm';
import { usePreference } from '@Stores/hooks/usePreference';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepLayout } from './StepLayout';

export function NameStep({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const [guestName] = usePreference('guestName');
  const { fieldProps, isBusy, saveName } = useNameForm(guestName, onSaved);
  return (
    <StepLayout
      icon={UserRound}
      title={t('account.signIn.nameTitle')}
      message={t('account.nameHint')}
      submitLabel={t('account.signIn.continue')}
      isBusy={isBusy}
      onSubmit={saveName}
    >
      <FormTextField {...fieldProps} />
    </StepLayout>
  );
}
