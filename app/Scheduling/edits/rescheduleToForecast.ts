import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';

import { computeForecastPositions, markStartedLeaves } from '../forecast';
import { toStartDate } from '../positions';
import { getSchedule, repositionLeaves } from '../schedule';
import { fitLags } from './fitLags';
import { withPropagation } from './withPropagation';

/**
 * Moves each leaf whose forecast is later than its schedule. Durations stay: a longer one would
 * raise the remaining days, and with them the next forecast.
 */
export function rescheduleToForecast(data: ProjectData, today: IsoDate): Change[] {
  const { rows } = getSchedule(data);
  const { network, startIndexes, earliestStartIndexes } = computeForecastPositions(data, today);
  const moves = rows
    .filter((row) => !row.isSummary && startIndexes[row.rowIndex] > row.startIndex)
    .map(({ taskId, rowIndex, progress }): Change => {
      const startIndex = startIndexes[rowIndex];
      const start = toStartDate(network, rowIndex, startIndex);
      const isPropagated = progress === 0 && startIndex === earliestStartIndexes[rowIndex];
      const fields = isPropagated ? { propagatedStart: start } : { start, propagatedStart: null };
      return { type: 'task', id: taskId, fields };
    });
  const positions = repositionLeaves(
    data,
    (leaf) => Math.max(leaf.startIndex, startIndexes[leaf.rowIndex]),
    markStartedLeaves(rows),
  );
  return withPropagation(data, [...moves, ...fitLags(data, positions)]);
}
