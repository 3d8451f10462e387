// Every function here is a worklet, and is declared before the worklets that call it.
import type { DayExtent } from '@Scheduling/index';
import type { SharedValue } from 'react-native-reanimated';

import { HEADER_HEIGHT } from './metrics';
import { MAX_DAY_WIDTH, MIN_DAY_WIDTH } from './timeScale';

/** The scroll and zoom state, which lives on the UI thread. */
export interface Viewport {
  /** The distance from day 0 to the timeline's left edge, at `dayWidth`. */
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  dayWidth: SharedValue<number>;
  /** The day width that React lays out. During a pinch it follows `dayWidth` in steps. */
  layoutDayWidth: SharedValue<number>;
}

/** The sizes of the chart, and the days that it can scroll to. */
export interface ChartBounds extends DayExtent {
  /** Includes the left safe area. */
  paneWidth: number;
  timelineWidth: number;
  /** Without the right safe area. */
  safeTimelineWidth: number;
  /** The height below the header that neither the keyboard nor the home bar covers. */
  bodyHeight: number;
  contentHeight: number;
  rowHeight: number;
}

/** A day width, with `day` at `x` in the timeline. */
interface Zoom {
  dayWidth: number;
  day: number;
  x: number;
}

export type Limits = [min: number, max: number];

/** A continuous zoom stretches the layers; past this ratio React lays them out again. */
const MAX_STRETCH = 1.25;

export function clampToLimits(value: number, limits: Limits): number {
  'worklet';
  return Math.min(Math.max(value, limits[0]), limits[1]);
}

export function getScrollXLimits(bounds: ChartBounds, dayWidth: number): Limits {
  'worklet';
  const { startDay, endDay, timelineWidth } = bounds;
  return [startDay * dayWidth - timelineWidth / 2, endDay * dayWidth - timelineWidth / 4];
}

export function getScrollYLimits(bounds: ChartBounds): Limits {
  'worklet';
  return [0, Math.max(bounds.contentHeight - bounds.bodyHeight, 0)];
}

/** Returns the row position at `y` in the chart; -1 above the rows. */
export function getPositionAt(viewport: Viewport, bounds: ChartBounds, y: number): number {
  'worklet';
  if (y < HEADER_HEIGHT) return -1;
  return Math.floor((y - HEADER_HEIGHT + viewport.scrollY.get()) / bounds.rowHeight);
}

export function zoomViewport(viewport: Viewport, bounds: ChartBounds, zoom: Zoom): void {
  'worklet';
  const { dayWidth, day, x } = zoom;
  viewport.dayWidth.set(dayWidth);
  viewport.scrollX.set(clampToLimits(day * dayWidth - x, getScrollXLimits(bounds, dayWidth)));
}

/** Applies one step of a pinch or a wheel zoom. */
export function stretchViewport(viewport: Viewport, bounds: ChartBounds, zoom: Zoom): void {
  'worklet';
  const dayWidth = clampToLimits(zoom.dayWidth, [MIN_DAY_WIDTH, MAX_DAY_WIDTH]);
  zoomViewport(viewport, bounds, { dayWidth, day: zoom.day, x: zoom.x });
  const stretch = dayWidth / viewport.layoutDayWidth.get();
  if (Math.max(stretch, 1 / stretch) > MAX_STRETCH) viewport.layoutDayWidth.set(dayWidth);
}
