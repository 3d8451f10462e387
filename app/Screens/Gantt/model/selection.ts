import type { ScheduleRow } from '@Scheduling/index';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChartModel } from '../hooks/useChartModel';
import type { NamingTarget } from '../hooks/useRowNaming';
import type { TableField } from '../table/columns';
import { HIDDEN_POSITION } from './rowLayout';

/** A new object asks for its row to be shown, even when the task is the same. */
export type Selection = { taskId: string } | null;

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
