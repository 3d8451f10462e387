import { useHasFinePointer } from '@Hooks/useHasFinePointer';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { ScheduleRow } from '@Scheduling/index';
import type { GanttView } from '@Stores/ganttView';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { ProjectData } from '@Types/projectData';
import { toggleItem } from '@Utils/toggleItem';
import { useCallback, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { Chart, RowActions } from '../ChartContext';
import { isPressSuppressed, useTouchState } from '../gestures/touchState';
import type { DragState } from '../model/dragState';
import { MOUSE_ROW_HEIGHT, TOUCH_ROW_HEIGHT } from '../model/metrics';
import { buildRowSelection, createSelectionStore } from '../model/selection';
import { chooseDayWidth } from '../model/timeScale';
import { layOutColumns } from '../table/columns';
import { useChartBounds } from './useChartBounds';
import { useChartModel } from './useChartModel';
import { createNamingStore, type RowNaming, useRowNaming } from './useRowNaming';
import { useScheduleCommands } from './useScheduleCommands';
import { useSelectedRow } from './useSelectedRow';
import { useTaskTable } from './useTaskTable';
import { useViewport } from './useViewport';
import { useViewportCommands, type ViewportCommands } from './useViewportCommands';

interface GanttOptions {
  data: ProjectData;
  view: GanttView;
  updateView: UpdateGanttView;
  onOpenTask: (taskId: string) => void;
}

export interface Gantt {
  chart: Chart;
  naming: RowNaming;
  viewportCommands: ViewportCommands;
  /** The zoom, as of the end of the last pinch. */
  dayWidth: number;
  /** The height of the keyboard while a name or a cell is being typed; otherwise 0. */
  keyboardHeight: number;
  selectedRow: ScheduleRow | null;
  /** Selects a task and brings it into view. */
  selectTask: (taskId: string | null) => void;
  /** Opens a new row below the selected one, or at the end. */
  startDraft: () => void;
  handleChartLayout: (event: LayoutChangeEvent) => void;
}

/** Composes the state and the commands that the toolbar and the chart share. */
export function useGantt({ data, view, updateView, onOpenTask }: GanttOptions): Gantt {
  const hasTable = useWindowLayout().isWide;
  const hasMouse = useHasFinePointer();
  const leftInset = useSafeAreaInsets().left;
  const { isLocked, tableWidth } = view;
  const isPaneNarrow = view.isPaneNarrow && !hasTable;
  const access = useProjectAccess(data.project);
  const touch = useTouchState();
  const [namingStore] = useState(createNamingStore);
  const [dragStore] = useState(() =>
    createStore<DragState>(() => ({ barDrag: null, dependencyDrag: null })),
  );
  const [selectionStore] = useState(createSelectionStore);
  const selection = useStore(selectionStore, (state) => state.selection);
  const tableDraft = useStore(selectionStore, (state) => (hasTable ? state.draft : null));
  const isTableFocused = useStore(selectionStore, (state) => state.isTableFocused);
  const selectTask = useCallback(
    (taskId: string | null) => selectionStore.setState(buildRowSelection(taskId)),
    [selectionStore],
  );

  const namingTarget = useStore(namingStore, (state) => state.target);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const model = useChartModel(data, access, view, namingTarget ?? tableDraft);
  const boundsOptions = {
    rowHeight: hasTable && hasMouse ? MOUSE_ROW_HEIGHT : TOUCH_ROW_HEIGHT,
    hasTable,
    tableWidth,
    isPaneNarrow,
    keyboardHeight: namingTarget || isTableFocused ? keyboardHeight : 0,
  };
  const [bounds, handleChartLayout] = useChartBounds(model, boundsOptions);
  const [defaultDayWidth] = useState(() => chooseDayWidth(model.schedule));
  const dayWidth = view.dayWidth ?? defaultDayWidth;
  const { viewport, rangeStore } = useViewport(model, bounds, dayWidth);
  const viewportCommands = useViewportCommands(viewport, bounds, model, updateView);
  const selectedRow = useSelectedRow(selection, model, viewportCommands, updateView);
  const naming = useRowNaming(namingStore, model, selectTask);
  const commands = useScheduleCommands(model, selectionStore);
  const columns = useMemo(
    () => (hasTable ? layOutColumns(leftInset, bounds.paneWidth) : []),
    [bounds.paneWidth, hasTable, leftInset],
  );
  const table = useTaskTable(selectionStore, {
    model,
    bounds,
    viewport,
    columns,
    commands,
    updateView,
    onOpenTask,
  });

  const rowActions = useMemo((): RowActions => {
    const createPressHandler = (action: (row: ScheduleRow) => void) => (row: ScheduleRow) => {
      if (isPressSuppressed(touch)) return;
      naming.finishNaming();
      action(row);
    };
    return {
      openTask: createPressHandler(({ taskId }) => {
        if (hasTable) table.queue.enqueueCommand(() => selectTask(taskId));
        onOpenTask(taskId);
      }),
      revealBar: createPressHandler(viewportCommands.revealBar),
      pressName: createPressHandler((row) => {
        if (row.taskId !== selectionStore.getState().selection?.taskId) selectTask(row.taskId);
        else if (model.canEditRow(row)) naming.startRename(row.taskId);
        else selectTask(null);
      }),
      toggleCollapsed: createPressHandler(({ taskId }) =>
        updateView({ collapsedTaskIds: toggleItem([...model.collapsedTaskIds], taskId) }),
      ),
    };
  }, [
    hasTable,
    model,
    naming,
    onOpenTask,
    selectionStore,
    selectTask,
    table,
    touch,
    updateView,
    viewportCommands,
  ]);

  const chart = useMemo(
    () => ({
      model,
      bounds,
      viewport,
      rangeStore,
      touch,
      dragStore,
      commands,
      rowActions,
      selectionStore,
      isLocked,
      isPaneNarrow,
      columns,
      table,
      hasMouse,
    }),
    [
      model,
      bounds,
      viewport,
      rangeStore,
      touch,
      dragStore,
      commands,
      rowActions,
      selectionStore,
      isLocked,
      isPaneNarrow,
      columns,
      table,
      hasMouse,
    ],
  );
  return {
    chart,
    naming,
    viewportCommands,
    dayWidth,
    keyboardHeight: boundsOptions.keyboardHeight,
    selectedRow,
    selectTask,
    startDraft: () =>
      hasTable ? table.startDraft() : naming.startDraft(selectedRow?.taskId ?? null),
    handleChartLayout,
  };
}
