import { selectDatedRecords } from '@Database/datedRecords';
import type { DatedRecords } from '@Reports/types';
import type { QueryState } from '@Types/query';
import { useCallback } from 'react';

import { type Query, useLiveQuery } from './useLiveQuery';

const TRIGGERS = ['dailyReport', 'reportEntry', 'instruction', 'membership'] as const;

export function useDatedRecords(projectId: string): QueryState<DatedRecords> {
  const query = useCallback<Query<DatedRecords>>(
    (sql) => selectDatedRecords(sql, projectId),
    [projectId],
  );
  return useLiveQuery(TRIGGERS, query);
}
