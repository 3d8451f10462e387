import { unescapeCell } from '@Import/cellNotation';

import { formatForClipboard } from './cellText';
import type { TaskTable } from './createTaskTable';
import type { KeyScope } from './shortcuts';

/** Returns the cursor's cell or row for the clipboard. */
export function copySelection({ cursor, selectionStore, getContext }: TaskTable): string | null {
  const row = cursor.getRow();
  const cell = cursor.getCell();
  if (!row || !cell) return null;
  const isWholeRow = selectionStore.getState().field === 'wbs';
  return formatForClipboard(getContext().model, row, isWholeRow ? 'wbs' : cell.field);
}

/** Pastes one value into the cursor's cell, or several as new rows. Returns false for neither. */
export function pasteText(table: TaskTable, text: string, scope: KeyScope): boolean {
  const { queue, cursor, getContext } = table;
  if (scope === 'entry' || text.trim() === '' || !getContext().model.access.canEdit) return false;

  if (/[\t\n]/.test(text.trim())) {
    queue.enqueueCommand(() =>
      getContext().pasteRows(text, cursor.getCell()?.field ?? 'name', (firstTaskId) => {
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
