// The notation of spreadsheet cells, in both directions. The CSV export loads this module with the
// app, so it must not import a file library.
import { DEFAULT_HOURS_PER_DAY } from '@Constants/fields';
import type { Assignment, DependencyType } from '@Types/records';
import { parseNumber } from '@Utils/parseNumber';

import { parseTimeSpan, type TimeSpan } from './timeSpan';

export type Assignee = Pick<Assignment, 'personName' | 'hoursPerDay'>;

export interface Predecessor {
  /** The predecessor's id, WBS number or name. */
  reference: string;
  type: DependencyType;
  lag: TimeSpan;
}

/** Follows the end date of a milestone that has `isEndOfDay`. */
export const END_OF_DAY_TIME = '23:59';

const LIST_SEPARATOR = '; ';

/** Matches a formula, an escaped formula, and text that trimming would change. */
const NEEDS_APOSTROPHE = /^'*[=+\-@＝＋－＠\s]|\s$/;
const CONVERTIBLE_WORDS =
  /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|ene|abr|ago|dic|[ap]m|e/gi;
const CONVERTIBLE_VALUE = /^(?=.*\d)[\d .,:/%$€£¥₩()+\-年月日년월일]{1,255}$/;
const UNCHANGED_NUMBER = /^(0|[1-9]\d{0,8})(\.\d?[1-9])?$/;
const TEXT_CONSTANT = /^="([^"]*)"$/;

function isConvertedBySpreadsheet(text: string): boolean {
  if (UNCHANGED_NUMBER.test(text)) return false;
  const value = text.normalize('NFKC').replace(CONVERTIBLE_WORDS, ' ');
  return CONVERTIBLE_VALUE.test(value) || /^(true|false)$/i.test(text);
}

/**
 * Returns the cell that a spreadsheet keeps as `text`, before CSV quoting. A formula gets a leading
 * apostrophe (`'=1+1`); text that would become a number or date is a text constant (`="1.10"`).
 */
export function escapeCell(text: string): string {
  if (NEEDS_APOSTROPHE.test(text)) return `'${text}`;
  return isConvertedBySpreadsheet(text) ? `="${text}"` : text;
}

/** Reverses `escapeCell`, and trims a cell that is not escaped. */
export function unescapeCell(cell: string): string {
  if (cell.startsWith("'") && NEEDS_APOSTROPHE.test(cell)) return cell.slice(1);
  return TEXT_CONSTANT.exec(cell)?.[1] ?? cell.trim();
}

const NEEDS_QUOTES = /[;,、，；"[\]\n]|^\s|\s$|^$/;
const ASSIGNEE = /(?:"((?:[^"]|"")*)" *|([^;,、，；[\s][^;,、，；[\n]*))(?:\[([^[\]]*)\])?/g;

/** Formats as `Rebar crew [8h]; "Ito, K." [4.5h]`. Pass the result to `escapeCell`. */
export function formatAssignees(assignees: readonly Assignee[]): string {
  return assignees
    .map(({ personName, hoursPerDay }) => {
      const isQuoted = NEEDS_QUOTES.test(personName);
      return `${isQuoted ? `"${personName.replace(/"/g, '""')}"` : personName} [${hoursPerDay}h]`;
    })
    .join(LIST_SEPARATOR);
}

function parseHoursPerDay(text: string): number | null {
  const match = /^([\d.,]+) ?(h|%)$/i.exec(text.trim());
  if (!match) return null;
  const amount = parseNumber(match[1]) ?? Number(match[1]);
  if (Number.isNaN(amount)) return null;
  return match[2] === '%' ? (amount * DEFAULT_HOURS_PER_DAY) / 100 : amount;
}

/** Reverses `formatAssignees`. Also reads plain lists of names and MS Project's `Ito[50%]`. */
export function parseAssignees(text: string): Assignee[] {
  return [...text.matchAll(ASSIGNEE)].map(([item, quotedName, plainName, workload]) => {
    const hoursPerDay = workload === undefined ? DEFAULT_HOURS_PER_DAY : parseHoursPerDay(workload);
    if (hoursPerDay === null) return { personName: item, hoursPerDay: DEFAULT_HOURS_PER_DAY };
    return { personName: quotedName?.replace(/""/g, '"') ?? plainName.trim(), hoursPerDay };
  });
}

/** MS Project's English and Spanish abbreviations. */
const TYPES_BY_ABBREVIATION: Record<string, DependencyType> = {
  FS: 'FS',
  SS: 'SS',
  FF: 'FF',
  SF: 'SF',
  FC: 'FS',
  CC: 'SS',
  CF: 'SF',
};
const TYPED_PREDECESSOR = /^(.*\d|.+?(?=[ :(]))[ :(]{0,2}(FS|SS|FF|SF|FC|CC|CF) ?([+-][^)]+)?\)?$/i;
/** Without a type, a negative lag needs a unit: "1-2" is a WBS number. */
const UNTYPED_PREDECESSOR = /^(.+?) ?(\+ ?[\d.]+\D*|- ?[\d.]+[^\d.]+)$/;
const DECIMAL_COMMA_IN_LAG = /([+-] ?\d+),(?=\d+ ?(?:[dhw%]|sem|mes))/g;
const NO_LAG: TimeSpan = { amount: 0, unit: 'workingDays' };

/** Formats as `1.2FS+1; 1.3SS`. */
export function formatPredecessors(
  predecessors: readonly { wbs: string; type: DependencyType; lagDays: number }[],
): string {
  return predecessors
    .map(({ wbs, type, lagDays }) => `${wbs}${type}${lagDays > 0 ? '+' : ''}${lagDays || ''}`)
    .join(LIST_SEPARATOR);
}

function parsePredecessor(item: string): Predecessor {
  const typedMatch = TYPED_PREDECESSOR.exec(item);
  if (typedMatch) {
    const [, reference, abbreviation, lagText] = typedMatch;
    const lag = lagText ? parseTimeSpan(lagText) : NO_LAG;
    if (lag) return { reference, type: TYPES_BY_ABBREVIATION[abbreviation.toUpperCase()], lag };
  }
  const untypedMatch = UNTYPED_PREDECESSOR.exec(item);
  const lag = untypedMatch && parseTimeSpan(untypedMatch[2]);
  return { reference: lag ? untypedMatch[1] : item, type: 'FS', lag: lag ?? NO_LAG };
}

/**
 * Reverses `formatPredecessors`. Also reads MS Project's `3SS+2 days,4`. An item in no known
 * notation is returned whole as its `reference`.
 */
export function parsePredecessors(text: string): Predecessor[] {
  return text
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replace(DECIMAL_COMMA_IN_LAG, '$1.')
    .split(/[;,、\n]/)
    .map((item) => item.trim())
    .filter((item) => item !== '')
    .map(parsePredecessor);
}
