import type { Feature, Project } from '@Types/records';

import { compareProjectAge, getProjectAccess, isFeatureAvailable } from '../access';
import { useWorkspaceState } from './useWorkspaceState';

/** Returns the projects in which the user can write records of `feature`, oldest first. */
export function useEditableProjects(feature: Feature): Project[] {
  return useWorkspaceState((state) =>
    [...state.projects.values()].sort(compareProjectAge).filter((project) => {
      const { role, canEdit } = getProjectAccess(state, project);
      return canEdit && isFeatureAvailable(project, role, feature);
    }),
  );
}
