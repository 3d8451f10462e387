import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { Section } from '@Components/Section';
import { useMemberActions } from '@Hooks/useMemberActions';
import { useProjectAccess, useUser } from '@Stores/hooks/useWorkspaceState';
import type { Membership, Project } from '@Types/records';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

interface MemberListProps {
  project: Project;
  memberships: readonly Membership[];
}

export function MemberList({ project, memberships }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isOwner = useProjectAccess(project).role === 'owner';
  const actions = useMemberActions(project);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const members = memberships.filter(({ status }) => status === 'active');
  const invites = memberships.filter(({ status }) => status === 'invited');
  const ownMembership = members.find(({ userId }) => userId === user?.id);
  const selectedMember = memberships.find(({ id }) => id === selectedId);

  function renderRow(member: Membership): ReactElement {
    const canManage = isOwner && member !== ownMembership;
    return (
      <MemberRow
        key={member.id}
        member={member}
        isCurrentUser={member === ownMembership}
        isBusy={member.id === actions.busyMemberId}
        onPress={canManage ? () => setSelectedId(member.id) : undefined}
      />
    );
  }

  return (
    <>
      <RowGroup>{members.map(renderRow)}</RowGroup>
      {isOwner && invites.length > 0 && (
        <Section title={t('members.pendingInvites')}>
          <RowGroup>{invites.map(renderRow)}</RowGroup>
        </Section>
      )}
      {isOwner && selectedMember && (
        <MemberSheet
          member={selectedMember}
          actions={actions}
          onClose={() => setSelectedId(null)}
        />
      )}
      {!isOwner && ownMembership && (
        <RowGroup>
          <ListRow
            icon={LogOut}
            tone="danger"
            title={t('members.actions.leave.label')}
            trailing={null}
            disabled={actions.busyMemberId !== null}
            onPress={() => actions.leaveProject(ownMembership)}
          />
        </RowGroup>
      )}
    </>
  );
}
