import type { TextConflict } from '@Types/records';
import { compareText } from '@Utils/collections';
import { getFieldValue, getProjectId } from '@Utils/records';
import { EMPTY_TIMESTAMP } from '@Utils/timestamps';

import type { Transaction } from './Database';
import { enqueueEntries } from './pendingQueue';
import { selectRecord, selectRecords } from './records';
import type { SqlConnection } from './SqlConnection';

const TEXT_FIELDS = { task: 'memo', dailyReport: 'notes', memo: 'text' } as const;

/** Returns the overwritten texts of one record, newest first. */
export async function selectTextConflicts(
  sql: SqlConnection,
  recordId: string,
): Promise<TextConflict[]> {
  const conflicts = await selectRecords(sql, 'textConflict', 'record_id = ?', [recordId]);
  return conflicts.sort((left, right) => compareText(right.createdAt, left.createdAt));
}

/**
 * Call before saving a text that the user edited starting from `initialText`. A different stored
 * text was pulled while the form was open, so the user has not seen it: an empty base timestamp
 * makes the server keep it as a text conflict.
 */
export async function preserveUnseenText(
  transaction: Transaction,
  { type, id }: { type: TextConflict['recordType']; id: string },
  initialText: string,
): Promise<void> {
  const field = TEXT_FIELDS[type];
  const record = await selectRecord(transaction.sql, type, id);
  if (!record || getFieldValue(record, field) === initialText) return;
  const baseTimestamps = { [field]: EMPTY_TIMESTAMP };
  await enqueueEntries(transaction, [
    { type, id, projectId: getProjectId(record), baseTimestamps },
  ]);
}
