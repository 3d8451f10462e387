import type { TaskEditorHandle } from '@Components/TaskEditor/types';
import { type RefObject, useCallback, useRef, useState } from 'react';

interface TaskEditorState {
  editedTaskId: string | null;
  editorRef: RefObject<TaskEditorHandle | null>;
  /** Opens a task, or with null closes the editor. It asks first when the open form has changes. */
  requestTask: (taskId: string | null) => void;
  closeEditor: () => void;
}

export function useTaskEditor(): TaskEditorState {
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const editorRef = useRef<TaskEditorHandle>(null);

  const requestTask = useCallback(async (taskId: string | null) => {
    const form = editorRef.current;
    if (!form || (form.taskId !== taskId && (await form.confirmDiscard()))) setEditedTaskId(taskId);
  }, []);

  return { editedTaskId, editorRef, requestTask, closeEditor: () => setEditedTaskId(null) };
}
