import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { Project } from '@Types/records';
import { groupBy } from '@Utils/collections';
import isEqual from 'fast-deep-equal';

import { buildCalendar } from './workingCalendar';

interface ProjectRecord {
  id: string;
  projectId: string;
  deleted: boolean;
}

function applyToRecords<Item extends ProjectRecord>(
  projectId: string,
  records: readonly Item[],
  changes: readonly Change[] | undefined,
): readonly Item[] {
  if (!changes) return records;
  const fieldsById = new Map<string, Partial<Item>>();
  const creatableIds = new Set<string>();
  for (const change of changes) {
    const fields = change.fields as Partial<Item>;
    const earlierFields = fieldsById.get(change.id);
    fieldsById.set(change.id, earlierFields ? { ...earlierFields, ...fields } : fields);
    if (fields.projectId === projectId) creatableIds.add(change.id);
  }

  const nextRecords: Item[] = [];
  let hasChanged = false;
  for (const record of records) {
    const fields = fieldsById.get(record.id);
    if (!fields?.deleted) nextRecords.push(fields ? { ...record, ...fields } : record);
    if (!fields) continue;
    creatableIds.delete(record.id);
    hasChanged = true;
  }
  for (const id of creatableIds) {
    const record = { id, ...fieldsById.get(id) } as Item;
    if (record.deleted) continue;
    nextRecords.push(record);
    hasChanged = true;
  }
  return hasChanged ? nextRecords : records;
}

/**
 * Returns `data` after `changes`. A change to an id that `data` lacks adds a record only when it
 * has this project's `projectId`, so a change that creates or restores one must list every field.
 */
export function applyChangesToData(data: ProjectData, changes: readonly Change[]): ProjectData {
  const { id } = data.project;
  const changesByType = groupBy(changes, (change) => change.type);
  const project = (changesByType.get('project') ?? [])
    .filter((change) => change.id === id)
    .reduce((record, { fields }) => ({ ...record, ...fields }) as Project, data.project);
  const calendarExceptions = applyToRecords(
    id,
    data.calendarExceptions,
    changesByType.get('calendarException'),
  );
  const hasCalendarChanged =
    calendarExceptions !== data.calendarExceptions ||
    !isEqual(project.workWeek, data.project.workWeek);

  return {
    project,
    calendar: hasCalendarChanged
      ? buildCalendar(project.workWeek, calendarExceptions)
      : data.calendar,
    calendarExceptions,
    workTypes: applyToRecords(id, data.workTypes, changesByType.get('workType')),
    groups: applyToRecords(id, data.groups, changesByType.get('group')),
    tasks: applyToRecords(id, data.tasks, changesByType.get('task')),
    dependencies: applyToRecords(id, data.dependencies, changesByType.get('dependency')),
    assignments: applyToRecords(id, data.assignments, changesByType.get('assignment')),
    baselineTasks: applyToRecords(id, data.baselineTasks, changesByType.get('baselineTask')),
  };
}
