import type { ScheduleRow } from '@Scheduling/index';
import type { GanttView } from '@Stores/ganttView';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { ProjectData } from '@Types/projectData';
import { toggleItem } from '@Utils/toggleItem';
import { useCallback, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { Chart, RowActions } from '../ChartContext';
import { isPressSuppressed, useTouchState } from '../gestures/touchState';
import type { DragState } from '../model/dragState';
import { ZOOM_DAY_WIDTHS } from '../model/timeScale';
import { useChartBounds } from './useChartBounds';
import { useChartModel } from './useChartModel';
import { createNamingStore, type RowNaming, useRowNaming } from './useRowNaming';
import { useScheduleCommands } from './useScheduleCommands';
import { type Selection, useSelectedRow } from './useSelectedRow';
import { useViewport } from './useViewport';
import { useViewportCommands, type ViewportCommands } from './useViewportCommands';

interface GanttOptions {
  data: ProjectData;
  view: GanttView;
  updateView: UpdateGanttView;
  rowHeight: number;
  onOpenTask: (taskId: string) => void;
}

export interface Gantt {
  chart: Chart;
  naming: RowNaming;
  viewportCommands: ViewportCommands;
  /** The height of the keyboard while a row is being named; otherwise 0. */
  keyboardHeight: number;
  /** Selects a task and brings it into view. */
  selectTask: (taskId: string | null) => void;
  handleChartLayout: (event: LayoutChangeEvent) => void;
}

/** Composes the state and the commands that the toolbar and the chart share. */
export function useGantt({ data, view, updateView, rowHeight, onOpenTask }: GanttOptions): Gantt {
  const { isLocked, isPaneNarrow } = view;
  const access = useProjectAccess(data.project);
  const touch = useTouchState();
  const [namingStore] = useState(createNamingStore);
  const [dragStore] = useState(() =>
    createStore<DragState>(() => ({ barDrag: null, dependencyDrag: null })),
  );
  const [selection, setSelection] = useState<Selection>(null);
  const selectTask = useCallback(
    (taskId: string | null) => setSelection(taskId ? { taskId } : null),
    [],
  );

  const namingTarget = useStore(namingStore, (state) => state.target);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const model = useChartModel(data, access, view, namingTarget);
  const boundsOptions = {
    rowHeight,
    isPaneNarrow,
    keyboardHeight: namingTarget ? keyboardHeight : 0,
  };
  const [bounds, handleChartLayout] = useChartBounds(model, boundsOptions);
  const viewport = useViewport(model, bounds, view.dayWidth ?? ZOOM_DAY_WIDTHS.day);
  const viewportCommands = useViewportCommands(viewport, bounds, model, updateView);
  const selectedRow = useSelectedRow(selection, model, viewportCommands, updateView);
  const naming = useRowNaming(namingStore, model, selectTask);
  const commands = useScheduleCommands(model, selectTask);

  const rowActions = useMemo((): RowActions => {
    const createPressHandler = (action: (row: ScheduleRow) => void) => (row: ScheduleRow) => {
      if (isPressSuppressed(touch)) return;
      naming.finishNaming();
      action(row);
    };
    return {
      openTask: createPressHandler(({ taskId }) => onOpenTask(taskId)),
      revealBar: createPressHandler(viewportCommands.revealBar),
      pressName: createPressHandler((row) => {
        if (row !== selectedRow) selectTask(row.taskId);
        else if (model.canEditRow(row)) naming.startRename(row.taskId);
        else selectTask(null);
      }),
      toggleCollapsed: createPressHandler(({ taskId }) =>
        updateView({ collapsedTaskIds: toggleItem([...model.collapsedTaskIds], taskId) }),
      ),
    };
  }, [model, naming, onOpenTask, selectedRow, selectTask, touch, updateView, viewportCommands]);

  const chart = useMemo(
    () => ({
      model,
      bounds,
      viewport,
      touch,
      dragStore,
      commands,
      rowActions,
      selectedRow,
      isLocked,
      isPaneNarrow,
    }),
    [
      model,
      bounds,
      viewport,
      touch,
      dragStore,
      commands,
      rowActions,
      selectedRow,
      isLocked,
      isPaneNarrow,
    ],
  );
  return {
    chart,
    naming,
    viewportCommands,
    keyboardHeight: boundsOptions.keyboardHeight,
    selectTask,
    handleChartLayout,
  };
}
