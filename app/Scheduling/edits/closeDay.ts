import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';

import { applyChangesToData } from '../applyChangesToData';
import { getNetwork } from '../memoization';
import { computePositions, getStoredStartIndexes, toStartIndex } from '../positions';
import { getSchedule } from '../schedule';
import { isActiveOn, isUnfinishedLeaf } from '../status';
import type { ScheduleRow } from '../types';
import { listCalendarChanges } from './changeCalendar';
import { fitLags } from './fitLags';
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

/** Returns the lag changes without which `directChanges` would propagate into a finished task. */
function keepFinishedStarts(data: ProjectData, directChanges: readonly Change[]): Change[] {
  const { rows } = getSchedule(data);
  const network = getNetwork(applyChangesToData(data, directChanges));
  const minStartIndexes = getStoredStartIndexes(network);
  const finishedRows = new Uint8Array(rows.length);
  for (const { rowIndex, start, progress, isSummary } of rows) {
    if (isSummary) continue;
    const previousStartIndex = toStartIndex(network, rowIndex, start);
    minStartIndexes[rowIndex] = Math.max(minStartIndexes[rowIndex], previousStartIndex);
    if (progress === 100) finishedRows[rowIndex] = 1;
  }
  return fitLags(data, computePositions(network, minStartIndexes, finishedRows));
}

/**
 * Makes a working day a day off. Indoor tasks on it end no later than before, and so does every
 * finished task that has another day.
 */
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
    const directChanges = [...exception, ...shifts, ...resizes];
    return withPropagation(data, [...directChanges, ...keepFinishedStarts(data, directChanges)]);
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
