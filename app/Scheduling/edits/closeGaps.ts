import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';

import { UNBOUNDED } from '../graph';
import { getPositions } from '../memoization';
import { getIndexOffset, toStartDate } from '../positions';
import { getSchedule, repositionLeaves } from '../schedule';
import { computeDragBounds } from './dragPreview';
import { getSubtreeRows } from './records';
import { withPropagation } from './withPropagation';

/**
 * Moves the direct and indirect successors of `taskId` that have not started back to their earliest
 * starts. None moves before the project's start or, once the project has progress, before `today`.
 */
export function closeGaps(
  data: ProjectData,
  taskId: string,
  today: IsoDate,
): { changes: Change[]; movedTaskCount: number } {
  const { rows, span, workingCalendar } = getSchedule(data);
  const leaves = getSubtreeRows(data, taskId).filter((row) => !row.isSummary);
  const bounds = computeDragBounds(getPositions(data), leaves, 'move');
  const hasProgress = rows.some((row) => row.progress > 0);
  const minIndex = workingCalendar.getIndex(span && !hasProgress ? span.start : today);
  const { network, startIndexes } = repositionLeaves(data, (leaf) => {
    const isMovable = bounds[leaf.rowIndex] !== -UNBOUNDED && leaf.progress === 0;
    if (!isMovable) return leaf.startIndex;
    return Math.min(leaf.startIndex, minIndex + getIndexOffset(leaf));
  });

  const moves = rows
    .filter((row) => !row.isSummary && startIndexes[row.rowIndex] < row.startIndex)
    .map(({ taskId: id, rowIndex }): Change => {
      const start = toStartDate(network, rowIndex, startIndexes[rowIndex]);
      return { type: 'task', id, fields: { start, propagatedStart: null } };
    });
  return { changes: withPropagation(data, moves), movedTaskCount: moves.length };
}
