import type { Outline } from './outline';

/**
 * Returns a function for the duration-weighted mean progress of the leaves in rows `startRow` to
 * `endRow` (exclusive). It is the plain mean when all are milestones, and 0 when there are none.
 */
export function createProgressQuery({
  tasks,
  descendantCounts,
}: Outline): (startRow: number, endRow: number) => number {
  // Prefix sums: entry `row` covers the rows before it.
  const durationSums = new Float64Array(tasks.length + 1);
  const weightedProgressSums = new Float64Array(tasks.length + 1);
  const leafCounts = new Float64Array(tasks.length + 1);
  const progressSums = new Float64Array(tasks.length + 1);
  for (let row = 0; row < tasks.length; row++) {
    const isLeaf = descendantCounts[row] === 0;
    const durationDays = isLeaf ? tasks[row].durationDays : 0;
    const progress = isLeaf ? (tasks[row].progress ?? 0) : 0;
    durationSums[row + 1] = durationSums[row] + durationDays;
    weightedProgressSums[row + 1] = weightedProgressSums[row] + durationDays * progress;
    leafCounts[row + 1] = leafCounts[row] + (isLeaf ? 1 : 0);
    progressSums[row + 1] = progressSums[row] + progress;
  }

  return (startRow, endRow) => {
    const getSum = (sums: Float64Array): number => sums[endRow] - sums[startRow];
    if (getSum(durationSums) > 0) return getSum(weightedProgressSums) / getSum(durationSums);
    return getSum(leafCounts) > 0 ? getSum(progressSums) / getSum(leafCounts) : 0;
  };
}
