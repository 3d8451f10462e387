import { useWorkspace } from '@Contexts/WorkspaceContext';
import type { Membership, Project } from '@Types/records';
import type { User } from '@Types/user';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getProjectAccess, listProjects, type ProjectAccess } from '../access';
import type { WorkspaceState } from '../workspaceState';
import { usePreference } from './usePreference';

/** Subscribes to a part of the workspace. Arrays and objects are compared shallowly. */
export function useWorkspaceState<Value>(selector: (state: WorkspaceState) => Value): Value {
  return useStore(useWorkspace().store, useShallow(selector));
}

/** Returns the signed-in user, or null for the guest. */
export function useUser(): User | null {
  return useWorkspaceState((state) => state.user);
}

/** Returns the account's or the guest's name; empty when none has been entered. */
export function useUserName(): string {
  const [guestName] = usePreference('guestName');
  return useUser()?.displayName ?? guestName;
}

/** Returns all projects, oldest first. */
export function useProjects(): Project[] {
  return useWorkspaceState(listProjects);
}

export function useProjectAccess(project: Project): ProjectAccess {
  return useWorkspaceState((state) => getProjectAccess(state, project));
}

export function useActiveMembers(projectId: string): Membership[] {
  return useWorkspaceState((state) =>
    [...state.memberships.values()].filter(
      (membership) => membership.projectId === projectId && membership.status === 'active',
    ),
  );
}
