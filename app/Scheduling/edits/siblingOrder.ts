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
 * Returns the `order` that puts `taskId` at a position. When no integer is free there,
 * `siblingChanges` renumbers the following siblings until their order is ascending again.
 */
export function allocateOrder(
  data: ProjectData,
  taskId: string,
  { parentId, previousSiblingId }: OutlinePosition,
): { order: number; siblingChanges: Change[] } {
  const siblings = getChildRows(data, parentId)
    .filter((row) => row.taskId !== taskId)
    .map((row) => requireRecord(data.tasks, row.taskId));
  const siblingChanges: Change[] = [];
  if (previousSiblingId === null) {
    const order = siblings.length > 0 ? siblings[0].order - ORDER_STEP : ORDER_STEP;
    return { order, siblingChanges };
  }

  const previous = requireRecord(siblings, previousSiblingId);
  const following = siblings.slice(siblings.indexOf(previous) + 1);
  if (following.length === 0) return { order: previous.order + ORDER_STEP, siblingChanges };

  const gap = following[0].order - previous.order;
  const order = previous.order + Math.floor((gap > 1 ? gap : ORDER_STEP) / 2);
  let lastOrder = order;
  for (const sibling of following) {
    if (sibling.order > lastOrder) break;
    lastOrder += ORDER_STEP / 2;
    siblingChanges.push({ type: 'task', id: sibling.id, fields: { order: lastOrder } });
  }
  return { order, siblingChanges };
}
