import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { Dependency } from '@Types/records';
import type { ScheduleDependency } from '@Types/schedule';

import { createDeletion, pickChangedFields, requireRecord } from './records';
import { withPropagation } from './withPropagation';

export function addDependency(
  data: ProjectData,
  { id, fromTaskId, toTaskId, type = 'FS', lagDays = 0 }: Omit<ScheduleDependency, 'deleted'>,
): Change[] {
  const projectId = data.project.id;
  const fields = { projectId, fromTaskId, toTaskId, type, lagDays, deleted: false };
  return withPropagation(data, [{ type: 'dependency', id, fields }]);
}

export function changeDependency(
  data: ProjectData,
  id: string,
  values: Partial<Pick<Dependency, 'type' | 'lagDays'>>,
): Change[] {
  const fields = pickChangedFields(requireRecord(data.dependencies, id), values);
  return withPropagation(data, [{ type: 'dependency', id, fields }]);
}

export function deleteDependency(data: ProjectData, id: string): Change[] {
  const dependency = requireRecord(data.dependencies, id);
  return withPropagation(data, [createDeletion('dependency', dependency.id)]);
}
