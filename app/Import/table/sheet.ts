import { unescapeCell } from '../cellNotation';
import type { ImportErrorDetails } from '../ImportError';
import type { ColumnField, ColumnMapping } from '../types';

export interface SheetRow {
  /** Counts from 1, and includes the blank rows that `Sheet.rows` leaves out. */
  rowNumber: number;
  /** May be sparse. A workbook's dates are `YYYY-MM-DD`, and its percentages end in `%`. */
  cells: (string | undefined)[];
  /** By column: the value of a merged cell that starts in a row above. */
  mergedCells?: (string | undefined)[];
  /** By column: the indent that is part of a cell's format. */
  indents?: (number | undefined)[];
  /**
   * A `heading` is the summary of the rows below it. A `label` is a lone text outside the name
   * column. A `category` is a task that has only a work type or group for its name.
   */
  role?: 'heading' | 'label' | 'category';
}

export interface Sheet {
  /** Empty for CSV and TSV. */
  name: string;
  rows: SheetRow[];
}

/** The rows of a sheet below its header, and the meaning of its columns. */
export interface Table {
  sheetName: string;
  /** A lone cell above the header; empty without one. */
  title: string;
  rowsAboveHeader: SheetRow[];
  headers: string[];
  /** The number of the row above the first data row. */
  headerRowNumber: number;
  rows: SheetRow[];
  mapping: ColumnMapping;
  /** True when no header was recognised and `mapping` derives from the values. */
  isGuessed: boolean;
}

export const SCHEDULE_FIELDS = ['start', 'end', 'duration', 'predecessors'] as const;

export function hasContent(cell: string | undefined): cell is string {
  return cell !== undefined && cell.trim() !== '';
}

export function hasColumn({ mapping }: Table, field: ColumnField): boolean {
  return typeof mapping[field] === 'number';
}

export function isLeftOfName({ mapping }: Table, field: ColumnField): boolean {
  return (mapping[field] ?? Infinity) < (mapping.name ?? 0);
}

export function replaceCell(row: SheetRow, columnIndex: number, value: string): SheetRow {
  const cells = row.cells.slice();
  cells[columnIndex] = value;
  return { ...row, cells };
}

export function getRawCell({ mapping }: Table, row: SheetRow, field: ColumnField): string {
  const columnIndex = mapping[field];
  return typeof columnIndex === 'number' ? (row.cells[columnIndex] ?? '') : '';
}

/** Returns the trimmed, unescaped cell; empty when `field` has no column. */
export function getCell(table: Table, row: SheetRow, field: ColumnField): string {
  const cell = getRawCell(table, row, field);
  return cell && unescapeCell(cell);
}

const PLACEHOLDER = /^([-–—ー－―/?]+|n\/?a|tb[acd]|none|未定|なし|待定|无|미정|없음)$/i;

/** Like `getCell`, for a column without free text: a placeholder such as "-" is empty. */
export function getValueCell(table: Table, row: SheetRow, field: ColumnField): string {
  const cell = getCell(table, row, field);
  return PLACEHOLDER.test(cell) ? '' : cell;
}

/** Returns a spreadsheet's name for a zero-based column: A, B, ... Z, AA. */
export function formatColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : formatColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

export function locateCell(table: Table, row: SheetRow, field: ColumnField): ImportErrorDetails {
  const columnIndex = table.mapping[field] ?? 0;
  return {
    rowNumber: row.rowNumber,
    column: table.headers[columnIndex] || formatColumnLetter(columnIndex),
    value: getCell(table, row, field),
  };
}

export function hasScheduleValues(table: Table, row: SheetRow): boolean {
  return SCHEDULE_FIELDS.some((field) => getValueCell(table, row, field) !== '');
}
