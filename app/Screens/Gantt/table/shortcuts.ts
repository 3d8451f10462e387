import type { OutlineCommand, ScheduleRow } from '@Scheduling/index';
import type { History } from '@Stores/workspaceState';
import { toggleItem } from '@Utils/toggleItem';

import { findPosition } from '../model/selection';
import { formatCell } from './cellText';
import type { ValueField } from './columns';
import type { TaskTable } from './createTaskTable';
import type { CursorMove } from './moveCursor';
import { isClearableField } from './parseCell';
import type { TableContext } from './TableContext';

/** Where the focus is: in an open cell, on a selected cell, or on no text field at all. */
export type KeyScope = 'entry' | 'cell' | 'page';

/** Returns false to leave the key to the browser. */
type Action = (table: TaskTable) => boolean | void;

interface Shortcut {
  scopes: readonly KeyScope[];
  actionsByChord: Record<string, Action>;
}

function createMove(move: CursorMove): Action {
  return ({ queue, cursor, focusInput }) => {
    queue.enqueueCommand(() => cursor.applyMove(move));
    focusInput();
  };
}

/** At either end of the table, the focus moves on. */
function createTabMove(move: CursorMove): Action {
  return (table) =>
    table.queue.isIdle() && !table.cursor.canMove(move) ? false : createMove(move)(table);
}

/** When `edit` removes the cursor's row, the cursor moves to the row that takes its position. */
function createEdit(
  edit: (context: TableContext, rows: ScheduleRow[], field: ValueField) => unknown,
): Action {
  return ({ queue, cursor, getContext }) =>
    queue.enqueueCommand(async () => {
      const row = cursor.getRow();
      const rows = cursor.listRows();
      const position = findPosition(getContext().model, rows[0]?.taskId);
      await edit(getContext(), rows, cursor.getCell()?.field ?? 'name');
      if (row && !getContext().model.schedule.rowsByTaskId.has(row.taskId)) {
        cursor.selectPosition(position);
      }
    });
}

function createExtension(move: CursorMove): Action {
  return ({ queue, cursor }) => queue.enqueueCommand(() => cursor.extendByMove(move));
}

function createRelocation(command: OutlineCommand): Action {
  return createEdit(
    ({ model, commands }, rows) =>
      rows.length > 0 && rows.every(model.canEditRow) && commands.relocateTasks(rows, command),
  );
}

function createRevert(stack: keyof History): Action {
  return createEdit(({ commands }) => commands.revertStep(stack));
}

const deleteRows = createEdit(
  ({ model, commands }, rows) =>
    rows.length > 0 && model.access.role !== 'viewer' && commands.deleteTasks(rows),
);

const chainRows = createEdit(
  ({ model, commands }, rows) => model.access.canEdit && commands.chainTasks(rows),
);

const openTask = createEdit(({ onOpenTask }, [row]) => row && onOpenTask(row.taskId));

const toggleCollapsed = createEdit(({ model, updateView }, [row]) => {
  if (!row?.isSummary) return;
  updateView({ collapsedTaskIds: toggleItem([...model.collapsedTaskIds], row.taskId) });
});

/** Moves down. After a draft that became a task, it opens the next draft. */
export function submitCell({ queue, cursor }: TaskTable): void {
  queue.enqueueCommand((savedCell) =>
    savedCell?.taskId === null ? cursor.openDraft() : cursor.applyMove('down'),
  );
}

const clearCells = createEdit(({ model, commands, cellWriter }, rows, field) => {
  if (rows.length === 0 || model.access.role === 'viewer') return;
  if (field === 'name') return commands.deleteTasks(rows);
  const cells = rows.filter(model.canEditRow).map((row) => ({ row, text: '' }));
  return isClearableField(field) && cellWriter.writeColumn(field, cells);
});

/** Copies the top cell into the other selected rows, or into a single row the cell above it. */
const fillDown = createEdit(({ model, cellWriter }, rows, field) => {
  if (rows.length === 0 || !model.access.canEdit) return;
  const source =
    rows.length > 1 ? rows[0] : model.layout.rows[findPosition(model, rows[0].taskId) - 1];
  if (!source) return;
  const text = formatCell(model, source, field, (isoDate) => isoDate);
  const cells = rows.filter((row) => row !== source).map((row) => ({ row, text }));
  return cellWriter.writeColumn(field, cells);
});

