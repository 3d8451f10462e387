import type { Schedule, ScheduleRow } from '@Scheduling/index';
import { compareText } from '@Utils/collections';

import type { DailyReportDetail } from './types';

export interface EntryDetail {
  taskName: string;
  previousProgress: number;
  /** Equals `previousProgress` when the slider was not moved. */
  progress: number;
  /** Undefined when the task has been deleted since. */
  row?: ScheduleRow;
}

/** Returns the entries of `report` in outline order, followed by those of deleted tasks. */
export function listEntryDetails(report: DailyReportDetail, schedule: Schedule): EntryDetail[] {
  const getRowIndex = ({ row }: EntryDetail): number => row?.rowIndex ?? schedule.rows.length;
  return report.entries
    .map(({ taskId, taskName, previousProgress, progress }) => ({
      taskName,
      previousProgress,
      progress: progress ?? previousProgress,
      row: schedule.rowsByTaskId.get(taskId),
    }))
    .sort(
      (left, right) =>
        getRowIndex(left) - getRowIndex(right) || compareText(left.taskName, right.taskName),
    );
}
