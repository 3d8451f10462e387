import { findRecord, getSchedule } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives a task's WBS number and name: "2.1 Formwork". */
export function useTaskLabel(data: ProjectData): (taskId: string) => string {
  const { t } = useTranslation();
  return useMemo(() => {
    const { rowsByTaskId } = getSchedule(data);
    const untitledName = t('common.untitledTask');
    return (taskId) => {
      const row = rowsByTaskId.get(taskId);
      if (!row) return t('taskEditor.predecessors.deletedTask');
      return `${row.wbs} ${findRecord(data.tasks, taskId)?.name || untitledName}`;
    };
  }, [data, t]);
}
