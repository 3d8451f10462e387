import { type Box, PRINT_COLORS } from './paper';
import { drawBorder, drawBox, drawHorizontalLine, drawText, drawVerticalLine } from './svg';
import {
  CELL_PADDING,
  type Column,
  COLUMN_HEADER_STYLE,
  type Line,
  LINE_HEIGHT,
  sumColumnWidths,
  type Table,
  type TableRow,
} from './tableLayout';

function drawCells<Item>(
  columns: readonly Column<Item>[],
  cells: readonly Line[][],
  left: number,
  firstLineY: number,
): string {
  let markup = '';
  let cellX = left;
  columns.forEach(({ width, isRightAligned }, columnIndex) => {
    cells[columnIndex].forEach(({ text, style, drawGraphic }, lineIndex) => {
      const y = firstLineY + lineIndex * LINE_HEIGHT;
      if (drawGraphic) markup += drawGraphic(cellX + CELL_PADDING, y);
      markup += isRightAligned
        ? drawText(text, cellX + width - CELL_PADDING, y, { ...style, anchor: 'end' })
        : drawText(text, cellX + CELL_PADDING + (style.indent ?? 0), y, style);
    });
    cellX += width;
  });
  return markup;
}

/** Draws one page of `table`. The header and the row lines span `box`, even past the columns. */
export function drawTable<Item>(
  table: Table<Item>,
  rows: readonly TableRow<Item>[],
  box: Box,
): string {
  const { columns, headerHeight, rowHeight } = table;
  const bodyY = box.y + headerHeight;
  const headerCells = columns.map(({ header }) => [{ text: header, style: COLUMN_HEADER_STYLE }]);
  return [
    drawBox({ ...box, height: headerHeight }, { fill: PRINT_COLORS.surface }),
    drawCells(columns, headerCells, box.x, box.y + headerHeight / 2),
    ...rows.map(({ cells, offsetY }) =>
      drawCells(columns, cells, box.x, bodyY + offsetY + rowHeight / 2),
    ),
    ...rows.map(({ offsetY, height }) => drawHorizontalLine(box, bodyY + offsetY + height)),
    ...columns.map((_, index) =>
      drawVerticalLine(box, box.x + sumColumnWidths(columns.slice(0, index + 1))),
    ),
    drawHorizontalLine(box, bodyY, PRINT_COLORS.border),
    drawBorder(box),
  ].join('');
}
