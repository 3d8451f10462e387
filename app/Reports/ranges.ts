import { getSchedule } from '@Scheduling/index';
import type { DateRange, IsoDate, IsoWeekday } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import { addDays, countDaysBetween, formatIsoDate, getWeekday, parseIsoDate } from '@Utils/dates';

export const RANGE_PRESETS = ['thisWeek', 'nextThreeWeeks', 'thisMonth', 'wholeProject'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const MAX_LOOK_AHEAD_DAY_COUNT = 31;

export function isLookAhead({ start, end }: DateRange): boolean {
  return countDaysBetween(start, end) < MAX_LOOK_AHEAD_DAY_COUNT;
}

export function intersectRanges(left: DateRange, right: DateRange): DateRange {
  return {
    start: left.start > right.start ? left.start : right.start,
    end: left.end < right.end ? left.end : right.end,
  };
}

export function getMonthRange(date: IsoDate): DateRange {
  const month = parseIsoDate(date);
  return { start: formatIsoDate(month.startOf('month')), end: formatIsoDate(month.endOf('month')) };
}

/** Spans the schedule and `recordDates`, since reports go on when a project overruns its schedule. */
export function getProjectRange(data: ProjectData, recordDates: readonly IsoDate[]): DateRange {
  const { span } = getSchedule(data);
  const dates = [
    ...recordDates,
    ...(span ? [span.start, span.end] : [data.project.startDate]),
  ].sort();
  return { start: dates[0], end: dates[dates.length - 1] };
}

/** The three-week look-ahead starts with the current week. */
export function getPresetRanges(
  projectRange: DateRange,
  today: IsoDate,
  firstWeekday: IsoWeekday,
): Record<RangePreset, DateRange> {
  const weekStart = addDays(today, -((getWeekday(today) - firstWeekday + 7) % 7));
  return {
    thisWeek: { start: weekStart, end: addDays(weekStart, 6) },
    nextThreeWeeks: { start: weekStart, end: addDays(weekStart, 20) },
    thisMonth: getMonthRange(today),
    wholeProject: projectRange,
  };
}
