import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { RecordType } from '@Types/records';
import type { ScheduleInput } from '@Types/schedule';
import isEqual from 'fast-deep-equal';

import { findRecord } from '../recordIndexes';
import { getSchedule } from '../schedule';
import type { ScheduleRow } from '../types';

export function requireRecord<Item extends { id: string }>(
  records: readonly Item[],
  id: string,
): Item {
  const record = findRecord(records, id);
  if (!record) throw new EditError('recordMissing', `record ${id} does not exist`);
  return record;
}

export function requireRow(input: ScheduleInput, taskId: string): ScheduleRow {
  const row = getSchedule(input).rowsByTaskId.get(taskId);
  if (!row) throw new EditError('recordMissing', `task ${taskId} does not exist`);
  return row;
}

/** Returns the row of `taskId`, followed by its descendants. */
export function getSubtreeRows(input: ScheduleInput, taskId: string): ScheduleRow[] {
  const { rowIndex, descendantCount } = requireRow(input, taskId);
  return getSchedule(input).rows.slice(rowIndex, rowIndex + descendantCount + 1);
}

/** Returns the entries of `fields` that are defined and differ from those of `record`. */
export function pickChangedFields<Fields extends object>(
  record: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && !isEqual(value, record[name as keyof Fields]),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

export function createDeletion(type: RecordType, id: string): Change {
  return { type, id, fields: { deleted: true } };
}
