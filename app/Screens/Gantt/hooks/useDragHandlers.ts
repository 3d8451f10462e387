import { useServices } from '@Contexts/RuntimeContext';
import {
  createDragPreview,
  type DragMode,
  type DragPreview,
  getRowExtent,
} from '@Scheduling/index';
import { useLayoutEffect, useMemo, useRef } from 'react';

import type { Chart } from '../ChartContext';
import { getMovedDates, toWorkingDayOffset } from '../model/barExtent';
import type { DependencyHandleType } from '../model/hitTest';
import { extendSelection } from '../model/selection';

/** The JavaScript half of a drag. The UI thread calls it at the start, at each snap and at the end. */
export interface DragHandlers {
  startBarDrag: (taskId: string, mode: DragMode) => void;
  /** `dayOffset` is in calendar days. */
  snapBarDrag: (dayOffset: number) => void;
  endBarDrag: (isCompleted: boolean) => void;
  startDependencyDrag: (taskId: string, type: DependencyHandleType) => void;
  snapDependencyDrag: (position: number) => void;
  endDependencyDrag: (isCompleted: boolean) => void;
  /** Extends the selection, if there is one, to the row at `position`. */
  holdName: (position: number) => void;
}

interface DragSession {
  preview: DragPreview;
  edgeDay: number;
  requestedDays: number;
}

/** The working days of the longest single drag. */
const MAX_DRAG_DAYS = 5000;

/** The handlers keep their identity, so that an edit does not rebuild a running gesture. */
export function useDragHandlers(chart: Chart): DragHandlers {
  const { model, commands, dragStore: store, selectionStore, table } = chart;
  const { dayOffsetLimits } = chart.touch;
  const { playHapticTick } = useServices();
  const sessionRef = useRef<DragSession | null>(null);
  const latestRef = useRef({ model, commands });
  useLayoutEffect(() => {
    latestRef.current = { model, commands };
  });

  return useMemo(
    () => ({
      startBarDrag: (taskId, mode) => {
        const { data, schedule } = latestRef.current.model;
        const row = schedule.rowsByTaskId.get(taskId);
        if (!row) return;
        const preview = createDragPreview(data, taskId, mode);
        const edge = mode === 'resizeEnd' ? 'endDay' : 'startDay';
        const edgeDay = getRowExtent(row)[edge];
        const getDayOffset = (requestedDays: number): number => {
          const dates = getMovedDates(row, preview(requestedDays), schedule.workingCalendar);
          return getRowExtent(row, dates)[edge] - edgeDay;
        };
        dayOffsetLimits.set([getDayOffset(-MAX_DRAG_DAYS), getDayOffset(MAX_DRAG_DAYS)]);
        sessionRef.current = { preview, edgeDay, requestedDays: 0 };
        store.setState({ barDrag: { row, mode, step: preview(0), isReleased: false } });
      },

      snapBarDrag: (dayOffset) => {
        const session = sessionRef.current;
        const { barDrag } = store.getState();
        if (!session || !barDrag) return;
        const { workingCalendar } = latestRef.current.model.schedule;
        const requestedDays = toWorkingDayOffset(session.edgeDay, dayOffset, workingCalendar);
        if (requestedDays === session.requestedDays) return;
        session.requestedDays = requestedDays;
        const step = session.preview(requestedDays);
        const { deltaDays, blockingTaskId } = barDrag.step;
        if (step.deltaDays === deltaDays && step.blockingTaskId === blockingTaskId) return;
        playHapticTick();
        store.setState({ barDrag: { ...barDrag, step } });
      },

      endBarDrag: async (isCompleted) => {
        const session = sessionRef.current;
        const { barDrag } = store.getState();
        sessionRef.current = null;
        if (!session || !barDrag) return;
        const releasedDrag = { ...barDrag, isReleased: true };
        store.setState({ barDrag: releasedDrag });
        if (isCompleted && session.requestedDays !== 0) {
          const { commitDrag } = latestRef.current.commands;
          await commitDrag(barDrag.row.taskId, barDrag.mode, session.requestedDays);
        }
        // Another drag can have started during the write.
        if (store.getState().barDrag === releasedDrag) store.setState({ barDrag: null });
      },

      startDependencyDrag: (taskId, type) => {
        const from = latestRef.current.model.schedule.rowsByTaskId.get(taskId);
        if (!from) return;
        playHapticTick();
        store.setState({ dependencyDrag: { type, from, to: null } });
      },

      snapDependencyDrag: (position) => {
        const { dependencyDrag } = store.getState();
        if (!dependencyDrag) return;
        const row = latestRef.current.model.layout.rows[position];
        const to = row && row.taskId !== dependencyDrag.from.taskId ? row : null;
        if (to) playHapticTick();
        store.setState({ dependencyDrag: { ...dependencyDrag, to } });
      },

      endDependencyDrag: (isCompleted) => {
        const { dependencyDrag } = store.getState();
        store.setState({ dependencyDrag: null });
        if (!isCompleted || !dependencyDrag?.to) return;
        const { from, to, type } = dependencyDrag;
        void latestRef.current.commands.createDependency(from, to, type);
      },

      holdName: (position) => {
        const row = latestRef.current.model.layout.rows[position];
        if (!row || !selectionStore.getState().selection) return;
        playHapticTick();
        table.queue.enqueueCommand(() => extendSelection(selectionStore, row.taskId));
      },
    }),
    [dayOffsetLimits, playHapticTick, selectionStore, store, table],
  );
}
