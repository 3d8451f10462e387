import { showToast } from '@Components/Toast';
import { useConfirm } from '@Contexts/ConfirmProvider';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useRunEdit } from '@Hooks/useRunEdit';
import { deleteDailyReport, saveDailyReport } from '@Stores/dailyReports/edits';
import type { ReportSource } from '@Stores/dailyReports/source';
import type { ReportDraft } from '@Types/dailyReports';
import { useTranslation } from 'react-i18next';

/** Each action calls `onFinish` when it succeeds. */
interface ReportActions {
  saveReport: (draft: ReportDraft) => Promise<void>;
  confirmDelete: () => Promise<void>;
}

export function useReportActions(
  { projectId, date }: ReportSource,
  onFinish: () => void,
): ReportActions {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const requestConfirmation = useConfirm();
  const runEdit = useRunEdit();
  const key = { projectId, date };

  function finishEditing(message: string): void {
    showToast({ message });
    onFinish();
  }

  async function saveReport(draft: ReportDraft): Promise<void> {
    const isSaved = await runEdit((workspace) => saveDailyReport(workspace, key, draft));
    if (isSaved) finishEditing(t('dailyReports.saved'));
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dailyReports.delete.title', { date: formatDate(date) }),
      message: t('dailyReports.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runEdit((workspace) => deleteDailyReport(workspace, key));
    if (isDeleted) finishEditing(t('dailyReports.delete.done'));
  }

  return { saveReport, confirmDelete };
}
