import type { PushResult } from '@Api/types';
import type { Transaction } from '@Database/Database';
import {
  deleteQueueEntries,
  deleteUnchangedQueueEntries,
  enqueueEntries,
  type PendingRecord,
  type QueueEntry,
  type RecordKey,
  selectPendingRecords,
} from '@Database/pendingQueue';
import { insertRejectedChanges } from '@Database/rejectedChanges';
import type { RejectionReason } from '@Types/sync';
import { groupBy } from '@Utils/collections';

import { evictRecords } from './evictRecords';
import { buildResendEntry } from './resendRecords';
import { storeServerRecords } from './storeServerRecords';

/** A record as it was when it was pushed, and the server's answer to it. */
interface PushOutcome extends PushResult {
  pushed: PendingRecord;
}

/** Updates the queue and the records. Returns true when an edit made elsewhere won a merge. */
export async function applyPushResults(
  transaction: Transaction,
  allOutcomes: readonly PushOutcome[],
): Promise<boolean> {
  const resendEntries = allOutcomes
    .filter(needsWholeRecord)
    .map(({ pushed }) => buildResendEntry(pushed.type, pushed));
  await enqueueEntries(transaction, resendEntries);

  // A record of an unknown project stays pending until the project is uploaded or reported lost.
  const outcomes = allOutcomes.filter(
    (outcome) => outcome.code !== 'project_unknown' && !needsWholeRecord(outcome),
  );
  await clearPushedFields(transaction, outcomes);
  await applyRejections(
    transaction,
    outcomes.filter(({ status }) => status === 'rejected'),
  );
  return storeServerRecords(
    transaction,
    outcomes.flatMap(({ status, current }) => (status === 'accepted' && current ? current : [])),
  );
}

/** True when the server lacks the record, and the device has fields that the push left out. */
function needsWholeRecord({ code, pushed }: PushOutcome): boolean {
  if (code !== 'record_incomplete') return false;
  const { baseTimestamps } = buildResendEntry(pushed.type, pushed);
  return Object.keys(baseTimestamps).some((field) => !(field in pushed.baseTimestamps));
}

/** Takes the pushed fields off the queue, except those edited while the push was in flight. */
async function clearPushedFields(
  transaction: Transaction,
  outcomes: readonly PushOutcome[],
): Promise<void> {
  const { sql } = transaction;
  const pushedRecords = outcomes.map(({ pushed }) => pushed);
  await deleteUnchangedQueueEntries(sql, pushedRecords);
  const editedRecords = await selectPendingRecords(sql, pushedRecords);
  if (editedRecords.length === 0) return;

  const outcomesByKey = new Map(outcomes.map((outcome) => [formatKey(outcome.pushed), outcome]));
  const remainingEntries = editedRecords.flatMap((edited) => {
    const outcome = outcomesByKey.get(formatKey(edited));
    return outcome ? buildRemainingEntry(edited, outcome) : [];
  });
  await deleteQueueEntries(sql, editedRecords);
  await enqueueEntries(transaction, remainingEntries);
}

function formatKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

function buildRemainingEntry(edited: PendingRecord, { pushed, status }: PushOutcome): QueueEntry {
  const baseTimestamps: QueueEntry['baseTimestamps'] = {};
  for (const [field, baseTimestamp] of Object.entries(edited.baseTimestamps)) {
    const pushedTimestamp = field in pushed.baseTimestamps ? pushed.timestamps[field] : undefined;
    if (pushedTimestamp === edited.timestamps[field]) continue;
    baseTimestamps[field] =
      status === 'accepted' ? (pushedTimestamp ?? baseTimestamp) : baseTimestamp;
  }
  return { type: edited.type, id: edited.id, projectId: edited.projectId, baseTimestamps };
}

async function applyRejections(
  transaction: Transaction,
  rejections: readonly PushOutcome[],
): Promise<void> {
  for (const [reason, outcomes] of groupBy(rejections, getRejectionReason)) {
    await insertRejectedChanges(
      transaction.sql,
      outcomes.map(({ pushed }) => pushed),
      reason,
    );
    const absentRecords = outcomes.filter(({ isAbsent }) => isAbsent).map(({ pushed }) => pushed);
    for (const [type, records] of groupBy(absentRecords, (pushed) => pushed.type)) {
      await evictRecords(transaction, type, records, reason);
    }
  }
  await storeServerRecords(
    transaction,
    rejections.flatMap(({ current }) => current ?? []),
  );
}

function getRejectionReason({ code }: PushOutcome): RejectionReason {
  if (code === 'forbidden') return 'forbidden';
  if (code === 'instruction_immutable') return 'immutable';
  return code === 'limit_exceeded' ? 'limitExceeded' : 'invalid';
}
