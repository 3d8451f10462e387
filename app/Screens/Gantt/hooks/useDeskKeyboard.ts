import { useServices } from '@Contexts/RuntimeContext';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { findRow } from '../model/selection';
import { copySelection, pasteText } from '../table/clipboard';
import { getEditedField } from '../table/columns';
import type { TaskTable } from '../table/createTaskTable';
import { type KeyScope, runShortcut } from '../table/shortcuts';

interface KeyboardOptions {
  isTaskEditorOpen: boolean;
  onCloseTaskEditor: () => void;
  onShowShortcuts: () => void;
}

export const SHORTCUT_LIST_CHORDS = ['F1', 'Ctrl+/'];

/** Connects the keyboard and the clipboard of a PC to the task table. */
export function useDeskKeyboard(table: TaskTable, options: KeyboardOptions): void {
  const { isTaskEditorOpen, onCloseTaskEditor, onShowShortcuts } = options;
  const { deskInput } = useServices();
  const navigation = useNavigation();

  function isTableShown(): boolean {
    return navigation.isFocused() && table.getContext().columns.length > 0;
  }

  /** Returns null when the input is meant for another screen or a form. */
  function getScope(isInForm: boolean): KeyScope | null {
    if (!isTableShown()) return null;
    if (!table.selectionStore.getState().isTableFocused) return isInForm ? null : 'page';
    return table.queue.store.getState().entry ? 'entry' : 'cell';
  }

  /**
   * Closes the innermost of the open cell, the Task Editor and the selection.
   * Before the last, it returns to any refused text.
   */
  function handleEscape(): void {
    if (table.queue.discardEntry()) return;
    if (isTaskEditorOpen) return onCloseTaskEditor();
    const { model, columns } = table.getContext();
    const refusedCell = table.queue.store
      .getState()
      .unsavedCells.find(
        ({ taskId, field, message }) =>
          message !== null && findRow(model, taskId) && getEditedField(columns, field) === field,
      );
    if (refusedCell) return table.cursor.selectCell(refusedCell.taskId, refusedCell.field);
    table.queue.enqueueCommand(() => table.cursor.selectCell(null));
    table.inputRef.current?.blur();
  }

  const handleKey = useEffectEvent((chord: string, isInForm: boolean) => {
    if (!isTableShown()) return false;
    const scope = getScope(isInForm);
    if (chord === 'Escape') handleEscape();
    else if (SHORTCUT_LIST_CHORDS.includes(chord)) onShowShortcuts();
    else return scope !== null && runShortcut(table, chord, scope);
    return true;
  });
  const handlePaste = useEffectEvent((text: string, isInForm: boolean) => {
    const scope = getScope(isInForm);
    return scope !== null && pasteText(table, text, scope);
  });
  const handleCopy = useEffectEvent(() =>
    getScope(true) === 'cell' ? copySelection(table) : null,
  );

  useEffect(
    () =>
      deskInput?.subscribeToKeyboard({
        onKey: (chord, isInForm) => handleKey(chord, isInForm),
        onPaste: (text, isInForm) => handlePaste(text, isInForm),
        onCopy: () => handleCopy(),
      }),
    [deskInput],
  );

  // The Task Editor returns the focus when it closes.
  useEffect(() => {
    if (deskInput && !isTaskEditorOpen && table.cursor.getRow()) table.focusInput();
  }, [deskInput, isTaskEditorOpen, table]);
}
