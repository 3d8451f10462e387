import { useWorkspace } from '@Contexts/WorkspaceContext';
import { SCHEDULE_INPUT_TYPES } from '@Database/scheduleCache';
import type { IsoDate } from '@Types/dates';
import type { QueryState } from '@Types/query';
import type { Project, RecordType } from '@Types/records';
import { useCallback, useState } from 'react';

import { loadReportDays, REPORT_PAGE_SIZE, type ReportDay } from '../dailyReports/list';
import { loadReportSource, type ReportSource } from '../dailyReports/source';
import { useFocusedQuery } from './useFocusedQuery';
import type { Query } from './useLiveQuery';

const LIST_TRIGGERS: readonly RecordType[] = ['dailyReport', 'reportEntry', 'calendarException'];
const SOURCE_TRIGGERS: readonly RecordType[] = [
  ...SCHEDULE_INPUT_TYPES,
  'workType',
  'dailyReport',
  'reportEntry',
];

export function useReportDays(
  project: Project,
  today: IsoDate,
): { days: QueryState<ReportDay[]>; loadNextPage: () => void } {
  const [limit, setLimit] = useState(REPORT_PAGE_SIZE);
  const query = useCallback<Query<ReportDay[]>>(
    (sql) => loadReportDays(sql, project, today, limit),
    [project, today, limit],
  );
  const days = useFocusedQuery(LIST_TRIGGERS, query);

  function loadNextPage(): void {
    if (days.status === 'ready' && days.data.length === limit) setLimit(limit + REPORT_PAGE_SIZE);
  }

  return { days, loadNextPage };
}

export function useReportSource(projectId: string, date: IsoDate): QueryState<ReportSource> {
  const workspace = useWorkspace();
  const query = useCallback<Query<ReportSource>>(
    (sql) => loadReportSource(workspace, sql, { projectId, date }),
    [workspace, projectId, date],
  );
  return useFocusedQuery(SOURCE_TRIGGERS, query);
}
