import type { Change, RecordFields } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { Assignment, Dependency, Task } from '@Types/records';

import { listIgnoredDependencyIds } from '../network';
import { getDayIndexRange } from '../positions';
import { findRecord } from '../recordIndexes';
import { buildRow } from '../rows';
import { getSchedule } from '../schedule';
import type { ScheduleRow } from '../types';
import { createDeletion, pickChangedFields, requireRecord, requireRow } from './records';
import { assertSupportedDate } from './validation';
import { positionEdit, withPropagation } from './withPropagation';

export type PredecessorItem = Pick<Dependency, 'id' | 'fromTaskId' | 'type' | 'lagDays'>;
export type AssignmentItem = Pick<Assignment, 'id' | 'personName' | 'memberId' | 'hoursPerDay'>;

/**
 * A list as the form opened with it and as the user left it. Only their difference is written,
 * which preserves what a sync changed in the meantime. A new item has a new id.
 */
export interface ListEdit<Item> {
  initial: readonly Item[];
  edited: readonly Item[];
}

export interface TaskEdit {
  taskId: string;
  /** The fields that the user changed. */
  fields: Partial<
    Pick<
      Task,
      | 'name'
      | 'start'
      | 'durationDays'
      | 'isEndOfDay'
      | 'workTypeId'
      | 'groupId'
      | 'progress'
      | 'memo'
    >
  >;
  predecessors?: ListEdit<PredecessorItem>;
  assignments?: ListEdit<AssignmentItem>;
  today: IsoDate;
}

function getTaskFields(data: ProjectData, edit: TaskEdit): RecordFields<'task'> {
  const { taskId, today } = edit;
  const task = requireRecord(data.tasks, taskId);
  const displayedTask = { ...task, start: requireRow(data, taskId).start };
  const fields: RecordFields<'task'> = pickChangedFields(displayedTask, edit.fields);
  if (fields.start !== undefined) {
    assertSupportedDate(fields.start);
    fields.propagatedStart = null;
  }
  if (fields.progress !== undefined) {
    fields.progressDate =
      task.progressDate && task.progressDate > today ? task.progressDate : today;
  }
  return fields;
}

/** `creationFields` are the fields of a new record that its list item lacks. */
function diffList<Item extends { id: string }>(
  type: 'dependency' | 'assignment',
  records: readonly Item[],
  listEdit: ListEdit<Item> | undefined,
  creationFields: RecordFields<'dependency'> | RecordFields<'assignment'>,
): Change[] {
  if (!listEdit) return [];
  const { initial, edited } = listEdit;
  const changes = initial
    .filter(({ id }) => findRecord(records, id) && !findRecord(edited, id))
    .map(({ id }) => createDeletion(type, id));

  for (const { id, ...values } of edited) {
    const initialItem = findRecord(initial, id);
    if (initialItem && !findRecord(records, id)) continue;
    const fields = initialItem
      ? pickChangedFields(initialItem, values)
      : { ...values, ...creationFields };
    changes.push({ type, id, fields } as Change);
  }
  return changes;
}

function listDirectChanges(data: ProjectData, edit: TaskEdit): Change[] {
  const { taskId, predecessors, assignments } = edit;
  const baseFields = { projectId: data.project.id, deleted: false };
  return [
    { type: 'task', id: taskId, fields: getTaskFields(data, edit) },
    ...diffList('dependency', data.dependencies, predecessors, { ...baseFields, toTaskId: taskId }),
    ...diffList('assignment', data.assignments, assignments, { ...baseFields, taskId }),
  ];
}

/** Saves the Task Editor's form as one edit. */
export function saveTask(data: ProjectData, edit: TaskEdit): Change[] {
  return saveTasks(data, [edit]);
}

/** Saves edits of different tasks as one. */
export function saveTasks(data: ProjectData, edits: readonly TaskEdit[]): Change[] {
  return withPropagation(
    data,
    edits.flatMap((edit) => listDirectChanges(data, edit)),
  );
}

export interface TaskOutcome {
  row: ScheduleRow;
  /** The project's finish, when the edit makes it later. */
  laterFinish: IsoDate | null;
  ignoredDependencyIds: readonly string[];
}

/** Returns the outcome of `saveTask` without building the other rows. It throws as that does. */
export function previewTask(data: ProjectData, edit: TaskEdit): TaskOutcome {
  const { positions } = positionEdit(data, listDirectChanges(data, edit));
  const { span, workingCalendar } = getSchedule(data);
  const finish = workingCalendar.getDate(getDayIndexRange(positions).lastDayIndex);
  return {
    row: buildRow(positions, requireRow(data, edit.taskId).rowIndex),
    laterFinish: span && finish > span.end ? finish : null,
    ignoredDependencyIds: listIgnoredDependencyIds(positions.network),
  };
}
