import { useWorkspace } from '@Contexts/WorkspaceContext';
import type { ProjectData } from '@Types/projectData';
import type { QueryState } from '@Types/query';
import type { Project } from '@Types/records';
import { useCallback } from 'react';

import { loadProjectData } from '../projectData';
import { NO_RECORD_TYPES, type Query, useLiveQuery } from './useLiveQuery';
import { useWorkspaceState } from './useWorkspaceState';

/** `useProjectData` for several projects. `projects` must keep its identity between renders. */
export function useProjectDataList(projects: readonly Project[]): QueryState<ProjectData[]> {
  const workspace = useWorkspace();
  const dataList = useWorkspaceState((state) =>
    projects.flatMap(({ id }) => state.projectData.get(id) ?? []),
  );
  const query = useCallback<Query<void>>(
    async (sql) => {
      for (const { id } of projects) await loadProjectData(workspace, sql, id);
    },
    [workspace, projects],
  );
  const loadState = useLiveQuery(NO_RECORD_TYPES, query);
  if (dataList.length === projects.length) return { status: 'ready', data: dataList };
  return loadState.status === 'error' ? loadState : { status: 'loading' };
}
