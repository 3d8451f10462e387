import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { ScheduleDependency } from '@Types/schedule';

import { withPropagation } from './withPropagation';

type NewDependency = Omit<ScheduleDependency, 'deleted'>;

function buildCreation(
  data: ProjectData,
  { id, fromTaskId, toTaskId, type = 'FS', lagDays = 0 }: NewDependency,
): Change {
  const projectId = data.project.id;
  const fields = { projectId, fromTaskId, toTaskId, type, lagDays, deleted: false };
  return { type: 'dependency', id, fields };
}

export function addDependency(data: ProjectData, dependency: NewDependency): Change[] {
  return withPropagation(data, [buildCreation(data, dependency)]);
}

/** Makes each of `taskIds` an FS successor of the one before, unless it already depends on it. */
export function chainTasks(
  data: ProjectData,
  taskIds: readonly string[],
  createId: () => string,
): Change[] {
  const pairKeys = new Set(
    data.dependencies.map(({ fromTaskId, toTaskId }) => `${fromTaskId} ${toTaskId}`),
  );
  const changes = taskIds
    .slice(1)
    .map((toTaskId, index) => ({ fromTaskId: taskIds[index], toTaskId }))
    .filter(({ fromTaskId, toTaskId }) => !pairKeys.has(`${fromTaskId} ${toTaskId}`))
    .map((pair) => buildCreation(data, { ...pair, id: createId() }));
  return withPropagation(data, changes);
}
