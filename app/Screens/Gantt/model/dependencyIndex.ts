import type { Schedule, ScheduleRow } from '@Scheduling/index';
import type { Dependency, DependencyType } from '@Types/records';
import { groupBy } from '@Utils/collections';

import { HIDDEN_POSITION, type RowLayout } from './rowLayout';

export interface DependencyLine {
  type: DependencyType;
  from: ScheduleRow;
  to: ScheduleRow;
  firstPosition: number;
  lastPosition: number;
  isIgnored: boolean;
  /** It joins two critical rows and has no slack. */
  isCritical: boolean;
}

/** Returns the lines that touch or cross the rows `firstPosition` to `lastPosition`, inclusive. */
export type DependencyQuery = (firstPosition: number, lastPosition: number) => DependencyLine[];

/** A line of level `n` spans fewer than 2^n rows. */
const LEVEL_COUNT = 17;

// These bound the work per tile. More lines than this overlap beyond reading, as in a wide fan.
const MAX_LINES_PER_ROW = 32;
const MAX_LINES_PER_QUERY = 256;

function getBucketKey(level: number, bucketIndex: number): number {
  return bucketIndex * LEVEL_COUNT + level;
}

function hasSlack({ type, lagDays }: Dependency, from: ScheduleRow, to: ScheduleRow): boolean {
  const sourceIndex = type.startsWith('F') ? from.endIndex : from.startIndex;
  const targetIndex = type.endsWith('F') ? to.endIndex : to.startIndex;
  return targetIndex > sourceIndex + lagDays;
}

/** Buckets the lines by length and first row, so that a query reads only the lines near it. */
export function createDependencyQuery(
  dependencies: readonly Dependency[],
  schedule: Schedule,
  { positions }: RowLayout,
): DependencyQuery {
  const ignoredIds = new Set(schedule.ignoredDependencyIds);
  const lines: DependencyLine[] = [];
  for (const dependency of dependencies) {
    const from = schedule.rowsByTaskId.get(dependency.fromTaskId);
    const to = schedule.rowsByTaskId.get(dependency.toTaskId);
    if (!from || !to) continue;
    const firstPosition = Math.min(positions[from.rowIndex], positions[to.rowIndex]);
    if (firstPosition === HIDDEN_POSITION) continue;
    lines.push({
      type: dependency.type,
      from,
      to,
      firstPosition,
      lastPosition: Math.max(positions[from.rowIndex], positions[to.rowIndex]),
      isIgnored: ignoredIds.has(dependency.id),
      isCritical: from.isCritical && to.isCritical && !hasSlack(dependency, from, to),
    });
  }
  const buckets = groupBy(lines, ({ firstPosition, lastPosition }) => {
    const level = Math.ceil(Math.log2(lastPosition - firstPosition + 1));
    return getBucketKey(level, firstPosition >> level);
  });

  const linesByFirstPosition = groupBy(lines, (line) => line.firstPosition);
  const linesByLastPosition = groupBy(lines, (line) => line.lastPosition);

  return (firstPosition, lastPosition) => {
    // The lines that end in these rows come first, so that the limit drops only passing ones.
    const matches = new Set<DependencyLine>();
    for (let position = firstPosition; position <= lastPosition; position++) {
      for (const linesByPosition of [linesByFirstPosition, linesByLastPosition]) {
        const rowLines = linesByPosition.get(position) ?? [];
        for (const line of rowLines.slice(0, MAX_LINES_PER_ROW)) matches.add(line);
      }
    }
    for (let level = 0; level < LEVEL_COUNT; level++) {
      for (let index = (firstPosition >> level) - 1; index <= lastPosition >> level; index++) {
        for (const line of buckets.get(getBucketKey(level, index)) ?? []) {
          if (matches.size >= MAX_LINES_PER_QUERY) return [...matches];
          if (line.firstPosition <= lastPosition && line.lastPosition >= firstPosition) {
            matches.add(line);
          }
        }
      }
    }
    return [...matches];
  };
}
