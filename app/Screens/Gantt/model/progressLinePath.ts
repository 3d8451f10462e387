import { getProgressLineDay, getRowExtent, type ScheduleRow, toDayNumber } from '@Scheduling/index';

import type { ChartModel } from '../hooks/useChartModel';
import { TILE_ROW_COUNT, TILE_WIDTH } from './metrics';
import type { Tile } from './tilePaths';
import { getDayX } from './timeScale';

export const PROGRESS_LINE_WIDTH = 2;

/** Returns SVG path data relative to the tile, or null when the line does not cross it. */
export function buildProgressLinePath(
  { schedule, layout, collapsedTaskIds, today }: ChartModel,
  { band, column, dayWidth, rowHeight }: Tile,
): string | null {
  const scale = { dayWidth, originX: column * TILE_WIDTH };
  const todayX = getDayX(scale, toDayNumber(today) + 0.5);

  function getRowX(row: ScheduleRow | null): number {
    if (!row || (row.isSummary && !collapsedTaskIds.has(row.taskId))) return todayX;
    const { startDay, endDay } = getRowExtent(row);
    const doneDay = startDay + ((endDay - startDay) * row.progress) / 100;
    return getDayX(scale, getProgressLineDay(row, doneDay, schedule.workingCalendar, today));
  }

  const rowXs = layout.rows.slice(band * TILE_ROW_COUNT, (band + 1) * TILE_ROW_COUNT).map(getRowX);
  const isBesideTile =
    Math.max(todayX, ...rowXs) < -PROGRESS_LINE_WIDTH ||
    Math.min(todayX, ...rowXs) > TILE_WIDTH + PROGRESS_LINE_WIDTH;
  if (rowXs.length === 0 || isBesideTile) return null;
  const segments = rowXs.map(
    (x, index) => `L${x} ${(index + 0.5) * rowHeight}L${todayX} ${(index + 1) * rowHeight}`,
  );
  return `M${todayX} 0${segments.join('')}`;
}
