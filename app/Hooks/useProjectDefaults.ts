import { DEFAULT_WORK_WEEK } from '@Constants/fields';
import { useProjects } from '@Stores/hooks/useWorkspaceState';
import type { ProjectValues } from '@Stores/projects';
import { suggestAccent } from '@Utils/suggestAccent';

import { useToday } from './useToday';

/** Returns the values that a new project starts with: a new colour, and the latest work week. */
export function useProjectDefaults(): ProjectValues {
  const projects = useProjects();
  return {
    name: '',
    startDate: useToday(),
    industryPreset: 'general',
    color: suggestAccent(projects),
    workWeek: projects.at(-1)?.workWeek ?? [...DEFAULT_WORK_WEEK],
  };
}
