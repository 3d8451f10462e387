import type { ScheduleRow } from '@Scheduling/index';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { Project } from '@Types/records';

import type { TaskRestriction } from '../types';

export function useTaskRestriction(
  project: Project,
  row: ScheduleRow | undefined,
): TaskRestriction | null {
  const { readOnlyReason, rowLimit } = useProjectAccess(project);
  if (readOnlyReason) return readOnlyReason;
  if (!row) return 'deleted';
  return row.rowIndex >= rowLimit ? 'rowLimit' : null;
}
