import { useWorkspace } from '@Contexts/WorkspaceContext';
import { SCHEDULE_INPUT_TYPES } from '@Database/scheduleCache';
import type { IsoDate } from '@Types/dates';
import type { QueryState } from '@Types/query';
import type { RecordType } from '@Types/records';
import { useCallback } from 'react';

import { loadSiteDays, type SiteDay } from '../siteDays';
import { useFocusedQuery } from './useFocusedQuery';
import type { Query } from './useLiveQuery';

const TRIGGERS: readonly RecordType[] = [
  ...SCHEDULE_INPUT_TYPES,
  'workType',
  'assignment',
  'dailyReport',
];

export function useSiteDays(date: IsoDate, today: IsoDate): QueryState<SiteDay[]> {
  const workspace = useWorkspace();
  const query = useCallback<Query<SiteDay[]>>(
    (sql) => loadSiteDays(workspace, sql, date, today),
    [workspace, date, today],
  );
  return useFocusedQuery(TRIGGERS, query);
}
