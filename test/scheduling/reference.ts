// A plain implementation of the scheduling rules that steps through dates one day at a time and
// repeats until nothing changes. It shares no code with app/Scheduling.
//
// A "boundary" is the start of a working day, written as that day's date. A task runs from its
// `from` boundary to its `to` boundary, which is the working day after its last.

function stepDate(date, direction) {
  return new Date(Date.parse(date) + direction * 86_400_000).toISOString().slice(0, 10);
}

export function createReferenceCalendar({ workWeek, holidays, extraWorkingDates }) {
  function isWorkingDay(date) {
    if (extraWorkingDates.includes(date)) return true;
    return workWeek.includes(new Date(date).getUTCDay() || 7) && !holidays.includes(date);
  }

  function addWorkingDays(start, dayCount) {
    let date = start;
    while (!isWorkingDay(date)) date = stepDate(date, 1);
    for (let remainingCount = Math.abs(dayCount); remainingCount > 0;) {
      date = stepDate(date, Math.sign(dayCount));
      if (isWorkingDay(date)) remainingCount--;
    }
    return date;
  }

  /** Excludes `to`. */
  function countWorkingDays(from, to) {
    let dayCount = 0;
    for (let date = from; date < to; date = stepDate(date, 1)) if (isWorkingDay(date)) dayCount++;
    return dayCount;
  }

  return { isWorkingDay, addWorkingDays, countWorkingDays };
}

const getMin = (values) => values.reduce((left, right) => (right < left ? right : left));
const getMax = (values) => values.reduce((left, right) => (right > left ? right : left));
const getSum = (values) => values.reduce((left, right) => left + right, 0);
const compareIds = (left, right) => (left.id < right.id ? -1 : 1);

function resolveParentId(task, tasksById) {
  const ancestorIds = [];
  let ancestor = tasksById.get(task.parentId);
  while (ancestor && !ancestorIds.includes(ancestor.id)) {
    ancestorIds.push(ancestor.id);
    ancestor = tasksById.get(ancestor.parentId);
  }
  const isGreatestInCycle = ancestorIds.includes(task.id) && getMax(ancestorIds) === task.id;
  return isGreatestInCycle ? null : (ancestorIds[0] ?? null);
}

/** Returns `{ task, wbs, isSummary, leaves }` for each task, in outline order. */
function buildNodes(tasks) {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const childrenById = new Map([null, ...tasksById.keys()].map((id) => [id, []]));
  for (const task of tasks) childrenById.get(resolveParentId(task, tasksById)).push(task);

  function listNodes(parentId, wbsPrefix) {
    return childrenById
      .get(parentId)
      .sort((left, right) => left.order - right.order || compareIds(left, right))
      .flatMap((task, index) => {
        const wbs = `${wbsPrefix}${index + 1}`;
        const descendants = listNodes(task.id, `${wbs}.`);
        const node = { task, wbs, isSummary: descendants.length > 0, successors: [] };
        node.leaves = [node, ...descendants].filter(({ isSummary }) => !isSummary);
        return [node, ...descendants];
      });
  }
  return listNodes(null, '');
}

function canReach(sourceLeaves, targetLeaves) {
  const reachedLeaves = new Set(sourceLeaves);
  for (const leaf of reachedLeaves) leaf.successors.forEach((next) => reachedLeaves.add(next));
  return targetLeaves.some((leaf) => reachedLeaves.has(leaf));
}

/** Expands each valid dependency into one constraint per pair of leaves. */
function expandDependencies(nodes, dependencies) {
  const nodesById = new Map(nodes.map((node) => [node.task.id, node]));
  const constraints = [];
  const ignoredDependencyIds = [];
  for (const { id, fromTaskId, toTaskId, type, lagDays } of [...dependencies].sort(compareIds)) {
    const from = nodesById.get(fromTaskId);
    const to = nodesById.get(toTaskId);
    if (!from || !to) continue;
    if ((type !== 'FS' && (from.isSummary || to.isSummary)) || canReach(to.leaves, from.leaves)) {
      ignoredDependencyIds.push(id);
      continue;
    }
    const [predecessorSide, successorSide] = [...type].map((end) => (end === 'S' ? 'from' : 'to'));
    for (const predecessor of from.leaves) {
      for (const successor of to.leaves) {
        predecessor.successors.push(successor);
        constraints.push({ predecessor, predecessorSide, successor, successorSide, lagDays });
      }
    }
  }
  return { constraints, ignoredDependencyIds };
}

/** Returns the boundaries of `leaf` when its `side` is at `boundary`. */
function getBoundaries(calendar, leaf, side, boundary) {
  const { durationDays } = leaf.task;
  return side === 'from'
    ? { from: boundary, to: calendar.addWorkingDays(boundary, durationDays) }
    : { from: calendar.addWorkingDays(boundary, -durationDays), to: boundary };
}

const isEndOfDayMilestone = (task) => task.durationDays === 0 && task.isEndOfDay;

