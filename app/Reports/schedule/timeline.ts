import { type DayExtent, toDayExtent } from '@Scheduling/index';
import type { DateRange } from '@Types/dates';

import type { Box } from '../print/paper';
import { intersectRanges } from '../ranges';

/** Room at both ends of the axis for a milestone or a dependency line. */
const AXIS_INSET = 16;

/** Maps day numbers to the chart area of a page. */
export interface Timeline extends DayExtent {
  /** The area of the bars, below the axis. */
  box: Box;
  dayWidth: number;
  /** The part of the axis within the report's range. Bars are clipped to it. */
  visibleDays: DayExtent;
  /** Returns the position of the start of `day`, which may be fractional or outside the axis. */
  getX: (day: number) => number;
}

export function getDayWidth(axis: DateRange, chartWidth: number): number {
  const { startDay, endDay } = toDayExtent(axis);
  return (chartWidth - AXIS_INSET * 2) / (endDay - startDay);
}

export function createTimeline(axis: DateRange, range: DateRange, box: Box): Timeline {
  const { startDay, endDay } = toDayExtent(axis);
  const dayWidth = getDayWidth(axis, box.width);
  return {
    startDay,
    endDay,
    box,
    dayWidth,
    visibleDays: toDayExtent(intersectRanges(axis, range)),
    // Quarter units are exact in binary, which keeps the path data short.
    getX: (day) => Math.round((box.x + AXIS_INSET + (day - startDay) * dayWidth) * 4) / 4,
  };
}

/** Returns the full-height part of the chart area that `extent` covers. */
export function getExtentBox({ box, getX }: Timeline, { startDay, endDay }: DayExtent): Box {
  return { ...box, x: getX(startDay), width: getX(endDay) - getX(startDay) };
}
