import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';
import type { ScheduleInput } from '@Types/schedule';

import { getSchedule } from '../schedule';
import { getSubtreeRows, pickChangedFields, requireRecord, requireRow } from './records';
import { allocateOrder, getChildRows, type OutlinePosition } from './siblingOrder';
import { withPropagation } from './withPropagation';

export type OutlineCommand = 'indent' | 'outdent' | 'moveUp' | 'moveDown';

/** Returns the id of the sibling `offset` positions after `taskId`, or null when there is none. */
function getSiblingId(input: ScheduleInput, taskId: string, offset: number): string | null {
  const row = requireRow(input, taskId);
  const siblings = getChildRows(input, row.parentId);
  return siblings[siblings.indexOf(row) + offset]?.taskId ?? null;
}

function getCommandTarget(
  input: ScheduleInput,
  taskId: string,
  command: OutlineCommand,
): OutlinePosition | null {
  const { parentId } = requireRow(input, taskId);
  switch (command) {
    case 'indent': {
      const newParentId = getSiblingId(input, taskId, -1);
      if (newParentId === null) return null;
      const lastChild = getChildRows(input, newParentId).pop();
      return { parentId: newParentId, previousSiblingId: lastChild?.taskId ?? null };
    }
    case 'outdent':
      if (parentId === null) return null;
      return { parentId: requireRow(input, parentId).parentId, previousSiblingId: parentId };
    case 'moveUp':
      if (getSiblingId(input, taskId, -1) === null) return null;
      return { parentId, previousSiblingId: getSiblingId(input, taskId, -2) };
    case 'moveDown': {
      const previousSiblingId = getSiblingId(input, taskId, 1);
      return previousSiblingId === null ? null : { parentId, previousSiblingId };
    }
  }
}

/**
 * Clears the stored parent of each task that a parent cycle shows at the top level. Otherwise that
 * task would leave the top level as soon as another member of its cycle is relocated.
 */
function detachCyclicRoots(data: ProjectData, excludedTaskId: string): Change[] {
  const { rowsByTaskId } = getSchedule(data);
  return data.tasks
    .filter(({ id }) => id !== excludedTaskId && rowsByTaskId.get(id)?.depth === 0)
    .filter(({ parentId }) => parentId !== null && rowsByTaskId.has(parentId))
    .map(({ id }) => ({ type: 'task', id, fields: { parentId: null } }));
}

/** Moves `taskId`, with its subtree, to `position` in the outline. */
export function relocateTask(
  data: ProjectData,
  taskId: string,
  position: OutlinePosition,
): Change[] {
  const { parentId, previousSiblingId } = position;
  if (parentId !== null && getSubtreeRows(data, taskId).includes(requireRow(data, parentId))) {
    throw new EditError('cycle', `parentId ${parentId} is in the subtree of task ${taskId}`);
  }
  const isSamePosition =
    parentId === requireRow(data, taskId).parentId &&
    (previousSiblingId === taskId || previousSiblingId === getSiblingId(data, taskId, -1));
  if (isSamePosition) return [];

  const { order, siblingChanges } = allocateOrder(data, taskId, position);
  const fields = pickChangedFields(requireRecord(data.tasks, taskId), { parentId, order });
  return withPropagation(data, [
    { type: 'task', id: taskId, fields },
    ...siblingChanges,
    ...detachCyclicRoots(data, taskId),
  ]);
}

/** Tests whether `command` has a target. It can still be refused, for example as a cycle. */
export function canRunOutlineCommand(
  input: ScheduleInput,
  taskId: string,
  command: OutlineCommand,
): boolean {
  return getCommandTarget(input, taskId, command) !== null;
}

/**
 * `indent` makes the task the last child of its previous sibling, `outdent` the next sibling of
 * its parent; `moveUp` and `moveDown` swap it with a sibling. Without a target nothing changes.
 */
export function runOutlineCommand(
  data: ProjectData,
  taskId: string,
  command: OutlineCommand,
): Change[] {
  const target = getCommandTarget(data, taskId, command);
  return target ? relocateTask(data, taskId, target) : [];
}
