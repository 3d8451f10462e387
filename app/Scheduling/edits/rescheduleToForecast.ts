import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import { indexById } from '@Utils/collections';

import { computeForecast, markStartedLeaves } from '../forecast';
import { getEdgeBound, type Positions } from '../positions';
import { getSchedule, repositionLeaves } from '../schedule';
import { withPropagation } from './withPropagation';

/** Shortens the lag of each dependency that would otherwise move a task from its `positions`. */
function fitLags(data: ProjectData, positions: Positions): Change[] {
  const dependenciesById = indexById(data.dependencies);
  return positions.network.dependencyEdges.flatMap((edge): Change[] => {
    const overlapDays = getEdgeBound(positions, edge) - positions.startIndexes[edge.toRow];
    const dependency = dependenciesById.get(edge.id);
    if (!dependency || overlapDays <= 0) return [];
    return [
      { type: 'dependency', id: edge.id, fields: { lagDays: dependency.lagDays - overlapDays } },
    ];
  });
}

/**
 * Moves each leaf whose forecast is later than its schedule. Durations stay: a longer one would
 * raise the remaining days, and with them the next forecast.
 */
export function rescheduleToForecast(data: ProjectData, today: IsoDate): Change[] {
  const { rows } = getSchedule(data);
  const forecast = computeForecast(data, today);
  const moves = forecast.rows
    .filter((row) => !row.isSummary && row.startIndex > rows[row.rowIndex].startIndex)
    .map(({ taskId, rowIndex, start, startIndex, progress }): Change => {
      const isPropagated =
        progress === 0 && startIndex === forecast.positions.earliestStartIndexes[rowIndex];
      const fields = isPropagated ? { propagatedStart: start } : { start, propagatedStart: null };
      return { type: 'task', id: taskId, fields };
    });
  const positions = repositionLeaves(
    data,
    (leaf) => Math.max(leaf.startIndex, forecast.rows[leaf.rowIndex].startIndex),
    markStartedLeaves(rows),
  );
  return withPropagation(data, [...moves, ...fitLags(data, positions)]);
}
