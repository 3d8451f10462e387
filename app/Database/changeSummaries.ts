import type { RecordMap, RecordType } from '@Types/records';
import type { ChangeSummary } from '@Types/sync';
import { getFieldValue } from '@Utils/records';
import { EMPTY_TIMESTAMP } from '@Utils/timestamps';

import type { PendingRecord } from './pendingQueue';
import { selectStoredRecords, type StoredRecord } from './records';
import type { SqlConnection } from './SqlConnection';

/** A record's title is the first of these fields that it has. */
const TITLE_FIELDS = ['name', 'subject', 'taskName', 'personName', 'date', 'text'];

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
        Object.keys(baseTimestamps).map((field) => [field, getFieldValue(record, field)]),
      ),
    };
  });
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
