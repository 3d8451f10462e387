import type { ProjectData } from '@Types/projectData';
import { type ReactElement, useMemo, useState } from 'react';

import { TaskDetails } from './Components/TaskDetails';
import { TaskForm } from './Components/TaskForm';
import { useTaskRestriction } from './hooks/useTaskRestriction';
import { readTaskSnapshot } from './taskFormValues';

interface TaskEditorPanelProps {
  data: ProjectData;
  taskId: string;
  onClose: () => void;
}

/**
 * A side panel that positions itself over the whole Gantt screen, open while it is mounted. Its
 * `key` must be `taskId`. An open form outlives the deletion of its task and a loss of access, so
 * that typed text stays.
 */
export function TaskEditorPanel({
  data,
  taskId,
  onClose,
}: TaskEditorPanelProps): ReactElement | null {
  const currentSnapshot = useMemo(() => readTaskSnapshot(data, taskId), [data, taskId]);
  const [snapshot, setSnapshot] = useState(currentSnapshot);
  if (currentSnapshot && currentSnapshot !== snapshot) setSnapshot(currentSnapshot);

  const restriction = useTaskRestriction(data.project, currentSnapshot?.row);
  const [hasForm, setHasForm] = useState(restriction === null);
  if (restriction === null && !hasForm) setHasForm(true);

  if (!snapshot) return null;
  const task = { ...snapshot, data, restriction };
  return hasForm ? (
    <TaskForm task={task} onClose={onClose} />
  ) : (
    <TaskDetails task={task} onClose={onClose} />
  );
}
