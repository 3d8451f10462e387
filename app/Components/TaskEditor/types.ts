import type { DiscardGuard } from '@Hooks/useDiscardGuard';
import type { CategoryType } from '@Stores/categories';
import type { ProjectData } from '@Types/projectData';

import type { TaskSnapshot } from './taskFormValues';

/** Why a task cannot be saved. */
export type TaskRestriction = 'viewer' | 'projectLimit' | 'rowLimit' | 'deleted';

/** The task that the panel shows. For a deleted one, the snapshot is the last that existed. */
export interface OpenTask extends TaskSnapshot {
  data: ProjectData;
  restriction: TaskRestriction | null;
}

export type PickerType = CategoryType | 'assignee' | 'predecessor';

/** Lets the Gantt beside an open form ask before it replaces that form. */
export interface TaskEditorHandle extends Pick<DiscardGuard, 'confirmDiscard'> {
  taskId: string;
}
