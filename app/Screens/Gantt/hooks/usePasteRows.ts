import { showToast } from '@Components/Toast';
import { useServices } from '@Contexts/RuntimeContext';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useUndoToast } from '@Hooks/useUndoToast';
import { toImportError } from '@Import/toImportError';
import type { ImportWarning } from '@Import/types';
import { useNavigation } from '@react-navigation/native';
import { appendImportedSchedule } from '@Stores/importedSchedules';
import type { ProjectData } from '@Types/projectData';
import { useTranslation } from 'react-i18next';

import { readPastedRows } from '../table/readPastedRows';

/** Appends the rows in `text` as one undo step. */
export type PasteRows = (text: string, onAppend: (firstTaskId: string) => void) => Promise<void>;

/** These report no change to a pasted value. */
const HARMLESS_WARNING_CODES: ImportWarning['code'][] = ['undatedTask', 'endOfDayMilestone'];

export function usePasteRows(data: ProjectData): PasteRows {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const navigation = useNavigation();
  const runEdit = useRunEdit();
  const projectId = data.project.id;
  const showUndoToast = useUndoToast(projectId);

  /** The Import screen can correct the columns and the date order. */
  function showFailure(error: unknown): void {
    const { code, details } = toImportError(error, reportError);
    showToast({
      isError: true,
      message: [details.value, t(`fileImport.errors.${code}`)].filter(Boolean).join(': '),
      action: {
        label: t('taskTable.paste.openImport'),
        onPress: () => navigation.navigate('Import', { projectId }),
      },
    });
  }

  return async (text, onAppend) => {
    const schedule = await readPastedRows(text, data).catch(showFailure);
    if (!schedule) return;
    await runEdit(async (workspace) => {
      const firstTaskId = await appendImportedSchedule(workspace, projectId, schedule);
      if (firstTaskId) onAppend(firstTaskId);
      const isAdjusted = schedule.warnings.some(
        ({ code }) => !HARMLESS_WARNING_CODES.includes(code),
      );
      const count = schedule.tasks.length;
      showUndoToast(
        t(isAdjusted ? 'taskTable.paste.adjusted' : 'fileImport.appended', {
          count,
        }),
      );
    });
  };
}
