import { MIN_DATE } from '@Constants/limits';
import { fromDayNumber } from '@Scheduling/index';
import type { IsoDate, IsoWeekday } from '@Types/dates';
import { normalizeText } from '@Utils/text';

import { buildIsoDate, getYear } from '../dates';
import type { DateOrder } from '../types';

export interface DateText {
  /** What the text means in each order; null where it is no date. */
  dates: Record<DateOrder, IsoDate | null>;
  hasYear: boolean;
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
const LEADING_WORD = /^([a-zéá]+)\.?,? (.+)$/;
const TRAILING_WORD = /^(.+?) ?(?:\((\D+)\)|((?:周|星期).|.曜日?|.요일))$/;
const ERA_YEAR = /(令和|平成|\b[rh]) ?(\d{1,2}|元)(?= ?[-/.年])/;
/** A two-digit year comes first when it is marked: "27年" or "'27". */
const YEAR_FIRST =
  /^['’]?(\d{4}|\d\d(?= ?[年년])|(?!^)\d\d) ?[-/.年년] ?(\d\d?) ?[-/.月월] ?(\d\d?) ?[.日号일]?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL = /^\d{5}([.,]\d+)?$/;
const DAY_MONTH_NAME =
  /^(\d\d?)(?:st|nd|rd|th|\.?o )?[-/. ]*(?:de )?([a-z]{3})[a-z]*[-/., ]*(?:del? )?'?(\d{4}|\d\d)$/;
const MONTH_NAME_DAY = /^([a-z]{3})[a-z]*[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+'?(\d{4}|\d\d)$/;
const NUMERIC = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d?)\.?$/;
const MONTH_DAY = /^(\d\d?) ?[月월] ?(\d\d?) ?[日号일]?$/;
const NUMERIC_WITHOUT_YEAR = /^(\d\d?) ?[-/.] ?(\d\d?)\.?$/;
/** Not "Mar-27", which is how a spreadsheet shows March 2027. */
const MONTH_NAME_WITHOUT_YEAR = /^\d.*[a-z]\.?$|^[a-z]+\.? \d\d?(?:st|nd|rd|th)?$/;
/** Also a WBS number, or a count. */
const NUMBER_OR_CODE = /^\d+(?:[-.,]\d+)?\.?$/;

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

/** Turns "令和9年" into "2027年". `text` must be normalized. */
export function convertEraYear(text: string): string {
  return text.replace(ERA_YEAR, (_, era: string, year: string) =>
    String(ERA_OFFSETS[era] + (year === '元' ? 1 : Number(year))),
  );
}

function parseUnambiguousDate(text: string): IsoDate | null {
  if (SERIAL.test(text)) return fromDayNumber(parseInt(text, 10) - SERIAL_OFFSET);
  let match = YEAR_FIRST.exec(convertEraYear(text)) ?? COMPACT.exec(text);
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

function parseDatesWithoutYear(text: string, minDate: IsoDate): DateText['dates'] | null {
  const years = [0, 1].map((offset) => String(getYear(minDate) + offset));
  const findDate = (buildInYear: (year: string) => IsoDate | null): IsoDate | null =>
    years.map(buildInYear).find((date) => date && date >= minDate) ?? null;

  const [, first, second] = MONTH_DAY.exec(text) ?? NUMERIC_WITHOUT_YEAR.exec(text) ?? [];
  if (!first && !MONTH_NAME_WITHOUT_YEAR.test(text)) return null;
  const date = findDate((year) =>
    first ? buildDate(year, first, second) : parseUnambiguousDate(`${text} ${year}`),
  );
  const dayFirst = NUMERIC_WITHOUT_YEAR.test(text)
    ? findDate((year) => buildDate(year, second, first))
    : date;
  return (date ?? dayFirst) ? { dayFirst, monthFirst: date, yearFirst: date } : null;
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

/**
 * Parses a date as it is typed in any supported language. Returns null when `cell` is no date. A
 * date without a year is its first occurrence from `minDate`.
 */
export function parseDateText(cell: string, minDate: IsoDate = MIN_DATE): DateText | null {
  const text = removeSuffixes(cell);
  // The whole text comes first, because "mar" is both a month and a Spanish weekday.
  for (const { dateText, weekday } of [{ dateText: text }, splitWeekday(text)]) {
    const fullDates = parseDates(dateText);
    const dates = fullDates ?? parseDatesWithoutYear(dateText, minDate);
    if (dates && Object.values(dates).some(Boolean)) {
      return { dates, hasYear: fullDates !== null, weekday };
    }
  }
  return null;
}

/** True for a cell that is evidently a date, which a serial number or "1.2" is not. */
export function isDateCell(cell = ''): boolean {
  return !NUMBER_OR_CODE.test(normalizeText(cell)) && parseDateText(cell) !== null;
}
