import { keepExistingDates } from '@Import/fit/keepExistingDates';
import type { ImportedCategory, ImportedSchedule } from '@Import/types';
import { getSchedule, ORDER_STEP, withPropagation } from '@Scheduling/index';
import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { Category } from '@Types/records';
import { createId, deriveCalendarExceptionId } from '@Utils/ids';
import { suggestAccent } from '@Utils/suggestAccent';
import { normalizeText } from '@Utils/text';
import type { TFunction } from 'i18next';

import type { CategoryType } from './categories';
import { editSchedule } from './edits';
import { buildProjectChanges, type ProjectValues } from './projects';
import type { Workspace } from './workspace';

type ExistingRecords = Pick<ProjectData, 'tasks' | 'workTypes' | 'groups'>;

/** The stored id for each id of an import. */
type IdMap = Map<string | null, string>;

const NO_RECORDS: ExistingRecords = { tasks: [], workTypes: [], groups: [] };

function getMaxOrder(records: readonly { order: number }[]): number {
  return records.reduce((maxOrder, { order }) => Math.max(maxOrder, order), 0);
}

/** Creates the categories whose names `existing` lacks, and adds every category to `ids`. */
function buildCategoryChanges(
  projectId: string,
  type: CategoryType,
  imported: readonly ImportedCategory[],
  existing: readonly Category[],
  ids: IdMap,
): Change[] {
  const existingIdsByName = new Map(existing.map(({ id, name }) => [normalizeText(name), id]));
  const coloredRecords: Pick<Category, 'color'>[] = [...existing];
  const maxOrder = getMaxOrder(existing);
  return imported.flatMap(({ id: importedId, name }, index): Change[] => {
    const existingId = existingIdsByName.get(normalizeText(name));
    const id = existingId ?? createId();
    ids.set(importedId, id);
    if (existingId) return [];
    const color = suggestAccent(coloredRecords);
    coloredRecords.push({ color });
    const order = maxOrder + (index + 1) * ORDER_STEP;
    return [{ type, id, fields: { projectId, name, color, order, deleted: false } }];
  });
}

function buildCalendarChanges(projectId: string, schedule: ImportedSchedule): Change[] {
  return schedule.calendarExceptions.map((exception) => ({
    type: 'calendarException',
    id: deriveCalendarExceptionId(projectId, exception.date),
    fields: { ...exception, projectId, deleted: false },
  }));
}

/** Gives the imported records their stored ids, and puts the tasks below the existing ones. */
function buildRecordChanges(
  projectId: string,
  schedule: ImportedSchedule,
  existing: ExistingRecords,
): Change[] {
  const common = { projectId, deleted: false };
  const taskIds = schedule.tasks.map(() => createId());
  const ids: IdMap = new Map(schedule.tasks.map(({ id }, index) => [id, taskIds[index]]));
  const categoryChanges = [
    ...buildCategoryChanges(projectId, 'workType', schedule.workTypes, existing.workTypes, ids),
    ...buildCategoryChanges(projectId, 'group', schedule.groups, existing.groups, ids),
  ];
  const orderOffset = getMaxOrder(existing.tasks);
  const taskChanges = schedule.tasks.map(({ id, ...task }, index): Change => ({
    type: 'task',
    id: taskIds[index],
    fields: {
      ...task,
      ...common,
      order: orderOffset + task.order,
      parentId: ids.get(task.parentId) ?? null,
      workTypeId: ids.get(task.workTypeId) ?? null,
      groupId: ids.get(task.groupId) ?? null,
    },
  }));
  const dependencyChanges = schedule.dependencies.map(({ id, ...dependency }): Change => ({
    type: 'dependency',
    id: createId(),
    fields: {
      ...dependency,
      ...common,
      fromTaskId: ids.get(dependency.fromTaskId),
      toTaskId: ids.get(dependency.toTaskId),
    },
  }));
  const assignmentChanges = schedule.assignments.map(({ id, ...assignment }): Change => ({
    type: 'assignment',
    id: createId(),
    fields: { ...assignment, ...common, taskId: ids.get(assignment.taskId) },
  }));
  return [...categoryChanges, ...taskChanges, ...dependencyChanges, ...assignmentChanges];
}

/** Returns the changes that create a project from a file. Its work types replace the preset's. */
export function buildImportedProjectChanges(
  projectId: string,
  values: ProjectValues,
  schedule: ImportedSchedule,
  translate: TFunction,
): Change[] {
  const projectValues = {
    ...values,
    startDate: getSchedule(schedule).span?.start ?? values.startDate,
    workWeek: [...schedule.calendar.workWeek],
  };
  return [
    ...buildProjectChanges(projectId, projectValues, translate).filter(
      ({ type }) => type !== 'workType' || schedule.workTypes.length === 0,
    ),
    ...buildCalendarChanges(projectId, schedule),
    ...buildRecordChanges(projectId, schedule, NO_RECORDS),
  ];
}

/**
 * Appends a schedule that was parsed against the project's calendar, as one undo step that moves no
 * existing task. Resolves to the id of the first new task.
 */
export async function appendImportedSchedule(
  workspace: Workspace,
  projectId: string,
  schedule: ImportedSchedule,
): Promise<string | undefined> {
  const edit = await editSchedule(
    workspace,
    projectId,
    (data) => {
      const calendarChanges = buildCalendarChanges(projectId, schedule);
      const recordChanges = buildRecordChanges(projectId, schedule, data);
      return {
        firstTaskId: recordChanges.find(({ type }) => type === 'task')?.id,
        changes: withPropagation(data, [
          ...calendarChanges,
          ...keepExistingDates(data, calendarChanges),
          ...recordChanges,
        ]),
      };
    },
    'import',
  );
  return edit.firstTaskId;
}
