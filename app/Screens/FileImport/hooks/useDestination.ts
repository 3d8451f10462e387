import { usePlanGate } from '@Hooks/usePlanGate';
import { FREE_ROW_LIMIT, type ProjectAccess } from '@Stores/access';
import type { ProjectData } from '@Types/projectData';
import type { Role } from '@Types/records';
import { useState } from 'react';

/** An existing project to which the user may append. */
export interface AppendTarget {
  data: ProjectData;
  access: ProjectAccess;
}

export const DESTINATION_TYPES = ['existingProject', 'newProject'] as const;
type DestinationType = (typeof DESTINATION_TYPES)[number];

export interface Destination {
  type: DestinationType;
  /** Absent when a new project is the only choice. */
  setType?: (type: DestinationType) => void;
  /** The project that receives the tasks; absent for a new project. */
  data?: ProjectData;
  role: Role;
  /** How many of the imported rows the plan leaves editable. */
  editableRowCount: number;
}

export function useDestination(target: AppendTarget | undefined): Destination {
  const { isPaid } = usePlanGate();
  const [type, setType] = useState<DestinationType>('existingProject');
  if (target && type === 'existingProject') {
    const { data, access } = target;
    const editableRowCount = Math.max(access.rowLimit - data.tasks.length, 0);
    return { type, setType, data, role: access.role, editableRowCount };
  }
  return {
    type: 'newProject',
    setType: target && setType,
    role: 'owner',
    editableRowCount: isPaid ? Infinity : FREE_ROW_LIMIT,
  };
}
