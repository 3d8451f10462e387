import { createRequiredContext } from '@Contexts/createRequiredContext';
import type { ScheduleRow } from '@Scheduling/index';
import type { StoreApi } from 'zustand/vanilla';

import type { TouchState } from './gestures/touchState';
import type { ChartModel } from './hooks/useChartModel';
import type { ScheduleCommands } from './hooks/useScheduleCommands';
import type { ChartRange } from './model/chartRange';
import type { DragState } from './model/dragState';
import type { SelectionState } from './model/selection';
import type { ChartBounds, Viewport } from './model/viewport';
import type { TableColumn } from './table/columns';
import type { TaskTable } from './table/createTaskTable';

export interface RowActions {
  openTask: (row: ScheduleRow) => void;
  pressName: (row: ScheduleRow) => void;
  toggleCollapsed: (row: ScheduleRow) => void;
  revealBar: (row: ScheduleRow) => void;
}

/** What every part of the chart shares. A scroll, a drag or a selection does not change it. */
export interface Chart {
  model: ChartModel;
  bounds: ChartBounds;
  viewport: Viewport;
  rangeStore: StoreApi<ChartRange>;
  touch: TouchState;
  dragStore: StoreApi<DragState>;
  commands: ScheduleCommands;
  rowActions: RowActions;
  selectionStore: StoreApi<SelectionState>;
  isLocked: boolean;
  isPaneNarrow: boolean;
  /** The columns of the task table. Empty in a narrow window, whose pane shows names only. */
  columns: readonly TableColumn[];
  table: TaskTable;
  hasMouse: boolean;
}

export const [ChartContext, useChart] = createRequiredContext<Chart>('ChartContext');
