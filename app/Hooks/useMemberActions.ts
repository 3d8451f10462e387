import { showToast } from '@Components/Toast';
import { useConfirm } from '@Contexts/ConfirmProvider';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useSyncSummary } from '@Stores/hooks/useSync';
import { getMemberName, leaveProject, type MemberRole } from '@Stores/members';
import { ApiError, type Session } from '@Stores/session';
import type { Membership, Project } from '@Types/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequest } from './useRequest';

/** Each has a title, a message, a confirm label and a success text under `members.actions`. */
type ActionName = 'editor' | 'viewer' | 'transfer' | 'remove' | 'resend' | 'cancel' | 'leave';

/** Each action asks for confirmation, and shows its result in a toast. */
export interface MemberActions {
  /** The membership whose request is running. */
  busyMemberId: string | null;
  changeRole: (member: Membership, role: MemberRole) => void;
  transferOwnership: (member: Membership) => void;
  removeMember: (member: Membership) => void;
  resendInvite: (invite: Membership) => void;
  cancelInvite: (invite: Membership) => void;
  leaveProject: (ownMembership: Membership) => void;
}

const DESTRUCTIVE_ACTIONS: readonly ActionName[] = ['transfer', 'remove', 'cancel', 'leave'];

export function useMemberActions(project: Project): MemberActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { runRequest } = useRequest();
  const { pendingCount } = useSyncSummary(project.id);
  const [busyMemberId, setBusyMemberId] = useState<string | null>(null);

  async function runAction(
    action: ActionName,
    member: Membership,
    request: (session: Session) => Promise<void>,
  ): Promise<void> {
    const names = { name: getMemberName(member), projectName: project.name };
    const isConfirmed = await requestConfirmation({
      title: t(`members.actions.${action}.title`, names),
      message:
        action === 'leave' && pendingCount > 0
          ? t('members.actions.leave.pendingMessage', { count: pendingCount })
          : t(`members.actions.${action}.message`, names),
      confirmLabel: t(`members.actions.${action}.confirm`),
      isDestructive: DESTRUCTIVE_ACTIONS.includes(action),
    });
    if (!isConfirmed) return;

    setBusyMemberId(member.id);
    const result = await runRequest(request);
    setBusyMemberId(null);
    const message = result.isOk ? t(`members.actions.${action}.done`, names) : result.message;
    showToast({ message, isError: !result.isOk });
  }

  return {
    busyMemberId,
    changeRole: (member, role) =>
      runAction(role, member, ({ callApi }) =>
        callApi((api) => api.changeRole(member.id, { role })),
      ),
    transferOwnership: (member) =>
      runAction('transfer', member, ({ callApi }) =>
        callApi((api) => api.transferOwnership(project.id, { memberId: member.id })),
      ),
    removeMember: (member) =>
      runAction('remove', member, ({ callApi }) => callApi((api) => api.removeMember(member.id))),
    resendInvite: (invite) =>
      runAction('resend', invite, async ({ callApi }) => {
        const { isMailSent } = await callApi((api) => api.resendInvite(invite.id));
        if (!isMailSent)
          throw new ApiError('mail_unavailable', `Invite ${invite.id} was not mailed.`);
      }),
    cancelInvite: (invite) =>
      runAction('cancel', invite, ({ callApi }) => callApi((api) => api.removeMember(invite.id))),
    leaveProject: (ownMembership) =>
      runAction('leave', ownMembership, async (session) => {
        await leaveProject(session, project.id);
        if (navigation.isFocused()) {
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sites' }));
        }
      }),
  };
}
