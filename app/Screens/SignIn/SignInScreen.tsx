import { showToast } from '@Components/Toast';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import type { User } from '@Types/user';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from './Components/CodeStep';
import { EmailStep } from './Components/EmailStep';
import { NameStep } from './Components/NameStep';

/** The server names a new account after the local part of its address. */
function hasDefaultName({ displayName, email }: User): boolean {
  return email.startsWith(`${displayName}@`);
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [email, setEmail] = useState(useUser()?.email ?? '');
  const [step, setStep] = useState<'email' | 'code' | 'name'>('email');

  function finishSignIn(): void {
    showToast({ message: t('account.signIn.done', { email }) });
    if (navigation.isFocused()) navigation.goBack();
  }

  if (step === 'name') return <NameStep onSaved={finishSignIn} />;
  if (step === 'code') {
    return (
      <CodeStep
        email={email}
        onChangeEmail={() => setStep('email')}
        onSignedIn={(user) => (hasDefaultName(user) ? setStep('name') : finishSignIn())}
      />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setStep('code');
      }}
    />
  );
}
