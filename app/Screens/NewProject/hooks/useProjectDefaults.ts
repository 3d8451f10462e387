import { useToday } from '@Hooks/useToday';
import { useProjects } from '@Stores/hooks/useWorkspaceState';
import type { ProjectValues } from '@Stores/projects';
import { suggestAccent } from '@Utils/suggestAccent';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** Returns the values that a new project starts with: a new colour, and the latest work week. */
export function useProjectDefaults(): ProjectValues {
  const projects = useProjects();
  return {
    name: '',
    startDate: useToday(),
    industryPreset: 'general',
    color: suggestAccent(projects),
    workWeek: projects.at(-1)?.workWeek ?? MONDAY_TO_FRIDAY,
  };
}
