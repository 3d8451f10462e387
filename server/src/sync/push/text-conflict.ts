import { v7 as uuidV7 } from 'uuid';

import { RECORD_DEFINITIONS } from '../../records/record.registry.js';
import type { RecordMap } from '../../records/record.schemas.js';
import { createServerRecord, type StoredRecord } from '../../records/stored-record.js';
import { EMPTY_TIMESTAMP, getDeviceId, getFieldTimestamp } from '../../records/timestamps.js';
import type { Change } from './change.js';

interface TextOverwrite {
  seenTextTimestamps: StoredRecord['seenTextTimestamps'];
  /** Holds the losing text, when the winner's author had not seen it. */
  conflict?: StoredRecord;
}

/** Returns undefined unless `change` brings a new edit of a conflict field that was written. */
export function detectTextOverwrite(
  stored: StoredRecord,
  change: Change,
): TextOverwrite | undefined {
  const field = RECORD_DEFINITIONS[change.type].conflictField;
  if (!field || !(field in change.fields)) return undefined;

  const existing = {
    text: String(stored.values[field]),
    timestamp: getFieldTimestamp(stored, field),
  };
  const pushed = { text: String(change.fields[field]), timestamp: change.timestamps[field] };
  if (existing.timestamp === EMPTY_TIMESTAMP || existing.timestamp === pushed.timestamp) {
    return undefined;
  }

  const [winner, loser] =
    pushed.timestamp > existing.timestamp ? [pushed, existing] : [existing, pushed];
  const loserDeviceId = getDeviceId(loser.timestamp);
  const isRepeatedPush =
    loser === pushed &&
    pushed.timestamp <= (stored.seenTextTimestamps?.[loserDeviceId] ?? EMPTY_TIMESTAMP);
  if (isRepeatedPush) return undefined;

  const seenTextTimestamps = { ...stored.seenTextTimestamps, [loserDeviceId]: loser.timestamp };
  const baseTimestamp = change.baseTimestamps?.[field] ?? EMPTY_TIMESTAMP;
  const isConcurrent =
    baseTimestamp !== existing.timestamp &&
    baseTimestamp !== pushed.timestamp &&
    loserDeviceId !== getDeviceId(winner.timestamp);
  if (!isConcurrent || loser.text === winner.text || loser.text.trim() === '') {
    return { seenTextTimestamps };
  }

  const conflict = createServerRecord('textConflict', change.scopeId, {
    id: uuidV7(),
    projectId: change.projectId,
    recordType: change.type as RecordMap['textConflict']['recordType'],
    recordId: change.id,
    text: loser.text,
    createdAt: new Date().toISOString(),
    deleted: false,
  });
  return { seenTextTimestamps, conflict };
}
