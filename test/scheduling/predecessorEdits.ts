// Edits of one dependency, as the Task Editor saves them.
import { saveTask } from '@Scheduling/index';

import { TODAY } from '../records';

function savePredecessor(data, dependencyId, getEditedItems) {
  const dependency = data.dependencies.find(({ id }) => id === dependencyId);
  const predecessors = { initial: [dependency], edited: getEditedItems(dependency) };
  return saveTask(data, { taskId: dependency?.toTaskId, fields: {}, predecessors, today: TODAY });
}

export function changeDependency(data, dependencyId, values) {
  return savePredecessor(data, dependencyId, (dependency) => [{ ...dependency, ...values }]);
}

export function deleteDependency(data, dependencyId) {
  return savePredecessor(data, dependencyId, () => []);
}
