import { DEFAULT_HOURS_PER_DAY } from '@Constants/fields';
import { parseNumber } from '@Utils/parseNumber';
import { normalizeText } from '@Utils/text';

/** A duration or lag as a file states it. `percent` refers to the predecessor's duration. */
export interface TimeSpan {
  amount: number;
  unit: 'workingDays' | 'calendarDays' | 'weeks' | 'percent';
}

const UNITS: readonly (TimeSpan & { pattern: RegExp })[] = [
  {
    pattern:
      /^(|w?d|dys?|(work(ing)? ?)?days?|d[ií]as?( h[aá]bil(es)?| laborables?)?|日間?|天|个?工作日|일간?)$/,
    amount: 1,
    unit: 'workingDays',
  },
  {
    pattern: /^(h|hrs?|hours?|horas?|時間|个?[小工]时|시간)$/,
    amount: 1 / DEFAULT_HOURS_PER_DAY,
    unit: 'workingDays',
  },
  { pattern: /^(w|wks?|weeks?|sem(ana)?s?|週間?|周|주)$/, amount: 1, unit: 'weeks' },
  { pattern: /^(mo|mons?|months?|mes(es)?|[かヶケカ个]月|개월)$/, amount: 4, unit: 'weeks' },
  {
    pattern:
      /^([ec]d|edays?|calendar days?|d[ií]ast|d[ií]as? (natural(es)?|calendario)|暦日|个?日历天)$/,
    amount: 1,
    unit: 'calendarDays',
  },
  { pattern: /^%$/, amount: 1, unit: 'percent' },
];

/** Parses a number with an optional unit, such as "3 days", "-2日" or "1,5 sem". */
export function parseTimeSpan(text: string): TimeSpan | null {
  const match = /^([+-]?) ?([\d.,]+) ?([^\d.,?]*)\.?\??$/.exec(normalizeText(text));
  if (!match) return null;
  const count = parseNumber(match[1] + match[2]);
  const unitSpan = UNITS.find(({ pattern }) => pattern.test(match[3]));
  if (count === null || !unitSpan) return null;
  return { amount: count * unitSpan.amount, unit: unitSpan.unit };
}
