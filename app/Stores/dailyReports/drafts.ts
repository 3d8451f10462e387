import { type ReportKey, writeReportDraft } from '@Database/reportDrafts';
import type { ReportDraft, ReportFormValues } from '@Types/dailyReports';
import type { DailyReport } from '@Types/records';

import type { Workspace } from '../workspace';

export const EMPTY_DRAFT: ReportDraft = { fields: {}, progressByTaskId: {}, addedTaskIds: [] };

export function isDraftEmpty(draft: ReportDraft): boolean {
  return Object.keys(draft.fields).length === 0 && listDraftTaskIds(draft).length === 0;
}

/** Returns the tasks that `draft` keeps in its report, wherever the schedule moves them. */
export function listDraftTaskIds({ addedTaskIds, progressByTaskId }: ReportDraft): string[] {
  return [...addedTaskIds, ...Object.keys(progressByTaskId)];
}

/** Returns the notes that arrived after `draft` was started, and that saving it would overwrite. */
export function findUnseenNotes(draft: ReportDraft, report: DailyReport | null): string | null {
  const { notes } = draft.fields;
  if (!report || notes === undefined) return null;
  return report.notes === draft.baseNotes || notes.includes(report.notes) ? null : report.notes;
}

export function toFormValues(report: DailyReport | null): ReportFormValues {
  return {
    weather: report?.weather ?? null,
    tempC: String(report?.tempC ?? ''),
    headcount: String(report?.headcount ?? ''),
    notes: report?.notes ?? '',
  };
}

export function storeReportDraft(
  { database }: Workspace,
  key: ReportKey,
  draft: ReportDraft,
): Promise<void> {
  return database.write(({ sql }) =>
    writeReportDraft(sql, key, isDraftEmpty(draft) ? null : draft),
  );
}
