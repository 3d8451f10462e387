import type { Point } from '@Utils/dependencyPath';

import { TILE_ROW_COUNT, TILE_WIDTH } from './metrics';
import type { ChartBounds } from './viewport';

/** What React knows of the viewport. Each last value is included. */
export interface ChartRange {
  /** The day width that is laid out. */
  dayWidth: number;
  /** The tile columns that are in view. */
  firstColumn: number;
  lastColumn: number;
  /** The bands of `TILE_ROW_COUNT` rows that can be in view. Both change in the same frame. */
  firstBand: number;
  lastBand: number;
  /** The days that are in view, wholly or in part. */
  firstDay: number;
  lastDay: number;
}

/** The values of a `Viewport`; `x` and `y` are its scroll offsets. */
interface ViewportValues extends Point {
  dayWidth: number;
  layoutDayWidth: number;
}

export function getChartRange(values: ViewportValues, bounds: ChartBounds): ChartRange {
  'worklet';
  const { x, y, dayWidth, layoutDayWidth } = values;
  const { timelineWidth, safeTimelineWidth, bodyHeight, rowHeight } = bounds;
  const columnWidth = (TILE_WIDTH * dayWidth) / layoutDayWidth;
  const bandHeight = TILE_ROW_COUNT * rowHeight;
  const firstBand = Math.floor(y / bandHeight);
  return {
    dayWidth: layoutDayWidth,
    firstColumn: Math.floor(x / columnWidth),
    lastColumn: Math.floor((x + timelineWidth) / columnWidth),
    firstBand,
    lastBand: firstBand + Math.ceil(bodyHeight / bandHeight),
    firstDay: Math.floor(x / dayWidth),
    lastDay: Math.ceil((x + safeTimelineWidth) / dayWidth) - 1,
  };
}
