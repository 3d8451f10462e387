import type { IsoDate } from '@Types/dates';
import { v5 as uuidV5, v7 as uuidV7 } from 'uuid';

/** Returns a UUID that sorts by creation time, so the newer of two conflicting records loses. */
export function createId(): string {
  return uuidV7();
}

// Derived ids let two offline devices create the same record. The server verifies them.

export function deriveCalendarExceptionId(projectId: string, date: IsoDate): string {
  return uuidV5(`calendarException:${date}`, projectId);
}

export function deriveBaselineTaskId(projectId: string, taskId: string): string {
  return uuidV5(`baselineTask:${taskId}`, projectId);
}

export function deriveDailyReportId(projectId: string, date: IsoDate): string {
  return uuidV5(`dailyReport:${date}`, projectId);
}

export function deriveReportEntryId(reportId: string, taskId: string): string {
  return uuidV5(`reportEntry:${taskId}`, reportId);
}
