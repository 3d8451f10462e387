import type { ProjectData } from '@Types/projectData';
import { type ReactElement, type Ref, useMemo, useState } from 'react';

import { TaskDetails } from './Components/TaskDetails';
import { TaskForm } from './Components/TaskForm';
import { useTaskRestriction } from './hooks/useTaskRestriction';
import { readTaskSnapshot } from './taskFormValues';
import type { TaskEditorHandle } from './types';

interface TaskEditorPanelProps {
  /** Null while the panel is read-only. */
  ref?: Ref<TaskEditorHandle>;
  data: ProjectData;
  taskId: string;
  onClose: () => void;
}

/**
 * A side panel, open while it is mounted: over the whole Gantt screen or, in a wide window, the
 * next item of its parent's row. Its `key` must be `taskId`. An open form outlives the deletion of
 * its task and a loss of access, so that typed text stays.
 */
export function TaskEditorPanel({
  ref,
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
    <TaskForm ref={ref} task={task} onClose={onClose} />
  ) : (
    <TaskDetails task={task} onClose={onClose} />
  );
}
