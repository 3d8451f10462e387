import type { ProjectData } from '@Types/projectData';
import type { Instruction } from '@Types/records';
import { groupBy, sortByOrder } from '@Utils/collections';
import { normalizeText } from '@Utils/text';

import type { TaskDetail } from './taskDetails';
import type { ReportFilter } from './types';

/** Returns the project's groups, then its assignees. Spellings of one name count as one person. */
export function listReportFilters({ groups, assignments }: ProjectData): ReportFilter[] {
  const personNames = [...new Set(assignments.map(({ personName }) => personName))].sort();
  return [
    ...sortByOrder(groups).map(({ id, name }): ReportFilter => ({ type: 'group', key: id, name })),
    ...[...groupBy(personNames, normalizeText)].map(([key, [name]]): ReportFilter => ({
      type: 'assignee',
      key,
      name,
    })),
  ];
}

export function matchesTask(filter: ReportFilter, { task, assignments }: TaskDetail): boolean {
  if (filter.type === 'group') return task.groupId === filter.key;
  return assignments.some(({ personName }) => normalizeText(personName) === filter.key);
}

/** An instruction has no group, so only an assignee filter excludes any. */
export function matchesInstruction(
  filter: ReportFilter,
  { fromName, toName }: Instruction,
): boolean {
  return filter.type === 'group' || [fromName, toName].map(normalizeText).includes(filter.key);
}