function selectWholeRow({ queue, cursor }: TaskTable): void {
  queue.enqueueCommand(() => {
    const row = cursor.getRow();
    if (row) cursor.selectCell(row.taskId, 'wbs');
  });
}

const startEditing: Action = (table) => table.startEditing();
const startDraft: Action = (table) => table.startDraft();

const ON_CELL: KeyScope[] = ['cell'];
const IN_TABLE: KeyScope[] = ['entry', 'cell'];
const OUTSIDE_ENTRY: KeyScope[] = ['cell', 'page'];
const ANYWHERE: KeyScope[] = ['entry', 'cell', 'page'];

/** In the order of the shortcut list. Each key names a text in `taskTable.shortcuts`. */
export const SHORTCUTS = {
  moveVertically: {
    scopes: ANYWHERE,
    actionsByChord: { ArrowUp: createMove('up'), ArrowDown: createMove('down') },
  },
  moveSideways: {
    scopes: OUTSIDE_ENTRY,
    actionsByChord: { ArrowLeft: createMove('left'), ArrowRight: createMove('right') },
  },
  nextCell: {
    scopes: IN_TABLE,
    actionsByChord: { Tab: createTabMove('next'), 'Shift+Tab': createTabMove('previous') },
  },
  rowEnds: {
    scopes: ON_CELL,
    actionsByChord: { Home: createMove('rowStart'), End: createMove('rowEnd') },
  },
  tableEnds: {
    scopes: ON_CELL,
    actionsByChord: { 'Ctrl+Home': createMove('firstRow'), 'Ctrl+End': createMove('lastRow') },
  },
  page: {
    scopes: ANYWHERE,
    actionsByChord: { PageUp: createMove('pageUp'), PageDown: createMove('pageDown') },
  },
  edit: { scopes: ON_CELL, actionsByChord: { F2: startEditing } },
  submit: {
    scopes: IN_TABLE,
    actionsByChord: { Enter: submitCell, 'Shift+Enter': createMove('up') },
  },
  clear: { scopes: ON_CELL, actionsByChord: { Delete: clearCells } },
  openTask: { scopes: IN_TABLE, actionsByChord: { 'Shift+F2': openTask } },
  addRow: { scopes: ANYWHERE, actionsByChord: { Insert: startDraft, 'Ctrl+Enter': startDraft } },
  deleteRow: { scopes: ON_CELL, actionsByChord: { 'Ctrl+Delete': deleteRows } },
  selectRow: { scopes: ON_CELL, actionsByChord: { 'Shift+Space': selectWholeRow } },
  selectRows: {
    scopes: ON_CELL,
    actionsByChord: {
      'Shift+ArrowUp': createExtension('up'),
      'Shift+ArrowDown': createExtension('down'),
    },
  },
  fillDown: { scopes: ON_CELL, actionsByChord: { 'Ctrl+D': fillDown } },
  chain: { scopes: ON_CELL, actionsByChord: { 'Ctrl+F2': chainRows } },
  indent: {
    scopes: ANYWHERE,
    actionsByChord: {
      'Alt+Shift+ArrowRight': createRelocation('indent'),
      'Alt+Shift+ArrowLeft': createRelocation('outdent'),
    },
  },
  moveRow: {
    scopes: ANYWHERE,
    actionsByChord: {
      'Alt+Shift+ArrowUp': createRelocation('moveUp'),
      'Alt+Shift+ArrowDown': createRelocation('moveDown'),
    },
  },
  collapse: { scopes: ON_CELL, actionsByChord: { 'Alt+ArrowDown': toggleCollapsed } },
  undo: { scopes: OUTSIDE_ENTRY, actionsByChord: { 'Ctrl+Z': createRevert('undo') } },
  redo: {
    scopes: OUTSIDE_ENTRY,
    actionsByChord: { 'Ctrl+Y': createRevert('redo'), 'Ctrl+Shift+Z': createRevert('redo') },
  },
} satisfies Record<string, Shortcut>;

/** Returns false when `chord` does nothing in `scope`. */
export function runShortcut(table: TaskTable, chord: string, scope: KeyScope): boolean {
  const shortcut = Object.values<Shortcut>(SHORTCUTS).find(
    ({ scopes, actionsByChord }) => scopes.includes(scope) && chord in actionsByChord,
  );
  return shortcut !== undefined && shortcut.actionsByChord[chord](table) !== false;
}
