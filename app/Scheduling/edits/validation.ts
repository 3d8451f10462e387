import {
  MAX_DATE,
  MAX_DEPENDENCY_COUNT,
  MAX_OUTLINE_DEPTH,
  MAX_TASK_COUNT,
  MAX_TEXT_LENGTH,
  MIN_DATE,
} from '@Constants/limits';
import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';
import type { Dependency } from '@Types/records';
import { groupBy } from '@Utils/collections';
import { countDaysBetween, isSupportedDate } from '@Utils/dates';

import type { Network } from '../network';
import { findRow, NO_ROW } from '../outline';
import { getDayIndexRange, type Positions } from '../positions';

// A merge can leave a project past a limit or with an invalid graph. These checks refuse only what
// an edit makes worse, so that such a project can still be edited and repaired.

const MAX_DAY_COUNT = countDaysBetween(MIN_DATE, MAX_DATE) + 1;

export function assertSupportedDate(date: string): void {
  if (!isSupportedDate(date)) {
    throw new EditError('dateOutOfRange', `date ${date} is not in ${MIN_DATE} to ${MAX_DATE}`);
  }
}

/** Requires an integer from `min` up to the length of the supported date range. */
export function assertDayCount(name: string, value: number, min: number = -MAX_DAY_COUNT): void {
  if (!Number.isInteger(value) || value < min || value > MAX_DAY_COUNT) {
    const message = `${name} ${value} is not an integer from ${min} to ${MAX_DAY_COUNT}`;
    throw new EditError('dateOutOfRange', message);
  }
}

export function assertValidFields({ type, id, fields }: Change): void {
  if (type === 'task') assertDayCount('durationDays', fields.durationDays ?? 0, 0);
  if (type === 'dependency') assertDayCount('lagDays', fields.lagDays ?? 0);
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string' && value.length > MAX_TEXT_LENGTH) {
      const message = `${name} of ${type} ${id} exceeds ${MAX_TEXT_LENGTH} characters`;
      throw new EditError('textTooLong', message);
    }
  }
}

export function assertRecordCounts(previous: ProjectData, next: ProjectData): void {
  if (next.tasks.length > Math.max(MAX_TASK_COUNT, previous.tasks.length)) {
    throw new EditError('taskLimit', `task count exceeds ${MAX_TASK_COUNT}`);
  }
  if (next.dependencies.length > Math.max(MAX_DEPENDENCY_COUNT, previous.dependencies.length)) {
    throw new EditError('dependencyLimit', `dependency count exceeds ${MAX_DEPENDENCY_COUNT}`);
  }
}

function countOutlineLevels({ outline }: Network): number {
  return outline.depths.reduce((levelCount, depth) => Math.max(levelCount, depth + 1), 0);
}

/** Returns the ids of the dependencies whose tasks or type `changes` set. */
function getRedefinedDependencyIds(changes: readonly Change[]): Set<string> {
  const redefinitions = changes.filter(
    ({ type, fields }) =>
      type === 'dependency' && (fields.fromTaskId || fields.toTaskId || fields.type),
  );
  return new Set(redefinitions.map((change) => change.id));
}

/** Duplicates have equal keys. Two tasks may be joined by several types, such as SS and FF. */
export function getDependencyKey({ fromTaskId, toTaskId, type }: Dependency): string {
  return `${type} from ${fromTaskId} to ${toTaskId}`;
}

export function assertNoDuplicateDependency(next: ProjectData, changes: readonly Change[]): void {
  const redefinedIds = getRedefinedDependencyIds(changes);
  if (redefinedIds.size === 0) return;
  const successorIds = new Set(
    next.dependencies.filter(({ id }) => redefinedIds.has(id)).map(({ toTaskId }) => toTaskId),
  );
  const candidates = next.dependencies.filter(({ toTaskId }) => successorIds.has(toTaskId));
  for (const [key, group] of groupBy(candidates, getDependencyKey)) {
    if (group.length > 1 && group.some(({ id }) => redefinedIds.has(id))) {
      throw new EditError('duplicateDependency', `dependency ${key} already exists`);
    }
  }
}

export function assertDependencyTasksExist({ outline }: Network, changes: readonly Change[]): void {
  for (const { type, id, fields } of changes) {
    if (type !== 'dependency') continue;
    for (const taskId of [fields.fromTaskId, fields.toTaskId]) {
      if (taskId !== undefined && findRow(outline, taskId) === NO_ROW) {
        throw new EditError('recordMissing', `task ${taskId} of dependency ${id} does not exist`);
      }
    }
  }
}

export function assertValidStructure(
  previous: Network,
  next: Network,
  changes: readonly Change[],
): void {
  const redefinedIds = getRedefinedDependencyIds(changes);
  const setsParent = changes.some(({ type, fields }) => type === 'task' && 'parentId' in fields);
  if (redefinedIds.size === 0 && !setsParent) return;

  if (countOutlineLevels(next) > Math.max(MAX_OUTLINE_DEPTH, countOutlineLevels(previous))) {
    throw new EditError('depthLimit', `outline depth exceeds ${MAX_OUTLINE_DEPTH}`);
  }
  for (const [id, reason] of next.ignoreReasonsById) {
    if (redefinedIds.has(id) || !previous.ignoreReasonsById.has(id)) {
      throw new EditError(reason, `dependency ${id} would be invalid: ${reason}`);
    }
  }
}

/** Returns the working days by which the leaves extend before MIN_DATE or after MAX_DATE. */
function countDaysOutOfRange(positions: Positions): number {
  const { workingCalendar } = positions.network;
  const { firstDayIndex, lastDayIndex } = getDayIndexRange(positions);
  return (
    Math.max(workingCalendar.getIndex(MIN_DATE) - firstDayIndex, 0) +
    Math.max(lastDayIndex + 1 - workingCalendar.getIndexAfter(MAX_DATE), 0)
  );
}

export function assertDatesInRange(previous: Positions, next: Positions): void {
  const dayCount = countDaysOutOfRange(next);
  if (dayCount > 0 && dayCount > countDaysOutOfRange(previous)) {
    const message = `tasks would extend ${dayCount} working days outside ${MIN_DATE} to ${MAX_DATE}`;
    throw new EditError('dateOutOfRange', message);
  }
}
