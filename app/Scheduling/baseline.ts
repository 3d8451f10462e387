import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { BaselineTask } from '@Types/records';
import { deriveBaselineTaskId } from '@Utils/ids';

import { type DayExtent, getRowExtent } from './dayExtent';
import { createDeletion } from './edits/records';
import { assertSupportedDate } from './edits/validation';
import { getSchedule } from './schedule';
import type { ScheduleRow } from './types';
import type { WorkingCalendar } from './workingCalendar';

export interface Baseline {
  savedOn: IsoDate;
  /** The agreed finish. Tasks that have been deleted since still count. */
  end: IsoDate;
  tasksByTaskId: ReadonlyMap<string, BaselineTask>;
}

const baselinesByRecords = new WeakMap<readonly BaselineTask[], Baseline>();

/** Returns null when none has been saved. Memoized by the identity of `baselineTasks`. */
export function getBaseline({ baselineTasks }: ProjectData): Baseline | null {
  if (baselineTasks.length === 0) return null;
  const cachedBaseline = baselinesByRecords.get(baselineTasks);
  if (cachedBaseline) return cachedBaseline;

  let { savedOn, end } = baselineTasks[0];
  const tasksByTaskId = new Map<string, BaselineTask>();
  for (const task of baselineTasks) {
    tasksByTaskId.set(task.taskId, task);
    if (task.savedOn > savedOn) savedOn = task.savedOn;
    if (task.end > end) end = task.end;
  }
  const baseline = { savedOn, end, tasksByTaskId };
  baselinesByRecords.set(baselineTasks, baseline);
  return baseline;
}

/** Returns the working days by which `end` is later than `plannedEnd`; negative when earlier. */
export function countSlipDays(
  calendar: WorkingCalendar,
  plannedEnd: IsoDate,
  end: IsoDate,
): number {
  return calendar.getIndexAfter(end) - calendar.getIndexAfter(plannedEnd);
}

/** Returns the slip of `row` in working days, or null when `baseline` lacks it. */
export function getTaskSlip(
  baseline: Baseline | null,
  row: ScheduleRow,
  calendar: WorkingCalendar,
): number | null {
  const task = baseline?.tasksByTaskId.get(row.taskId);
  return task ? countSlipDays(calendar, task.end, row.end) : null;
}

/** Returns the extent of the baseline bar of `row`, or null when `baseline` lacks it. */
export function getBaselineExtent(baseline: Baseline | null, row: ScheduleRow): DayExtent | null {
  const task = baseline?.tasksByTaskId.get(row.taskId);
  if (!task) return null;
  return getRowExtent({ ...row, isMilestone: !task.isSummary && task.durationDays === 0 }, task);
}

/**
 * Replaces the baseline with the current schedule. Every field is written, changed or not, so that
 * the later of two concurrent saves wins each task whole.
 */
export function saveBaseline(data: ProjectData, savedOn: IsoDate): Change[] {
  const projectId = data.project.id;
  const { rows, rowsByTaskId, span } = getSchedule(data);
  if (span) assertSupportedDate(span.end);
  // Deriving an id costs a SHA-1, so the ids of the current baseline are reused.
  const baseline = getBaseline(data);
  const savedTasks = rows.map(({ taskId, start, end, durationDays, isSummary }): Change => ({
    type: 'baselineTask',
    id: baseline?.tasksByTaskId.get(taskId)?.id ?? deriveBaselineTaskId(projectId, taskId),
    fields: { projectId, taskId, start, end, durationDays, isSummary, savedOn, deleted: false },
  }));
  const deletions = data.baselineTasks
    .filter(({ taskId }) => !rowsByTaskId.has(taskId))
    .map(({ id }) => createDeletion('baselineTask', id));
  return [...savedTasks, ...deletions];
}
