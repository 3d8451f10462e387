import { showToast } from '@Components/Toast';
import { useServices } from '@Contexts/RuntimeContext';
import { useWorkspace } from '@Contexts/WorkspaceContext';
import { PlanLimitError } from '@Stores/editRules';
import type { Workspace } from '@Stores/workspace';
import { EditError } from '@Types/EditError';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useExplainLimit } from './useExplainLimit';

/** Resolves to true when `edit` was saved. Otherwise the user has been told why it was not. */
export type RunEdit = (edit: (workspace: Workspace) => Promise<unknown>) => Promise<boolean>;

export function useRunEdit(): RunEdit {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { reportError } = useServices();
  const explainLimit = useExplainLimit();

  return useCallback(
    async (edit) => {
      try {
        await edit(workspace);
        return true;
      } catch (error) {
        if (error instanceof PlanLimitError) {
          explainLimit(error.limit, error.role);
        } else if (error instanceof EditError) {
          showToast({ message: t(`common.editErrors.${error.code}`), isError: true });
        } else {
          reportError(error);
          showToast({ message: t('common.saveFailed'), isError: true });
        }
        return false;
      }
    },
    [explainLimit, reportError, t, workspace],
  );
}
