import { useWorkspace } from '@Contexts/WorkspaceContext';
import { SCHEDULE_INPUT_TYPES } from '@Database/scheduleCache';
import type { IsoDate } from '@Types/dates';
import type { QueryState } from '@Types/query';
import type { RecordType } from '@Types/records';
import { useCallback } from 'react';

import { loadSites, type Site } from '../siteOverview';
import { type Query, useLiveQuery } from './useLiveQuery';

const PROJECT_TYPES: readonly RecordType[] = ['project'];

/** Unless `isVisible`, schedule edits run no query; the list catches up when it is shown again. */
export function useSites(today: IsoDate, isVisible: boolean): QueryState<Site[]> {
  const workspace = useWorkspace();
  const query = useCallback<Query<Site[]>>(
    (sql) => loadSites(workspace, sql, today),
    [workspace, today],
  );
  return useLiveQuery(isVisible ? SCHEDULE_INPUT_TYPES : PROJECT_TYPES, query);
}
