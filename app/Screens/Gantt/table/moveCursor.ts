import { clampToLimits } from '../model/viewport';

/** Column 0 is the row's number. */
export interface CellAddress {
  position: number;
  columnIndex: number;
}

interface Grid {
  lastPosition: number;
  lastColumnIndex: number;
  pageRowCount: number;
}

const NAME_COLUMN_INDEX = 1;

type Move = (cell: CellAddress, grid: Grid) => Partial<CellAddress>;

const MOVES = {
  up: ({ position }) => ({ position: position - 1 }),
  down: ({ position }) => ({ position: position + 1 }),
  left: ({ columnIndex }) => ({ columnIndex: columnIndex - 1 }),
  right: ({ columnIndex }) => ({ columnIndex: columnIndex + 1 }),
  rowStart: () => ({ columnIndex: NAME_COLUMN_INDEX }),
  rowEnd: (_, grid) => ({ columnIndex: grid.lastColumnIndex }),
  firstRow: () => ({ position: 0 }),
  lastRow: (_, grid) => ({ position: grid.lastPosition }),
  pageUp: ({ position }, grid) => ({ position: Math.max(position - grid.pageRowCount, 0) }),
  pageDown: ({ position }, grid) => ({
    position: Math.min(position + grid.pageRowCount, grid.lastPosition),
  }),
  next: ({ position, columnIndex }, grid) =>
    columnIndex < grid.lastColumnIndex
      ? { columnIndex: columnIndex + 1 }
      : { position: position + 1, columnIndex: NAME_COLUMN_INDEX },
  previous: ({ position, columnIndex }, grid) =>
    columnIndex > NAME_COLUMN_INDEX
      ? { columnIndex: columnIndex - 1 }
      : { position: position - 1, columnIndex: grid.lastColumnIndex },
} satisfies Record<string, Move>;

export type CursorMove = keyof typeof MOVES;

/** The resulting position can be one above the first row, or one below the last. */
export function moveCursor(cell: CellAddress, move: CursorMove, grid: Grid): CellAddress {
  const applyMove: Move = MOVES[move];
  const { position, columnIndex } = { ...cell, ...applyMove(cell, grid) };
  return { position, columnIndex: clampToLimits(columnIndex, [0, grid.lastColumnIndex]) };
}
