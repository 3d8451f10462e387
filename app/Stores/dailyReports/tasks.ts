import {
  findRecord,
  getSchedule,
  isActiveOn,
  isOverdueOn,
  type ScheduleRow,
} from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { HexColor, ReportEntry, Task } from '@Types/records';

import type { ProjectAccess } from '../access';
import type { ReportSource } from './source';

export const REPORT_SECTIONS = ['active', 'overdue', 'other'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** A task as a daily report lists it. */
export interface ReportTask {
  taskId: string;
  name: string;
  /** The name of its summary; null at the top level, and without a `leaf`. */
  parentName: string | null;
  section: ReportSection;
  previousProgress: number;
  /** The slider's value before any unsaved move. */
  savedProgress: number;
  color: HexColor;
  /** The task in the current schedule; null once it has been deleted or has become a summary. */
  leaf: { task: Task; wbs: string } | null;
  /** True past the row limit of the plan. */
  isLocked: boolean;
}

interface ListOptions {
  addedTaskIds: readonly string[];
  access: ProjectAccess;
  today: IsoDate;
}

function getSection(row: ScheduleRow, date: IsoDate, previousProgress: number): ReportSection {
  if (isActiveOn(row, date)) return 'active';
  return isOverdueOn({ ...row, progress: previousProgress }, date) ? 'overdue' : 'other';
}

function toRemovedTask(entry: ReportEntry, color: HexColor): ReportTask {
  const { taskId, taskName, previousProgress, progress } = entry;
  return {
    taskId,
    name: taskName,
    parentName: null,
    section: 'active',
    previousProgress,
    savedProgress: progress ?? previousProgress,
    color,
    leaf: null,
    isLocked: false,
  };
}

/**
 * Lists a report's tasks in outline order: its entries, `addedTaskIds`, and the day's active and
 * overdue tasks. The schedule adds nothing to a saved report that is past or read-only.
 */
export function listReportTasks(source: ReportSource, options: ListOptions): ReportTask[] {
  const { data, date, report, entries, pastProgressByTaskId } = source;
  const { addedTaskIds, access, today } = options;
  const isSnapshot = report !== null && (date < today || !access.canEdit);
  const entriesByTaskId = new Map(entries.map((entry) => [entry.taskId, entry]));

  const listedTasks = getSchedule(data).rows.flatMap((row): ReportTask[] => {
    const task = findRecord(data.tasks, row.taskId);
    if (!task || row.isSummary) return [];
    const entry = entriesByTaskId.get(task.id);
    const previousProgress =
      entry?.previousProgress ?? pastProgressByTaskId.get(task.id) ?? task.progress;
    const section = getSection(row, date, previousProgress);
    const isScheduled = !isSnapshot && section !== 'other';
    if (!isScheduled && !entry && !addedTaskIds.includes(task.id)) return [];
    return [
      {
        taskId: task.id,
        name: entry?.taskName ?? task.name,
        parentName: findRecord(data.tasks, row.parentId)?.name ?? null,
        section: isSnapshot ? 'active' : section,
        previousProgress,
        savedProgress: entry?.progress ?? previousProgress,
        color: findRecord(data.workTypes, task.workTypeId)?.color ?? data.project.color,
        leaf: { task, wbs: row.wbs },
        isLocked: row.rowIndex >= access.rowLimit,
      },
    ];
  });

  const listedIds = new Set(listedTasks.map((task) => task.taskId));
  const removedTasks = entries
    .filter((entry) => !listedIds.has(entry.taskId))
    .map((entry) => toRemovedTask(entry, data.project.color));
  return [...listedTasks, ...removedTasks];
}
