import { selectAssigneeNames } from '@Database/assigneeNames';
import type { Assignment } from '@Types/records';
import { normalizeText } from '@Utils/text';
import { useCallback, useMemo } from 'react';

import { NO_RECORD_TYPES, type Query, useLiveQuery } from './useLiveQuery';
import { useActiveMembers } from './useWorkspaceState';

export type Assignee = Pick<Assignment, 'personName' | 'memberId'>;

/** Returns the project's active members, followed by the other names that any project uses. */
export function useAssigneeSuggestions(projectId: string): Assignee[] {
  const members = useActiveMembers(projectId);
  const query = useCallback<Query<string[]>>(
    (sql) => selectAssigneeNames(sql, projectId),
    [projectId],
  );
  const namesQuery = useLiveQuery(NO_RECORD_TYPES, query);

  return useMemo(() => {
    const assignees: Assignee[] = members
      .filter(({ displayName }) => displayName !== '')
      .map(({ id, displayName }) => ({ personName: displayName, memberId: id }));
    const listedNames = new Set(assignees.map(({ personName }) => normalizeText(personName)));
    for (const personName of namesQuery.status === 'ready' ? namesQuery.data : []) {
      const normalizedName = normalizeText(personName);
      if (!listedNames.has(normalizedName)) assignees.push({ personName, memberId: null });
      listedNames.add(normalizedName);
    }
    return assignees;
  }, [members, namesQuery]);
}
