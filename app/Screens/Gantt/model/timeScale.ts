import {
  type DayExtent,
  fromDayNumber,
  type Schedule,
  type WorkingCalendar,
} from '@Scheduling/index';
import type { IsoWeekday } from '@Types/dates';

import { TILE_WIDTH } from './metrics';

/** Maps day numbers to x inside a scrolled layer, whose left edge is at `originX`. */
export interface TimeScale {
  dayWidth: number;
  originX: number;
}

export const ZOOM_DAY_WIDTHS = { day: 28, week: 10, month: 2.5 } as const;
export type ZoomLevel = keyof typeof ZOOM_DAY_WIDTHS;
export type TimeUnit = ZoomLevel | 'year';

export const MIN_DAY_WIDTH = 0.1;
export const MAX_DAY_WIDTH = 64;

/** In working days: about half a year. */
const LONG_PROJECT_DAY_COUNT = 130;
/** The working days of a bar that fills a phone's timeline. */
const SCREEN_DAY_COUNTS = { day: 15, week: 45 };

/** Returns the zoom for a user who has chosen none: the closest at which a mean bar fits. */
export function chooseDayWidth({ rows, span }: Schedule): number {
  if (!span || span.endIndex - span.startIndex < LONG_PROJECT_DAY_COUNT) return ZOOM_DAY_WIDTHS.day;
  const bars = rows.filter((row) => !row.isSummary && !row.isMilestone);
  const meanDays = bars.reduce((sum, row) => sum + row.durationDays, 0) / Math.max(bars.length, 1);
  if (meanDays <= SCREEN_DAY_COUNTS.day) return ZOOM_DAY_WIDTHS.day;
  return meanDays <= SCREEN_DAY_COUNTS.week ? ZOOM_DAY_WIDTHS.week : ZOOM_DAY_WIDTHS.month;
}

/** Returns the smallest unit whose header label fits at `dayWidth`. */
export function getTimeUnit(dayWidth: number): TimeUnit {
  if (dayWidth >= 20) return 'day';
  if (dayWidth >= 4) return 'week';
  return dayWidth >= 1 ? 'month' : 'year';
}

export function getDayX({ dayWidth, originX }: TimeScale, day: number): number {
  return Math.round(day * dayWidth) - originX;
}

/** Returns the days that start inside tile column `column`. */
export function listColumnDays(column: number, dayWidth: number): number[] {
  const startDay = Math.ceil((column * TILE_WIDTH) / dayWidth);
  const endDay = Math.ceil(((column + 1) * TILE_WIDTH) / dayWidth);
  return Array.from({ length: endDay - startDay }, (_, offset) => startDay + offset);
}

/** Day 0 is a Monday. */
export function getDayWeekday(day: number): IsoWeekday {
  return day - Math.floor(day / 7) * 7 + 1;
}

export function isUnitStart(day: number, unit: TimeUnit): boolean {
  switch (unit) {
    case 'day':
      return true;
    case 'week':
      return day % 7 === 0;
    case 'month':
      return fromDayNumber(day).endsWith('-01');
    case 'year':
      return fromDayNumber(day).endsWith('-01-01');
  }
}

/** Merges the days off among the ascending `days` into runs. */
export function listDayOffExtents(days: readonly number[], calendar: WorkingCalendar): DayExtent[] {
  const extents: DayExtent[] = [];
  for (const day of days) {
    if (calendar.isWorkingDay(fromDayNumber(day))) continue;
    const lastExtent = extents.at(-1);
    if (lastExtent?.endDay === day) lastExtent.endDay = day + 1;
    else extents.push({ startDay: day, endDay: day + 1 });
  }
  return extents;
}
