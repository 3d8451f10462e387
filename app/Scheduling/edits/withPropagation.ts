import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';

import { applyChangesToData } from '../applyChangesToData';
import { UNBOUNDED } from '../graph';
import { getNetwork, getPositions } from '../memoization';
import type { Network } from '../network';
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

/** A leaf whose start the edit does not set, and which propagation may therefore write. */
interface PropagationTarget {
  row: number;
  /** The effective start before the edit; null for a former summary. */
  previousStart: IsoDate | null;
  wasSuccessor: boolean;
}

function findPropagationTargets(
  previous: Positions,
  { outline, rowCount }: Network,
  changes: readonly Change[],
): PropagationTarget[] {
  const directMoves = changes.filter(
    ({ type, fields }) => type === 'task' && ('start' in fields || 'propagatedStart' in fields),
  );
  const movedTaskIds = new Set(directMoves.map((change) => change.id));
  const previousOutline = previous.network.outline;
  const targets: PropagationTarget[] = [];
  for (let row = 0; row < rowCount; row++) {
    const { id } = outline.tasks[row];
    if (outline.descendantCounts[row] > 0 || movedTaskIds.has(id)) continue;
    const isSameRow = previousOutline.tasks[row]?.id === id;
    const previousRow = isSameRow ? row : previousOutline.rowsByTaskId.get(id);
    if (previousRow === undefined) continue;
    const wasLeaf = previousOutline.descendantCounts[previousRow] === 0;
    targets.push({
      row,
      previousStart: wasLeaf
        ? toStartDate(previous.network, previousRow, previous.startIndexes[previousRow])
        : null,
      wasSuccessor: previous.earliestStartIndexes[previousRow] !== -UNBOUNDED,
    });
  }
  return targets;
}

/** Returns the `propagatedStart` values to write, by task id. */
function computePropagatedStarts(
  previous: Positions,
  network: Network,
  changes: readonly Change[],
): Map<string, IsoDate> {
  const targets = findPropagationTargets(previous, network, changes);
  const storedStartIndexes = getStoredStartIndexes(network);
  const minStartIndexes = storedStartIndexes.slice();
  for (const { row, previousStart, wasSuccessor } of targets) {
    if (previousStart && wasSuccessor) {
      minStartIndexes[row] = toStartIndex(network, row, previousStart);
    }
  }
  const next = computePositions(network, minStartIndexes);
  assertDatesInRange(previous, next);

  const startsByTaskId = new Map<string, IsoDate>();
  for (const { row, previousStart } of targets) {
    const startIndex = next.startIndexes[row];
    if (startIndex === storedStartIndexes[row]) continue;
    const propagatedStart = toStartDate(network, row, startIndex);
    const isBoundByPredecessor = startIndex === next.earliestStartIndexes[row];
    if (propagatedStart === previousStart && isBoundByPredecessor) continue;
    startsByTaskId.set(network.outline.tasks[row].id, propagatedStart);
  }
  return startsByTaskId;
}

/** Extends the direct change of a task where there is one, so that no record is listed twice. */
function addPropagatedStarts(
  directChanges: readonly Change[],
  startsByTaskId: ReadonlyMap<string, IsoDate>,
): Change[] {
  const changes = [...directChanges];
  const indexesById = new Map(changes.map((change, index) => [change.id, index]));
  startsByTaskId.forEach((propagatedStart, id) => {
    const index = indexesById.get(id) ?? changes.length;
    const direct = changes[index];
    const fields =
      direct?.type === 'task' ? { ...direct.fields, propagatedStart } : { propagatedStart };
    changes[index] = { type: 'task', id, fields };
  });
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
  return addPropagatedStarts(changes, computePropagatedStarts(previous, network, changes));
}
