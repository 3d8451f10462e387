import { useConfirm } from '@Contexts/ConfirmProvider';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useUndoToast } from '@Hooks/useUndoToast';
import type { Baseline } from '@Scheduling/index';
import { commitBaseline } from '@Stores/replanning';
import { getToday } from '@Utils/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** `requestSave` asks before it replaces `baseline`. */
export function useSaveBaseline(
  projectId: string,
  baseline: Baseline | null,
): { isSaving: boolean; requestSave: () => Promise<void> } {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const requestConfirmation = useConfirm();
  const runEdit = useRunEdit();
  const showUndoToast = useUndoToast(projectId);
  const [isSaving, setIsSaving] = useState(false);

  function confirmReplacement({ savedOn }: Baseline): Promise<boolean> {
    return requestConfirmation({
      title: t('status.baseline.replaceTitle'),
      message: t('status.baseline.replaceMessage', { date: formatDate(savedOn, 'dayMonthYear') }),
      confirmLabel: t('status.baseline.replace'),
      isDestructive: true,
    });
  }

  async function requestSave(): Promise<void> {
    if (baseline && !(await confirmReplacement(baseline))) return;
    setIsSaving(true);
    const isSaved = await runEdit((workspace) => commitBaseline(workspace, projectId, getToday()));
    setIsSaving(false);
    if (isSaved) showUndoToast(t('status.baseline.saved'));
  }

  return { isSaving, requestSave };
}
