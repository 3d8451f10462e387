import { parseDateText } from './dateText';

const RANGE = /^(?:del |from )?(.+?)(?:[~～〜至到→]|から|\s(?:[-–—]|to|al)\s)(.+?)(?:まで)?$/is;
/** An unspaced dash separates two dates only when they are written without dashes. */
const DASH_RANGE = /^([^-–—－]*[/.月월][^-–—－]*)[-–—－]{1,2}([^-–—－]+)$/;
const DAY = /^\d\d? ?[日号일]?(?: ?\(.+\))?$/;
/** The part of "3月1日" or "2027/3/1" before the day. */
const DAY_PREFIX = /^.+[月월](?= ?\d)|^\d{4}[-/.] ?\d\d?[-/.]/;

const DAYS_BEFORE_MONTH = /^(?:del )?(\d\d?) ?(?:[-–]|to|al) ?(\d\d?)( [a-z].+)$/i;
const DAYS_AFTER_MONTH = /^([a-z]+\.? )(\d\d?) ?[-–] ?(\d\d?(?:,? \d{4})?)$/i;

/** Splits "2027/3/1～2027/3/5", "3月1日～5日" or "1–5 Mar". Other text is returned as `start`. */
export function splitDateRange(cell: string): { start: string; end: string } {
  const range = cell.replace(DAYS_BEFORE_MONTH, '$1$3~$2$3').replace(DAYS_AFTER_MONTH, '$1$2~$1$3');
  const match = RANGE.exec(range) ?? DASH_RANGE.exec(range);
  if (!match || !parseDateText(match[1])) return { start: cell, end: '' };
  const [start, end] = match.slice(1).map((text) => text.normalize('NFKC').trim());
  return { start, end: DAY.test(end) ? (DAY_PREFIX.exec(start)?.[0] ?? '') + end : end };
}
