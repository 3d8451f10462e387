import { EmailField } from '@Components/EmailField';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { useLanguage } from '@Hooks/useLanguage';
import { useRequest } from '@Hooks/useRequest';
import { useUser, useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import { normalizeEmail } from '@Utils/email';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepLayout } from './StepLayout';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isGuest = useUser() === null;
  const projectCount = useWorkspaceState((state) => state.projects.size);
  const { isBusy, runRequest } = useRequest();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: initialEmail } });

  const sendCode = handleSubmit(async (values) => {
    if (isBusy) return;
    const email = normalizeEmail(values.email);
    const result = await runRequest((session) => session.requestCode(email, language));
    if (result.isOk) onCodeSent(email);
    else setError('email', { message: result.message });
  });

  return (
    <StepLayout
      icon={Mail}
      title={t('account.signIn.emailTitle')}
      message={t(isGuest ? 'account.signIn.emailMessage' : 'account.signIn.expiredMessage')}
      submitLabel={t('account.signIn.sendCode')}
      isBusy={isBusy}
      onSubmit={sendCode}
    >
      <EmailField
        control={control}
        name="email"
        autoFocus
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => sendCode()}
      />
      {isGuest && (
        <RowGroup>
          <ListRow icon={MonitorSmartphone} title={t('account.signIn.benefitDevices')} />
          <ListRow icon={Users} title={t('account.signIn.benefitTeam')} />
          {projectCount > 0 && (
            <ListRow
              icon={CloudUpload}
              title={t('account.signIn.benefitSites', { count: projectCount })}
            />
          )}
        </RowGroup>
      )}
    </StepLayout>
  );
}
