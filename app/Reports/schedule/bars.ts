import { fromDayNumber, getRowExtent, type ScheduleRow, toDayNumber } from '@Scheduling/index';
import type { Category, HexColor } from '@Types/records';
import { type BarAnchor, getBarHeight, type Point, routeDependency } from '@Utils/dependencyPath';

import type { PrintContext } from '../print/context';
import { PRINT_COLORS } from '../print/paper';
import type { RowDependency } from '../taskDetails';
import {
  drawContinuationMark,
  drawMilestone,
  drawSummary,
  drawTaskBar,
  MILESTONE_RADIUS,
} from './symbols';
import type { Timeline } from './timeline';

const MIN_BAR_WIDTH = 3;

/** The geometry of one page's chart, which all of its layers share. */
export interface Chart {
  timeline: Timeline;
  rowHeight: number;
  /** The rows that have a bar on this page, in outline order. */
  rows: readonly ScheduleRow[];
  /** Returns the middle of a row's bar. A row of another page is above or below the chart area. */
  getCenterY: (row: ScheduleRow) => number;
}

export function getBarCategory(
  { getTaskDetail, colorSource }: PrintContext,
  row: ScheduleRow,
): Category | undefined {
  return colorSource && !row.isSummary ? getTaskDetail(row)[colorSource] : undefined;
}

function getBarColor(context: PrintContext, row: ScheduleRow): HexColor {
  if (!context.colorSource) return context.data.project.color;
  return getBarCategory(context, row)?.color ?? PRINT_COLORS.secondaryText;
}

/** Returns the fractional day number at which the done share of the row's working days ends. */
export function getProgressDay({ schedule }: PrintContext, row: ScheduleRow): number {
  const doneDays = (row.durationDays * row.progress) / 100;
  const wholeDays = Math.max(Math.ceil(doneDays) - 1, 0);
  return (
    toDayNumber(schedule.workingCalendar.getDate(row.startIndex + wholeDays)) + doneDays - wholeDays
  );
}

function drawBar(context: PrintContext, chart: Chart, row: ScheduleRow): string {
  const { visibleDays, getX } = chart.timeline;
  const getClippedX = (day: number): number =>
    getX(Math.min(Math.max(day, visibleDays.startDay), visibleDays.endDay));
  const { startDay, endDay } = getRowExtent(row);
  const left = getClippedX(startDay);
  const centerY = chart.getCenterY(row);
  const color = getBarColor(context, row);
  // An overdue task is listed after its planned days.
  if (row.end < fromDayNumber(visibleDays.startDay)) return drawContinuationMark(left, centerY, -1);
  if (row.isMilestone) return drawMilestone(left, centerY, color, row.progress === 100);

  const right = Math.max(getClippedX(endDay), left + MIN_BAR_WIDTH);
  const isStartClipped = startDay < visibleDays.startDay;
  const isEndClipped = endDay > visibleDays.endDay;
  if (row.isSummary) return drawSummary(left, right, centerY, { isStartClipped, isEndClipped });

  const height = getBarHeight(chart.rowHeight);
  const doneX = row.progress === 100 ? right : getClippedX(getProgressDay(context, row));
  return [
    drawTaskBar(
      { x: left, y: centerY - height / 2, width: right - left, height },
      doneX - left,
      color,
    ),
    isStartClipped ? drawContinuationMark(left, centerY, -1) : '',
    isEndClipped ? drawContinuationMark(right, centerY, 1) : '',
  ].join('');
}

export function drawBars(context: PrintContext, chart: Chart): string {
  return chart.rows.map((row) => drawBar(context, chart, row)).join('');
}

export function getBarAnchor(
  { timeline: { getX }, getCenterY }: Chart,
  row: ScheduleRow,
): BarAnchor {
  const { startDay, endDay } = getRowExtent(row);
  const radius = row.isMilestone ? MILESTONE_RADIUS : 0;
  const left = getX(startDay) - radius;
  return {
    left,
    width: Math.max(getX(endDay) + radius - left, MIN_BAR_WIDTH),
    centerY: getCenterY(row),
  };
}

export function routeDependencies(chart: Chart, dependencies: readonly RowDependency[]): Point[][] {
  return dependencies.map(({ type, from, to }) =>
    routeDependency(type, getBarAnchor(chart, from), getBarAnchor(chart, to), chart.rowHeight),
  );
}
