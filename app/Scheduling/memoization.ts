import type { ScheduleInput, ScheduleTask } from '@Types/schedule';

import { buildNetwork, type Network } from './network';
import { computePositions } from './positions';
import { getWorkingCalendar } from './workingCalendar';

/** Memoizes `compute` by the identity of `calendar`, `tasks` and `dependencies`. */
export function memoizeByInput<Result>(
  compute: (input: ScheduleInput) => Result,
): (input: ScheduleInput) => Result {
  const entriesByTasks = new WeakMap<object, Omit<ScheduleInput, 'tasks'> & { result: Result }>();
  return (input) => {
    const { calendar, tasks, dependencies } = input;
    const entry = entriesByTasks.get(tasks);
    if (entry?.calendar === calendar && entry.dependencies === dependencies) return entry.result;
    const result = compute(input);
    entriesByTasks.set(tasks, { calendar, dependencies, result });
    return result;
  };
}

/** Compares the task fields that `buildNetwork` reads. */
function hasSameNetworkFields(left: ScheduleTask, right: ScheduleTask): boolean {
  return (
    left.id === right.id &&
    left.parentId === right.parentId &&
    left.order === right.order &&
    left.durationDays === right.durationDays &&
    left.deleted === right.deleted
  );
}

function hasSameStructure(left: ScheduleInput, right: ScheduleInput): boolean {
  return (
    left.dependencies === right.dependencies &&
    left.tasks.length === right.tasks.length &&
    left.tasks.every((task, index) => hasSameNetworkFields(task, right.tasks[index]))
  );
}

let lastBuild: { input: ScheduleInput; network: Network } | undefined;

/** `buildNetwork`, reusing the last graph after an edit of dates, progress, text or calendar. */
export function getNetwork({ calendar, tasks, dependencies }: ScheduleInput): Network {
  const input = { calendar, tasks, dependencies };
  if (!lastBuild || !hasSameStructure(lastBuild.input, input)) {
    lastBuild = { input, network: buildNetwork(input) };
    return lastBuild.network;
  }
  const { network } = lastBuild;
  const { outline } = network;
  return {
    ...network,
    workingCalendar: getWorkingCalendar(calendar),
    outline: { ...outline, tasks: outline.inputIndexes.map((index) => tasks[index]) },
  };
}

export const getPositions = memoizeByInput((input) => computePositions(getNetwork(input)));
