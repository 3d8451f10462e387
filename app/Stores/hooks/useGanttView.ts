import { useServices } from '@Contexts/RuntimeContext';
import { useWorkspace } from '@Contexts/WorkspaceContext';
import type { QueryState } from '@Types/query';
import { useCallback, useEffect, useState } from 'react';

import { type GanttView, loadGanttView, saveGanttView } from '../ganttView';
import { NO_RECORD_TYPES, type Query, useLiveQuery } from './useLiveQuery';

export type UpdateGanttView = (update: Partial<GanttView>) => void;

export function useStoredGanttView(projectId: string): QueryState<GanttView> {
  const query = useCallback<Query<GanttView>>((sql) => loadGanttView(sql, projectId), [projectId]);
  return useLiveQuery(NO_RECORD_TYPES, query);
}

/** Holds the view settings, starting from `storedView`, and stores each change. */
export function useGanttView(
  projectId: string,
  storedView: GanttView,
): [GanttView, UpdateGanttView] {
  const workspace = useWorkspace();
  const { reportError } = useServices();
  const [view, setView] = useState(storedView);

  useEffect(() => {
    if (view !== storedView) saveGanttView(workspace, projectId, view).catch(reportError);
  }, [projectId, reportError, storedView, view, workspace]);

  const updateView = useCallback<UpdateGanttView>((update) => {
    setView((current) => ({ ...current, ...update }));
  }, []);
  return [view, updateView];
}
