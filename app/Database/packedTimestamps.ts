// Most fields keep the timestamp of their record's creation. Storing it once makes a task's row a
// third of the size.
import { EMPTY_TIMESTAMP, type Timestamp } from '@Utils/timestamps';

/** A field that was never written has no entry. */
export type FieldTimestamps = Partial<Record<string, Timestamp>>;

/** The `field_timestamps` column. `common` covers each field that has no entry. */
export type PackedTimestamps = FieldTimestamps & { common?: Timestamp };

export function packTimestamps(
  timestamps: FieldTimestamps,
  fields: readonly string[],
): PackedTimestamps {
  const common = timestamps.deleted;
  const packed: PackedTimestamps = { common };
  for (const field of fields) {
    if (timestamps[field] !== common) packed[field] = timestamps[field] ?? EMPTY_TIMESTAMP;
  }
  return packed;
}

export function getPackedTimestamp(packed: PackedTimestamps, field: string): Timestamp {
  return packed[field] ?? packed.common ?? EMPTY_TIMESTAMP;
}

export function unpackTimestamps(
  packed: PackedTimestamps,
  fields: readonly string[],
): FieldTimestamps {
  const timestamps: FieldTimestamps = {};
  for (const field of fields) {
    const timestamp = getPackedTimestamp(packed, field);
    if (timestamp) timestamps[field] = timestamp;
  }
  return timestamps;
}
