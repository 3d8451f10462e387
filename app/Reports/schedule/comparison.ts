// The layers that compare the plan with the site: baseline bars and the progress line.
import { getBaselineExtent, getProgressLineDay, toDayNumber } from '@Scheduling/index';
import { getBarHeight, type Point } from '@Utils/dependencyPath';

import type { PrintContext } from '../print/context';
import { PRINT_COLORS } from '../print/paper';
import { clipToBox, drawBox, drawElement } from '../print/svg';
import { type Chart, getProgressDay } from './bars';
import { getExtentBox } from './timeline';

export const BASELINE_THICKNESS = 4;
const MILESTONE_HALF_WIDTH = 4;

export function drawBaselineBar(left: number, right: number, top: number): string {
  const box = { x: left, y: top, width: right - left, height: BASELINE_THICKNESS };
  return drawBox(box, { fill: PRINT_COLORS.border });
}

export function drawBaselineBars({ baseline }: PrintContext, chart: Chart): string {
  if (!baseline) return '';
  const { timeline, rowHeight } = chart;
  const bars = chart.rows.map((row) => {
    const extent = getBaselineExtent(baseline, row);
    if (!extent) return '';
    const { startDay, endDay } = extent;
    const padding = startDay === endDay ? MILESTONE_HALF_WIDTH : 0;
    const top = chart.getCenterY(row) + getBarHeight(rowHeight) / 2 + 1.5;
    return drawBaselineBar(timeline.getX(startDay) - padding, timeline.getX(endDay) + padding, top);
  });
  return clipToBox(getExtentBox(timeline, timeline.visibleDays), bars.join(''));
}

export function drawProgressPolyline(points: readonly Point[]): string {
  return drawElement('polyline', {
    points: points.map(({ x, y }) => `${x},${y}`).join(' '),
    fill: 'none',
    stroke: PRINT_COLORS.danger,
    'stroke-width': 2.5,
    'stroke-linejoin': 'round',
  });
}

export function drawProgressLine(context: PrintContext, chart: Chart): string {
  const { schedule, today } = context;
  const { box, getX } = chart.timeline;
  const todayX = getX(toDayNumber(today) + 0.5);
  const points = chart.rows
    .filter((row) => !row.isSummary)
    .flatMap((row) => {
      const y = chart.getCenterY(row);
      const day = getProgressLineDay(
        row,
        getProgressDay(context, row),
        schedule.workingCalendar,
        today,
      );
      return [
        { x: todayX, y: y - chart.rowHeight / 2 },
        { x: getX(day), y },
        { x: todayX, y: y + chart.rowHeight / 2 },
      ];
    });
  return clipToBox(box, drawProgressPolyline([{ x: todayX, y: box.y }, ...points]));
}
