import type { ReportDraft } from '@Types/dailyReports';
import type { RecordMap, RecordType } from '@Types/records';
import type { ChangeSummary } from '@Types/sync';
import { deriveDailyReportId, deriveReportEntryId } from '@Utils/ids';
import { getFieldValue } from '@Utils/records';
import { EMPTY_TIMESTAMP } from '@Utils/timestamps';

import type { PendingRecord } from './pendingQueue';
import type { ReportKey } from './reportDrafts';
import type { SqlConnection } from './SqlConnection';
import { selectStoredRecords, type StoredRecord } from './storedRecords';

/** A record's title is the first of these fields that it has, or else the names of its tasks. */
const TITLE_FIELDS = ['name', 'subject', 'taskName', 'date', 'text'];

export async function summarizeChanges(
  sql: SqlConnection,
  pendingRecords: readonly PendingRecord[],
): Promise<ChangeSummary[]> {
  const projectIds = new Set(pendingRecords.flatMap(({ projectId }) => projectId ?? []));
  const projects = await selectStoredRecords(sql, 'project', [...projectIds]);
  const taskIds = pendingRecords.flatMap(({ record }) => listReferencedTaskIds(record));
  const tasks = await selectStoredRecords(sql, 'task', taskIds);

  return pendingRecords.map((pending) => {
    const { type, id, projectId, record, baseTimestamps } = pending;
    return {
      type,
      recordId: id,
      projectId,
      projectName: (projectId && projects.get(projectId)?.record.name) ?? null,
      title: getTitle(record, tasks),
      action: getAction(pending),
      fields: Object.fromEntries(
        Object.keys(baseTimestamps)
          .filter((key) => key in record)
          .map((field) => [field, getFieldValue(record, field)]),
      ),
    };
  });
}

/** Describes the typed fields of `draft` and each of its moved sliders. */
export async function summarizeReportDraft(
  sql: SqlConnection,
  { projectId, date }: ReportKey,
  { fields, progressByTaskId }: ReportDraft,
): Promise<ChangeSummary[]> {
  const reportId = deriveDailyReportId(projectId, date);
  const projects = await selectStoredRecords(sql, 'project', [projectId]);
  const tasks = await selectStoredRecords(sql, 'task', Object.keys(progressByTaskId));
  const projectName = projects.get(projectId)?.record.name ?? null;
  const common = { projectId, projectName, action: 'edited' } as const;
  return [
    { ...common, type: 'dailyReport', recordId: reportId, title: date, fields },
    ...[...tasks.values()].map(({ record: task }): ChangeSummary => ({
      ...common,
      type: 'reportEntry',
      recordId: deriveReportEntryId(reportId, task.id),
      title: task.name,
      fields: { progress: progressByTaskId[task.id] },
    })),
  ];
}

function listReferencedTaskIds(record: RecordMap[RecordType]): string[] {
  if ('taskId' in record) return [record.taskId];
  return 'fromTaskId' in record ? [record.fromTaskId, record.toTaskId] : [];
}

function getTitle(
  record: RecordMap[RecordType],
  tasks: ReadonlyMap<string, StoredRecord<'task'>>,
): string {
  const titleField = TITLE_FIELDS.find((field) => field in record);
  if (titleField) return String(getFieldValue(record, titleField));
  return listReferencedTaskIds(record)
    .map((taskId) => tasks.get(taskId)?.record.name ?? '')
    .join(' → ');
}

function getAction({ record, timestamps, baseTimestamps }: PendingRecord): ChangeSummary['action'] {
  if (record.deleted && 'deleted' in baseTimestamps) return 'deleted';
  const isNew = Object.keys(timestamps).every((field) => baseTimestamps[field] === EMPTY_TIMESTAMP);
  return isNew ? 'created' : 'edited';
}
