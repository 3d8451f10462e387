import { createData, createDependency, createException, createTask } from './fixtures';

/** Returns an id of the length of a UUID that sorts by `index`. */
export function formatId(index) {
  return `01900000-0000-7000-8000-${String(index).padStart(12, '0')}`;
}

function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

/** `edges` are `[fromIndex, toIndex, fields?]`. */
function buildProject(taskCount, getTaskFields, edges, options) {
  return createData(
    listIndexes(taskCount).map((index) => createTask(formatId(index), getTaskFields(index))),
    edges.map(([fromIndex, toIndex, fields], index) =>
      createDependency(formatId(fromIndex), formatId(toIndex), { id: formatId(index), ...fields }),
    ),
    options,
  );
}

/** Makes the first of every `groupSize` tasks the parent of the others. */
function getGroupParentId(index, groupSize) {
  return index % groupSize === 0 ? null : formatId(index - (index % groupSize));
}

/** Returns a seeded generator of integers from 0 to `limit - 1` (Park-Miller). */
function createRandom(seed) {
  let state = seed;
  return (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

/** Every task follows from the first, with 1.3 dependencies a task on the 200 rows above it. */
export function createNetwork(taskCount) {
  const getRandom = createRandom(1);
  const edges = listIndexes(taskCount * 1.3).map((index) => {
    const isExtra = index >= taskCount - 1;
    const toIndex = 1 + (isExtra ? getRandom(taskCount - 1) : index);
    const type = isExtra ? ['FS', 'SS', 'FF', 'SF'][getRandom(4)] : 'FS';
    const fromIndex = toIndex - 1 - getRandom(Math.min(toIndex, 200));
    return [fromIndex, toIndex, { type, lagDays: getRandom(3) }];
  });
  edges.sort((left, right) => left[1] - right[1]);
  return buildProject(taskCount, () => ({ durationDays: 1 + getRandom(10) }), edges);
}

export function createLongChain(taskCount) {
  const edges = listIndexes(taskCount - 1).map((index) => [index, index + 1]);
  return buildProject(taskCount, () => ({ start: '2000-01-03' }), edges);
}

/** The first task precedes all others, and the last follows them. */
export function createWideFan(taskCount) {
  const edges = listIndexes(taskCount - 2).flatMap((index) => [
    [0, index + 1],
    [index + 1, taskCount - 1],
  ]);
  return buildProject(taskCount, () => ({}), edges);
}

/** Consecutive outlines of 20 levels. */
export function createDeepOutlines(taskCount) {
  const edges = listIndexes(taskCount / 20 - 1).map((index) => [index * 20, index * 20 + 20]);
  const getTaskFields = (index) => ({ parentId: index % 20 === 0 ? null : formatId(index - 1) });
  return buildProject(taskCount, getTaskFields, edges);
}

/** Four consecutive summaries, each with a quarter of the tasks. */
export function createSummaryChain(taskCount) {
  const size = taskCount / 4;
  const edges = listIndexes(3).map((index) => [index * size, (index + 1) * size]);
  return buildProject(taskCount, (index) => ({ parentId: getGroupParentId(index, size) }), edges);
}

/** Parallel chains of 500 five-day tasks, with a holiday in every month. */
export function createTenYearProject(taskCount) {
  const edges = listIndexes(taskCount)
    .filter((index) => index % 500 > 0)
    .map((index) => [index - 1, index]);
  const calendarExceptions = listIndexes(120).map((month) =>
    createException(new Date(Date.UTC(2027, month, 15)).toISOString().slice(0, 10)),
  );
  return buildProject(taskCount, () => ({ durationDays: 5 }), edges, { calendarExceptions });
}

/** Summaries of 1,000 chained leaves each. The first leaf has the index 1. */
export function createPhases(taskCount) {
  const size = 1001;
  const edges = listIndexes(taskCount)
    .filter((index) => index % size > 1)
    .map((index) => [index - 1, index]);
  return buildProject(taskCount, (index) => ({ parentId: getGroupParentId(index, size) }), edges);
}
