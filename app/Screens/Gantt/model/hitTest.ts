import type { DayExtent, DragMode } from '@Scheduling/index';

import { MILESTONE_RADIUS, SHORT_BAR_WIDTH } from './metrics';

/** What the UI thread knows of a mounted bar that the user may edit. */
export interface HitTarget extends DayExtent {
  taskId: string;
  position: number;
  isSummary: boolean;
  isSelected: boolean;
}

/** The dependency that the handle at a bar's start or end creates. */
export type DependencyHandleType = 'SS' | 'FS';
export type MouseBarPart = DragMode | DependencyHandleType;

/** The distance from a bar's edge to the centre of its dependency handle. */
export const DEPENDENCY_HANDLE_OFFSET = 14;
/** A mouse resizes a bar within this distance of its edge. */
const MOUSE_EDGE_DISTANCE = 6;

const TOUCH_WIDTH = 44;
const INNER_HANDLE_WIDTH = 18;
/** A narrower bar is resized only when selected, since its handles would hide its body. */
const MIN_BODY_WIDTH = 24;

/** Returns the part of the bar at `x`, which is measured from day 0; null beside the bar. */
export function findBarPart(target: HitTarget, x: number, dayWidth: number): DragMode | null {
  'worklet';
  const width = (target.endDay - target.startDay) * dayWidth;
  const centerOffset = x - target.startDay * dayWidth - width / 2;
  const distance = Math.abs(centerOffset);
  const hasHandles =
    !target.isSummary && width > 0 && (target.isSelected || width >= MIN_BODY_WIDTH);
  if (!hasHandles) return distance <= Math.max(width, TOUCH_WIDTH) / 2 ? 'move' : null;

  const edgeDistance = Math.max(width, MIN_BODY_WIDTH) / 2;
  const bodyDistance = edgeDistance - (width < SHORT_BAR_WIDTH ? 0 : INNER_HANDLE_WIDTH);
  if (distance <= bodyDistance) return 'move';
  const handleDistance = target.isSelected
    ? bodyDistance + TOUCH_WIDTH
    : edgeDistance + TOUCH_WIDTH / 2;
  if (distance > handleDistance) return null;
  return centerOffset < 0 ? 'resizeStart' : 'resizeEnd';
}

export function getBarEdges({ startDay, endDay }: DayExtent, dayWidth: number): [number, number] {
  'worklet';
  const padding = startDay === endDay ? MILESTONE_RADIUS : 0;
  return [startDay * dayWidth - padding, endDay * dayWidth + padding];
}

/** `findBarPart` for a mouse, which needs no margin and also reaches the dependency handles. */
export function findMouseBarPart(
  target: HitTarget,
  x: number,
  dayWidth: number,
): MouseBarPart | null {
  'worklet';
  const [left, right] = getBarEdges(target, dayWidth);
  const isStartSide = x < (left + right) / 2;
  const outsideDistance = isStartSide ? left - x : x - right;
  if (outsideDistance > DEPENDENCY_HANDLE_OFFSET * 2 - MOUSE_EDGE_DISTANCE) return null;
  if (outsideDistance > MOUSE_EDGE_DISTANCE) {
    if (!isStartSide) return 'FS';
    return target.isSummary ? null : 'SS';
  }
  const isResizable = !target.isSummary && target.endDay > target.startDay;
  const isAtEdge = -outsideDistance < Math.min(MOUSE_EDGE_DISTANCE, (right - left) / 4);
  if (!isResizable || !isAtEdge) return 'move';
  return isStartSide ? 'resizeStart' : 'resizeEnd';
}

/** A summary, or a bar wider than the timeline, would otherwise leave no room to scroll. */
export function isDraggable(target: HitTarget, dayWidth: number, timelineWidth: number): boolean {
  'worklet';
  const width = (target.endDay - target.startDay) * dayWidth;
  return target.isSelected || (!target.isSummary && width <= timelineWidth);
}
