import type { DrawPageBody } from './context';
import { drawTable } from './drawTable';
import type { Box } from './paper';
import { type Column, paginateTable } from './tableLayout';

const HEADER_HEIGHT = 40;
const ROW_HEIGHT = 44;

/** Lays out a table of records whose border ends at each page's last row. */
export function layOutLogPages<Item>(
  columns: readonly Column<Item>[],
  items: readonly Item[],
  box: Box,
): DrawPageBody[] {
  const table = {
    columns,
    headerHeight: HEADER_HEIGHT,
    rowHeight: ROW_HEIGHT,
    bodyHeight: box.height - HEADER_HEIGHT,
  };
  return paginateTable(table, items).map((rows) => () => {
    const { offsetY, height } = rows[rows.length - 1];
    return drawTable(table, rows, { ...box, height: HEADER_HEIGHT + offsetY + height });
  });
}
