import { DEFAULT_HOURS_PER_DAY } from '@Constants/fields';
import { escapeCell, formatAssignees, formatPredecessors } from '@Import/cellNotation';
import { getSchedule, type PredecessorItem, type ScheduleRow } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import type { Dependency } from '@Types/records';
import { groupBy } from '@Utils/collections';
import type { DateFormatter } from '@Utils/dateFormatter';
import { roundPercent } from '@Utils/roundPercent';

import type { ChartModel } from '../hooks/useChartModel';
import { type TableField, VALUE_FIELDS } from './columns';

type CellSource = Pick<ChartModel, 'data' | 'getName' | 'getAssignments'>;

const DEFAULT_HOURS_SUFFIX = new RegExp(` \\[${DEFAULT_HOURS_PER_DAY}h]$`);
const TEXT_FIELDS: readonly TableField[] = ['name', 'predecessors', 'assignees'];

const dependenciesBySuccessorCache = new WeakMap<object, Map<string, Dependency[]>>();

/** Returns the dependencies that lead to `taskId`, in the outline order of their predecessors. */
export function listPredecessors(
  data: ProjectData,
  taskId: string,
): { item: PredecessorItem; row: ScheduleRow }[] {
  const dependenciesBySuccessor =
    dependenciesBySuccessorCache.get(data.dependencies) ??
    groupBy(data.dependencies, ({ toTaskId }) => toTaskId);
  dependenciesBySuccessorCache.set(data.dependencies, dependenciesBySuccessor);
  const { rowsByTaskId } = getSchedule(data);
  return (dependenciesBySuccessor.get(taskId) ?? [])
    .flatMap(({ id, fromTaskId, type, lagDays }) => {
      const row = rowsByTaskId.get(fromTaskId);
      return row ? { item: { id, fromTaskId, type, lagDays }, row } : [];
    })
    .sort((left, right) => left.row.rowIndex - right.row.rowIndex);
}

export function formatCell(
  { data, getName, getAssignments }: CellSource,
  row: ScheduleRow,
  field: TableField,
  formatDate: DateFormatter['formatDate'],
): string {
  switch (field) {
    case 'wbs':
      return row.wbs;
    case 'name':
      return getName(row.taskId);
    case 'start':
    case 'end':
      return formatDate(row[field], 'dayMonthYear');
    case 'duration':
      return String(row.durationDays);
    case 'progress':
      return `${roundPercent(row.progress)}%`;
    case 'predecessors':
      return listPredecessors(data, row.taskId)
        .map(({ item, row: { wbs } }) =>
          item.type === 'FS' && item.lagDays === 0 ? wbs : formatPredecessors([{ ...item, wbs }]),
        )
        .join(', ');
    case 'assignees':
      return getAssignments(row)
        .map((assignment) => formatAssignees([assignment]).replace(DEFAULT_HOURS_SUFFIX, ''))
        .join(', ');
  }
}

/** Returns a cell, or for `wbs` the whole row, as text that a spreadsheet pastes unchanged. */
export function formatForClipboard(
  source: CellSource,
  row: ScheduleRow,
  field: TableField,
): string {
  if (field === 'wbs') {
    return VALUE_FIELDS.map((valueField) => formatForClipboard(source, row, valueField))
      .map((cell) => (cell.startsWith('"') ? `"${cell.replace(/"/g, '""')}"` : cell))
      .join('\t');
  }
  const text = formatCell(source, row, field, (isoDate) => isoDate);
  return TEXT_FIELDS.includes(field) ? escapeCell(text) : text;
}
