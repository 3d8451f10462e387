import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';

import { applyChangesToData } from '../applyChangesToData';
import { UNBOUNDED } from '../graph';
import { getNetwork, getPositions } from '../memoization';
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

/** A valid edit, and where it leaves every task. */
interface PositionedEdit {
  directChanges: readonly Change[];
  positions: Positions;
  storedStartIndexes: Int32Array;
  previousStarts: PreviousStart[];
}

/**
 * The effective start that a successor had before the edit. Null for a leaf that had no
 * predecessor, and undefined where nothing propagates: a summary, a new task or a direct move.
 */
type PreviousStart = IsoDate | null | undefined;

/** Returns the effective start of a leaf that has a predecessor, and otherwise null. */
function getSuccessorStart(positions: Positions, row: number): IsoDate | null {
  const { network, startIndexes, earliestStartIndexes } = positions;
  const isLeaf = network.outline.descendantCounts[row] === 0;
  if (!isLeaf || earliestStartIndexes[row] === -UNBOUNDED) return null;
  return toStartDate(network, row, startIndexes[row]);
}

function listPreviousStarts(
  previous: Positions,
  outline: Outline,
  changes: readonly Change[],
): PreviousStart[] {
  const previousOutline = previous.network.outline;
  const previousStarts = outline.tasks.map(({ id }, row) => {
    if (outline.descendantCounts[row] > 0) return undefined;
    const previousRow = previousOutline.tasks[row]?.id === id ? row : findRow(previousOutline, id);
    return previousRow === NO_ROW ? undefined : getSuccessorStart(previous, previousRow);
  });
  for (const { type, id, fields } of changes) {
    const isDirectMove = type === 'task' && ('start' in fields || 'propagatedStart' in fields);
    const row = isDirectMove ? findRow(outline, id) : NO_ROW;
    if (row !== NO_ROW) previousStarts[row] = undefined;
  }
  return previousStarts;
}

/** Validates `directChanges` and runs the forward pass that follows them. Throws `EditError`. */
export function positionEdit(data: ProjectData, directChanges: readonly Change[]): PositionedEdit {
  const changes = directChanges.filter((change) => Object.keys(change.fields).length > 0);
  changes.forEach(assertValidFields);
  const nextData = applyChangesToData(data, changes);
  assertRecordCounts(data, nextData);
  assertNoDuplicateDependency(nextData, changes);

  const previous = getPositions(data);
  const network = getNetwork(nextData);
  assertDependencyTasksExist(network, changes);
  assertValidStructure(previous.network, network, changes);

  const previousStarts = listPreviousStarts(previous, network.outline, changes);
  const storedStartIndexes = getStoredStartIndexes(network);
  const minStartIndexes = storedStartIndexes.slice();
  previousStarts.forEach((start, row) => {
    if (start) minStartIndexes[row] = toStartIndex(network, row, start);
  });
  const positions = computePositions(network, minStartIndexes);
  assertDatesInRange(previous, positions);
  return { directChanges: changes, positions, storedStartIndexes, previousStarts };
}

/** Returns the direct changes of `edit`, followed by their propagation. */
export function listEditChanges(edit: PositionedEdit): Change[] {
  const { positions, storedStartIndexes, previousStarts } = edit;
  const { network, startIndexes, earliestStartIndexes } = positions;
  const changes = [...edit.directChanges];
  const directIndexesById = new Map<string, number>();
  changes.forEach(({ type, id }, index) => {
    if (type === 'task') directIndexesById.set(id, index);
  });

  for (let row = 0; row < network.rowCount; row++) {
    const startIndex = startIndexes[row];
    if (previousStarts[row] === undefined || startIndex === storedStartIndexes[row]) continue;
    const propagatedStart = toStartDate(network, row, startIndex);
    const isBoundByPredecessor = startIndex === earliestStartIndexes[row];
    if (propagatedStart === previousStarts[row] && isBoundByPredecessor) continue;

    // Extends the task's direct change where there is one, so that no record is listed twice.
    const { id } = network.outline.tasks[row];
    const index = directIndexesById.get(id);
    const direct = index === undefined ? null : (changes[index] as Change<'task'>);
    const fields = direct ? { ...direct.fields, propagatedStart } : { propagatedStart };
    changes[index ?? changes.length] = { type: 'task', id, fields };
  }
  return changes;
}

/**
 * Validates `directChanges`, drops those without fields, and adds a `propagatedStart` for each
 * task that they move later or would otherwise let move earlier. A task whose `start` or
 * `propagatedStart` they set is free to move earlier. Throws `EditError`.
 */
export function withPropagation(data: ProjectData, directChanges: readonly Change[]): Change[] {
  return listEditChanges(positionEdit(data, directChanges));
}
