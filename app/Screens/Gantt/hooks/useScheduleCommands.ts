import { showToast } from '@Components/Toast';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useUndoToast } from '@Hooks/useUndoToast';
import type { DragMode, OutlineCommand, ScheduleRow } from '@Scheduling/index';
import { revertLastStep } from '@Stores/edits';
import {
  chainRows,
  connectRows,
  deleteRows,
  dragRow,
  duplicateRow,
  relocateRows,
} from '@Stores/ganttEdits';
import { commitGapClosure } from '@Stores/replanning';
import type { History } from '@Stores/workspaceState';
import type { DependencyType } from '@Types/records';
import { getToday } from '@Utils/dates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoreApi } from 'zustand/vanilla';

import {
  buildRowSelection,
  listRootRows,
  listTaskIds,
  type SelectionState,
} from '../model/selection';
import type { ChartModel } from './useChartModel';

/** Each command resolves to true when it was saved. Otherwise the user has been told why not. */
export interface ScheduleCommands {
  commitDrag: (taskId: string, mode: DragMode, requestedDays: number) => Promise<boolean>;
  createDependency: (from: ScheduleRow, to: ScheduleRow, type: DependencyType) => Promise<boolean>;
  /** Chains the rows, without the summaries whose children are shown. */
  chainTasks: (rows: readonly ScheduleRow[]) => Promise<boolean>;
  relocateTasks: (rows: readonly ScheduleRow[], command: OutlineCommand) => Promise<boolean>;
  duplicateTask: (row: ScheduleRow) => Promise<boolean>;
  deleteTasks: (rows: readonly ScheduleRow[]) => Promise<boolean>;
  closeGaps: (taskId: string) => Promise<boolean>;
  revertStep: (stack: keyof History) => Promise<boolean>;
}

export function useScheduleCommands(
  { data, access, collapsedTaskIds, getName, canEditRow }: ChartModel,
  selectionStore: StoreApi<SelectionState>,
): ScheduleCommands {
  const { t } = useTranslation();
  const runEdit = useRunEdit();
  const showUndoToast = useUndoToast(data.project.id);
  const { explainLimit } = usePlanGate();

  return useMemo(() => {
    const projectId = data.project.id;

    async function refuseAtRowLimit(): Promise<boolean> {
      explainLimit('rowLimit', access.role);
      return false;
    }

    return {
      revertStep: (stack) => runEdit((workspace) => revertLastStep(workspace, projectId, stack)),
      commitDrag: (taskId, mode, requestedDays) =>
        runEdit(async (workspace) => {
          const result = await dragRow(workspace, projectId, { taskId, mode, requestedDays });
          const { movedTaskCount: count, blockingTaskId } = result;
          const isResizeOnly = mode !== 'move' && count === 1;
          if (isResizeOnly) showUndoToast(t('gantt.toast.resized'));
          else if (count > 0) showUndoToast(t('gantt.toast.moved', { count }));
          else if (blockingTaskId) {
            showToast({ message: t('gantt.drag.blocked', { name: getName(blockingTaskId) }) });
          }
        }),
      createDependency: (from, to, type) => {
        if (!canEditRow(to)) return refuseAtRowLimit();
        return runEdit(async (workspace) => {
          await connectRows(workspace, projectId, {
            fromTaskId: from.taskId,
            toTaskId: to.taskId,
            type,
          });
          const names = { from: getName(from.taskId), to: getName(to.taskId) };
          showUndoToast(t('gantt.toast.dependencyAdded', names));
        });
      },
      closeGaps: (taskId) =>
        runEdit(async (workspace) => {
          const { movedTaskCount: count } = await commitGapClosure(
            workspace,
            projectId,
            taskId,
            getToday(),
          );
          if (count > 0) showUndoToast(t('gantt.toast.moved', { count }));
          else showToast({ message: t('status.closeGaps.none') });
        }),
      chainTasks: (rows) =>
        runEdit(async (workspace) => {
          const taskIds = listTaskIds(
            rows.filter((row) => !row.isSummary || collapsedTaskIds.has(row.taskId)),
          );
          if (taskIds.length < 2) return showToast({ message: t('gantt.toast.chainTooShort') });
          const message = t('gantt.toast.chained', { taskCount: taskIds.length });
          if (await chainRows(workspace, projectId, taskIds)) showUndoToast(message);
          else showToast({ message });
        }),
      relocateTasks: (rows, command) =>
        runEdit(async (workspace) => {
          await relocateRows(workspace, projectId, listTaskIds(listRootRows(rows)), command);
          // A new object brings the selection into view.
          selectionStore.setState(({ selection }) => ({
            selection: selection && { ...selection },
          }));
        }),
      duplicateTask: ({ taskId, descendantCount }) => {
        if (data.tasks.length + descendantCount >= access.rowLimit) return refuseAtRowLimit();
        return runEdit(async (workspace) =>
          selectionStore.setState(
            buildRowSelection(await duplicateRow(workspace, projectId, taskId)),
          ),
        );
      },
      deleteTasks: (rows) =>
        runEdit(async (workspace) => {
          const rootRows = listRootRows(rows);
          await deleteRows(workspace, projectId, listTaskIds(rootRows));
          const count = rootRows.reduce((sum, row) => sum + row.descendantCount + 1, 0);
          showUndoToast(t('gantt.toast.deleted', { count }));
        }),
    };
  }, [
    access,
    canEditRow,
    collapsedTaskIds,
    data,
    explainLimit,
    selectionStore,
    getName,
    runEdit,
    showUndoToast,
    t,
  ]);
}
