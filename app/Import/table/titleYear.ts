import type { IsoDate } from '@Types/dates';
import { addDays } from '@Utils/dates';
import { normalizeText } from '@Utils/text';

import { buildIsoDate, getYear } from '../dates';
import { convertEraYear } from './dateText';
import type { Table } from './sheet';

const YEAR = /\b(199\d|20\d\d)\b ?(年度|[-/.年년] ?(\d\d?)\b)?/g;
/** A number further from the current year is taken for a job or street number. */
const MAX_YEAR_DISTANCE = 5;
/** Japan's fiscal year, 年度, starts in April. */
const FISCAL_YEAR_MONTH = 4;
/** A schedule starts at most this long before the date or month in its title. */
const LOOKBACK_DAYS = 120;

/** Returns the first of the twelve months that the table's title or sheet name refers to. */
export function findTitleYearStart(table: Table, today: IsoDate): IsoDate | null {
  const texts = [...table.rowsAboveHeader.flatMap(({ cells }) => cells), table.sheetName];
  const title = texts.map((text = '') => convertEraYear(normalizeText(text))).join('\n');
  for (const [, yearText, suffix, month] of title.matchAll(YEAR)) {
    const year = Number(yearText);
    if (Math.abs(year - getYear(today)) > MAX_YEAR_DISTANCE) continue;
    const monthStart = month && buildIsoDate(year, Number(month), 1);
    if (monthStart) return addDays(monthStart, -LOOKBACK_DAYS);
    return buildIsoDate(year, suffix === '年度' ? FISCAL_YEAR_MONTH : 1, 1);
  }
  return null;
}
