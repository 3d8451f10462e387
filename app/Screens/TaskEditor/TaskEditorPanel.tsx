import type { ProjectData } from '@Types/projectData';
import type { ReactElement } from 'react';

interface TaskEditorPanelProps {
  data: ProjectData;
  taskId: string;
  onClose: () => void;
}

/** A side panel that positions itself over the whole Gantt screen, open while it is mounted. */
export function TaskEditorPanel(_props: TaskEditorPanelProps): ReactElement | null {
  return null;
}
