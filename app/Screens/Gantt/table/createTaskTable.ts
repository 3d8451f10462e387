import { createRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

import { extendSelection, findRow, type SelectionState } from '../model/selection';
import { formatCell } from './cellText';
import type { TableField } from './columns';
import { type Cell, createEntryQueue, type EntryQueue } from './createEntryQueue';
import { createTableCursor, type TableCursor } from './createTableCursor';
import { isCalculatedCell } from './parseCell';
import type { TableContext } from './TableContext';

/** The task table's cursor and its one editor. It keeps its identity while the Gantt is open. */
export interface TaskTable {
  selectionStore: StoreApi<SelectionState>;
  cursor: TableCursor;
  queue: EntryQueue;
  inputRef: RefObject<TextInput | null>;
  getContext: () => TableContext;
  setContext: (context: TableContext) => void;
  focusInput: () => void;
  startEditing: () => void;
  startDraft: () => void;
  /** Moves the cursor to a cell, or edits the cell that has it. */
  pressCell: (taskId: string, field: TableField, extendsSelection: boolean) => void;
}

export function createTaskTable(
  selectionStore: StoreApi<SelectionState>,
  initialContext: TableContext,
  hasHardwareKeyboard: boolean,
): TaskTable {
  let context = initialContext;
  const inputRef = createRef<TextInput>();
  const cursor = createTableCursor(selectionStore, () => context);
  const queue = createEntryQueue({ getCursorCell: cursor.getCell, getSavedText, saveCell });

  function getSavedText({ taskId, field }: Cell): string {
    const row = findRow(context.model, taskId);
    return row ? formatCell(context.model, row, field, context.formatDate) : '';
  }

  function saveCell({ taskId, field }: Cell, text: string): Promise<string | null> {
    if (taskId) return context.cellWriter.writeCell(taskId, field, text);
    const aboveTaskIds = selectionStore.getState().draft?.aboveTaskIds ?? [];
    return context.cellWriter.writeDraft(aboveTaskIds, text, cursor.selectCell);
  }

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function canEditCursorCell(): boolean {
    const cell = cursor.getCell();
    const row = cursor.getRow();
    if (!cell || !row) return cell?.taskId === null;
    return context.model.canEditRow(row) && !isCalculatedCell(row, cell.field);
  }

  return {
    selectionStore,
    cursor,
    queue,
    inputRef,
    focusInput,
    getContext: () => context,
    setContext: (nextContext) => {
      context = nextContext;
    },
    startEditing: () => {
      // While commands are queued, the cursor has not reached the cell that is meant.
      if (!queue.isIdle() || canEditCursorCell()) queue.openEntry();
    },
    startDraft: () => {
      queue.enqueueCommand(cursor.openDraft);
      focusInput();
    },
    pressCell: (taskId, field, extendsSelection) => {
      queue.enqueueCommand(() => {
        if (extendsSelection) return extendSelection(selectionStore, taskId);
        const isSelected =
          cursor.getRow()?.taskId === taskId &&
          cursor.listRows().length === 1 &&
          selectionStore.getState().field === field;
        if (!isSelected) return cursor.selectCell(taskId, field);
        if (field === 'wbs') return context.onOpenTask(taskId);
        if (!canEditCursorCell()) return;
        queue.openEntry();
        focusInput();
      });
      // On a tablet, the focus would raise the on-screen keyboard.
      if (hasHardwareKeyboard) focusInput();
    },
  };
}
