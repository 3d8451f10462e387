import { useWorkspace } from '@Contexts/WorkspaceContext';
import type { ProjectData } from '@Types/projectData';
import type { QueryState } from '@Types/query';
import { useCallback, useMemo } from 'react';

import { loadProjectData } from '../projectData';
import { NO_RECORD_TYPES, type Query, useLiveQuery } from './useLiveQuery';
import { useWorkspaceState } from './useWorkspaceState';

/** Loads a project's schedule, which the store then keeps current. */
export function useProjectData(projectId: string): QueryState<ProjectData> {
  const workspace = useWorkspace();
  const data = useWorkspaceState((state) => state.projectData.get(projectId));
  const query = useCallback<Query<ProjectData>>(
    (sql) => loadProjectData(workspace, sql, projectId),
    [workspace, projectId],
  );
  const loadState = useLiveQuery(NO_RECORD_TYPES, query);
  const readyState = useMemo(() => data && { status: 'ready' as const, data }, [data]);
  return readyState ?? loadState;
}
