import { Dialog } from '@Components/Dialog';
import { TextField } from '@Components/TextField';
import { useRequest } from '@Hooks/useRequest';
import { useProjects } from '@Stores/hooks/useWorkspaceState';
import { normalizeEmail } from '@Utils/email';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface DeleteAccountDialogProps {
  email: string;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteAccountDialog({
  email,
  onDeleted,
  onCancel,
}: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const projects = useProjects();
  const { isBusy, runRequest } = useRequest();
  const [typedEmail, setTypedEmail] = useState('');
  const [error, setError] = useState<string>();

  async function deleteAccount(): Promise<void> {
    const result = await runRequest((session) => session.deleteAccount());
    if (result.isOk) {
      onDeleted();
      return;
    }
    const sharedProjects = projects.filter(({ id }) =>
      result.error?.details.projectIds?.includes(id),
    );
    setError([result.message, ...sharedProjects.map(({ name }) => `• ${name}`)].join('\n'));
  }

  return (
    <Dialog
      isDestructive
      title={t('account.deletion.title')}
      message={t('account.deletion.message', { email })}
      confirmLabel={t('common.delete')}
      isConfirmDisabled={normalizeEmail(typedEmail) !== email}
      isBusy={isBusy}
      onConfirm={deleteAccount}
      onCancel={onCancel}
    >
      <TextField
        label={t('account.email')}
        value={typedEmail}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        onChangeText={setTypedEmail}
      />
    </Dialog>
  );
}
