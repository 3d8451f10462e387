import type { IsoDate } from '@Types/dates';
import { getWeekday } from '@Utils/dates';

import { assertDateInRange } from '../dates';
import { ImportError } from '../ImportError';
import { iterateInSteps, type Steps } from '../steps';
import type { DateOrder } from '../types';
import { type DateText, isDateWithoutYear, parseDateText, splitDateRange } from './dateText';
import { getValueCell, hasColumn, locateCell, type SheetRow, type Table } from './sheet';

const DATE_FIELDS = ['start', 'end'] as const;
const CJK_CHARACTER = /[\u3040-\u9FFF\uAC00-\uD7AF]/;

/** A distinct date text, and the first cell that has it. */
interface DateCell extends DateText {
  text: string;
  row: SheetRow;
  field: (typeof DATE_FIELDS)[number];
}

/** Without an end column, the start column may hold both dates as a range. */
export function getDateCell(table: Table, row: SheetRow, field: DateCell['field']): string {
  if (hasColumn(table, 'end')) return getValueCell(table, row, field);
  return splitDateRange(getValueCell(table, row, 'start'))[field];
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

/** Decides the order once for the whole table, by its valid dates and then by their weekdays. */
function detectDateOrder(table: Table, cells: readonly DateCell[]): DateOrder {
  // "27/3/15" starts with the year only in Japanese, Chinese and Korean.
  const isCjk = CJK_CHARACTER.test([...table.headers, ...(cells.at(0)?.row.cells ?? [])].join(''));
  let orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  if (isCjk) orders.unshift('yearFirst');
  orders = keepBestOrders(orders, cells, () => true);
  if (orders.length === 1) return orders[0];
  const cellsWithWeekday = cells.filter(({ weekday }) => weekday !== undefined);
  orders = keepBestOrders(
    orders,
    cellsWithWeekday,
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

/** Returns the date that each distinct text in the start and end columns of `rows` stands for. */
export function* readDateColumns(
  table: Table,
  rows: readonly SheetRow[],
  dateOrder: DateOrder | undefined,
): Steps<Map<string, IsoDate>> {
  const cellsByText = new Map<string, DateCell>();
  yield* iterateInSteps(rows, (row) => {
    for (const dateField of DATE_FIELDS) {
      const text = getDateCell(table, row, dateField);
      if (text === '' || cellsByText.has(text)) continue;
      const field = hasColumn(table, dateField) ? dateField : 'start';
      const dateText = parseDateText(text);
      if (!dateText) {
        const code = isDateWithoutYear(text) ? 'dateWithoutYear' : 'invalidDate';
        throw new ImportError(code, locateCell(table, row, field));
      }
      cellsByText.set(text, { ...dateText, text, row, field });
    }
  });

  const cells = [...cellsByText.values()];
  const order = dateOrder ?? detectDateOrder(table, cells);
  return new Map(
    cells.map(({ text, dates, row, field }) => {
      const date = dates[order];
      const details = locateCell(table, row, field);
      if (!date) throw new ImportError('invalidDate', details);
      assertDateInRange(date, details);
      return [text, date];
    }),
  );
}
