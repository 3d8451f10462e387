import { MAX_HOURS_PER_DAY } from '@Constants/fields';
import { ORDER_STEP } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import { normalizeText } from '@Utils/text';

import { createWarning, type Draft, type DraftTask } from '../draft';
import type {
  ImportedAssignment,
  ImportedCategory,
  ImportedDependency,
  ImportedSchedule,
  ImportedTask,
} from '../types';
import { type FitContext, fitDuration, toWorkingDays } from './durations';

/** The ids sort in file order, so the last dependency of a cycle is the one that is dropped. */
function formatId(prefix: string, index: number): string {
  return `${prefix}-${String(index + 1).padStart(5, '0')}`;
}

/** Returns the distinct categories among `names`, and the category id for each name. */
function buildCategories(
  prefix: string,
  names: readonly string[],
): { categories: ImportedCategory[]; ids: (string | null)[] } {
  const categoriesByKey = new Map<string, ImportedCategory>();
  const ids = names.map((name) => {
    if (name === '') return null;
    const key = normalizeText(name);
    const category = categoriesByKey.get(key) ?? {
      id: formatId(prefix, categoriesByKey.size),
      name,
    };
    categoriesByKey.set(key, category);
    return category.id;
  });
  return { categories: [...categoriesByKey.values()], ids };
}

/** Builds the tasks. One without a start gets its parent's, or `defaultStart`, until it is fitted. */
export function buildTasks(
  draft: Draft,
  defaultStart: IsoDate,
  context: FitContext,
): Pick<ImportedSchedule, 'tasks' | 'workTypes' | 'groups'> {
  const summaryIndexes = new Set(draft.parentIndexes);
  const workTypes = buildCategories(
    'workType',
    draft.tasks.map((task) => task.workType),
  );
  const groups = buildCategories(
    'group',
    draft.tasks.map((task) => task.group),
  );
  const tasks: ImportedTask[] = [];
  draft.tasks.forEach((task, index) => {
    const parentIndex = draft.parentIndexes[index];
    const parent = parentIndex === null ? undefined : tasks.at(parentIndex);
    const durationDays = summaryIndexes.has(index) ? 1 : fitDuration(task, context);
    tasks.push({
      id: formatId('task', index),
      parentId: parentIndex === null ? null : formatId('task', parentIndex),
      order: (index + 1) * ORDER_STEP,
      name: task.name,
      start: task.start ?? parent?.start ?? defaultStart,
      propagatedStart: null,
      durationDays,
      isEndOfDay: durationDays === 0 && task.isEndOfDay === true,
      workTypeId: workTypes.ids[index],
      groupId: groups.ids[index],
      progress: Math.round(task.progress),
      progressDate: null,
      memo: task.memo,
    });
  });
  return { tasks, workTypes: workTypes.categories, groups: groups.categories };
}

/** Builds the dependencies without duplicates. A lag of part of a day ends on that day. */
export function buildDependencies(
  draft: Draft,
  tasks: readonly ImportedTask[],
  context: FitContext,
): ImportedDependency[] {
  const dependenciesByKey = new Map<string, ImportedDependency>();
  draft.dependencies.forEach(({ fromIndex, toIndex, type, lag }, index) => {
    const row = draft.tasks[toIndex];
    const { id: fromTaskId, name: predecessor, durationDays } = tasks[fromIndex];
    const key = `${fromIndex}${type}${toIndex}`;
    if (dependenciesByKey.has(key)) {
      context.warnings.push(createWarning(row, { code: 'duplicateDependency', predecessor }));
      return;
    }
    const statedDays = toWorkingDays(lag, row, context, durationDays);
    const days = Math.floor(statedDays) || 0;
    if (days !== statedDays) {
      context.warnings.push(
        createWarning(row, { code: 'lagRounded', predecessor, statedDays, days }),
      );
    }
    const id = formatId('dependency', index);
    dependenciesByKey.set(key, {
      id,
      fromTaskId,
      toTaskId: tasks[toIndex].id,
      type,
      lagDays: days,
    });
  });
  return [...dependenciesByKey.values()];
}

export function buildAssignments(
  tasks: readonly DraftTask[],
  { warnings }: FitContext,
): ImportedAssignment[] {
  const assignments: ImportedAssignment[] = [];
  tasks.forEach((task, index) => {
    for (const { personName, hoursPerDay } of task.assignees) {
      if (hoursPerDay > MAX_HOURS_PER_DAY) {
        warnings.push(createWarning(task, { code: 'hoursLimited', value: personName }));
      }
      assignments.push({
        id: formatId('assignment', assignments.length),
        taskId: formatId('task', index),
        personName,
        memberId: null,
        hoursPerDay: Math.min(hoursPerDay, MAX_HOURS_PER_DAY),
      });
    }
  });
  return assignments;
}
