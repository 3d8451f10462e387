import { createSerialQueue } from '@Utils/createSerialQueue';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ValueField } from './columns';

export interface Cell {
  /** Null for the draft. */
  taskId: string | null;
  field: ValueField;
}

/** The text in the editor. It belongs to the cell that the cursor is on once the queue is empty. */
interface Entry {
  text: string;
  /** The cell's own text, which is not known before then, goes in front of `text`. */
  isAppended: boolean;
}

interface UnsavedCell extends Cell {
  text: string;
  /** Why the text was refused; null while it is being written. */
  message: string | null;
}

interface EntryState {
  entry: Entry | null;
  unsavedCells: readonly UnsavedCell[];
}

interface CellAccess {
  getCursorCell: () => Cell | null;
  getSavedText: (cell: Cell) => string;
  /** Resolves to null when `text` was saved, and otherwise to the reason. */
  saveCell: (cell: Cell, text: string) => Promise<string | null>;
}

/** `savedCell` is the cell whose entry was saved just before the command. */
type Command = (savedCell: Cell | null) => unknown;

export interface EntryQueue {
  store: StoreApi<EntryState>;
  isIdle: () => boolean;
  changeText: (text: string) => void;
  /** Opens the editor with the text of the cursor's cell. */
  openEntry: () => void;
  /** Drops the entry and the refused text of the cursor's cell. Returns false without either. */
  discardEntry: () => boolean;
  /** Saves the entry. Refused text stays in its cell. */
  commitEntry: () => void;
  /** Saves the entry and runs `command`. A refused entry reopens instead, unless more was typed. */
  enqueueCommand: (command: Command) => void;
}

export function isSameCell(left: Cell, right: Cell | null): boolean {
  return left.taskId === right?.taskId && left.field === right.field;
}

/**
 * Empties the editor at once for the next keystroke, and runs saves and commands in the order in
 * which they were typed, each on the result of the one before.
 */
export function createEntryQueue(access: CellAccess): EntryQueue {
  const store = createStore<EntryState>(() => ({ entry: null, unsavedCells: [] }));
  const runSerially = createSerialQueue();
  let pendingCount = 0;

  function findUnsavedCell(cell: Cell | null): UnsavedCell | undefined {
    return store.getState().unsavedCells.find((other) => isSameCell(other, cell));
  }

  function setUnsavedText(cell: Cell, text: string | null, message: string | null = null): void {
    const others = store.getState().unsavedCells.filter((other) => !isSameCell(other, cell));
    store.setState({
      unsavedCells: text === null ? others : [...others, { ...cell, text, message }],
    });
  }

  function getFullText(cell: Cell, { text, isAppended }: Entry): string {
    return isAppended ? (findUnsavedCell(cell)?.text ?? access.getSavedText(cell)) + text : text;
  }

  function completeAppendedEntry(): void {
    const { entry } = store.getState();
    const cell = access.getCursorCell();
    if (pendingCount > 0 || !cell || !entry?.isAppended) return;
    store.setState({ entry: { text: getFullText(cell, entry), isAppended: false } });
  }

  function openEntry(): void {
    store.setState(({ entry }) => ({ entry: entry ?? { text: '', isAppended: true } }));
    completeAppendedEntry();
  }

  async function saveEntry(cell: Cell, entry: Entry): Promise<boolean> {
    const text = getFullText(cell, entry).trim();
    setUnsavedText(cell, text);
    const message = text === access.getSavedText(cell) ? null : await access.saveCell(cell, text);
    setUnsavedText(cell, message === null ? null : text, message);
    return message === null;
  }

  function enqueueCommand(command?: Command): void {
    const { entry } = store.getState();
    store.setState({ entry: null });
    pendingCount++;
    void runSerially(async () => {
      try {
        const cell = entry && access.getCursorCell();
        const isRefused = entry && cell && !(await saveEntry(cell, entry));
        const hasLaterInput = pendingCount > 1 || store.getState().entry !== null;
        if (command && isRefused && !hasLaterInput) openEntry();
        else await command?.(isRefused ? null : cell);
      } finally {
        pendingCount--;
        completeAppendedEntry();
      }
    });
  }

  return {
    store,
    openEntry,
    enqueueCommand,
    commitEntry: () => enqueueCommand(),
    isIdle: () => pendingCount === 0 && store.getState().entry === null,
    changeText: (text) =>
      store.setState(({ entry }) => ({ entry: { text, isAppended: entry?.isAppended ?? false } })),
    discardEntry: () => {
      const hasEntry = store.getState().entry !== null;
      const refusedCell = pendingCount === 0 ? findUnsavedCell(access.getCursorCell()) : undefined;
      store.setState({ entry: null });
      if (refusedCell) setUnsavedText(refusedCell, null);
      return hasEntry || refusedCell !== undefined;
    },
  };
}
