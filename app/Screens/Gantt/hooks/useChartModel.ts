import { usePlanGate } from '@Hooks/usePlanGate';
import { useToday } from '@Hooks/useToday';
import {
  type Baseline,
  type DayExtent,
  findRecord,
  getBaseline,
  getSchedule,
  type Schedule,
  type ScheduleRow,
  toDayExtent,
} from '@Scheduling/index';
import type { ProjectAccess } from '@Stores/access';
import { findRowAbove } from '@Stores/ganttEdits';
import type { GanttView } from '@Stores/ganttView';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { Assignment, Category, HexColor, Task } from '@Types/records';
import { groupBy, indexById, sortByOrder } from '@Utils/collections';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDependencyQuery, type DependencyQuery } from '../model/dependencyIndex';
import { buildRowLayout, type RowLayout } from '../model/rowLayout';
import type { NamingTarget } from './useRowNaming';

/** What the chart draws. It is built once per edit or setting, never per scroll or drag step. */
export interface ChartModel {
  data: ProjectData;
  schedule: Schedule;
  today: IsoDate;
  access: ProjectAccess;
  layout: RowLayout;
  /** The days of all tasks; without tasks, the project's start date. */
  projectExtent: DayExtent;
  queryDependencies: DependencyQuery;
  collapsedTaskIds: ReadonlySet<string>;
  /** Null without a filter, and when the filter's group has been deleted. */
  filterGroup: Category | null;
  /** The work types or groups that colour at least one bar. */
  legendCategories: Category[];
  showsCriticalPath: boolean;
  showsProgressLine: boolean;
  /** Null when none is saved or it is hidden. */
  baseline: Baseline | null;
  getName: (taskId: string) => string;
  /** Empty for a summary, whose own assignments count nowhere. */
  getAssignments: (row: ScheduleRow) => readonly Assignment[];
  getAssignees: (row: ScheduleRow) => string;
  getColor: (taskId: string) => HexColor;
  canEditRow: (row: ScheduleRow) => boolean;
}

function getDraftRowIndex(schedule: Schedule, target: NamingTarget | null): number | null {
  if (target?.type !== 'draft') return null;
  const rowAbove = findRowAbove(schedule, target.aboveTaskIds);
  return rowAbove ? rowAbove.rowIndex + rowAbove.descendantCount + 1 : schedule.rows.length;
}

export function useChartModel(
  data: ProjectData,
  access: ProjectAccess,
  view: GanttView,
  namingTarget: NamingTarget | null,
): ChartModel {
  const { t } = useTranslation();
  const today = useToday();
  const showsCriticalPath = usePlanGate().isPaid && view.showsCriticalPath;
  const {
    colorBy,
    groupId,
    showsBaseline,
    showsProgressLine,
    collapsedTaskIds: collapsedIdList,
  } = view;

  return useMemo(() => {
    const schedule = getSchedule(data);
    const { startDate } = data.project;
    const findTask = (taskId: string): Task | undefined => findRecord(data.tasks, taskId);
    const assignmentsByTaskId = groupBy(data.assignments, ({ taskId }) => taskId);
    const getAssignments = ({ taskId, isSummary }: ScheduleRow): Assignment[] =>
      isSummary ? [] : (assignmentsByTaskId.get(taskId) ?? []);
    const collapsedTaskIds = new Set(collapsedIdList);
    const filterGroup = data.groups.find(({ id }) => id === groupId) ?? null;
    const layout = buildRowLayout(schedule, {
      collapsedTaskIds,
      matchesFilter: filterGroup && (({ taskId }) => findTask(taskId)?.groupId === groupId),
      draftRowIndex: getDraftRowIndex(schedule, namingTarget),
    });

    const categories = colorBy === 'group' ? data.groups : data.workTypes;
    const categoriesById = indexById(categories);
    const categoryField = `${colorBy}Id` as const;
    const findCategory = (taskId: string): Category | undefined =>
      categoriesById.get(findTask(taskId)?.[categoryField] ?? '');
    const usedCategoryIds = new Set<string | null>();
    for (const task of data.tasks) {
      if (usedCategoryIds.has(task[categoryField])) continue;
      if (!schedule.rowsByTaskId.get(task.id)?.isSummary) usedCategoryIds.add(task[categoryField]);
    }

    return {
      data,
      schedule,
      today,
      access,
      layout,
      projectExtent: toDayExtent(schedule.span ?? { start: startDate, end: startDate }),
      queryDependencies: createDependencyQuery(data.dependencies, schedule, layout),
      collapsedTaskIds,
      filterGroup,
      legendCategories: sortByOrder(categories).filter(({ id }) => usedCategoryIds.has(id)),
      showsCriticalPath,
      showsProgressLine,
      baseline: showsBaseline ? getBaseline(data) : null,
      getName: (taskId) => findTask(taskId)?.name || t('common.untitledTask'),
      getAssignments,
      getAssignees: (row) =>
        getAssignments(row)
          .map(({ personName }) => personName)
          .join(', '),
      getColor: (taskId) => findCategory(taskId)?.color ?? data.project.color,
      canEditRow: (row) => access.canEdit && row.rowIndex < access.rowLimit,
    };
  }, [
    access,
    collapsedIdList,
    colorBy,
    data,
    groupId,
    namingTarget,
    showsBaseline,
    showsCriticalPath,
    showsProgressLine,
    t,
    today,
  ]);
}
