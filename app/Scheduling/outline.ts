import type { ScheduleTask } from '@Types/schedule';
import { compareIds } from '@Utils/collections';

import { getIndexesById } from './recordIndexes';

export const NO_PARENT = -1;
export const NO_ROW = -1;

/** The task tree in depth-first order. Every array but `rowsByInputIndex` is indexed by row. */
export interface Outline {
  tasks: ScheduleTask[];
  wbsCodes: string[];
  parentRows: Int32Array;
  depths: Int32Array;
  descendantCounts: Int32Array;
  /** The index of each row's task in the input. */
  inputIndexes: number[];
  inputIndexesById: ReadonlyMap<string, number>;
  /** `NO_ROW` for a deleted task. */
  rowsByInputIndex: Int32Array;
}

/** The undeleted tasks, as indexes into the input. */
interface Forest {
  taskCount: number;
  rootIndexes: number[];
  childIndexesByParent: Map<number, number[]>;
}

/** Returns `NO_PARENT` when the parent is missing or deleted. */
function findParentIndex(tasks: readonly ScheduleTask[], index: number): number {
  const parentIndex = getIndexesById(tasks).get(tasks[index].parentId ?? '');
  return parentIndex === undefined || tasks[parentIndex].deleted ? NO_PARENT : parentIndex;
}

/** Returns the index of the task with the greatest id in each parent cycle. */
function findCycleRoots(tasks: readonly ScheduleTask[]): Set<number> {
  const parentIndexes = tasks.map((_, index) => findParentIndex(tasks, index));
  const visitOrigins = new Int32Array(tasks.length).fill(-1);
  const rootIndexes = new Set<number>();
  for (let origin = 0; origin < tasks.length; origin++) {
    let index = origin;
    while (index !== NO_PARENT && visitOrigins[index] === -1) {
      visitOrigins[index] = origin;
      index = parentIndexes[index];
    }
    if (index === NO_PARENT || visitOrigins[index] !== origin) continue;

    let greatestIndex = index;
    for (let member = parentIndexes[index]; member !== index; member = parentIndexes[member]) {
      if (tasks[member].id > tasks[greatestIndex].id) greatestIndex = member;
    }
    rootIndexes.add(greatestIndex);
  }
  return rootIndexes;
}

function buildForest(tasks: readonly ScheduleTask[], cycleRoots?: ReadonlySet<number>): Forest {
  const rootIndexes: number[] = [];
  const childIndexesByParent = new Map<number, number[]>();
  let taskCount = 0;
  for (let index = 0; index < tasks.length; index++) {
    const { parentId, deleted } = tasks[index];
    if (deleted) continue;
    taskCount++;
    const parent = parentId && !cycleRoots?.has(index) ? findParentIndex(tasks, index) : NO_PARENT;
    const siblingIndexes = parent === NO_PARENT ? rootIndexes : childIndexesByParent.get(parent);
    if (siblingIndexes) siblingIndexes.push(index);
    else childIndexesByParent.set(parent, [index]);
  }
  return { taskCount, rootIndexes, childIndexesByParent };
}

/** Visits siblings by `order` and then by id. It does not reach the tasks of a parent cycle. */
function flattenForest(
  inputTasks: readonly ScheduleTask[],
  { taskCount, rootIndexes, childIndexesByParent }: Forest,
): Outline {
  const compareSiblings = (left: number, right: number): number =>
    (inputTasks[left].order ?? 0) - (inputTasks[right].order ?? 0) ||
    compareIds(inputTasks[left], inputTasks[right]);
  const tasks: ScheduleTask[] = [];
  const wbsCodes: string[] = [];
  const inputIndexes: number[] = [];
  const parentRows = new Int32Array(taskCount);
  const depths = new Int32Array(taskCount);
  const descendantCounts = new Int32Array(taskCount);
  const rowsByInputIndex = new Int32Array(inputTasks.length).fill(NO_ROW);

  rootIndexes.sort(compareSiblings);
  const stack = [{ parentRow: NO_PARENT, wbsPrefix: '', indexes: rootIndexes, visitedCount: 0 }];
  while (stack.length > 0) {
    const depth = stack.length - 1;
    const level = stack[depth];
    const { parentRow, indexes } = level;
    const row = tasks.length;
    if (level.visitedCount === indexes.length) {
      if (parentRow !== NO_PARENT) descendantCounts[parentRow] = row - parentRow - 1;
      stack.pop();
      continue;
    }
    const index = indexes[level.visitedCount++];
    tasks[row] = inputTasks[index];
    wbsCodes[row] = level.wbsPrefix + level.visitedCount;
    inputIndexes[row] = index;
    parentRows[row] = parentRow;
    depths[row] = depth;
    rowsByInputIndex[index] = row;
    const childIndexes = childIndexesByParent.get(index)?.sort(compareSiblings);
    if (!childIndexes) continue;
    const wbsPrefix = `${wbsCodes[row]}.`;
    stack.push({ parentRow: row, wbsPrefix, indexes: childIndexes, visitedCount: 0 });
  }
  return {
    tasks,
    wbsCodes,
    parentRows,
    depths,
    descendantCounts,
    inputIndexes,
    inputIndexesById: getIndexesById(inputTasks),
    rowsByInputIndex,
  };
}

export function buildOutline(tasks: readonly ScheduleTask[]): Outline {
  const forest = buildForest(tasks);
  const outline = flattenForest(tasks, forest);
  const hasParentCycle = outline.tasks.length < forest.taskCount;
  return hasParentCycle ? flattenForest(tasks, buildForest(tasks, findCycleRoots(tasks))) : outline;
}

/** Returns `NO_ROW` when the task is missing or deleted. */
export function findRow({ inputIndexesById, rowsByInputIndex }: Outline, taskId: string): number {
  const inputIndex = inputIndexesById.get(taskId);
  return inputIndex === undefined ? NO_ROW : rowsByInputIndex[inputIndex];
}

/** Tests whether `row` is `rootRow` or one of its descendants. */
export function isInSubtree(outline: Outline, rootRow: number, row: number): boolean {
  return row >= rootRow && row <= rootRow + outline.descendantCounts[rootRow];
}

/** Overwrites each summary's entry in `values` with its children's, reduced by `combine`. */
export function aggregateSummaries(
  { parentRows, descendantCounts }: Outline,
  values: Int32Array,
  combine: (left: number, right: number) => number,
): void {
  for (let row = values.length - 1; row > 0; row--) {
    const parentRow = parentRows[row];
    if (parentRow === NO_PARENT) continue;
    const isLastChild = row + descendantCounts[row] === parentRow + descendantCounts[parentRow];
    values[parentRow] = isLastChild ? values[row] : combine(values[parentRow], values[row]);
  }
}
