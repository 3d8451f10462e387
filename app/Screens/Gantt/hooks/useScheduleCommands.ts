import { showToast } from '@Components/Toast';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useUndoToast } from '@Hooks/useUndoToast';
import type { DragMode, OutlineCommand, ScheduleRow } from '@Scheduling/index';
import { revertLastStep } from '@Stores/edits';
import { connectRows, deleteRow, dragRow, duplicateRow, relocateRow } from '@Stores/ganttEdits';
import { commitGapClosure } from '@Stores/replanning';
import type { History } from '@Stores/workspaceState';
import type { DependencyType } from '@Types/records';
import { getToday } from '@Utils/dates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartModel } from './useChartModel';

/** Each command resolves to true when it was saved. Otherwise the user has been told why not. */
export interface ScheduleCommands {
  commitDrag: (taskId: string, mode: DragMode, requestedDays: number) => Promise<boolean>;
  createDependency: (from: ScheduleRow, to: ScheduleRow, type: DependencyType) => Promise<boolean>;
  relocateTask: (taskId: string, command: OutlineCommand) => Promise<boolean>;
  duplicateTask: (row: ScheduleRow) => Promise<boolean>;
  deleteTask: (row: ScheduleRow) => Promise<boolean>;
  closeGaps: (taskId: string) => Promise<boolean>;
  revertStep: (stack: keyof History) => Promise<boolean>;
}

/** `selectTask` receives a task that has been relocated or created, and should be shown. */
export function useScheduleCommands(
  { data, access, getName, canEditRow }: ChartModel,
  selectTask: (taskId: string) => void,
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
          showUndoToast(t('gantt.toast.deleted', { count: descendantCount + 1 }));
        }),
    };
  }, [access, canEditRow, data, explainLimit, selectTask, getName, runEdit, showUndoToast, t]);
}
