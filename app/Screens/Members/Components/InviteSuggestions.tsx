import { Chip, ChipRow } from '@Components/Chip';
import { SPACING } from '@Constants/theme';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import { getMemberName, type Invite, listMemberships } from '@Stores/members';
import type { WorkspaceState } from '@Stores/workspaceState';
import type { Membership } from '@Types/records';
import { matchesQuery } from '@Utils/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface InviteSuggestionsProps {
  projectId: string;
  typedText: string;
  onSelect: (invite: Invite) => void;
}

const MAX_SUGGESTION_COUNT = 10;

function hasInviteFields(member: Membership): member is Membership & Invite {
  return member.email !== null && member.role !== 'owner';
}

/** Returns one membership per address that is in the user's other projects but not in this one. */
function listOtherMembers(state: WorkspaceState, projectId: string): (Membership & Invite)[] {
  const members = [...state.projects.keys()]
    .flatMap((id) => listMemberships(state, id))
    .filter(hasInviteFields);
  const membersByEmail = new Map(members.map((member) => [member.email, member]));
  for (const member of members) {
    if (member.projectId === projectId) membersByEmail.delete(member.email);
  }
  return [...membersByEmail.values()];
}

/** The people of the user's other sites, each with the role that they have there. */
export function InviteSuggestions(props: InviteSuggestionsProps): ReactElement | null {
  const { projectId, typedText, onSelect } = props;
  const members = useWorkspaceState((state) => listOtherMembers(state, projectId))
    .filter(({ displayName, email }) => matchesQuery(`${displayName} ${email}`, typedText))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (members.length === 0) return null;
  return (
    <View style={styles.row}>
      <ChipRow>
        {members.map((member) => (
          <Chip
            key={member.id}
            label={getMemberName(member)}
            isSelected={member.email === typedText}
            onPress={() => onSelect(member)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SPACING.page, marginVertical: -6 } });
