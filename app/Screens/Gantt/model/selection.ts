import type { ScheduleRow } from '@Scheduling/index';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChartModel } from '../hooks/useChartModel';
import type { NamingTarget } from '../hooks/useRowNaming';
import type { TableField } from '../table/columns';
import { HIDDEN_POSITION } from './rowLayout';

/**
 * The rows from `anchorTaskId` to `taskId`, which has the cursor. A new object asks for that row to
 * be shown, even when the task is the same.
 */
export type Selection = { taskId: string; anchorTaskId?: string } | null;

/** The task table's cursor is at `field` of the draft, or else of the selected row. */
export interface SelectionState {
  selection: Selection;
  draft: Extract<NamingTarget, { type: 'draft' }> | null;
  field: TableField;
  isTableFocused: boolean;
}

export function createSelectionStore(): StoreApi<SelectionState> {
  return createStore<SelectionState>(() => ({
    selection: null,
    draft: null,
    field: 'name',
    isTableFocused: false,
  }));
}

export function buildRowSelection(taskId: string | null): Partial<SelectionState> {
  return { selection: taskId ? { taskId } : null, draft: null };
}

export function findRow({ schedule }: ChartModel, taskId?: string | null): ScheduleRow | undefined {
  return taskId ? schedule.rowsByTaskId.get(taskId) : undefined;
}

/** Returns the position of a task's row, or without `taskId` that of the draft. */
export function findPosition(model: ChartModel, taskId?: string | null): number {
  if (!taskId) return model.layout.draftPosition;
  const row = findRow(model, taskId);
  return row ? model.layout.positions[row.rowIndex] : HIDDEN_POSITION;
}

/** Moves the cursor to `taskId`, and keeps the other end of the selection. */
export function extendSelection(store: StoreApi<SelectionState>, taskId: string): void {
  const { selection } = store.getState();
  const anchorTaskId = selection?.anchorTaskId ?? selection?.taskId;
  store.setState({ selection: { taskId, anchorTaskId }, draft: null });
}

/** Returns the selected rows that are shown, from top to bottom. */
export function listSelectedRows(model: ChartModel, selection: Selection): ScheduleRow[] {
  const position = selection ? findPosition(model, selection.taskId) : HIDDEN_POSITION;
  if (!selection || position === HIDDEN_POSITION) return [];
  const anchorPosition = findPosition(model, selection.anchorTaskId ?? selection.taskId);
  const ends = anchorPosition === HIDDEN_POSITION ? [position] : [position, anchorPosition];
  return model.layout.rows
    .slice(Math.min(...ends), Math.max(...ends) + 1)
    .filter((row) => row !== null);
}

/** Omits each of `rows`, which are in outline order, that is in the subtree of another. */
export function listRootRows(rows: readonly ScheduleRow[]): ScheduleRow[] {
  const rootRows: ScheduleRow[] = [];
  for (const row of rows) {
    const root = rootRows.at(-1);
    if (!root || row.rowIndex > root.rowIndex + root.descendantCount) rootRows.push(row);
  }
  return rootRows;
}

export function listTaskIds(rows: readonly ScheduleRow[]): string[] {
  return rows.map(({ taskId }) => taskId);
}
