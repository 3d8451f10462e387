import { Dialog } from '@Components/Dialog';
import { EmailField } from '@Components/EmailField';
import { showToast } from '@Components/Toast';
import { useRequest } from '@Hooks/useRequest';
import { getMemberName, type Invite, inviteMember, type InviteResult } from '@Stores/members';
import { normalizeEmail } from '@Utils/email';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InviteSuggestions } from './InviteSuggestions';
import { RoleField } from './RoleField';

interface InviteDialogProps {
  projectId: string;
  onClose: () => void;
}

function describeInvite(t: TFunction, { membership, isMailSent }: InviteResult): string {
  const name = getMemberName(membership);
  if (!isMailSent) return t('members.invite.notMailed', { name });
  return t(membership.status === 'active' ? 'members.invite.joined' : 'members.invite.sent', {
    name,
  });
}

export function InviteDialog({ projectId, onClose }: InviteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, runRequest } = useRequest();
  const { control, handleSubmit, reset, setError } = useForm<Invite>({
    defaultValues: { email: '', role: 'editor' },
  });
  const typedText = useWatch({ control, name: 'email' });

  const sendInvite = handleSubmit(async ({ email, role }) => {
    if (isBusy) return;
    const result = await runRequest((session) =>
      inviteMember(session, projectId, { email: normalizeEmail(email), role }),
    );
    if (!result.isOk) {
      setError('email', { message: result.message });
      return;
    }
    onClose();
    showToast({ message: describeInvite(t, result.data), isError: !result.data.isMailSent });
  });

  return (
    <Dialog
      title={t('members.invite.title')}
      confirmLabel={t('members.invite.send')}
      isBusy={isBusy}
      onConfirm={sendInvite}
      onCancel={onClose}
    >
      <EmailField control={control} name="email" autoFocus autoComplete="off" enterKeyHint="done" />
      <InviteSuggestions
        projectId={projectId}
        typedText={typedText}
        onSelect={({ email, role }) => reset({ email, role })}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
    </Dialog>
  );
}
