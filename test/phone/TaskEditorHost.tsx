import { TaskEditorPanel } from '@Components/TaskEditor/TaskEditorPanel';
import { useWorkspace } from '@Contexts/WorkspaceContext';
import { useProjectData } from '@Stores/hooks/useProjectData';
import type { Workspace } from '@Stores/workspace';
import { useEffect, useState } from 'react';

let hostWorkspace: Workspace;

/** Returns the workspace of the open panel, through which a test writes as sync would. */
export function getHostWorkspace() {
  return hostWorkspace;
}

/** Stands in for the Gantt screen, with the panel open on the route's `taskId`. */
export function TaskEditorHost({ route }) {
  const { projectId, taskId } = route.params;
  const workspace = useWorkspace();
  const query = useProjectData(projectId);
  const [isOpen, setIsOpen] = useState(true);
  useEffect(() => {
    hostWorkspace = workspace;
  }, [workspace]);

  if (!isOpen || query.status !== 'ready') return null;
  return <TaskEditorPanel data={query.data} taskId={taskId} onClose={() => setIsOpen(false)} />;
}
