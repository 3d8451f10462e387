import type { Point } from '@Utils/dependencyPath';

import { TILE_ROW_COUNT, TILE_WIDTH } from './metrics';
import type { ChartBounds } from './viewport';

/** The tiles in view along one axis. */
interface TileRange {
  first: number;
  last: number;
  /** The viewport's length, in tiles. */
  length: number;
}

/** What React knows of the viewport. Each last value is included. */
export interface ChartRange {
  /** The day width that is laid out. */
  dayWidth: number;
  columns: TileRange;
  /** A band is `TILE_ROW_COUNT` rows. */
  bands: TileRange;
  /** The days that are in view, wholly or in part. */
  firstDay: number;
  lastDay: number;
}

/** The values of a `Viewport`; `x` and `y` are its scroll offsets. */
interface ViewportValues extends Point {
  dayWidth: number;
  layoutDayWidth: number;
}

function getTileRange(offset: number, length: number, tileSize: number): TileRange {
  'worklet';
  return {
    first: Math.floor(offset / tileSize),
    last: Math.floor((offset + length) / tileSize),
    length: length / tileSize,
  };
}

export function getChartRange(values: ViewportValues, bounds: ChartBounds): ChartRange {
  'worklet';
  const { x, y, dayWidth, layoutDayWidth } = values;
  const { timelineWidth, safeTimelineWidth, bodyHeight, rowHeight } = bounds;
  const columnWidth = (TILE_WIDTH * dayWidth) / layoutDayWidth;
  return {
    dayWidth: layoutDayWidth,
    columns: getTileRange(x, timelineWidth, columnWidth),
    bands: getTileRange(y, bodyHeight, TILE_ROW_COUNT * rowHeight),
    firstDay: Math.floor(x / dayWidth),
    lastDay: Math.ceil((x + safeTimelineWidth) / dayWidth) - 1,
  };
}
