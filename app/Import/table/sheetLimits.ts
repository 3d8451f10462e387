import { ImportError } from '../ImportError';

/** Leaves room for titles and spacing around the most tasks that a project can have. */
const MAX_SHEET_ROW_COUNT = 100_000;
/** In all sheets of a file. The empty cells within a row count, since they are stored too. */
const MAX_CELL_COUNT = 6_000_000;

export function assertSheetRowCount(rowCount: number): void {
  if (rowCount > MAX_SHEET_ROW_COUNT) throw new ImportError('taskLimit');
}

export function assertCellCount(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) throw new ImportError('cellLimit');
}
