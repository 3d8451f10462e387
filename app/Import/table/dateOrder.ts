import type { IsoDate } from '@Types/dates';
import { getWeekday } from '@Utils/dates';

import { ImportError } from '../ImportError';
import type { DateOrder } from '../types';
import type { DateText } from './dateText';
import { locateCell, type SheetRow, type Table } from './sheet';

const CJK_CHARACTER = /[\u3040-\u9FFF\uAC00-\uD7AF]/;

/** A distinct date text, and the first cell that has it. */
export interface DateCell extends DateText {
  row: SheetRow;
  field: 'start' | 'end';
}

/** Returns the orders with the highest count of `cells` that pass `isMatch`. */
function keepBestOrders(
  orders: readonly DateOrder[],
  cells: readonly DateCell[],
  isMatch: (cell: DateCell, date: IsoDate) => boolean,
): DateOrder[] {
  const counts = orders.map(
    (order) => cells.filter((cell) => cell.dates[order] && isMatch(cell, cell.dates[order])).length,
  );
  return orders.filter((_, index) => counts[index] === Math.max(...counts));
}

/** Only the CJK languages start "27/3/15" with the year, and they start "3/4" with the month. */
function listPossibleOrders(table: Table, cells: readonly DateCell[]): DateOrder[] {
  const isCjk = CJK_CHARACTER.test([...table.headers, ...(cells.at(0)?.row.cells ?? [])].join(''));
  if (!isCjk) return ['dayFirst', 'monthFirst'];
  const hasMonthAndDay =
    cells.some(({ hasYear }) => !hasYear) && cells.every(({ dates }) => dates.yearFirst);
  return hasMonthAndDay ? ['yearFirst'] : ['yearFirst', 'dayFirst', 'monthFirst'];
}

/** Decides the order once for the whole table, by its valid dates and then by their weekdays. */
export function detectDateOrder(table: Table, cells: readonly DateCell[]): DateOrder {
  const validOrders = keepBestOrders(listPossibleOrders(table, cells), cells, () => true);
  if (validOrders.length === 1) return validOrders[0];
  const orders = keepBestOrders(
    validOrders,
    cells.filter(({ weekday }) => weekday !== undefined),
    (cell, date) => cell.weekday === getWeekday(date),
  );

  for (const { dates, row, field } of cells) {
    const readings = orders.flatMap((order) => (dates[order] ? { order, date: dates[order] } : []));
    if (readings.some(({ date }) => date !== readings[0].date)) {
      throw new ImportError('ambiguousDateOrder', { ...locateCell(table, row, field), readings });
    }
  }
  return orders[0];
}
