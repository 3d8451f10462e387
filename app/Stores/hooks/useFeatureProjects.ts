import type { Feature, Project } from '@Types/records';

import { getRole, isFeatureAvailable } from '../access';
import { useProjects, useWorkspaceState } from './useWorkspaceState';

/** Returns the projects in which `feature` is available to the user, oldest first. */
export function useFeatureProjects(feature: Feature): Project[] {
  const projects = useProjects();
  return useWorkspaceState((state) =>
    projects.filter((project) => isFeatureAvailable(project, getRole(state, project), feature)),
  );
}
