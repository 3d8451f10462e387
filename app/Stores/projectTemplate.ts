// Copies a project as a template for a new one.
import { MAX_DATE } from '@Constants/limits';
import { findRecord, getSchedule, type Schedule } from '@Scheduling/index';
import type { Change } from '@Types/changes';
import type { DateRange, IsoDate } from '@Types/dates';
import { EditError } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';
import type { Project } from '@Types/records';
import { sortByOrder } from '@Utils/collections';
import { isSupportedDate } from '@Utils/dates';
import { createId, deriveCalendarExceptionId } from '@Utils/ids';

export type CopyValues = Pick<Project, 'name' | 'startDate' | 'color'>;

/** Maps the id of a task, work type or group to the id of its copy. */
type CopyIds = ReadonlyMap<string | null, string>;

/** Moves `date` by the working days from the start of `schedule` to `startDate`. */
function shiftDate(
  { workingCalendar, span }: Schedule,
  startDate: IsoDate,
  date: IsoDate,
): IsoDate {
  const offsetDays = workingCalendar.getIndex(date) - workingCalendar.getIndex(span?.start ?? date);
  return workingCalendar.addWorkingDays(startDate, offsetDays);
}

/** Returns the dates of a copy that begins on `startDate`; null for a project without tasks. */
export function getCopyDateRange(data: ProjectData, startDate: IsoDate): DateRange | null {
  const schedule = getSchedule(data);
  if (!schedule.span) return null;
  return {
    start: shiftDate(schedule, startDate, schedule.span.start),
    end: shiftDate(schedule, startDate, schedule.span.end),
  };
}

export function isCopyInDateRange(data: ProjectData, startDate: IsoDate): boolean {
  return isSupportedDate(getCopyDateRange(data, startDate)?.end ?? startDate);
}

function copyTasks(
  data: ProjectData,
  projectId: string,
  copyIds: CopyIds,
  startDate: IsoDate,
): Change[] {
  const schedule = getSchedule(data);
  return schedule.rows.flatMap((row): Change[] => {
    const id = copyIds.get(row.taskId);
    const task = findRecord(data.tasks, row.taskId);
    if (!id || !task) return [];
    const { id: _id, ...values } = task;
    const fields = {
      ...values,
      projectId,
      parentId: copyIds.get(row.parentId) ?? null,
      workTypeId: copyIds.get(task.workTypeId) ?? null,
      groupId: copyIds.get(task.groupId) ?? null,
      start: shiftDate(schedule, startDate, row.start),
      propagatedStart: null,
      progress: 0,
      progressDate: null,
    };
    return [{ type: 'task', id, fields }];
  });
}

function copyDependencies(data: ProjectData, projectId: string, copyIds: CopyIds): Change[] {
  const ignoredIds = new Set(getSchedule(data).ignoredDependencyIds);
  return data.dependencies.flatMap(({ id, ...dependency }): Change[] => {
    const fromTaskId = copyIds.get(dependency.fromTaskId);
    const toTaskId = copyIds.get(dependency.toTaskId);
    if (!fromTaskId || !toTaskId || ignoredIds.has(id)) return [];
    const fields = { ...dependency, projectId, fromTaskId, toTaskId };
    return [{ type: 'dependency', id: createId(), fields }];
  });
}

/** The copy has no members, so each assignee is kept by name alone. */
function copyAssignments(data: ProjectData, projectId: string, copyIds: CopyIds): Change[] {
  return data.assignments.flatMap(({ id: _id, ...assignment }): Change[] => {
    const taskId = copyIds.get(assignment.taskId);
    if (!taskId) return [];
    const fields = { ...assignment, projectId, taskId, memberId: null };
    return [{ type: 'assignment', id: createId(), fields }];
  });
}

/**
 * Returns the changes that create a copy of `data` whose first task starts on `values.startDate`.
 * It has the schedule, calendar and settings, and no progress, location or members.
 */
export function buildCopyChanges(
  data: ProjectData,
  projectId: string,
  values: CopyValues,
): Change[] {
  if (!isCopyInDateRange(data, values.startDate)) {
    throw new EditError(
      'dateOutOfRange',
      `A copy with startDate ${values.startDate} ends after ${MAX_DATE}.`,
    );
  }
  const { industryPreset, featureToggles, requiredReportFields, workWeek } = data.project;
  const changes: Change[] = [
    {
      type: 'project',
      id: projectId,
      fields: {
        ...values,
        name: values.name.trim(),
        industryPreset,
        featureToggles,
        requiredReportFields,
        workWeek,
        location: null,
        createdAt: new Date().toISOString(),
        deleted: false,
      },
    },
  ];
  for (const { id: _id, ...exception } of data.calendarExceptions) {
    const id = deriveCalendarExceptionId(projectId, exception.date);
    changes.push({ type: 'calendarException', id, fields: { ...exception, projectId } });
  }

  // New ids ascend, so creating them in display order keeps the order of records with equal `order`.
  const copyIds = new Map<string | null, string>();
  for (const [type, categories] of [
    ['workType', data.workTypes],
    ['group', data.groups],
  ] as const) {
    for (const { id, ...category } of sortByOrder(categories)) {
      const copyId = createId();
      copyIds.set(id, copyId);
      changes.push({ type, id: copyId, fields: { ...category, projectId } });
    }
  }
  for (const { taskId } of getSchedule(data).rows) copyIds.set(taskId, createId());

  return changes.concat(
    copyTasks(data, projectId, copyIds, values.startDate),
    copyDependencies(data, projectId, copyIds),
    copyAssignments(data, projectId, copyIds),
  );
}
