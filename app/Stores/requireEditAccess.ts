import { EditError } from '@Types/EditError';

import { getProjectAccess, type ProjectAccess } from './access';
import { createReadOnlyError } from './editRules';
import type { Workspace } from './workspace';

/** Returns the user's access to the project, or throws when it allows no edit. */
export function requireEditAccess({ store }: Workspace, projectId: string): ProjectAccess {
  const state = store.getState();
  const project = state.projects.get(projectId);
  if (!project) throw new EditError('recordMissing', `No project has id ${projectId}.`);
  const access = getProjectAccess(state, project);
  if (access.canEdit) return access;
  throw createReadOnlyError(projectId, access.role);
}
