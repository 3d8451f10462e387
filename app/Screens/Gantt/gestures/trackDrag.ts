import { scheduleOnRN } from 'react-native-worklets';

import type { DragHandlers } from '../hooks/useDragHandlers';
import { HEADER_HEIGHT } from '../model/metrics';
import {
  type ChartBounds,
  clampToLimits,
  getPositionAt,
  getScrollXLimits,
  getScrollYLimits,
  type Viewport,
} from '../model/viewport';
import type { TouchState } from './touchState';

/** All that the gesture worklets capture: shared values, numbers and JavaScript callbacks. */
export interface GestureContext {
  viewport: Viewport;
  bounds: ChartBounds;
  touch: TouchState;
  /** Not worklets: they are called through `scheduleOnRN`. */
  handlers: DragHandlers;
}

const EDGE_WIDTH = 56;
const EDGE_HEIGHT = 24;
/** Points per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 0.5;

/** Derives the drag from the pointer and the scroll offsets, and reports a new snap to JavaScript. */
export function trackDrag(context: GestureContext): void {
  'worklet';
  const { viewport, bounds, touch, handlers } = context;
  const pointer = touch.pointer.get();
  const origin = touch.origin.get();
  const distance = pointer.x - origin.x + viewport.scrollX.get() - origin.scrollX;
  const dayOffset = distance / viewport.dayWidth.get();
  touch.dayOffset.set(dayOffset);

  const isBarDrag = touch.mode.get() === 'bar';
  const snapValue = isBarDrag ? Math.round(dayOffset) : getPositionAt(viewport, bounds, pointer.y);
  if (snapValue === touch.snapValue.get()) return;
  touch.snapValue.set(snapValue);
  scheduleOnRN(isBarDrag ? handlers.snapBarDrag : handlers.snapDependencyDrag, snapValue);
}

/**
 * Returns how deep `value` is in the edge zone at either end of `length`, from -1 to 1. A drag
 * that began inside a zone counts only from `origin`, so that it does not scroll at once.
 */
function getEdgeDepth(value: number, origin: number, length: number, zoneSize: number): number {
  'worklet';
  const startDepth = Math.min(value - Math.min(zoneSize, origin), 0);
  const endDepth = Math.max(value - Math.max(length - zoneSize, origin), 0);
  return clampToLimits((startDepth + endDepth) / zoneSize, [-1, 1]);
}

/** Scrolls for one frame of `frameMillis` while a drag is near an edge. */
export function autoScroll(context: GestureContext, frameMillis: number): void {
  'worklet';
  const { viewport, bounds, touch } = context;
  const mode = touch.mode.get();
  if (mode !== 'bar' && mode !== 'dependency') return;
  const { paneWidth, timelineWidth, bodyHeight } = bounds;
  const { x, y } = touch.pointer.get();
  const origin = touch.origin.get();
  const maxDistance = MAX_AUTO_SCROLL_SPEED * frameMillis;
  const depthX = getEdgeDepth(x - paneWidth, origin.x - paneWidth, timelineWidth, EDGE_WIDTH);
  const scrollX = viewport.scrollX.get() + depthX * maxDistance;

  if (mode === 'bar') {
    // A bar may leave the project's days, but there is nothing to scroll to past its own limits.
    const limits = touch.dayOffsetLimits.get();
    const dayOffset = touch.dayOffset.get();
    if (depthX < 0 ? dayOffset > limits[0] : dayOffset < limits[1]) viewport.scrollX.set(scrollX);
  } else {
    const originY = origin.y - HEADER_HEIGHT;
    const depthY = getEdgeDepth(y - HEADER_HEIGHT, originY, bodyHeight, EDGE_HEIGHT);
    const scrollY = viewport.scrollY.get() + depthY * maxDistance;
    viewport.scrollX.set(clampToLimits(scrollX, getScrollXLimits(bounds, viewport.dayWidth.get())));
    viewport.scrollY.set(clampToLimits(scrollY, getScrollYLimits(bounds)));
  }
  trackDrag(context);
}
