import type { ScheduleTask } from '@Types/schedule';

export const NO_PARENT = -1;

/** The task tree in depth-first order. Every array is indexed by row. */
export interface Outline {
  tasks: ScheduleTask[];
  /** The index of each row's task in the input. */
  inputIndexes: number[];
  rowsByTaskId: Map<string, number>;
  parentRows: Int32Array;
  depths: Int32Array;
  descendantCounts: Int32Array;
}

export function compareIds(left: { id: string }, right: { id: string }): number {
  return left.id < right.id ? -1 : Number(left.id > right.id);
}

/** Detaches the task with the greatest id in each parent cycle. */
function breakParentCycles(tasks: readonly ScheduleTask[], parentIndexes: Int32Array): void {
  const visitOrigins = new Int32Array(tasks.length).fill(-1);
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
    parentIndexes[greatestIndex] = NO_PARENT;
  }
}

/** Returns the indexes of `tasks` in depth-first order, siblings by `order` and then by id. */
function sortDepthFirst(tasks: readonly ScheduleTask[], parentIndexes: Int32Array): number[] {
  const rootIndexes: number[] = [];
  const childIndexes = new Array<number[] | undefined>(tasks.length);
  for (let index = 0; index < tasks.length; index++) {
    const parentIndex = parentIndexes[index];
    if (parentIndex === NO_PARENT) rootIndexes.push(index);
    else (childIndexes[parentIndex] ??= []).push(index);
  }

  const compareDescending = (left: number, right: number): number =>
    (tasks[right].order ?? 0) - (tasks[left].order ?? 0) || compareIds(tasks[right], tasks[left]);
  const sortedIndexes: number[] = [];
  const stack = rootIndexes.sort(compareDescending);
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    sortedIndexes.push(index);
    const children = childIndexes[index];
    if (children) for (const child of children.sort(compareDescending)) stack.push(child);
  }
  return sortedIndexes;
}

export function buildOutline(inputTasks: readonly ScheduleTask[]): Outline {
  const liveIndexes = [...inputTasks.keys()].filter((index) => !inputTasks[index].deleted);
  const tasks = liveIndexes.map((index) => inputTasks[index]);
  const rowCount = tasks.length;
  const indexesByTaskId = new Map<string, number>();
  for (let index = 0; index < rowCount; index++) indexesByTaskId.set(tasks[index].id, index);

  const parentIndexes = new Int32Array(rowCount).fill(NO_PARENT);
  for (let index = 0; index < rowCount; index++) {
    const { parentId } = tasks[index];
    if (parentId) parentIndexes[index] = indexesByTaskId.get(parentId) ?? NO_PARENT;
  }
  breakParentCycles(tasks, parentIndexes);

  const sortedIndexes = sortDepthFirst(tasks, parentIndexes);
  const sortedTasks = sortedIndexes.map((index) => tasks[index]);
  const inputIndexes = sortedIndexes.map((index) => liveIndexes[index]);
  const rowsByIndex = new Int32Array(rowCount);
  const rowsByTaskId = new Map<string, number>();
  const parentRows = new Int32Array(rowCount).fill(NO_PARENT);
  const depths = new Int32Array(rowCount);
  for (let row = 0; row < rowCount; row++) {
    const index = sortedIndexes[row];
    rowsByIndex[index] = row;
    rowsByTaskId.set(tasks[index].id, row);
    if (parentIndexes[index] === NO_PARENT) continue;
    parentRows[row] = rowsByIndex[parentIndexes[index]];
    depths[row] = depths[parentRows[row]] + 1;
  }

  const descendantCounts = new Int32Array(rowCount);
  for (let row = rowCount - 1; row >= 0; row--) {
    const parentRow = parentRows[row];
    if (parentRow !== NO_PARENT) descendantCounts[parentRow] += descendantCounts[row] + 1;
  }
  return { tasks: sortedTasks, inputIndexes, rowsByTaskId, parentRows, depths, descendantCounts };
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
