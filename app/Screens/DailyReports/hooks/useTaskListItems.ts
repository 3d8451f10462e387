import { listDraftTaskIds } from '@Stores/dailyReports/drafts';
import { listReportTasks, type ReportSection } from '@Stores/dailyReports/tasks';
import type { ReportDraft } from '@Types/dailyReports';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { buildTaskListItems, type TaskListItem } from '../taskListItems';
import type { ReportProps } from '../types';

/** Returns the rows of the task list, which keep their identity while a slider moves. */
export function useTaskListItems(
  { source, access, today }: ReportProps,
  draft: ReportDraft,
): { items: TaskListItem[]; expandSection: (section: ReportSection) => void } {
  const [expandedSections, setExpandedSections] = useState<readonly ReportSection[]>([]);
  const getStableTaskIds = useShallow(listDraftTaskIds);
  const addedTaskIds = getStableTaskIds(draft);

  const items = useMemo(() => {
    const tasks = listReportTasks(source, { addedTaskIds, access, today });
    const reportedTaskIds = source.entries
      .filter(({ progress }) => progress !== null)
      .map(({ taskId }) => taskId);
    return buildTaskListItems(
      tasks,
      expandedSections,
      new Set([...addedTaskIds, ...reportedTaskIds]),
    );
  }, [source, addedTaskIds, access, today, expandedSections]);

  return { items, expandSection: (section) => setExpandedSections([...expandedSections, section]) };
}
