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
