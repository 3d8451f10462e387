import { NO_EDGE, UNBOUNDED } from '@Scheduling/graph';
import type { Network } from '@Scheduling/network';
import { aggregateSummaries } from '@Scheduling/outline';

/** Where a leaf may start, as a working-day index. */
export interface StartConstraint {
  /**
   * - `fixed`: at `index`.
   * - `sameDay`: a milestone at `index`, or at the end of that day, which is `index + 1`.
   * - `free`: as early as its predecessors allow; without any, at `index` or earlier.
   */
  kind: 'fixed' | 'sameDay' | 'free';
  index: number;
}

export interface FittedNetwork {
  /** By row; meaningful for leaves only. */
  startIndexes: Int32Array;
  /** By dependency id: the working days to take off its lag so that it moves no task. */
  lagReductions: Map<string, number>;
}

/** Returns the highest value that each node can take without moving a leaf that has dates. */
function computeMaxValues(network: Network, constraints: readonly StartConstraint[]): Int32Array {
  const { outline, rowCount } = network;
  const maxValues = new Int32Array(rowCount * 2).fill(UNBOUNDED);
  constraints.forEach(({ kind, index }, row) => {
    if (kind !== 'free') maxValues[row] = kind === 'sameDay' ? index + 1 : index;
  });
  aggregateSummaries(outline, maxValues.subarray(0, rowCount), Math.min);
  return maxValues;
}

/**
 * A forward pass in which dates win: where the scheduler would move a successor, this reports the
 * lag to remove. `constraints` is indexed by row; the entries of summaries are ignored.
 */
export function fitNetwork(
  network: Network,
  constraints: readonly StartConstraint[],
): FittedNetwork {
  const { outline, rowCount, graph, sortedNodes, dependencyEdges } = network;
  const isLeafStart = (node: number): boolean =>
    node < rowCount && outline.descendantCounts[node] === 0;
  const maxValues = computeMaxValues(network, constraints);
  const latestValues = maxValues.slice();
  graph.runBackwardPass(sortedNodes, latestValues);

  const values = new Int32Array(rowCount * 2).fill(-UNBOUNDED);
  for (const node of sortedNodes) {
    if (isLeafStart(node)) {
      const { kind, index } = constraints[node];
      if (kind !== 'free') values[node] = Math.max(values[node], index);
      else if (values[node] === -UNBOUNDED) values[node] = Math.min(index, latestValues[node]);
    }
    for (let edge = graph.firstEdges[node]; edge !== NO_EDGE; edge = graph.nextEdges[edge]) {
      const target = graph.targets[edge];
      const bound = values[node] + graph.weights[edge];
      const maxValue = maxValues[target];
      const isMilestoneOnOtherDay =
        isLeafStart(target) &&
        constraints[target].kind === 'sameDay' &&
        bound !== maxValue &&
        values[node] !== maxValue;
      if (isMilestoneOnOtherDay) continue;
      values[target] = Math.max(values[target], Math.min(bound, maxValue));
    }
  }

  const lagReductions = new Map<string, number>();
  for (const { id, source, target, weight } of dependencyEdges) {
    const excessDays = values[source] + weight - values[target];
    if (excessDays > 0) lagReductions.set(id, excessDays);
  }
  return { startIndexes: values.subarray(0, rowCount), lagReductions };
}
