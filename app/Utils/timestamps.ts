/**
 * A hybrid logical clock value, `<13-digit epoch milliseconds>-<4-digit counter>-<device id>`.
 * Timestamps compare as strings. The device id is 12 hexadecimal digits.
 */
export type Timestamp = string;

interface TimestampParts {
  millis: number;
  counter: number;
  deviceId: string;
}

/** Sorts before every timestamp: the timestamp of a field that was never written. */
export const EMPTY_TIMESTAMP: Timestamp = '';

const MAX_COUNTER = 9999;

export function formatTimestamp({ millis, counter, deviceId }: TimestampParts): Timestamp {
  return `${String(millis).padStart(13, '0')}-${String(counter).padStart(4, '0')}-${deviceId}`;
}

export function parseTimestamp(timestamp: Timestamp): TimestampParts {
  const [millis, counter = '0', deviceId = ''] = timestamp.split('-');
  return { millis: Number(millis), counter: Number(counter), deviceId };
}

/** Returns a timestamp at `nowMillis`, or just after `previous` when that is not in the past. */
export function createTimestampAfter(
  previous: Timestamp,
  nowMillis: number,
  deviceId: string,
): Timestamp {
  const { millis, counter } = parseTimestamp(previous);
  if (nowMillis > millis) return formatTimestamp({ millis: nowMillis, counter: 0, deviceId });
  if (counter === MAX_COUNTER) return formatTimestamp({ millis: millis + 1, counter: 0, deviceId });
  return formatTimestamp({ millis, counter: counter + 1, deviceId });
}
