import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';

import { getEdgeBound, type Positions } from '../positions';
import { requireRecord } from './records';

/** Shortens the lag of each dependency that would otherwise move a task from its `positions`. */
export function fitLags(data: ProjectData, positions: Positions): Change[] {
  const changes: Change[] = [];
  for (const edge of positions.network.dependencyEdges) {
    const overlapDays = getEdgeBound(positions, edge) - positions.startIndexes[edge.toRow];
    if (overlapDays <= 0) continue;
    const lagDays = requireRecord(data.dependencies, edge.id).lagDays - overlapDays;
    changes.push({ type: 'dependency', id: edge.id, fields: { lagDays } });
  }
  return changes;
}
