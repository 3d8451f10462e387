import type { RecordValues } from './record.registry.js';
import type { RecordMap, RecordType } from './record.schemas.js';
import { EMPTY_TIMESTAMP, type PackedTimestamps, type Timestamp } from './timestamps.js';

export interface StoredRecord<Values = RecordValues> extends PackedTimestamps {
  type: RecordType;
  scopeId: string;
  values: Values;
  /** By device id, the latest edit of the conflict field that another edit has overwritten. */
  seenTextTimestamps?: Record<string, Timestamp> | null;
}

export type Stored<Type extends RecordType> = StoredRecord<RecordMap[Type]>;

export function createServerRecord<Type extends RecordType>(
  type: Type,
  scopeId: string,
  values: RecordMap[Type],
): Stored<Type> {
  return { type, scopeId, values, timestamp: EMPTY_TIMESTAMP };
}

/** Returns a copy of `record` with `values` set by the server, which changes no timestamp. */
export function assignValues<Values>(
  record: StoredRecord<Values>,
  values: NoInfer<Partial<Values>>,
): StoredRecord<Values> {
  return { ...record, values: { ...record.values, ...values } };
}
