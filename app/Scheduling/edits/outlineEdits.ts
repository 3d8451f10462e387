import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';
import type { ScheduleInput } from '@Types/schedule';

import { getSchedule } from '../schedule';
import { getSubtreeRows, pickChangedFields, requireRecord, requireRow } from './records';
import { allocateOrders, getChildRows, type OutlinePosition } from './siblingOrder';
import { withPropagation } from './withPropagation';

export type OutlineCommand = 'indent' | 'outdent' | 'moveUp' | 'moveDown';

/** Returns the id of the sibling `offset` positions after `taskId`, or null when there is none. */
function getSiblingId(input: ScheduleInput, taskId: string, offset: number): string | null {
  const row = requireRow(input, taskId);
  const siblings = getChildRows(input, row.parentId);
  return siblings[siblings.indexOf(row) + offset]?.taskId ?? null;
}

/** Returns null without a target, and when the tasks have different parents. */
function getCommandTarget(
  input: ScheduleInput,
  taskIds: readonly string[],
  command: OutlineCommand,
): OutlinePosition | null {
  const [firstId] = taskIds;
  const { parentId } = requireRow(input, firstId);
  if (taskIds.some((taskId) => requireRow(input, taskId).parentId !== parentId)) return null;
  switch (command) {
    case 'indent': {
      const newParentId = getSiblingId(input, firstId, -1);
      if (newParentId === null) return null;
      const lastChild = getChildRows(input, newParentId).pop();
      return { parentId: newParentId, previousSiblingId: lastChild?.taskId ?? null };
    }
    case 'outdent':
      if (parentId === null) return null;
      return { parentId: requireRow(input, parentId).parentId, previousSiblingId: parentId };
    case 'moveUp':
      if (getSiblingId(input, firstId, -1) === null) return null;
      return { parentId, previousSiblingId: getSiblingId(input, firstId, -2) };
    case 'moveDown': {
      const previousSiblingId = getSiblingId(input, taskIds[taskIds.length - 1], 1);
      return previousSiblingId === null ? null : { parentId, previousSiblingId };
    }
  }
}

/**
 * Clears the stored parent of each task that a parent cycle shows at the top level. Otherwise that
 * task would leave the top level as soon as another member of its cycle is relocated.
 */
function detachCyclicRoots(data: ProjectData, excludedTaskIds: readonly string[]): Change[] {
  const { rowsByTaskId } = getSchedule(data);
  return data.tasks
    .filter(({ parentId }) => parentId !== null && rowsByTaskId.has(parentId))
    .filter(({ id }) => rowsByTaskId.get(id)?.depth === 0 && !excludedTaskIds.includes(id))
    .map(({ id }) => ({ type: 'task', id, fields: { parentId: null } }));
}

/** Moves `taskIds`, with their subtrees, to `position` in the outline. */
export function relocateTasks(
  data: ProjectData,
  taskIds: readonly string[],
  position: OutlinePosition,
): Change[] {
  const { parentId, previousSiblingId } = position;
  const movedRows = taskIds.flatMap((taskId) => getSubtreeRows(data, taskId));
  if (parentId !== null && movedRows.includes(requireRow(data, parentId))) {
    throw new EditError('cycle', `parentId ${parentId} is in the subtree of a relocated task`);
  }
  const [firstId] = taskIds;
  const isSamePosition =
    taskIds.length === 1 &&
    parentId === requireRow(data, firstId).parentId &&
    (previousSiblingId === firstId || previousSiblingId === getSiblingId(data, firstId, -1));
  if (isSamePosition) return [];

  const { orders, siblingChanges } = allocateOrders(data, taskIds, position);
  const changes = taskIds.map((id, index): Change => {
    const fields = pickChangedFields(requireRecord(data.tasks, id), {
      parentId,
      order: orders[index],
    });
    return { type: 'task', id, fields };
  });
  return withPropagation(data, [
    ...changes,
    ...siblingChanges,
    ...detachCyclicRoots(data, taskIds),
  ]);
}

/** Tests whether `command` has a target. It can still be refused, for example as a cycle. */
export function canRunOutlineCommand(
  input: ScheduleInput,
  taskIds: readonly string[],
  command: OutlineCommand,
): boolean {
  return getCommandTarget(input, taskIds, command) !== null;
}

/**
 * `taskIds` are siblings in outline order. `indent` makes them the last children of the previous
 * sibling, `outdent` the next siblings of their parent; `moveUp` and `moveDown` swap them with one
 * sibling. Without a target nothing changes.
 */
export function runOutlineCommand(
  data: ProjectData,
  taskIds: readonly string[],
  command: OutlineCommand,
): Change[] {
  const target = getCommandTarget(data, taskIds, command);
  return target ? relocateTasks(data, taskIds, target) : [];
}
