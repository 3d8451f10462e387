import type { DateRange } from '@Types/dates';
import type { Calendar } from '@Types/schedule';

import type { WorkingCalendar } from './workingCalendar';

/** The dates shown for a row or a project, and its extent in working-day indexes. */
export interface Span extends DateRange {
  startIndex: number;
  /** Exclusive; equal to `startIndex` for a milestone. */
  endIndex: number;
}

export interface ScheduleRow extends Span {
  taskId: string;
  wbs: string;
  durationDays: number;
  /** 0 to 100. A summary's is not rounded. */
  progress: number;
  /** Working days. A summary has the smallest of its leaves. */
  totalFloat: number;
  isCritical: boolean;
  rowIndex: number;
  /** 0 at the top level. */
  depth: number;
  /** Null at the top level, which includes a task whose stored parent is missing or cyclic. */
  parentId: string | null;
  /** The subtree is this row and the next `descendantCount` rows. */
  descendantCount: number;
  isSummary: boolean;
  isMilestone: boolean;
  /** True for a milestone at the end of `start`. Its indexes are those of the next working day. */
  isEndOfDay: boolean;
}

export interface Schedule {
  /** In outline order. */
  rows: readonly ScheduleRow[];
  rowsByTaskId: Pick<ReadonlyMap<string, ScheduleRow>, 'get' | 'has'>;
  /** Sorted. */
  ignoredDependencyIds: readonly string[];
  /** From the earliest start to the latest end; null without tasks. */
  span: Span | null;
  /** The duration-weighted mean progress of all leaves. */
  progress: number;
  calendar: Calendar;
  workingCalendar: WorkingCalendar;
}
