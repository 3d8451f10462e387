/** `<13-digit epoch milliseconds>-<4-digit counter>-<device id>`; compares as a string. */
export type Timestamp = string;
export type FieldTimestamps = Record<string, Timestamp>;

export const TIMESTAMP_PATTERN = /^\d{13}-\d{4}-[0-9a-f]{12}$/;

/** The timestamp of a field that no device has written. */
export const EMPTY_TIMESTAMP: Timestamp = '';

/** The form on the wire and in storage: `timestamp` covers each field absent from `timestamps`. */
export interface PackedTimestamps {
  timestamp: Timestamp;
  timestamps?: FieldTimestamps | null;
}

export function getDeviceId(timestamp: Timestamp): string {
  return timestamp.slice(-12);
}

export function getFieldTimestamp(packed: PackedTimestamps, field: string): Timestamp {
  return packed.timestamps?.[field] ?? packed.timestamp;
}

export function unpackTimestamps(fields: string[], packed: PackedTimestamps): FieldTimestamps {
  const timestamps: FieldTimestamps = {};
  for (const field of fields) timestamps[field] = getFieldTimestamp(packed, field);
  return timestamps;
}

/** Returns the earliest timestamp of a written field, which all unedited fields share. */
function findCommonTimestamp(timestamps: FieldTimestamps): Timestamp {
  let earliest = EMPTY_TIMESTAMP;
  for (const timestamp of Object.values(timestamps)) {
    if (timestamp && (!earliest || timestamp < earliest)) earliest = timestamp;
  }
  return earliest;
}

export function packTimestamps(timestamps: FieldTimestamps): PackedTimestamps {
  const packed: PackedTimestamps = { timestamp: findCommonTimestamp(timestamps), timestamps: null };
  for (const field in timestamps) {
    if (timestamps[field] === packed.timestamp) continue;
    packed.timestamps ??= {};
    packed.timestamps[field] = timestamps[field];
  }
  return packed;
}
