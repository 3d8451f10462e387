import type { RecordMap, RecordType } from '@Types/records';

/** Returns the project that `record` is or belongs to; null for a global record. */
export function getProjectId(record: RecordMap[RecordType]): string | null {
  return 'projectId' in record ? record.projectId : record.id;
}

/** Reads a field whose name is known only at run time. */
export function getFieldValue(record: object, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}
