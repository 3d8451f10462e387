import { toSingleLine } from '../text';
import type { ColumnMapping, ImportOptions, TableLayout } from '../types';
import { isDateCell } from './dateText';
import { getHeaderField, isOtherDatesHeading, recognizeColumns } from './headers';
import { mapDateColumns } from './mapDateColumns';
import { hasContent, type Sheet, type SheetRow, type Table } from './sheet';

/** How far down a sheet the header, and each column's example, is searched. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** A planned and an actual start and end. */
const MAX_TASK_DATE_COUNT = 4;

interface Header {
  /** The index in `Sheet.rows`; -1 for a table without a header. */
  rowIndex: number;
  headers: string[];
  mapping: ColumnMapping;
  /** The number of recognised columns. */
  score: number;
}

const NO_HEADER: Header = { rowIndex: -1, headers: [], mapping: {}, score: 0 };

/** Turns "Start" and "End" below a merged "Actual" into "Actual Start" and "Actual End". */
function qualifyDateHeader(header: string, index: number, upperCells: SheetRow['cells']): string {
  const heading = upperCells[index]?.trim() || upperCells[index - 1]?.trim() || '';
  const field = isOtherDatesHeading(heading) && getHeaderField(header);
  return field === 'start' || field === 'end' ? `${heading} ${header}` : header;
}

/** An empty cell takes the one above it, because a header may span two rows. */
function readHeaders(rows: readonly SheetRow[], rowIndex: number): string[] {
  const { rowNumber, cells } = rows[rowIndex];
  const previousRow: SheetRow | undefined = rows[rowIndex - 1];
  const upperCells = previousRow?.rowNumber === rowNumber - 1 ? previousRow.cells : [];
  const headers = Array.from({ length: Math.max(cells.length, upperCells.length) }, (_, index) =>
    toSingleLine(cells[index]?.trim() || upperCells[index]?.trim() || ''),
  );
  const isBelowTitle = upperCells.filter(hasContent).length === 1;
  if (isBelowTitle) return headers;
  return headers.map((header, index) => qualifyDateHeader(header, index, upperCells));
}

/** In a title block each label is followed by its value: "Start, 2027-03-01, Owner, City". */
function isTitleBlock({ headers }: Header): boolean {
  const fields = headers.filter(hasContent).map(getHeaderField);
  return fields.every(
    (field, index) => !field || (index + 1 < fields.length && !fields[index + 1]),
  );
}

/** A row with more dates than a task has is the time axis of a chart. */
function hasTaskDates({ cells }: SheetRow): boolean {
  const dateCount = cells.filter(isDateCell).length;
  return dateCount > 0 && dateCount <= MAX_TASK_DATE_COUNT;
}

/** Returns the first of the top rows with the most recognised headers; a title block comes last. */
export function findHeader(rows: readonly SheetRow[]): Header {
  const candidates: Header[] = [];
  for (let rowIndex = 0; rowIndex < Math.min(rows.length, HEADER_SEARCH_ROW_COUNT); rowIndex++) {
    const headers = readHeaders(rows, rowIndex);
    const mapping = recognizeColumns(headers);
    const score = Object.keys(mapping).length;
    // One match alone may be a task that is called "Start" or "Work".
    const isHeader = score > 1 || (mapping.name !== undefined && !hasTaskDates(rows[rowIndex]));
    if (isHeader) candidates.push({ rowIndex, headers, mapping, score });
  }
  candidates.sort((left, right) => right.score - left.score || left.rowIndex - right.rowIndex);
  const tableHeader = candidates.find((header) => header.score > 1 && !isTitleBlock(header));
  return tableHeader ?? candidates.at(0) ?? NO_HEADER;
}

/** Reads the first row that has a date as a name, a start and an end. */
function guessHeader(rows: readonly SheetRow[]): Header {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const datedRowIndex = topRows.findIndex(({ cells }) => cells.some(isDateCell));
  if (datedRowIndex === -1) return NO_HEADER;
  const { cells } = rows[datedRowIndex];
  const [start, end] = cells.flatMap((cell, index) => (isDateCell(cell) ? index : []));
  const name = cells.findIndex((cell) => /[^\d\s.,%="-]{2}/.test(cell ?? '') && !isDateCell(cell));
  const rowIndex = topRows
    .slice(0, datedRowIndex)
    .map((row) => hasContent(row.cells[start]))
    .lastIndexOf(true);
  return {
    rowIndex,
    headers: rowIndex === -1 ? [] : readHeaders(rows, rowIndex),
    mapping: { name: name === -1 ? null : name, start, end },
    score: 0,
  };
}

function findTitle(rowsAboveHeader: readonly SheetRow[]): string {
  const cells = rowsAboveHeader.at(0)?.cells.filter(hasContent) ?? [];
  return cells.length === 1 ? toSingleLine(cells[0].trim()) : '';
}

/** Selects the sheet, its header row and its columns. `sheets` must not be empty. */
export function findTable(sheets: readonly Sheet[], options: ImportOptions): Table {
  const namedSheet = sheets.find(({ name }) => name === options.sheetName);
  const { sheet, header } = (namedSheet ? [namedSheet] : sheets)
    .map((candidate) => ({ sheet: candidate, header: findHeader(candidate.rows) }))
    .reduce((best, next) => (next.header.score > best.header.score ? next : best));
  const { rowIndex, headers, mapping } = header.score > 0 ? header : guessHeader(sheet.rows);
  const rowsAboveHeader = sheet.rows.slice(0, Math.max(rowIndex, 0));
  const rows = sheet.rows.slice(rowIndex + 1);
  return {
    sheetName: sheet.name,
    title: findTitle(rowsAboveHeader),
    rowsAboveHeader,
    headers,
    headerRowNumber: rowIndex === -1 ? 0 : sheet.rows[rowIndex].rowNumber,
    rows,
    mapping: {
      ...mapDateColumns(mapping, headers, rows.slice(0, HEADER_SEARCH_ROW_COUNT)),
      ...options.columns,
    },
    isGuessed: header.score === 0 && !options.columns,
  };
}

export function describeTable(sheets: readonly Sheet[], options: ImportOptions): TableLayout {
  const { sheetName, headers, rows, mapping } = findTable(sheets, options);
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const columnCount = Math.max(headers.length, ...topRows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) => {
    const example = topRows.map(({ cells }) => cells[index]).find(hasContent) ?? '';
    return { index, header: headers[index] ?? '', example: toSingleLine(example.trim()) };
  });
  return {
    sheetNames: sheets.map(({ name }) => name),
    sheetName,
    columns: columns.filter(({ header, example }) => header !== '' || example !== ''),
    mapping,
  };
}
