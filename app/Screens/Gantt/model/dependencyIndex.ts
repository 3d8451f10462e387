import type { Schedule, ScheduleRow } from '@Scheduling/index';
import type { Dependency, DependencyType } from '@Types/records';

import { HIDDEN_POSITION, type RowLayout } from './rowLayout';

export interface DependencyLine {
  type: DependencyType;
  from: ScheduleRow;
  to: ScheduleRow;
  isIgnored: boolean;
  /** It joins two critical rows and has no slack. */
  isCritical: boolean;
}

/** Returns the lines that touch or cross the rows `firstPosition` to `lastPosition`, inclusive. */
export type DependencyQuery = (firstPosition: number, lastPosition: number) => DependencyLine[];

// These bound the work per tile. More lines than this overlap beyond reading, as in a wide fan.
const MAX_LINES_PER_ROW = 64;
const MAX_LINES_PER_QUERY = 256;

function hasSlack({ type, lagDays }: Dependency, from: ScheduleRow, to: ScheduleRow): boolean {
  const sourceIndex = type.startsWith('F') ? from.endIndex : from.startIndex;
  const targetIndex = type.endsWith('F') ? to.endIndex : to.startIndex;
  return targetIndex > sourceIndex + lagDays;
}

/** A query scans two integers per dependency, and its result is cached. */
export function createDependencyQuery(
  dependencies: readonly Dependency[],
  { rowsByTaskId, ignoredDependencyIds }: Schedule,
  { positions }: RowLayout,
): DependencyQuery {
  const ignoredIds = new Set(ignoredDependencyIds);
  const topPositions = new Int32Array(dependencies.length).fill(HIDDEN_POSITION);
  const bottomPositions = topPositions.slice();
  dependencies.forEach(({ fromTaskId, toTaskId }, index) => {
    const from = rowsByTaskId.get(fromTaskId);
    const to = rowsByTaskId.get(toTaskId);
    if (!from || !to) return;
    topPositions[index] = Math.min(positions[from.rowIndex], positions[to.rowIndex]);
    bottomPositions[index] = Math.max(positions[from.rowIndex], positions[to.rowIndex]);
  });

  /** Keeps the lines that end in these rows, so that the limit drops only passing ones. */
  function findDependencies(firstPosition: number, lastPosition: number): Dependency[] {
    const ending: Dependency[] = [];
    const passing: Dependency[] = [];
    const lineCountsByRow = new Int32Array(lastPosition - firstPosition + 1);
    for (let index = 0; index < dependencies.length; index++) {
      const top = topPositions[index];
      const bottom = bottomPositions[index];
      if (top > lastPosition || bottom < firstPosition || top === HIDDEN_POSITION) continue;
      const fitsTop =
        top >= firstPosition && ++lineCountsByRow[top - firstPosition] <= MAX_LINES_PER_ROW;
      const fitsBottom =
        bottom <= lastPosition && ++lineCountsByRow[bottom - firstPosition] <= MAX_LINES_PER_ROW;
      if (fitsTop || fitsBottom) ending.push(dependencies[index]);
      else passing.push(dependencies[index]);
    }
    return ending.concat(passing.slice(0, Math.max(MAX_LINES_PER_QUERY - ending.length, 0)));
  }

  function toLine(dependency: Dependency): DependencyLine | [] {
    const from = rowsByTaskId.get(dependency.fromTaskId);
    const to = rowsByTaskId.get(dependency.toTaskId);
    if (!from || !to) return [];
    return {
      type: dependency.type,
      from,
      to,
      isIgnored: ignoredIds.has(dependency.id),
      isCritical: from.isCritical && to.isCritical && !hasSlack(dependency, from, to),
    };
  }

  const linesByRange = new Map<string, DependencyLine[]>();
  return (firstPosition, lastPosition) => {
    const key = `${firstPosition} ${lastPosition}`;
    const lines =
      linesByRange.get(key) ?? findDependencies(firstPosition, lastPosition).flatMap(toLine);
    linesByRange.set(key, lines);
    return lines;
  };
}
