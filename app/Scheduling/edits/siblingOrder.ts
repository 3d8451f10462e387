import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { ScheduleInput } from '@Types/schedule';

import { getSchedule } from '../schedule';
import type { ScheduleRow } from '../types';
import { requireRecord } from './records';

/** The distance between the `order` values of consecutive new siblings. */
export const ORDER_STEP = 1024;

export interface OutlinePosition {
  /** Null for the top level. */
  parentId: string | null;
  /** Null for the first child. */
  previousSiblingId: string | null;
}

export function getChildRows(input: ScheduleInput, parentId: string | null): ScheduleRow[] {
  return getSchedule(input).rows.filter((row) => row.parentId === parentId);
}

/**
 * Returns the `order` values that put `taskIds` at a position. When too few integers are free
 * there, `siblingChanges` renumbers the following siblings until their order is ascending again.
 */
export function allocateOrders(
  data: ProjectData,
  taskIds: readonly string[],
  { parentId, previousSiblingId }: OutlinePosition,
): { orders: number[]; siblingChanges: Change[] } {
  const insertedIds = new Set(taskIds);
  const siblings = getChildRows(data, parentId)
    .filter((row) => !insertedIds.has(row.taskId))
    .map((row) => requireRecord(data.tasks, row.taskId));
  const stepCount = taskIds.length + 1;
  const listOrders = (previousOrder: number, step = ORDER_STEP): number[] =>
    taskIds.map((_, index) => previousOrder + (index + 1) * step);
  const siblingChanges: Change[] = [];
  if (previousSiblingId === null) {
    const previousOrder = siblings.length > 0 ? siblings[0].order - stepCount * ORDER_STEP : 0;
    return { orders: listOrders(previousOrder), siblingChanges };
  }

  const previous = requireRecord(siblings, previousSiblingId);
  const following = siblings.slice(siblings.indexOf(previous) + 1);
  if (following.length === 0) return { orders: listOrders(previous.order), siblingChanges };

  const step = Math.floor((following[0].order - previous.order) / stepCount) || ORDER_STEP / 2;
  let lastOrder = previous.order + taskIds.length * step;
  for (const sibling of following) {
    if (sibling.order > lastOrder) break;
    lastOrder += ORDER_STEP / 2;
    siblingChanges.push({ type: 'task', id: sibling.id, fields: { order: lastOrder } });
  }
  return { orders: listOrders(previous.order, step), siblingChanges };
}
