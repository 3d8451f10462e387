import { useServices } from '@Contexts/RuntimeContext';
import { useWorkspace } from '@Contexts/WorkspaceContext';
import { useCallback } from 'react';

import { type GanttView, getGanttView, updateGanttView } from '../ganttView';
import { useWorkspaceState } from './useWorkspaceState';

export type UpdateGanttView = (update: Partial<GanttView>) => void;

export function useGanttView(projectId: string): [GanttView, UpdateGanttView] {
  const workspace = useWorkspace();
  const { reportError } = useServices();
  const view = useWorkspaceState((state) => getGanttView(state, projectId));
  const updateView = useCallback<UpdateGanttView>(
    (update) => void updateGanttView(workspace, projectId, update).catch(reportError),
    [projectId, reportError, workspace],
  );
  return [view, updateView];
}
