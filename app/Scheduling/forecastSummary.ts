// Once a task is behind, each further working day moves it and all that it drives by one day. A
// late forecast is therefore a step function of today, which a project list can keep without tasks.
import type { IsoDate } from '@Types/dates';
import type { ScheduleInput } from '@Types/schedule';

import { markStartedLeaves } from './forecast';
import { UNBOUNDED } from './graph';
import { getPositions } from './memoization';
import { getFirstLateIndex, getResumedStartIndex } from './pace';
import { getSchedule } from './schedule';
import { isUnfinishedLeaf, type ScheduleSummary } from './status';
import { getWorkingCalendar } from './workingCalendar';

/** From working day `fromIndex` on, late work ends `offsetDays` working days after today. */
export interface ForecastStep {
  fromIndex: number;
  offsetDays: number;
}

/** Returns steps that ascend in both fields. They are JSON-serializable and valid on any day. */
export function summarizeForecast(input: ScheduleInput): ForecastStep[] {
  const { rows } = getSchedule(input);
  const { graph, sortedNodes, rowCount } = getPositions(input).network;
  const leaves = rows.filter(isUnfinishedLeaf);

  // The latest indexes for a finish on working day 0.
  const latestIndexes = new Int32Array(rowCount * 2).fill(UNBOUNDED);
  for (const { rowIndex, isMilestone, isEndOfDay } of leaves) {
    latestIndexes[rowCount + rowIndex] = isMilestone && !isEndOfDay ? 0 : 1;
  }
  graph.runBackwardPass(sortedNodes, latestIndexes, markStartedLeaves(rows));

  const leafSteps = leaves.map((leaf) => ({
    fromIndex: getFirstLateIndex(leaf),
    offsetDays: getResumedStartIndex(leaf, 0) - latestIndexes[leaf.rowIndex],
  }));
  const steps: ForecastStep[] = [];
  for (const step of leafSteps.sort((left, right) => left.fromIndex - right.fromIndex)) {
    if (step.offsetDays > (steps.at(-1)?.offsetDays ?? -Infinity)) steps.push(step);
  }
  return steps;
}

/** Returns the finish of `computeForecast` when it is later than the scheduled one; else null. */
export function getLateFinish(
  { calendar, span }: ScheduleSummary,
  steps: readonly ForecastStep[],
  today: IsoDate,
): IsoDate | null {
  const workingCalendar = getWorkingCalendar(calendar);
  const todayIndex = workingCalendar.getIndex(today);
  const step = steps.filter(({ fromIndex }) => fromIndex <= todayIndex).pop();
  if (!span || !step) return null;
  const finish = workingCalendar.getDate(todayIndex + step.offsetDays);
  return finish > span.end ? finish : null;
}
