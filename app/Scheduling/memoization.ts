import type { ScheduleInput, ScheduleTask } from '@Types/schedule';

import { buildNetwork, type Network, updateDurations } from './network';
import { computePositions } from './positions';
import { getIndexesById } from './recordIndexes';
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

/** Returns the part of a network that the difference between the two lists makes out of date. */
function compareTasks(
  previousTasks: readonly ScheduleTask[],
  nextTasks: readonly ScheduleTask[],
): 'outline' | 'durations' | 'none' {
  if (previousTasks.length !== nextTasks.length) return 'outline';
  let hasDurationChanged = false;
  for (let index = 0; index < nextTasks.length; index++) {
    const previous = previousTasks[index];
    const next = nextTasks[index];
    if (previous === next) continue;
    const hasSamePosition =
      previous.id === next.id &&
      previous.parentId === next.parentId &&
      previous.order === next.order &&
      previous.deleted === next.deleted;
    if (!hasSamePosition) return 'outline';
    if (previous.durationDays !== next.durationDays) hasDurationChanged = true;
  }
  return hasDurationChanged ? 'durations' : 'none';
}

/** Returns the network of `input`, with those parts of the network of `previous` that still hold. */
function updateNetwork(network: Network, previous: ScheduleInput, input: ScheduleInput): Network {
  const { calendar, tasks, dependencies } = input;
  const difference = compareTasks(previous.tasks, tasks);
  if (difference === 'outline') return buildNetwork(input);

  const { inputIndexes } = network.outline;
  const outline = { ...network.outline, tasks: inputIndexes.map((index) => tasks[index]) };
  if (dependencies !== previous.dependencies) return buildNetwork(input, outline);
  return {
    ...(difference === 'durations' ? updateDurations(network, outline) : network),
    outline,
    workingCalendar: getWorkingCalendar(calendar),
  };
}

/** Keyed by a project's id index and by its calendar. Most edits keep one of the two. */
const lastBuilds = new WeakMap<object, { input: ScheduleInput; network: Network }>();

/** `buildNetwork`, reusing what an edit has left unchanged since the last call for this project. */
export function getNetwork({ calendar, tasks, dependencies }: ScheduleInput): Network {
  const input = { calendar, tasks, dependencies };
  const indexesById = getIndexesById(tasks);
  const lastBuild = lastBuilds.get(indexesById) ?? lastBuilds.get(calendar);
  const network = lastBuild
    ? updateNetwork(lastBuild.network, lastBuild.input, input)
    : buildNetwork(input);
  const build = { input, network };
  lastBuilds.set(indexesById, build).set(calendar, build);
  return network;
}

export const getPositions = memoizeByInput((input) => computePositions(getNetwork(input)));
