import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';

import { applyChangesToData } from '../applyChangesToData';
import { getSchedule } from '../schedule';
import { isActiveOn, isUnfinishedLeaf } from '../status';
import type { ScheduleRow } from '../types';
import { listCalendarChanges } from './changeCalendar';
import { withPropagation } from './withPropagation';

export interface DayClosure {
  date: IsoDate;
  reason: string;
  /** Also moves the unfinished tasks that start after `date` and that no dependency would move. */
  shiftsLaterWork: boolean;
  /** The tasks that carry on during `date`. */
  indoorTaskIds: readonly string[];
}

/** A task keeps its end by losing a day of its duration, which a one-day task cannot. */
export function canKeepEnd(row: ScheduleRow, date: IsoDate): boolean {
  return isActiveOn(row, date) && row.durationDays > 1;
}

/** Makes a working day a day off. Indoor and finished tasks on it end no later than before. */
export function closeDay(data: ProjectData, closure: DayClosure): Change[] {
  const { date, reason, shiftsLaterWork } = closure;
  const { rows, workingCalendar } = getSchedule(data);
  const exception = listCalendarChanges(data, { exceptions: [{ date, isWorking: false, reason }] });
  if (!workingCalendar.isWorkingDay(date)) return [];

  const shifts = rows
    .filter((row) => shiftsLaterWork && isUnfinishedLeaf(row) && row.start > date)
    .map(({ taskId, start }): Change => {
      const propagatedStart = workingCalendar.addWorkingDays(start, 1);
      return { type: 'task', id: taskId, fields: { propagatedStart } };
    });

  function buildChanges(shortenedRows: readonly ScheduleRow[]): Change[] {
    const resizes = shortenedRows.map(({ taskId, durationDays }): Change => ({
      type: 'task',
      id: taskId,
      fields: { durationDays: durationDays - 1 },
    }));
    return withPropagation(data, [...exception, ...shifts, ...resizes]);
  }

  const indoorTaskIds = new Set(closure.indoorTaskIds);
  const candidates = rows.filter(
    (row) => canKeepEnd(row, date) && (row.progress === 100 || indoorTaskIds.has(row.taskId)),
  );
  const changes = buildChanges(candidates);
  if (candidates.length === 0) return changes;

  // A task whose end a predecessor moves anyway keeps its duration.
  const nextRows = getSchedule(applyChangesToData(data, changes)).rows;
  return buildChanges(candidates.filter((row) => nextRows[row.rowIndex].end <= row.end));
}
