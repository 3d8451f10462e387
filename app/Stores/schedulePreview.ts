import {
  applyChangesToData,
  countSlipDays,
  getSchedule,
  type ScheduleRow,
} from '@Scheduling/index';
import type { Change } from '@Types/changes';
import type { DateRange, IsoDate } from '@Types/dates';
import { EditError, type EditErrorCode } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';

interface Move<Value> {
  before: Value;
  after: Value;
  /** The working days, on the edited calendar, by which the end moves. */
  slipDays: number;
}

export type TaskMove = Move<ScheduleRow>;
export type FinishMove = Move<IsoDate>;

export interface SchedulePreview {
  changes: readonly Change[];
  /** The leaves whose dates change, in outline order. */
  moves: readonly TaskMove[];
  /** Null without tasks, and when the edit would be refused. */
  finish: FinishMove | null;
  errorCode?: EditErrorCode;
}

/** Returns what an edit that keeps the outline would do. It writes nothing. */
export function previewScheduleEdit(
  data: ProjectData,
  buildChanges: () => Change[],
): SchedulePreview {
  try {
    const changes = buildChanges();
    const { rows, span } = getSchedule(data);
    const next = getSchedule(applyChangesToData(data, changes));
    const getSlip = (before: DateRange, after: DateRange): number =>
      countSlipDays(next.workingCalendar, before.end, after.end);
    const moves = rows.flatMap((before) => {
      const after = next.rows[before.rowIndex];
      const hasMoved = before.start !== after.start || before.end !== after.end;
      return hasMoved && !before.isSummary
        ? [{ before, after, slipDays: getSlip(before, after) }]
        : [];
    });
    const finish = span &&
      next.span && { before: span.end, after: next.span.end, slipDays: getSlip(span, next.span) };
    return { changes, moves, finish };
  } catch (error) {
    if (!(error instanceof EditError)) throw error;
    return { changes: [], moves: [], finish: null, errorCode: error.code };
  }
}
