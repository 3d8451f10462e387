// Converts between a task's records and the form, which holds numbers as they were typed.
import type { AssignmentItem, PredecessorItem, ScheduleRow, TaskEdit } from '@Scheduling/index';
import { findRecord, getSchedule } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { DependencyType, Task } from '@Types/records';
import { compareIds } from '@Utils/collections';
import { parseNumber } from '@Utils/parseNumber';
import { getFieldValue } from '@Utils/records';

// `useFieldArray` overwrites the `id` of a list item, so a record's id is its `recordId`.

export interface PredecessorValues {
  recordId: string;
  fromTaskId: string;
  type: DependencyType;
  lagDays: string;
}

interface AssignmentValues {
  recordId: string;
  personName: string;
  memberId: string | null;
  hoursPerDay: string;
}

export interface TaskFormValues extends Pick<
  Task,
  'name' | 'start' | 'isEndOfDay' | 'workTypeId' | 'groupId' | 'progress' | 'memo'
> {
  durationDays: string;
  predecessors: PredecessorValues[];
  assignments: AssignmentValues[];
}

/** A task as it is stored. */
export interface TaskSnapshot {
  row: ScheduleRow;
  values: TaskFormValues;
}

/** Returns null when `data` has no task with `taskId`. */
export function readTaskSnapshot(data: ProjectData, taskId: string): TaskSnapshot | null {
  const { rowsByTaskId } = getSchedule(data);
  const row = rowsByTaskId.get(taskId);
  const task = findRecord(data.tasks, taskId);
  if (!row || !task) return null;

  const { name, isEndOfDay, workTypeId, groupId, progress, memo } = task;
  const dependencies = data.dependencies.filter(
    ({ fromTaskId, toTaskId }) => toTaskId === taskId && rowsByTaskId.has(fromTaskId),
  );
  const assignments = data.assignments.filter((assignment) => assignment.taskId === taskId);
  return {
    row,
    values: {
      name,
      start: row.start,
      durationDays: String(task.durationDays),
      isEndOfDay,
      workTypeId,
      groupId,
      progress,
      memo,
      predecessors: dependencies.sort(compareIds).map(({ id, fromTaskId, type, lagDays }) => ({
        recordId: id,
        fromTaskId,
        type,
        lagDays: String(lagDays),
      })),
      assignments: assignments
        .sort(compareIds)
        .map(({ id, personName, memberId, hoursPerDay }) => ({
          recordId: id,
          personName,
          memberId,
          hoursPerDay: String(hoursPerDay),
        })),
    },
  };
}

/** Validation precedes a save, so only a preview can meet text that is not an integer. */
function toDayCount(text: string): number {
  return Math.trunc(parseNumber(text) ?? 0);
}

function toPredecessorItem({ recordId, lagDays, ...values }: PredecessorValues): PredecessorItem {
  return { ...values, id: recordId, lagDays: toDayCount(lagDays) };
}

function toAssignmentItem({ recordId, hoursPerDay, ...values }: AssignmentValues): AssignmentItem {
  return { ...values, id: recordId, hoursPerDay: parseNumber(hoursPerDay) ?? 0 };
}

export function toTaskFields(values: TaskFormValues): TaskEdit['fields'] {
  const { predecessors: _predecessors, assignments: _assignments, ...fields } = values;
  return { ...fields, name: fields.name.trim(), durationDays: toDayCount(fields.durationDays) };
}

/** Returns the edit that writes what differs between `initial` and `edited`. */
export function buildTaskEdit(
  taskId: string,
  initial: TaskFormValues,
  edited: TaskFormValues,
  today: IsoDate,
): TaskEdit {
  const initialFields = toTaskFields(initial);
  const changedEntries = Object.entries(toTaskFields(edited)).filter(
    ([field, value]) => value !== getFieldValue(initialFields, field),
  );
  return {
    taskId,
    fields: Object.fromEntries(changedEntries),
    predecessors: {
      initial: initial.predecessors.map(toPredecessorItem),
      edited: edited.predecessors.map(toPredecessorItem),
    },
    assignments: {
      initial: initial.assignments.map(toAssignmentItem),
      edited: edited.assignments.map(toAssignmentItem),
    },
    today,
  };
}
