import type { ScheduleRow } from '@Scheduling/index';
import type { StoreApi } from 'zustand/vanilla';

import { HIDDEN_POSITION } from '../model/rowLayout';
import {
  buildRowSelection,
  extendSelection,
  findPosition,
  findRow,
  listSelectedRows,
  type SelectionState,
} from '../model/selection';
import { getEditedField, type TableField } from './columns';
import type { Cell } from './createEntryQueue';
import { type CellAddress, type CursorMove, moveCursor } from './moveCursor';
import type { TableContext } from './TableContext';

export interface TableCursor {
  getCell: () => Cell | null;
  /** Undefined on the draft, and when the selected row is not shown. */
  getRow: () => ScheduleRow | undefined;
  /** The selected rows, from top to bottom. */
  listRows: () => ScheduleRow[];
  getPosition: () => number;
  canMove: (move: CursorMove) => boolean;
  /** Past the last row, this opens a draft. */
  applyMove: (move: CursorMove) => void;
  /** Moves within the rows, and keeps the other end of the selection. */
  extendByMove: (move: CursorMove) => void;
  selectCell: (taskId: string | null, field?: TableField) => void;
  /** Selects the last row when `position` is below it. */
  selectPosition: (position: number) => void;
  /** Opens a draft below the cursor's row, or without one at the end. */
  openDraft: () => void;
}

export function createTableCursor(
  store: StoreApi<SelectionState>,
  getContext: () => TableContext,
): TableCursor {
  function getPosition(): number {
    return findPosition(getContext().model, store.getState().selection?.taskId);
  }

  function getRow(): ScheduleRow | undefined {
    if (getPosition() === HIDDEN_POSITION) return undefined;
    return findRow(getContext().model, store.getState().selection?.taskId);
  }

  function getCell(): Cell | null {
    const { selection, draft, field } = store.getState();
    if (!selection && !draft) return null;
    return {
      taskId: selection?.taskId ?? null,
      field: getEditedField(getContext().columns, field),
    };
  }

  function selectCell(taskId: string | null, field = store.getState().field): void {
    store.setState({ ...buildRowSelection(taskId), field });
  }

  function selectPosition(position: number): void {
    const { rows } = getContext().model.layout;
    selectCell((rows[position] ?? rows.at(-1))?.taskId ?? null);
  }

  function openDraft(): void {
    if (!getContext().model.access.canEdit || store.getState().draft) return;
    const row = getRow();
    const aboveTaskIds = row ? [row.taskId] : [];
    store.setState({ selection: null, draft: { type: 'draft', aboveTaskIds }, field: 'name' });
  }

  /** Returns null when there is no cell in that direction. A draft has only its name. */
  function findDestination(move: CursorMove): CellAddress | null {
    const { model, bounds, columns } = getContext();
    const { draft, field } = store.getState();
    const shownField = field === 'wbs' ? field : getEditedField(columns, field);
    const columnIndex = columns.findIndex((column) => column.field === shownField);
    const position = getPosition();
    const lastPosition = model.layout.rows.length - 1;
    const destination = moveCursor({ position, columnIndex }, move, {
      lastPosition,
      lastColumnIndex: columns.length - 1,
      pageRowCount: Math.floor(bounds.bodyHeight / bounds.rowHeight),
    });
    const maxPosition = model.access.canEdit && !draft ? lastPosition + 1 : lastPosition;
    const isOutside = destination.position < 0 || destination.position > maxPosition;
    return isOutside || (draft && destination.position === position) ? null : destination;
  }

  function applyMove(move: CursorMove): void {
    const { model, bounds, viewport, columns } = getContext();
    if (getPosition() === HIDDEN_POSITION) {
      return selectPosition(Math.ceil(viewport.scrollY.get() / bounds.rowHeight));
    }
    const destination = findDestination(move);
    if (!destination) return;
    const row = model.layout.rows[destination.position];
    if (row) selectCell(row.taskId, columns[destination.columnIndex].field);
    else openDraft();
  }

  function extendByMove(move: CursorMove): void {
    const destination = getRow() && findDestination(move);
    const row = destination && getContext().model.layout.rows[destination.position];
    if (row) extendSelection(store, row.taskId);
  }

  return {
    getCell,
    getRow,
    listRows: () => listSelectedRows(getContext().model, store.getState().selection),
    getPosition,
    canMove: (move) => findDestination(move) !== null,
    applyMove,
    extendByMove,
    selectCell,
    selectPosition,
    openDraft,
  };
}
