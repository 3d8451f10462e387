// A member's receipt is queued like any edit, but has its own route, which viewers may call too.
import { hasErrorCode } from '@Api/ApiError';
import type { PushResult } from '@Api/types';
import type { PendingRecord } from '@Database/pendingQueue';
import type { IsoDateTime } from '@Types/dates';
import type { Instruction } from '@Types/records';
import { EMPTY_TIMESTAMP, type Timestamp } from '@Utils/timestamps';

import type { SyncContext } from './SyncContext';

export const RECEIPT_FIELDS: readonly string[] = ['receivedAt', 'receiptRecordedBy'];

type PendingReceipt = PendingRecord & { record: Instruction & { receivedAt: IsoDateTime } };

export function isMemberReceipt(pending: PendingRecord, userId: string): pending is PendingReceipt {
  const { record, baseTimestamps } = pending;
  return (
    'toId' in record &&
    record.toId === userId &&
    record.receivedAt !== null &&
    Object.keys(baseTimestamps).every((field) => RECEIPT_FIELDS.includes(field))
  );
}

/** Returns the outcome in the form that a push has. */
export async function sendReceipt(
  { api, signal }: SyncContext,
  { record, timestamps }: PendingReceipt,
): Promise<PushResult> {
  const { id, receivedAt } = record;
  try {
    return {
      status: 'accepted',
      current: await api.receiveInstruction(id, { receivedAt }, signal),
    };
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden', 'not_found', 'invalid_request')) throw error;
    return {
      status: 'rejected',
      code: hasErrorCode(error, 'forbidden') ? 'forbidden' : 'invalid_record',
      current: {
        type: 'instruction',
        record: { ...record, receivedAt: null, receiptRecordedBy: null },
        timestamp: EMPTY_TIMESTAMP,
        timestamps: timestamps as Record<string, Timestamp>,
      },
    };
  }
}
