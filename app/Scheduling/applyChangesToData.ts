import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { Project } from '@Types/records';
import { groupBy } from '@Utils/collections';
import isEqual from 'fast-deep-equal';

import { getIndexesById, shareIndexes } from './recordIndexes';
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
  const indexesById = getIndexesById(records);
  const nextRecords = records.slice();
  const newRecordsById = new Map<string, Item>();
  let hasUpdate = false;
  let hasDeletion = false;
  for (const { id, fields } of changes) {
    const index = indexesById.get(id);
    if (index === undefined) {
      newRecordsById.set(id, { id, ...newRecordsById.get(id), ...fields } as Item);
      continue;
    }
    nextRecords[index] = { ...nextRecords[index], ...fields };
    hasUpdate = true;
    if (fields.deleted) hasDeletion = true;
  }

  const additions = [...newRecordsById.values()].filter(
    (record) => record.projectId === projectId && !record.deleted,
  );
  if (hasDeletion || additions.length > 0) {
    return nextRecords.filter((record) => !record.deleted).concat(additions);
  }
  if (!hasUpdate) return records;
  shareIndexes(records, nextRecords);
  return nextRecords;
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
