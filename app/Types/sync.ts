import type { RecordType } from './records';

/** An edit that the server does not have, with the names that keep it readable on its own. */
export interface ChangeSummary {
  type: RecordType;
  recordId: string;
  projectId: string | null;
  projectName: string | null;
  /** The record's name, subject, text or date. */
  title: string;
  action: 'created' | 'edited' | 'deleted';
  /** The edited fields and their new values. */
  fields: Record<string, unknown>;
}

export type RejectionReason =
  'forbidden' | 'accessLost' | 'immutable' | 'limitExceeded' | 'invalid';

export interface RejectedChange {
  id: number;
  reason: RejectionReason;
  summary: ChangeSummary;
}

export interface ChangeCounts {
  pendingCount: number;
  rejectedCount: number;
}
