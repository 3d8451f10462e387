import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { FormScrollView } from '@Components/FormScrollView';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import type { ScreenProps } from '@Routes/types';
import { useSyncSummary } from '@Stores/hooks/useSync';
import { useProjectAccess, useUser, useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import { listMemberships } from '@Stores/members';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteDialog } from './Components/InviteDialog';
import { MemberList } from './Components/MemberList';
import { RoleGuide } from './Components/RoleGuide';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const isGuest = useUser() === null;
  const isOwner = useProjectAccess(project).role === 'owner';
  const memberships = useWorkspaceState((state) => listMemberships(state, project.id));
  const { failure } = useSyncSummary();
  const [isInviting, setIsInviting] = useState(false);

  const mainButton = isGuest ? (
    <Button label={t('members.invite.signIn')} onPress={() => navigation.navigate('SignIn')} />
  ) : (
    <Button label={t('members.invite.title')} onPress={() => setIsInviting(true)} />
  );
  return (
    <Screen
      card="form"
      title={t('sites.menu.members')}
      subtitle={project.name}
      footer={isOwner && mainButton}
    >
      <FormScrollView>
        {failure === 'offline' && <Banner icon={CloudOff} message={t('members.offline')} />}
        {isOwner && memberships.length <= 1 ? (
          <EmptyState
            icon={Users}
            title={t('members.empty.title')}
            message={t(isGuest ? 'members.empty.guestMessage' : 'members.empty.message')}
          />
        ) : (
          <MemberList project={project} memberships={memberships} />
        )}
        <RoleGuide />
      </FormScrollView>
      {isInviting && <InviteDialog projectId={project.id} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
