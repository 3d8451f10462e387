import type { DateRange, IsoDate } from '@Types/dates';
import { addDays, getToday, getWeekday } from '@Utils/dates';

import { assertDateInRange, getYear, replaceYear } from '../dates';
import { ImportError } from '../ImportError';
import { iterateInSteps, scaleSteps, type Steps } from '../steps';
import type { DateOrder, ImportOptions } from '../types';
import { type DateCell, detectDateOrder } from './dateOrder';
import { splitDateRange } from './dateRange';
import { parseDateText } from './dateText';
import { getValueCell, hasColumn, locateCell, type SheetRow, type Table } from './sheet';
import { findTitleYearStart } from './titleYear';
import { type CellDate, createYearResolver } from './years';

type DateField = DateCell['field'];
type RowCells = Partial<Record<DateField, DateCell>>;

interface DateColumns {
  /** One for each row. */
  ranges: Partial<DateRange>[];
  /** The year of the first date, when its row states none. */
  assumedYear?: number;
}

const DATE_FIELDS = ['start', 'end'] as const;
const HALF_YEAR_DAYS = 182;
const ELEVEN_MONTHS_DAYS = 334;

/** Without an end column, the start column may hold both dates as a range. */
function getDateTexts(table: Table, row: SheetRow): Record<DateField, string> {
  const start = getValueCell(table, row, 'start');
  return hasColumn(table, 'end')
    ? { start, end: getValueCell(table, row, 'end') }
    : splitDateRange(start);
}

function getColumnField(table: Table, field: DateField): DateField {
  return hasColumn(table, field) ? field : 'start';
}

/** Parses each distinct text once. */
function* parseDateCells(
  table: Table,
  rows: readonly SheetRow[],
  minDate: IsoDate,
): Steps<{ rowCells: RowCells[]; distinctCells: DateCell[] }> {
  const cellsByText = new Map<string, DateCell>();
  const rowCells: RowCells[] = [];
  yield* iterateInSteps(rows, (row) => {
    const texts = getDateTexts(table, row);
    for (const dateField of DATE_FIELDS) {
      const text = texts[dateField];
      if (text === '' || cellsByText.has(text)) continue;
      const field = getColumnField(table, dateField);
      const dateText = parseDateText(text, minDate);
      if (!dateText) throw new ImportError('invalidDate', locateCell(table, row, field));
      cellsByText.set(text, { ...dateText, row, field });
    }
    rowCells.push({ start: cellsByText.get(texts.start), end: cellsByText.get(texts.end) });
  });
  return { rowCells, distinctCells: [...cellsByText.values()] };
}

function getCellDate(table: Table, cell: DateCell, order: DateOrder): CellDate {
  const date = cell.dates[order];
  const details = locateCell(table, cell.row, cell.field);
  if (!date) throw new ImportError('invalidDate', details);
  assertDateInRange(date, details);
  return { date, hasYear: cell.hasYear };
}

/** Infers the first date's year from a later date that has one, or else from its weekday. */
function inferFirstYear(datesByCell: ReadonlyMap<DateCell, CellDate>): number {
  const [[{ weekday }, { date }]] = datesByCell;
  const statedDate = [...datesByCell.values()].find(({ hasYear }) => hasYear)?.date;
  if (statedDate) {
    const minDate = addDays(statedDate, -ELEVEN_MONTHS_DAYS);
    return getYear(minDate) + (date.slice(5) < minDate.slice(5) ? 1 : 0);
  }
  const dates = [0, 1, -1].flatMap((offset) => replaceYear(date, getYear(date) + offset) ?? []);
  return getYear(dates.find((other) => getWeekday(other) === weekday) ?? date);
}

export function* readDateColumns(
  table: Table,
  rows: readonly SheetRow[],
  { dateOrder, year, yearRule, startDate = getToday() }: ImportOptions,
): Steps<DateColumns> {
  const titleYearStart = findTitleYearStart(table, startDate);
  const minDate = titleYearStart ?? addDays(startDate, -HALF_YEAR_DAYS);
  const { rowCells, distinctCells } = yield* scaleSteps(
    parseDateCells(table, rows, minDate),
    0,
    0.7,
  );
  const order = dateOrder ?? detectDateOrder(table, distinctCells);
  const datesByCell = new Map(distinctCells.map((cell) => [cell, getCellDate(table, cell, order)]));
  const rowDates = rowCells.map(({ start, end }) => ({
    start: start && datesByCell.get(start),
    end: end && datesByCell.get(end),
  }));

  const columns: DateColumns = { ranges: [] };
  const firstRow = rowDates.find(({ start, end }) => start ?? end);
  const first = firstRow?.start ?? firstRow?.end;
  if (first && !first.hasYear && !firstRow?.end?.hasYear) {
    const firstYear = year ?? (titleYearStart ? getYear(first.date) : inferFirstYear(datesByCell));
    first.date = replaceYear(first.date, firstYear) ?? first.date;
    columns.assumedYear = getYear(first.date);
  }

  const resolveYears = createYearResolver(yearRule);
  const rowSteps = iterateInSteps(rows, (row, index) => {
    columns.ranges.push(
      resolveYears(rowDates[index], (field) =>
        locateCell(table, row, getColumnField(table, field)),
      ),
    );
  });
  yield* scaleSteps(rowSteps, 0.7, 1);
  return columns;
}
