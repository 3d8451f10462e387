import type { Calendar, ScheduleInput } from '@Types/schedule';

import { UNBOUNDED } from './graph';
import { getPositions, memoizeByInput } from './memoization';
import { buildNetwork, listIgnoredDependencyIds } from './network';
import { findRow, NO_ROW } from './outline';
import { computePositions, type Positions } from './positions';
import { buildRows } from './rows';
import type { Schedule, ScheduleRow } from './types';

export function buildSchedule(calendar: Calendar, positions: Positions): Schedule {
  const { network } = positions;
  const { outline, rowCount, workingCalendar } = network;
  const { rows, totals } = buildRows(positions, 0, rowCount - 1);
  return {
    rows,
    rowsByTaskId: {
      get: (taskId) => rows[findRow(outline, taskId)],
      has: (taskId) => findRow(outline, taskId) !== NO_ROW,
    },
    ignoredDependencyIds: listIgnoredDependencyIds(network),
    span: totals.getSpan(workingCalendar),
    progress: totals.getMeanProgress(),
    calendar,
    workingCalendar,
  };
}

export function computeSchedule(input: ScheduleInput): Schedule {
  return buildSchedule(input.calendar, computePositions(buildNetwork(input)));
}

/** `computeSchedule`, memoized by the identity of `calendar`, `tasks` and `dependencies`. */
export const getSchedule = memoizeByInput((input) =>
  buildSchedule(input.calendar, getPositions(input)),
);

/** Runs the forward pass of `input` again, with `getMinStartIndex` in place of the stored starts. */
export function repositionLeaves(
  input: ScheduleInput,
  getMinStartIndex: (leaf: ScheduleRow) => number,
  fixedRows?: Uint8Array,
): Positions {
  const { rows } = getSchedule(input);
  const minStartIndexes = new Int32Array(rows.length);
  for (let row = 0; row < rows.length; row++) {
    minStartIndexes[row] = rows[row].isSummary ? -UNBOUNDED : getMinStartIndex(rows[row]);
  }
  return computePositions(getPositions(input).network, minStartIndexes, fixedRows);
}
