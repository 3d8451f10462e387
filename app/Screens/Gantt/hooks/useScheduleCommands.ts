import { showToast } from '@Components/Toast';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useRunEdit } from '@Hooks/useRunEdit';
import type { DragMode, OutlineCommand, ScheduleRow } from '@Scheduling/index';
import { revertLastStep } from '@Stores/edits';
import { connectRows, deleteRow, dragRow, duplicateRow, relocateRow } from '@Stores/ganttEdits';
import { getHistory } from '@Stores/history';
import type { Workspace } from '@Stores/workspace';
import type { History, HistoryStep } from '@Stores/workspaceState';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartModel } from './useChartModel';

/** Each command resolves to true when it was saved. Otherwise the user has been told why not. */
export interface ScheduleCommands {
  commitDrag: (taskId: string, mode: DragMode, requestedDays: number) => Promise<boolean>;
  createDependency: (from: ScheduleRow, to: ScheduleRow) => Promise<boolean>;
  relocateTask: (taskId: string, command: OutlineCommand) => Promise<boolean>;
  duplicateTask: (row: ScheduleRow) => Promise<boolean>;
  deleteTask: (row: ScheduleRow) => Promise<boolean>;
  revertStep: (stack: keyof History) => Promise<boolean>;
}

/** `selectTask` receives a task that has been relocated or created, and should be shown. */
export function useScheduleCommands(
  { data, access, getName, canEditRow }: ChartModel,
  selectTask: (taskId: string) => void,
): ScheduleCommands {
  const { t } = useTranslation();
  const runEdit = useRunEdit();
  const { explainLimit } = usePlanGate();

  return useMemo(() => {
    const projectId = data.project.id;

    function revertStep(stack: keyof History): Promise<boolean> {
      return runEdit((workspace) => revertLastStep(workspace, projectId, stack));
    }

    /** The toast outlives later edits, and must not undo one of those instead. */
    function showUndoToast({ store }: Workspace, message: string): void {
      const getLastStep = (): HistoryStep | undefined =>
        getHistory(store.getState(), projectId).undo.at(-1);
      const step = getLastStep();
      const undoStep = (): void => {
        if (getLastStep() === step) void revertStep('undo');
        else showToast({ message: t('gantt.toast.undoOutdated') });
      };
      showToast({ message, action: { label: t('common.undo'), onPress: undoStep } });
    }

    async function refuseAtRowLimit(): Promise<boolean> {
      explainLimit('rowLimit', access.role);
      return false;
    }

    return {
      revertStep,
      commitDrag: (taskId, mode, requestedDays) =>
        runEdit(async (workspace) => {
          const result = await dragRow(workspace, projectId, { taskId, mode, requestedDays });
          const { movedTaskCount: count, blockingTaskId } = result;
          const isResizeOnly = mode !== 'move' && count === 1;
          if (isResizeOnly) showUndoToast(workspace, t('gantt.toast.resized'));
          else if (count > 0) showUndoToast(workspace, t('gantt.toast.moved', { count }));
          else if (blockingTaskId) {
            showToast({ message: t('gantt.drag.blocked', { name: getName(blockingTaskId) }) });
          }
        }),
      createDependency: (from, to) => {
        if (!canEditRow(to)) return refuseAtRowLimit();
        return runEdit(async (workspace) => {
          await connectRows(workspace, projectId, from.taskId, to.taskId);
          const names = { from: getName(from.taskId), to: getName(to.taskId) };
          showUndoToast(workspace, t('gantt.toast.dependencyAdded', names));
        });
      },
      relocateTask: (taskId, command) =>
        runEdit(async (workspace) => {
          await relocateRow(workspace, projectId, taskId, command);
          selectTask(taskId);
        }),
      duplicateTask: ({ taskId, descendantCount }) => {
        if (data.tasks.length + descendantCount >= access.rowLimit) return refuseAtRowLimit();
        return runEdit(async (workspace) =>
          selectTask(await duplicateRow(workspace, projectId, taskId)),
        );
      },
      deleteTask: ({ taskId, descendantCount }) =>
        runEdit(async (workspace) => {
          await deleteRow(workspace, projectId, taskId);
          showUndoToast(workspace, t('gantt.toast.deleted', { count: descendantCount + 1 }));
        }),
    };
  }, [access, canEditRow, data, explainLimit, selectTask, getName, runEdit, t]);
}
