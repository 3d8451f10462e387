import { createRequiredContext } from '@Contexts/createRequiredContext';
import type { ScheduleRow } from '@Scheduling/index';
import type { StoreApi } from 'zustand/vanilla';

import type { TouchState } from './gestures/touchState';
import type { ChartModel } from './hooks/useChartModel';
import type { ScheduleCommands } from './hooks/useScheduleCommands';
import type { DragState } from './model/dragState';
import type { ChartBounds, Viewport } from './model/viewport';

export interface RowActions {
  openTask: (row: ScheduleRow) => void;
  pressName: (row: ScheduleRow) => void;
  toggleCollapsed: (row: ScheduleRow) => void;
  revealBar: (row: ScheduleRow) => void;
}

/** What every part of the chart shares. It keeps its identity through a scroll or a drag. */
export interface Chart {
  model: ChartModel;
  bounds: ChartBounds;
  viewport: Viewport;
  touch: TouchState;
  dragStore: StoreApi<DragState>;
  commands: ScheduleCommands;
  rowActions: RowActions;
  selectedRow: ScheduleRow | null;
  isLocked: boolean;
  isPaneNarrow: boolean;
}

export const [ChartContext, useChart] = createRequiredContext<Chart>('ChartContext');
