import { useRecipientNames } from '@Stores/hooks/useInstructions';
import { useActiveMembers, useUser } from '@Stores/hooks/useWorkspaceState';
import { normalizeText } from '@Utils/text';

export interface Recipient {
  name: string;
  /** Null for a free-text recipient. */
  userId: string | null;
}

/** Returns the other members, then the earlier recipients and assignees with other names. */
export function useRecipients(projectId: string): Recipient[] {
  const user = useUser();
  const recipients: Recipient[] = useActiveMembers(projectId)
    .filter(({ userId }) => userId !== user?.id)
    .map(({ userId, displayName }) => ({ userId, name: displayName }));
  const knownNames = new Set(recipients.map(({ name }) => normalizeText(name)));
  for (const name of useRecipientNames(projectId)) {
    if (!knownNames.has(normalizeText(name))) recipients.push({ name, userId: null });
    knownNames.add(normalizeText(name));
  }
  return recipients;
}

/** Returns the member called `name`. Among members of one name, only `pickedUserId` decides. */
export function findMember(
  recipients: readonly Recipient[],
  name: string,
  pickedUserId: string | null,
): Recipient | undefined {
  const members = recipients.filter(
    (recipient) =>
      recipient.userId !== null && normalizeText(recipient.name) === normalizeText(name),
  );
  return members.length === 1 ? members[0] : members.find(({ userId }) => userId === pickedUserId);
}
