import type { Schedule, ScheduleRow } from '@Scheduling/index';

export const HIDDEN_POSITION = -1;

/** The rows on screen. A position counts shown rows; a `rowIndex` counts all rows of the outline. */
export interface RowLayout {
  /** By position. Null is the draft: the new row that is being named. */
  rows: readonly (ScheduleRow | null)[];
  /** By `rowIndex`. */
  positions: Int32Array;
  draftPosition: number;
}

interface LayoutOptions {
  collapsedTaskIds: ReadonlySet<string>;
  /** Null shows every row. Otherwise the matching leaves are shown, with their ancestors. */
  matchesFilter: ((row: ScheduleRow) => boolean) | null;
  /** The `rowIndex` that the draft will take; null without a draft. */
  draftRowIndex: number | null;
}

export function listAncestorIds({ rowsByTaskId }: Schedule, taskId: string): string[] {
  const ancestorIds: string[] = [];
  let parentId = rowsByTaskId.get(taskId)?.parentId;
  while (parentId) {
    ancestorIds.push(parentId);
    parentId = rowsByTaskId.get(parentId)?.parentId;
  }
  return ancestorIds;
}

export function buildRowLayout(schedule: Schedule, options: LayoutOptions): RowLayout {
  const { collapsedTaskIds, matchesFilter, draftRowIndex } = options;
  const matchingTaskIds =
    matchesFilter &&
    new Set(
      schedule.rows
        .filter((row) => !row.isSummary && matchesFilter(row))
        .flatMap(({ taskId }) => [taskId, ...listAncestorIds(schedule, taskId)]),
    );

  const rows: (ScheduleRow | null)[] = [];
  for (let rowIndex = 0; rowIndex < schedule.rows.length; rowIndex++) {
    const row = schedule.rows[rowIndex];
    if (matchingTaskIds && !matchingTaskIds.has(row.taskId)) continue;
    rows.push(row);
    if (collapsedTaskIds.has(row.taskId)) rowIndex += row.descendantCount;
  }

  let draftPosition = HIDDEN_POSITION;
  if (draftRowIndex !== null) {
    draftPosition = rows.filter((row) => row && row.rowIndex < draftRowIndex).length;
    rows.splice(draftPosition, 0, null);
  }

  const positions = new Int32Array(schedule.rows.length).fill(HIDDEN_POSITION);
  rows.forEach((row, position) => {
    if (row) positions[row.rowIndex] = position;
  });
  return { rows, positions, draftPosition };
}
