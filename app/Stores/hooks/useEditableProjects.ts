import type { Feature, Project } from '@Types/records';

import { getProjectAccess } from '../access';
import { useFeatureProjects } from './useFeatureProjects';
import { useWorkspaceState } from './useWorkspaceState';

/** Returns the projects in which the user can write records of `feature`, oldest first. */
export function useEditableProjects(feature: Feature): Project[] {
  const projects = useFeatureProjects(feature);
  return useWorkspaceState((state) =>
    projects.filter((project) => getProjectAccess(state, project).canEdit),
  );
}
