import { assertPageCount } from './pageLimit';
import type { TextStyle } from './svg';
import { measureText, wrapText } from './textLayout';

export const LINE_HEIGHT = 22;
export const CELL_PADDING = 10;
export const MIN_ROW_HEIGHT = 32;
export const COLUMN_HEADER_STYLE: TextStyle = { size: 14, isBold: true };

export interface LineStyle extends TextStyle {
  indent?: number;
}

export interface Line {
  text: string;
  style: LineStyle;
  /** Draws a graphic at the cell's left padding. */
  drawGraphic?: (x: number, centerY: number) => string;
}

export interface Column<Item> {
  header: string;
  width: number;
  isRightAligned?: boolean;
  getLines: (item: Item, textWidth: number) => Line[];
}

export interface Table<Item> {
  columns: readonly Column<Item>[];
  headerHeight: number;
  /** The height of a row with one line. */
  rowHeight: number;
  /** The space for rows on one page. */
  bodyHeight: number;
}

export interface TableRow<Item> {
  item: Item;
  cells: Line[][];
  /** From the top of the table's body. */
  offsetY: number;
  height: number;
  isContinuation: boolean;
}

export function buildLines(text: string, textWidth: number, style: LineStyle = {}): Line[] {
  return wrapText(text, textWidth - (style.indent ?? 0), style).map((line) => ({
    text: line,
    style,
  }));
}

export function getTextWidth(columnWidth: number): number {
  return columnWidth - CELL_PADDING * 2;
}

export function sumColumnWidths(columns: readonly { width: number }[]): number {
  return columns.reduce((total, { width }) => total + width, 0);
}

/** Returns the column width that holds `header` and each of `texts` on one line. */
export function fitColumnWidth(
  header: string,
  texts: readonly string[],
  style?: TextStyle,
): number {
  let textWidth = measureText(header, COLUMN_HEADER_STYLE);
  for (const text of new Set(texts)) textWidth = Math.max(textWidth, measureText(text, style));
  return Math.ceil(textWidth) + CELL_PADDING * 2;
}

function countLines(cells: readonly Line[][]): number {
  return Math.max(...cells.map((lines) => lines.length));
}

/**
 * Returns the rows of each page. A row moves whole to the next page, unless it is taller than a
 * page: then it continues there, under a repeat of its first cell, which must be short.
 */
export function paginateTable<Item>(
  table: Table<Item>,
  items: readonly Item[],
): TableRow<Item>[][] {
  const { columns, rowHeight, bodyHeight } = table;
  const padding = rowHeight - LINE_HEIGHT;
  const countFittingLines = (y: number): number =>
    Math.floor((bodyHeight - y - padding) / LINE_HEIGHT);
  const pages: TableRow<Item>[][] = [];
  let offsetY = bodyHeight;

  function startPage(): void {
    pages.push([]);
    assertPageCount(pages.length);
    offsetY = 0;
  }

  function addRow(item: Item, cells: Line[][], isContinuation: boolean): void {
    const height = countLines(cells) * LINE_HEIGHT + padding;
    pages[pages.length - 1].push({ item, cells, offsetY, height, isContinuation });
    offsetY += height;
  }

  function addSplitRow(item: Item, [keyCell, ...cells]: Line[][]): void {
    let startLine = 0;
    while (startLine < countLines(cells)) {
      if (countFittingLines(offsetY) < keyCell.length) startPage();
      const endLine = startLine + countFittingLines(offsetY);
      addRow(
        item,
        [keyCell, ...cells.map((lines) => lines.slice(startLine, endLine))],
        startLine > 0,
      );
      startLine = endLine;
    }
  }

  for (const item of items) {
    const cells = columns.map(({ getLines, width }) => getLines(item, getTextWidth(width)));
    const lineCount = countLines(cells);
    if (lineCount > countFittingLines(0)) {
      addSplitRow(item, cells);
    } else {
      if (lineCount > countFittingLines(offsetY)) startPage();
      addRow(item, cells, false);
    }
  }
  return pages;
}
