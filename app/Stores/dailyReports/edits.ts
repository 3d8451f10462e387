import { applyChanges } from '@Database/applyChanges';
import { selectReportEntries } from '@Database/dailyReports';
import { type ReportKey, writeReportDraft } from '@Database/reportDrafts';
import type { SqlConnection } from '@Database/SqlConnection';
import { selectStoredRecords } from '@Database/storedRecords';
import type { Change } from '@Types/changes';
import type { ReportDraft } from '@Types/dailyReports';
import type { IsoDate } from '@Types/dates';
import { EditError } from '@Types/EditError';
import { REPORT_FIELDS } from '@Types/records';
import { getToday } from '@Utils/dates';
import { deriveDailyReportId, deriveReportEntryId } from '@Utils/ids';
import { parseNumber } from '@Utils/parseNumber';

import { requireEditAccess } from '../editRules';
import { applyEdit, editSchedule } from '../edits';
import type { Workspace } from '../workspace';
import { listDraftTaskIds, toFormValues } from './drafts';
import { hasProgressAfter, loadReportSource, type ReportSource } from './source';
import { listReportTasks, type ReportTask } from './tasks';

interface SubmittedTask extends ReportTask {
  /** Null when the slider was not moved. */
  progress: number | null;
}

const BLANK_FIELDS = { weather: null, tempC: null, headcount: null, notes: '' };

// A deleted record keeps its derived id and its values, so both builders compare with the stored
// record, deleted or not. They write no other field, which would overwrite a colleague's.

async function buildReportChange(
  sql: SqlConnection,
  { reportId, projectId, date, report }: ReportSource,
  draft: ReportDraft,
): Promise<Change> {
  const storedReports = await selectStoredRecords(sql, 'dailyReport', [reportId]);
  const storedValues = storedReports.get(reportId)?.record ?? BLANK_FIELDS;
  const { weather, tempC, headcount, notes } = { ...toFormValues(report), ...draft.fields };
  const values = {
    weather,
    tempC: parseNumber(tempC),
    headcount: parseNumber(headcount),
    notes: notes.trim(),
  };
  const changedValues = REPORT_FIELDS.filter((field) => !report || field in draft.fields)
    .filter((field) => values[field] !== storedValues[field])
    .map((field) => [field, values[field]]);
  const creation = report ? {} : { projectId, date, deleted: false };
  return {
    type: 'dailyReport',
    id: reportId,
    fields: { ...creation, ...Object.fromEntries(changedValues) },
  };
}

async function buildEntryChanges(
  sql: SqlConnection,
  { reportId, projectId }: ReportSource,
  tasks: readonly SubmittedTask[],
): Promise<Change[]> {
  const ids = tasks.map(({ taskId }) => deriveReportEntryId(reportId, taskId));
  const storedEntries = await selectStoredRecords(sql, 'reportEntry', ids);
  return tasks.map(({ taskId, name, previousProgress, progress }, index): Change => {
    const id = ids[index];
    const storedEntry = storedEntries.get(id)?.record;
    const isCreation = !storedEntry || storedEntry.deleted;
    const creation = isCreation
      ? { projectId, reportId, taskId, taskName: name, previousProgress, deleted: false }
      : {};
    const update = progress !== null || storedEntry?.deleted ? { progress } : {};
    return { type: 'reportEntry', id, fields: { ...creation, ...update } };
  });
}

function buildProgressChanges(tasks: readonly SubmittedTask[], date: IsoDate): Change[] {
  return tasks.flatMap(({ taskId, leaf, progress }): Change[] =>
    progress === null || !leaf || hasProgressAfter(leaf.task, date)
      ? []
      : [{ type: 'task', id: taskId, fields: { progress, progressDate: date } }],
  );
}

/** Saves `draft`, which the form has validated, and removes the stored draft. */
export async function saveDailyReport(
  workspace: Workspace,
  key: ReportKey,
  draft: ReportDraft,
): Promise<void> {
  const today = getToday();
  if (key.date > today) {
    throw new EditError('dateOutOfRange', `Report date ${key.date} is after today, ${today}.`);
  }
  await editSchedule(workspace, key.projectId, async (_data, transaction) => {
    const { sql } = transaction;
    const access = requireEditAccess(workspace, key.projectId);
    const source = await loadReportSource(workspace, sql, key);
    const addedTaskIds = listDraftTaskIds(draft);
    const tasks = listReportTasks(source, { addedTaskIds, access, today }).map((task) => ({
      ...task,
      progress: task.isLocked ? null : (draft.progressByTaskId[task.taskId] ?? null),
    }));
    // Only the progress is an undo step: undo in the Gantt must not delete a report.
    await applyChanges(transaction, [
      await buildReportChange(sql, source, draft),
      ...(await buildEntryChanges(sql, source, tasks)),
    ]);
    await writeReportDraft(sql, key, null);
    return buildProgressChanges(tasks, key.date);
  });
}

/** Deletes the report with its entries and draft. Tasks keep their progress. */
export function deleteDailyReport(workspace: Workspace, key: ReportKey): Promise<void> {
  return workspace.database.write(async (transaction) => {
    const reportId = deriveDailyReportId(key.projectId, key.date);
    const entries = await selectReportEntries(transaction.sql, [reportId]);
    const fields = { deleted: true };
    await applyEdit(workspace, transaction, [
      { type: 'dailyReport', id: reportId, fields },
      ...entries.map(({ id }): Change => ({ type: 'reportEntry', id, fields })),
    ]);
    await writeReportDraft(transaction.sql, key, null);
  });
}
