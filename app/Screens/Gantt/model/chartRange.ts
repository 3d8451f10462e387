import type { Point } from '@Utils/dependencyPath';

import { TILE_WIDTH } from './metrics';
import type { ChartBounds } from './viewport';

/** What React knows of the viewport. Each last value is included. */
export interface ChartRange {
  /** The day width that is laid out. */
  dayWidth: number;
  /** The tile columns that are in view. */
  firstColumn: number;
  lastColumn: number;
  /** The rows that are in view at some point of the current `ROW_STEP`. */
  firstPosition: number;
  lastPosition: number;
  /** The days that are in view, wholly or in part. */
  firstDay: number;
  lastDay: number;
}

/** The values of a `Viewport`; `x` and `y` are its scroll offsets. */
interface ViewportValues extends Point {
  dayWidth: number;
  layoutDayWidth: number;
}

/** The row range moves in steps, because one render of several rows costs less than one for each. */
export const ROW_STEP = 6;

export function getChartRange(values: ViewportValues, bounds: ChartBounds): ChartRange {
  'worklet';
  const { x, y, dayWidth, layoutDayWidth } = values;
  const { timelineWidth, safeTimelineWidth, bodyHeight, rowHeight } = bounds;
  const columnWidth = (TILE_WIDTH * dayWidth) / layoutDayWidth;
  const firstPosition = Math.floor(y / rowHeight / ROW_STEP) * ROW_STEP;
  return {
    dayWidth: layoutDayWidth,
    firstColumn: Math.floor(x / columnWidth),
    lastColumn: Math.floor((x + timelineWidth) / columnWidth),
    firstPosition,
    lastPosition: firstPosition + Math.ceil(bodyHeight / rowHeight) + ROW_STEP - 1,
    firstDay: Math.floor(x / dayWidth),
    lastDay: Math.ceil((x + safeTimelineWidth) / dayWidth) - 1,
  };
}
