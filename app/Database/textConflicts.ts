import type { TextConflict } from '@Types/records';
import { compareText } from '@Utils/collections';

import { selectRecords } from './records';
import type { SqlConnection } from './SqlConnection';

/** Returns the overwritten texts of one record, newest first. */
export async function selectTextConflicts(
  sql: SqlConnection,
  recordId: string,
): Promise<TextConflict[]> {
  const conflicts = await selectRecords(sql, 'textConflict', 'record_id = ?', [recordId]);
  return conflicts.sort((left, right) => compareText(right.createdAt, left.createdAt));
}
