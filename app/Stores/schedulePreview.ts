import { applyChangesToData, getSchedule, type ScheduleRow } from '@Scheduling/index';
import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import { EditError, type EditErrorCode } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';

export interface TaskMove {
  before: ScheduleRow;
  after: ScheduleRow;
}

export interface SchedulePreview {
  changes: readonly Change[];
  /** The leaves whose dates change, in outline order. */
  moves: readonly TaskMove[];
  /** Null without tasks, and when the edit would be refused. */
  finish: { before: IsoDate; after: IsoDate } | null;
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
    const moves = rows
      .filter((row) => !row.isSummary)
      .map((before) => ({ before, after: next.rows[before.rowIndex] }))
      .filter(({ before, after }) => before.start !== after.start || before.end !== after.end);
    return {
      changes,
      moves,
      finish: span && next.span && { before: span.end, after: next.span.end },
    };
  } catch (error) {
    if (!(error instanceof EditError)) throw error;
    return { changes: [], moves: [], finish: null, errorCode: error.code };
  }
}
