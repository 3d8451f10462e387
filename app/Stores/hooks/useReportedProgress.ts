import { selectReportedProgress } from '@Database/reportedProgress';
import type { ReportedProgress } from '@Scheduling/index';
import type { QueryState } from '@Types/query';
import type { RecordType } from '@Types/records';
import { useCallback } from 'react';

import { useFocusedQuery } from './useFocusedQuery';
import type { Query } from './useLiveQuery';

const TRIGGERS: readonly RecordType[] = ['dailyReport', 'reportEntry'];

export function useReportedProgress(projectId: string): QueryState<ReportedProgress[]> {
  const query = useCallback<Query<ReportedProgress[]>>(
    (sql) => selectReportedProgress(sql, projectId),
    [projectId],
  );
  return useFocusedQuery(TRIGGERS, query);
}