function setEarlyBoundaries(calendar, leaves, constraints) {
  for (const leaf of leaves) {
    const { task } = leaf;
    const start = getMax([task.start, task.propagatedStart ?? task.start]);
    const from = calendar.addWorkingDays(start, isEndOfDayMilestone(task) ? 1 : 0);
    leaf.early = getBoundaries(calendar, leaf, 'from', from);
  }
  applyConstraints(calendar, constraints);
}

function applyConstraints(calendar, constraints) {
  for (let hasChanged = true; hasChanged;) {
    hasChanged = false;
    for (const { predecessor, predecessorSide, successor, successorSide, lagDays } of constraints) {
      const bound = calendar.addWorkingDays(predecessor.early[predecessorSide], lagDays);
      if (successor.early[successorSide] >= bound) continue;
      successor.early = getBoundaries(calendar, successor, successorSide, bound);
      hasChanged = true;
    }
  }
}

function setLateBoundaries(calendar, leaves, constraints) {
  const projectEnd = getMax(['', ...leaves.map((leaf) => leaf.early.to)]);
  for (const leaf of leaves) leaf.late = getBoundaries(calendar, leaf, 'to', projectEnd);
  const reversed = [...constraints].reverse();
  for (let hasChanged = true; hasChanged;) {
    hasChanged = false;
    for (const { predecessor, predecessorSide, successor, successorSide, lagDays } of reversed) {
      const bound = calendar.addWorkingDays(successor.late[successorSide], -lagDays);
      if (predecessor.late[predecessorSide] <= bound) continue;
      predecessor.late = getBoundaries(calendar, predecessor, predecessorSide, bound);
      hasChanged = true;
    }
  }
}

function getLeafDates(calendar, { task, early }) {
  const start = calendar.addWorkingDays(early.from, isEndOfDayMilestone(task) ? -1 : 0);
  return { start, end: task.durationDays === 0 ? start : calendar.addWorkingDays(early.to, -1) };
}

function buildRow(calendar, { task, wbs, leaves }) {
  const dates = leaves.map((leaf) => getLeafDates(calendar, leaf));
  const hasDuration = leaves.some((leaf) => leaf.task.durationDays > 0);
  const getWeight = (leaf) => (hasDuration ? leaf.task.durationDays : 1);
  const totalFloat = getMin(
    leaves.map(({ early, late }) => calendar.countWorkingDays(early.from, late.from)),
  );
  return {
    taskId: task.id,
    wbs,
    start: getMin(dates.map(({ start }) => start)),
    end: getMax(dates.map(({ end }) => end)),
    durationDays: calendar.countWorkingDays(
      getMin(leaves.map(({ early }) => early.from)),
      getMax(leaves.map(({ early }) => early.to)),
    ),
    progress:
      getSum(leaves.map((leaf) => getWeight(leaf) * leaf.task.progress)) /
      getSum(leaves.map(getWeight)),
    totalFloat,
    isCritical: totalFloat === 0,
  };
}

export function computeReferenceSchedule(input) {
  const calendar = createReferenceCalendar(input.calendar);
  const nodes = buildNodes(input.tasks);
  const leaves = nodes.filter((node) => !node.isSummary);
  const { constraints, ignoredDependencyIds } = expandDependencies(nodes, input.dependencies);
  setEarlyBoundaries(calendar, leaves, constraints);
  setLateBoundaries(calendar, leaves, constraints);
  return { rows: nodes.map((node) => buildRow(calendar, node)), ignoredDependencyIds };
}

/** Returns the boundaries of `leaf` from its own progress, before any dependency moves it. */
function getForecastBoundaries(calendar, leaf, today) {
  const { task, early } = leaf;
  const { durationDays, progress } = task;
  if (progress === 100) return early;
  if (durationDays === 0) {
    const boundary = calendar.addWorkingDays(today, isEndOfDayMilestone(task) ? 1 : 0);
    return getBoundaries(calendar, leaf, 'from', getMax([early.from, boundary]));
  }
  const [morning, evening] = [0, 1].map((offset) => calendar.addWorkingDays(today, offset));
  const getPlanned = (date) => (calendar.countWorkingDays(early.from, date) * 100) / durationDays;
  if (progress >= getPlanned(morning) - 5 && progress <= getPlanned(evening) + 5) return early;

  const remainingDays = Math.ceil((durationDays * (100 - progress)) / 100);
  const to = calendar.addWorkingDays(getMax([early.from, morning]), remainingDays);
  return getBoundaries(calendar, leaf, 'to', to);
}

/** Returns `{ taskId, end }` for each leaf, in outline order. */
export function computeReferenceForecast(input, today) {
  const calendar = createReferenceCalendar(input.calendar);
  const nodes = buildNodes(input.tasks);
  const leaves = nodes.filter((node) => !node.isSummary);
  const { constraints } = expandDependencies(nodes, input.dependencies);
  setEarlyBoundaries(calendar, leaves, constraints);
  for (const leaf of leaves) leaf.early = getForecastBoundaries(calendar, leaf, today);
  applyConstraints(
    calendar,
    constraints.filter(({ successor }) => successor.task.progress === 0),
  );
  return leaves.map((leaf) => ({ taskId: leaf.task.id, end: getLeafDates(calendar, leaf).end }));
}
