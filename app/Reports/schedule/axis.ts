import { type DayExtent, fromDayNumber } from '@Scheduling/index';

import type { PrintContext } from '../print/context';
import { type Box, PRINT_COLORS } from '../print/paper';
import {
  drawBox,
  drawHorizontalLine,
  drawText,
  drawVerticalLine,
  type TextStyle,
} from '../print/svg';
import { measureText } from '../print/textLayout';
import { getExtentBox, type Timeline } from './timeline';

type TimeUnit = 'day' | 'week' | 'month' | 'year' | 'decade';

const MAJOR_TIER_HEIGHT = 26;
const MINOR_TIER_HEIGHT = 38;
export const AXIS_HEIGHT = MAJOR_TIER_HEIGHT + MINOR_TIER_HEIGHT;

const MIN_SHADED_DAY_WIDTH = 2.5;
const LABEL_LINE_HEIGHT = 16;
const LABEL_MARGIN = 2;
/** A week's label is the date of its first day, so it stays at the start of its cell. */
const WEEK_LABEL_WIDTH = 26;
const MAJOR_STYLE: TextStyle = { size: 15, isBold: true, anchor: 'middle' };
const MINOR_STYLE: TextStyle = { size: 13, anchor: 'middle' };

/** Consecutive days with equal keys belong to one period. Day number 0 is a Monday. */
const PERIOD_KEYS: Record<TimeUnit, (day: number) => number | string> = {
  day: (day) => day,
  week: (day) => Math.floor(day / 7),
  month: (day) => fromDayNumber(day).slice(0, 7),
  year: (day) => fromDayNumber(day).slice(0, 4),
  decade: (day) => fromDayNumber(day).slice(0, 3),
};

/** Returns the finest units whose minor periods can hold a two-digit label. */
function chooseUnits({ dayWidth }: Timeline): { major: TimeUnit; minor: TimeUnit } {
  if (dayWidth >= 17.5) return { major: 'month', minor: 'day' };
  if (dayWidth >= 2.5) return { major: 'month', minor: 'week' };
  if (dayWidth >= 0.58) return { major: 'year', minor: 'month' };
  return { major: 'decade', minor: 'year' };
}

export function hasDayScale(timeline: Timeline): boolean {
  return chooseUnits(timeline).minor === 'day';
}

function splitDays({ startDay, endDay }: DayExtent, getKey: (day: number) => unknown): DayExtent[] {
  const periods: DayExtent[] = [];
  for (let day = startDay; day < endDay; day++) {
    if (day > startDay && getKey(day) === getKey(day - 1)) periods[periods.length - 1].endDay++;
    else periods.push({ startDay: day, endDay: day + 1 });
  }
  return periods;
}

/** Returns the labels of the period that starts on `day`, longest first. A label is a list of lines. */
function listLabels(
  { formatDate, formatWeekday }: PrintContext,
  unit: TimeUnit,
  day: number,
): string[][] {
  const date = fromDayNumber(day);
  const [year, month, dayOfMonth] = date.split('-').map((part) => String(Number(part)));
  const weekday = (day % 7) + 1;
  switch (unit) {
    case 'day':
      return [
        [dayOfMonth, formatWeekday(weekday)],
        [dayOfMonth, formatWeekday(weekday, 'narrow')],
      ];
    case 'week':
      return [[dayOfMonth]];
    case 'month':
      return [[formatDate(date, 'monthYear')], [formatDate(date, 'month')], [month]];
    case 'year':
      return [[year], [year.slice(2)]];
    case 'decade':
      return [[`${year} –`]];
  }
}

function drawTier(
  context: PrintContext,
  timeline: Timeline,
  unit: TimeUnit,
  box: Box,
  style: TextStyle,
): string {
  const cells = splitDays(timeline, PERIOD_KEYS[unit]).map((period) => {
    const { x, width } = getExtentBox(timeline, period);
    const labels = listLabels(context, unit, period.startDay);
    const isTooWide = (line: string): boolean => measureText(line, style) + LABEL_MARGIN > width;
    return { x, width, labels, labelIndex: labels.filter((lines) => lines.some(isTooWide)).length };
  });
  // Whole periods share one form of label. The first and last can be partial and need a shorter one.
  const sharedLabelIndex = Math.max(0, ...cells.slice(1, -1).map(({ labelIndex }) => labelIndex));

  return cells
    .flatMap(({ x, width, labels, labelIndex }) => {
      const lines = labels[Math.max(labelIndex, sharedLabelIndex)] ?? [];
      const centerX = x + (unit === 'week' ? Math.min(width, WEEK_LABEL_WIDTH) : width) / 2;
      const firstLineY = box.y + (box.height - (lines.length - 1) * LABEL_LINE_HEIGHT) / 2;
      return [
        drawVerticalLine(box, x),
        ...lines.map((line, index) =>
          drawText(line, centerX, firstLineY + index * LABEL_LINE_HEIGHT, style),
        ),
      ];
    })
    .join('');
}

export function drawAxis(context: PrintContext, timeline: Timeline): string {
  const { box } = timeline;
  const { major, minor } = chooseUnits(timeline);
  const majorBox = { ...box, y: box.y - AXIS_HEIGHT, height: MAJOR_TIER_HEIGHT };
  const minorBox = { ...box, y: box.y - MINOR_TIER_HEIGHT, height: MINOR_TIER_HEIGHT };
  return [
    drawTier(context, timeline, major, majorBox, MAJOR_STYLE),
    drawTier(context, timeline, minor, minorBox, MINOR_STYLE),
    drawHorizontalLine(box, minorBox.y),
    drawVerticalLine({ ...majorBox, height: AXIS_HEIGHT + box.height }, box.x, PRINT_COLORS.border),
  ].join('');
}

export function showsDaysOff(dayWidth: number): boolean {
  return dayWidth >= MIN_SHADED_DAY_WIDTH;
}

/** Draws the days off and the lines between periods. */
export function drawGrid({ schedule }: PrintContext, timeline: Timeline): string {
  const { box, dayWidth, getX } = timeline;
  const { major, minor } = chooseUnits(timeline);
  const isDayOff = (day: number): boolean =>
    !schedule.workingCalendar.isWorkingDay(fromDayNumber(day));
  const daysOff = showsDaysOff(dayWidth)
    ? splitDays(timeline, isDayOff).filter(({ startDay }) => isDayOff(startDay))
    : [];
  const drawLines = (unit: TimeUnit, color: string): string[] =>
    splitDays(timeline, PERIOD_KEYS[unit]).map(({ startDay }) =>
      drawVerticalLine(box, getX(startDay), color),
    );
  return [
    ...daysOff.map((extent) =>
      drawBox(getExtentBox(timeline, extent), { fill: PRINT_COLORS.dayOff }),
    ),
    ...drawLines(minor, PRINT_COLORS.line),
    ...drawLines(major, PRINT_COLORS.majorGridLine).slice(1),
  ].join('');
}
