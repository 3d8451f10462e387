import { groupBy } from '@Utils/collections';

import { findLastUnfinishedLeaf, type Forecast } from './forecast';
import { NO_PARENT } from './outline';
import { getEdgeBound } from './positions';
import type { ScheduleRow } from './types';

/**
 * Returns the unfinished leaves that decide the forecast finish, each before the one that waits
 * for it. The first has started, or waits for no unfinished task.
 */
export function listDrivingChain({ rows, positions }: Forecast): ScheduleRow[] {
  const { outline, dependencyEdges } = positions.network;
  const edgesByToRow = groupBy(dependencyEdges, (edge) => edge.toRow);

  function findDrivingLeaf(leaf: ScheduleRow): ScheduleRow | null {
    if (leaf.progress > 0) return null;
    for (let row = leaf.rowIndex; row !== NO_PARENT; row = outline.parentRows[row]) {
      for (const edge of edgesByToRow.get(row) ?? []) {
        if (getEdgeBound(positions, edge) !== leaf.startIndex) continue;
        const { rowIndex, descendantCount, endIndex } = rows[edge.fromRow];
        const lastLeaf = findLastUnfinishedLeaf(
          rows.slice(rowIndex, rowIndex + descendantCount + 1),
        );
        if (lastLeaf?.endIndex === endIndex) return lastLeaf;
      }
    }
    return null;
  }

  const chain: ScheduleRow[] = [];
  for (let leaf = findLastUnfinishedLeaf(rows); leaf; leaf = findDrivingLeaf(leaf))
    chain.push(leaf);
  return chain.reverse();
}
