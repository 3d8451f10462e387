import { useWorkspace } from '@Contexts/WorkspaceContext';
import { SCHEDULE_INPUT_TYPES } from '@Database/scheduleCache';
import type { IsoDate } from '@Types/dates';
import type { QueryState } from '@Types/query';
import type { RecordType } from '@Types/records';
import { useCallback } from 'react';

import { loadSites, type Site } from '../siteOverview';
import { useFocusedQuery } from './useFocusedQuery';
import type { Query } from './useLiveQuery';

const PROJECT_TYPES: readonly RecordType[] = ['project'];

/** Behind another screen, schedule edits run no query; the list catches up when it is shown. */
export function useSites(today: IsoDate): QueryState<Site[]> {
  const workspace = useWorkspace();
  const query = useCallback<Query<Site[]>>(
    (sql) => loadSites(workspace, sql, today),
    [workspace, today],
  );
  return useFocusedQuery(SCHEDULE_INPUT_TYPES, query, PROJECT_TYPES);
}
