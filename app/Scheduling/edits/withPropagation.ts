import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';

import { applyChangesToData } from '../applyChangesToData';
import { UNBOUNDED } from '../graph';
import { getNetwork, getPositions } from '../memoization';
import type { Network } from '../network';
import { findRow, NO_ROW, type Outline } from '../outline';
import {
  computePositions,
  getStoredStartIndexes,
  type Positions,
  toStartDate,
  toStartIndex,
} from '../positions';
import {
  assertDatesInRange,
  assertDependencyTasksExist,
  assertNoDuplicateDependency,
  assertRecordCounts,
  assertValidFields,
  assertValidStructure,
} from './validation';

/** Returns the previous row of each propagation target: an existing leaf not moved directly. */
function mapTargetsToPreviousRows(
  previous: Outline,
  next: Outline,
  changes: readonly Change[],
): Int32Array {
  const directMoves = changes.filter(
    ({ type, fields }) => type === 'task' && ('start' in fields || 'propagatedStart' in fields),
  );
  const previousRows = new Int32Array(next.tasks.length).map((_, row) => {
    if (next.descendantCounts[row] > 0) return NO_ROW;
    const { id } = next.tasks[row];
    return previous.tasks[row]?.id === id ? row : findRow(previous, id);
  });
  for (const { id } of directMoves) {
    const row = findRow(next, id);
    if (row !== NO_ROW) previousRows[row] = NO_ROW;
  }
  return previousRows;
}

/** Returns the effective start of a leaf that has a predecessor, and otherwise null. */
function getSuccessorStart(positions: Positions, row: number): IsoDate | null {
  const { network, startIndexes, earliestStartIndexes } = positions;
  const isLeaf = network.outline.descendantCounts[row] === 0;
  if (!isLeaf || earliestStartIndexes[row] === -UNBOUNDED) return null;
  return toStartDate(network, row, startIndexes[row]);
}

function computePropagation(
  previous: Positions,
  network: Network,
  changes: readonly Change[],
): Change<'task'>[] {
  const { outline, rowCount } = network;
  const previousRows = mapTargetsToPreviousRows(previous.network.outline, outline, changes);
  const storedStartIndexes = getStoredStartIndexes(network);
  const minStartIndexes = previousRows.map((previousRow, row) => {
    const start = previousRow === NO_ROW ? null : getSuccessorStart(previous, previousRow);
    return start ? toStartIndex(network, row, start) : storedStartIndexes[row];
  });
  const next = computePositions(network, minStartIndexes);
  assertDatesInRange(previous, next);

  const propagation: Change<'task'>[] = [];
  for (let row = 0; row < rowCount; row++) {
    const startIndex = next.startIndexes[row];
    if (previousRows[row] === NO_ROW || startIndex === storedStartIndexes[row]) continue;
    const propagatedStart = toStartDate(network, row, startIndex);
    const hasMoved = propagatedStart !== getSuccessorStart(previous, previousRows[row]);
    const isBoundByPredecessor = startIndex === next.earliestStartIndexes[row];
    if (!hasMoved && isBoundByPredecessor) continue;
    propagation.push({ type: 'task', id: outline.tasks[row].id, fields: { propagatedStart } });
  }
  return propagation;
}

/** Extends the direct change of a task where there is one, so that no record is listed twice. */
function mergeChanges(
  directChanges: readonly Change[],
  propagation: readonly Change<'task'>[],
): Change[] {
  const changes = [...directChanges];
  const indexesById = new Map(changes.map((change, index) => [change.id, index]));
  for (const change of propagation) {
    const index = indexesById.get(change.id) ?? changes.length;
    const direct = changes[index];
    changes[index] =
      direct?.type === 'task'
        ? { ...change, fields: { ...direct.fields, ...change.fields } }
        : change;
  }
  return changes;
}

/**
 * Validates `directChanges`, drops those without fields, and adds a `propagatedStart` for each
 * task that they move later or would otherwise let move earlier. A task whose `start` or
 * `propagatedStart` they set is free to move earlier. Throws `EditError`.
 */
export function withPropagation(data: ProjectData, directChanges: readonly Change[]): Change[] {
  const changes = directChanges.filter((change) => Object.keys(change.fields).length > 0);
  if (changes.length === 0) return [];
  changes.forEach(assertValidFields);

  const nextData = applyChangesToData(data, changes);
  assertRecordCounts(data, nextData);
  assertNoDuplicateDependency(nextData, changes);

  const previous = getPositions(data);
  const network = getNetwork(nextData);
  assertDependencyTasksExist(network, changes);
  assertValidStructure(previous.network, network, changes);
  return mergeChanges(changes, computePropagation(previous, network, changes));
}
