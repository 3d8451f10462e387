import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { ScheduleDependency } from '@Types/schedule';

import { withPropagation } from './withPropagation';

export function addDependency(
  data: ProjectData,
  { id, fromTaskId, toTaskId, type = 'FS', lagDays = 0 }: Omit<ScheduleDependency, 'deleted'>,
): Change[] {
  const projectId = data.project.id;
  const fields = { projectId, fromTaskId, toTaskId, type, lagDays, deleted: false };
  return withPropagation(data, [{ type: 'dependency', id, fields }]);
}
