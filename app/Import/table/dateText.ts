import { fromDayNumber } from '@Scheduling/index';
import type { IsoDate, IsoWeekday } from '@Types/dates';
import { normalizeText } from '@Utils/text';

import { buildIsoDate } from '../dates';
import type { DateOrder } from '../types';

export interface DateText {
  /** What the text means in each order; null where it is no date. */
  dates: Record<DateOrder, IsoDate | null>;
  /** The weekday written beside the date, which can settle the order. */
  weekday?: IsoWeekday;
}

/** The first three letters of the months in English and Spanish. */
const MONTHS = [
  'jan ene',
  'feb',
  'mar',
  'apr abr',
  'may',
  'jun',
  'jul',
  'aug ago',
  'sep set',
  'oct',
  'nov',
  'dec dic',
];
const WEEKDAYS = [
  /^(mon|lun|月|월|周一|星期一)/,
  /^(tue|mar|火|화|周二|星期二)/,
  /^(wed|mi[eé]|水|수|周三|星期三)/,
  /^(thu|jue|木|목|周四|星期四)/,
  /^(fri|vie|金|금|周五|星期五)/,
  /^(sat|s[aá]b|土|토|周六|星期六)/,
  /^(sun|dom|日|일|周日|星期[日天])/,
];
/** The year before the first year of each Japanese era. */
const ERA_OFFSETS: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
/** The spreadsheet serial number of 1990-01-01, which is day number 0. */
const SERIAL_OFFSET = 32_874;
const MAX_DATE_TEXT_LENGTH = 60;

const TIME_OF_DAY = /(?:t| (?:오[전후] |[上下]午 ?)?)\d{1,2}:\d\d.*$/;
/** Primavera P6 marks an actual date with "A" and a constrained one with "*". */
const DATE_MARKER = / a$| ?\*$/;
const DATE_RANGE = /^(.+?)(?:[~～〜至]|\s[-–]\s)(.+)$/s;
const LEADING_WORD = /^([a-zéá]+)\.?,? (.+)$/;
const TRAILING_WORD = /^(.+?) ?(?:\((\D+)\)|((?:周|星期).|.曜日?|.요일))$/;
const ERA_YEAR = /^(令和|平成|r|h) ?(\d{1,2}|元)/;
const YEAR_FIRST = /^(\d{4}|\d\d(?= ?[年년])) ?[-/.年년] ?(\d\d?) ?[-/.月월] ?(\d\d?) ?[.日号일]?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL = /^\d{5}([.,]\d+)?$/;
const DAY_MONTH_NAME =
  /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*(?:de )?([a-z]{3})[a-z]*[-/., ]*(?:del? )?'?(\d{4}|\d\d)$/;
const MONTH_NAME_DAY = /^([a-z]{3})[a-z]*[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+'?(\d{4}|\d\d)$/;
const NUMERIC = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d?)\.?$/;
const WITHOUT_YEAR = /^(\d\d? ?[-/.月월] ?\d\d? ?[.日일]?|\d\d?[- ][a-z]+|[a-z]+[- ]\d\d?)$/;

/** A two-digit year is in 1990 to 2089. */
function buildDate(year: string, month: string | number, day: string): IsoDate | null {
  if (year.length === 1) return null;
  const century = Number(year) < 90 ? 2000 : 1900;
  return buildIsoDate(Number(year) + (year.length === 2 ? century : 0), Number(month), Number(day));
}

/** Returns 0 for an unknown name. */
function findMonth(abbreviation: string): number {
  return MONTHS.findIndex((names) => names.includes(abbreviation)) + 1;
}

function parseUnambiguousDate(text: string): IsoDate | null {
  if (SERIAL.test(text)) return fromDayNumber(parseInt(text, 10) - SERIAL_OFFSET);
  const westernText = text.replace(ERA_YEAR, (_, era: string, year: string) =>
    String(ERA_OFFSETS[era] + (year === '元' ? 1 : Number(year))),
  );
  let match = YEAR_FIRST.exec(westernText) ?? COMPACT.exec(text);
  if (match) return buildDate(match[1], match[2], match[3]);
  match = DAY_MONTH_NAME.exec(text);
  if (match) return buildDate(match[3], findMonth(match[2]), match[1]);
  match = MONTH_NAME_DAY.exec(text);
  return match && buildDate(match[3], findMonth(match[1]), match[2]);
}

function parseDates(text: string): DateText['dates'] | null {
  const date = parseUnambiguousDate(text);
  if (date) return { dayFirst: date, monthFirst: date, yearFirst: date };
  const match = NUMERIC.exec(text);
  if (!match) return null;
  const [, first, second, third] = match;
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  };
}

function removeSuffixes(cell: string): string {
  return normalizeText(cell.slice(0, MAX_DATE_TEXT_LENGTH))
    .replace(DATE_MARKER, '')
    .replace(TIME_OF_DAY, '')
    .replace(/,$/, '');
}

function splitWeekday(text: string): { dateText: string; weekday?: IsoWeekday } {
  const leading = LEADING_WORD.exec(text);
  const trailing = TRAILING_WORD.exec(text);
  const word = leading?.[1] ?? trailing?.[2] ?? trailing?.[3] ?? '';
  const weekday = WEEKDAYS.findIndex((pattern) => pattern.test(word)) + 1;
  if (weekday === 0) return { dateText: text };
  return { dateText: leading?.[2] ?? trailing?.[1] ?? text, weekday };
}

/** Parses a date as it is typed in any supported language. Returns null when `cell` is no date. */
export function parseDateText(cell: string): DateText | null {
  const text = removeSuffixes(cell);
  const { dateText, weekday } = splitWeekday(text);
  // The whole text comes first, because "mar" is both a month and a Spanish weekday.
  const wholeDates = parseDates(text);
  const dates = wholeDates ?? parseDates(dateText);
  if (!dates || Object.values(dates).every((date) => date === null)) return null;
  return { dates, weekday: wholeDates ? undefined : weekday };
}

export function isDateWithoutYear(cell: string): boolean {
  const text = removeSuffixes(cell);
  return WITHOUT_YEAR.test(text) || WITHOUT_YEAR.test(splitWeekday(text).dateText);
}

/** True for a cell that is evidently a date, which a bare serial number is not. */
export function isDateCell(cell = ''): boolean {
  return /\D/.test(cell.trim()) && parseDateText(cell) !== null;
}

/** Splits "2027/3/1～2027/3/5". Any other text is a `start` with an empty `end`. */
export function splitDateRange(cell: string): { start: string; end: string } {
  const [, start = cell, end = ''] = DATE_RANGE.exec(cell) ?? [];
  return { start: start.trim(), end: end.trim() };
}

/** Also true when the end has no year, so that the import names that as the cause. */
export function isDateRangeCell(cell = ''): boolean {
  const { start, end } = splitDateRange(cell);
  return isDateCell(start) && (isDateCell(end) || isDateWithoutYear(end));
}
