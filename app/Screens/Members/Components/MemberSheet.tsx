import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import type { MemberActions } from '@Hooks/useMemberActions';
import { getMemberName } from '@Stores/members';
import type { Membership } from '@Types/records';
import Send from 'lucide-react-native/icons/send';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROLE_ICONS } from '../roleIcons';

interface MemberSheetProps {
  member: Membership;
  actions: MemberActions;
  onClose: () => void;
}

/** What the owner can do with a member or a pending invite. */
export function MemberSheet({ member, actions, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const isInvite = member.status === 'invited';
  const otherRole = member.role === 'viewer' ? 'editor' : 'viewer';

  function selectAction(action: (member: Membership) => void): void {
    onClose();
    action(member);
  }

  return (
    <Sheet title={getMemberName(member)} onClose={onClose}>
      <ListRow
        icon={ROLE_ICONS[otherRole]}
        title={t(`members.actions.${otherRole}.confirm`)}
        subtitle={t(`members.roles.${otherRole}.description`)}
        trailing={null}
        onPress={() => selectAction(() => actions.changeRole(member, otherRole))}
      />
      <ListRow
        icon={isInvite ? Send : ROLE_ICONS.owner}
        title={t(isInvite ? 'members.actions.resend.label' : 'members.actions.transfer.label')}
        trailing={null}
        onPress={() => selectAction(isInvite ? actions.resendInvite : actions.transferOwnership)}
      />
      <ListRow
        icon={UserRoundX}
        tone="danger"
        title={t(isInvite ? 'members.actions.cancel.label' : 'members.actions.remove.label')}
        trailing={null}
        onPress={() => selectAction(isInvite ? actions.cancelInvite : actions.removeMember)}
      />
    </Sheet>
  );
}
