import { unescapeCell } from '@Import/cellNotation';

import { findPosition } from '../model/selection';
import { formatForClipboard } from './cellText';
import type { ValueField } from './columns';
import type { TaskTable } from './createTaskTable';
import type { KeyScope } from './shortcuts';

/** Returns the selected cells or rows for the clipboard. */
export function copySelection({ cursor, selectionStore, getContext }: TaskTable): string | null {
  const rows = cursor.listRows();
  const cell = cursor.getCell();
  if (rows.length === 0 || !cell) return null;
  const field = selectionStore.getState().field === 'wbs' ? 'wbs' : cell.field;
  return rows.map((row) => formatForClipboard(getContext().model, row, field)).join('\n');
}

/** Writes one value into each selected row, or several downwards from the first of them. */
function pasteColumn(
  { cursor, getContext }: TaskTable,
  field: ValueField,
  text: string,
): Promise<unknown> {
  const { model, cellWriter } = getContext();
  const values = text
    .replace(/\r?\n$/, '')
    .split('\n')
    .map((line) => unescapeCell(line.trim()));
  const rows = cursor.listRows();
  const firstPosition = findPosition(model, rows[0].taskId);
  const cells =
    values.length === 1
      ? rows.map((row) => ({ row, text: values[0] }))
      : values.map((value, offset) => ({
          row: model.layout.rows[firstPosition + offset],
          text: value,
        }));
  return cellWriter.writeColumn(field, cells);
}

/** Pastes into the cursor's column, or appends rows. Returns false for neither. */
export function pasteText(table: TaskTable, text: string, scope: KeyScope): boolean {
  const { queue, cursor, getContext } = table;
  if (scope === 'entry' || text.trim() === '' || !getContext().model.access.canEdit) return false;

  const field = cursor.getCell()?.field ?? 'name';
  const hasSeveralValues = /[\t\n]/.test(text.trim());
  const rowCount = cursor.listRows().length;
  const isColumn = field !== 'name' && rowCount > 0 && !text.includes('\t');
  if (isColumn && (text.trimEnd().includes('\n') || rowCount > 1)) {
    queue.enqueueCommand(() => cursor.getRow() && pasteColumn(table, field, text));
    return true;
  }
  if (hasSeveralValues) {
    queue.enqueueCommand(() =>
      getContext().pasteRows(text, (firstTaskId) => {
        cursor.selectCell(firstTaskId);
        table.focusInput();
      }),
    );
    return true;
  }
  if (scope === 'page') return false;
  queue.changeText(unescapeCell(text.trim()));
  queue.commitEntry();
  return true;
}
