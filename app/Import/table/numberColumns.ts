import { parseNumber } from '@Utils/parseNumber';

import { ImportError } from '../ImportError';
import { parseTimeSpan, type TimeSpan } from '../timeSpan';
import type { ImportWarning } from '../types';
import { getHeaderNote } from './headers';
import { getValueCell, locateCell, type SheetRow, type Table } from './sheet';

const EXPONENT_NOTATION = /^\d+(\.\d+)?e[+-]\d+$/i;
const PERCENT_SIGN = /[%％]$/;
const FINISHED_WORDS = /^(done|completed?|finished|完了|済|已?完成|완료|(complet|termin)ad[oa])$/i;
const UNSTARTED_WORDS = /^(not started|未着手|未开始|미착수|예정|予定|sin empezar|pendiente)$/i;

export function parseCellNumber(text: string): number | null {
  return EXPONENT_NOTATION.test(text) ? Number(text) : parseNumber(text);
}

/** Returns a reader of durations. A bare number has the unit in the header, or is working days. */
export function createDurationReader(table: Table): (row: SheetRow) => TimeSpan | null {
  const header = table.headers[table.mapping.duration ?? -1] ?? '';
  const unitSpan = parseTimeSpan(`1${getHeaderNote(header)}`) ?? { amount: 1, unit: 'workingDays' };
  return (row) => {
    const text = getValueCell(table, row, 'duration');
    if (text === '') return null;
    const count = parseCellNumber(text);
    const duration =
      count === null
        ? parseTimeSpan(text)
        : { amount: count * unitSpan.amount, unit: unitSpan.unit };
    if (!duration || duration.amount < 0 || duration.unit === 'percent') {
      throw new ImportError('invalidDuration', locateCell(table, row, 'duration'));
    }
    return duration;
  };
}

function readProgressCell(table: Table, row: SheetRow): { value: number; isPercent: boolean } {
  const text = getValueCell(table, row, 'progress');
  if (text === '' || UNSTARTED_WORDS.test(text)) return { value: 0, isPercent: true };
  if (FINISHED_WORDS.test(text)) return { value: 100, isPercent: true };
  const value = parseCellNumber(text.replace(PERCENT_SIGN, ''));
  if (value === null || value < 0 || value > 100) {
    throw new ImportError('invalidProgress', locateCell(table, row, 'progress'));
  }
  return { value, isPercent: PERCENT_SIGN.test(text) };
}

/** Returns each row's percentage. Numbers without "%" are fractions when none is above 1. */
export function readProgressColumn(
  table: Table,
  rows: readonly SheetRow[],
  warnings: ImportWarning[],
): number[] {
  const cells = rows.map((row) => readProgressCell(table, row));
  const bareCells = cells.filter(({ value, isPercent }) => !isPercent && value > 0);
  const isFraction = bareCells.every(({ value }) => value <= 1);
  if (bareCells.length > 0 && bareCells.every(({ value }) => value === 1)) {
    warnings.push({ code: 'progressAsFraction' });
  }
  return cells.map(({ value, isPercent }) => (isFraction && !isPercent ? value * 100 : value));
}
