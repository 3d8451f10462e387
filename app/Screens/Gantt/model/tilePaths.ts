import type { ScheduleRow } from '@Scheduling/index';
import { type BarAnchor, formatArrow, formatLine, routeDependency } from '@Utils/dependencyPath';

import type { ChartModel } from '../hooks/useChartModel';
import { getBarBox } from './barExtent';
import { type BarDrag, getPreviewExtent } from './dragState';
import { TILE_ROW_COUNT, TILE_WIDTH } from './metrics';

/** From back to front. */
export const LINE_KINDS = ['normal', 'critical', 'ignored'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const IGNORED_LINE_DASHES = '4 3';

/** SVG path data, relative to the tile. All lines of one kind share a path. */
type TilePaths = Partial<Record<`${LineKind}${'Lines' | 'Arrows'}`, string>>;

export interface Tile {
  band: number;
  column: number;
  dayWidth: number;
  rowHeight: number;
}

/** The distance by which an arrow or a stroke can extend beyond its route. */
const ROUTE_MARGIN = 5;

export function buildTilePaths(
  { schedule, layout, queryDependencies, showsCriticalPath }: ChartModel,
  { band, column, dayWidth, rowHeight }: Tile,
  barDrag: BarDrag | null,
): TilePaths {
  const firstPosition = band * TILE_ROW_COUNT;
  const tileScale = { dayWidth, originX: column * TILE_WIDTH };
  const getAnchor = (row: ScheduleRow): BarAnchor => ({
    ...getBarBox(tileScale, getPreviewExtent(row, barDrag, schedule.workingCalendar)),
    centerY: (layout.positions[row.rowIndex] - firstPosition + 0.5) * rowHeight,
  });

  const paths: TilePaths = {};
  for (const line of queryDependencies(firstPosition, firstPosition + TILE_ROW_COUNT - 1)) {
    const points = routeDependency(line.type, getAnchor(line.from), getAnchor(line.to), rowHeight);
    const isBesideTile =
      points.every(({ x }) => x < -ROUTE_MARGIN) ||
      points.every(({ x }) => x > TILE_WIDTH + ROUTE_MARGIN);
    if (isBesideTile) continue;

    let kind: LineKind = showsCriticalPath && line.isCritical ? 'critical' : 'normal';
    if (line.isIgnored) kind = 'ignored';
    paths[`${kind}Lines`] = (paths[`${kind}Lines`] ?? '') + formatLine(points);
    paths[`${kind}Arrows`] = (paths[`${kind}Arrows`] ?? '') + formatArrow(points);
  }
  return paths;
}
