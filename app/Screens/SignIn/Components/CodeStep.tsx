import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { TextField } from '@Components/TextField';
import { showToast } from '@Components/Toast';
import { useLanguage } from '@Hooks/useLanguage';
import { useRequest } from '@Hooks/useRequest';
import type { User } from '@Types/user';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH, extractCode } from '../extractCode';
import { useCountdown } from '../hooks/useCountdown';
import { StepLayout } from './StepLayout';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (user: User) => void;
}

const RESEND_DELAY_SECONDS = 30;

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const verification = useRequest();
  const resend = useRequest();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [seconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);

  async function submitCode(enteredCode: string): Promise<void> {
    if (verification.isBusy) return;
    if (enteredCode.length < CODE_LENGTH) {
      setError(t('account.signIn.codeIncomplete'));
      return;
    }
    const result = await verification.runRequest((session) => session.signIn(email, enteredCode));
    if (result.isOk) {
      onSignedIn(result.data);
      return;
    }
    setError(result.message);
    if (result.error?.code === 'code_incorrect') setCode('');
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) void submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    const result = await resend.runRequest((session) => session.requestCode(email, language));
    if (!result.isOk) {
      setError(result.message);
      return;
    }
    changeCode('');
    restartCountdown();
    showToast({ message: t('account.signIn.codeResent') });
  }

  return (
    <StepLayout
      icon={MailOpen}
      title={t('account.signIn.codeTitle')}
      message={t('account.signIn.codeMessage', { email })}
      submitLabel={t('account.signIn.title')}
      isBusy={verification.isBusy}
      onSubmit={() => submitCode(code)}
    >
      <TextField
        label={t('account.signIn.code')}
        value={code}
        error={error}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        placeholder={'·'.repeat(CODE_LENGTH)}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        style={styles.code}
      />
      <AppText variant="caption" tone="secondaryText">
        {t('account.signIn.codeHint')}
      </AppText>
      <View style={styles.alternatives}>
        {seconds > 0 ? (
          <AppText tone="secondaryText" style={styles.countdown}>
            {t('account.signIn.resendLater', { seconds })}
          </AppText>
        ) : (
          <Button
            isCompact
            variant="secondary"
            label={t('account.signIn.resend')}
            isBusy={resend.isBusy}
            onPress={resendCode}
          />
        )}
        <Button variant="text" label={t('account.signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
  countdown: { paddingVertical: 12, textAlign: 'center' },
  alternatives: { gap: 4 },
});
