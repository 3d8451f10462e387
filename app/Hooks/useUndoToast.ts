import { showToast } from '@Components/Toast';
import { useWorkspace } from '@Contexts/WorkspaceContext';
import { revertLastStep } from '@Stores/edits';
import { getHistory } from '@Stores/history';
import type { HistoryStep } from '@Stores/workspaceState';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunEdit } from './useRunEdit';

/** Returns a function that shows `message` with an Undo button for the project's last edit. */
export function useUndoToast(projectId: string): (message: string) => void {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runEdit = useRunEdit();

  return useCallback(
    (message) => {
      const getLastStep = (): HistoryStep | undefined =>
        getHistory(store.getState(), projectId).undo.at(-1);
      const step = getLastStep();

      // The toast outlives later edits, and must not undo one of those instead.
      function undoStep(): void {
        if (getLastStep() === step)
          void runEdit((workspace) => revertLastStep(workspace, projectId, 'undo'));
        else showToast({ message: t('gantt.toast.undoOutdated') });
      }

      showToast({ message, action: { label: t('common.undo'), onPress: undoStep } });
    },
    [projectId, runEdit, store, t],
  );
}
