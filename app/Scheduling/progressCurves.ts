import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { BaselineTask } from '@Types/records';

import { computeForecast, type Forecast } from './forecast';
import { getIndexOffset } from './positions';
import { findRecord } from './recordIndexes';
import { getSchedule } from './schedule';
import { isUnfinishedLeaf } from './status';
import type { ScheduleRow } from './types';
import type { WorkingCalendar } from './workingCalendar';

/** The share of all work that is done before the working day `index`. */
export interface CurvePoint {
  index: number;
  percent: number;
}

/** Each curve ascends by `index`, and is empty when there is nothing to draw. */
interface ProgressCurves {
  planned: CurvePoint[];
  baseline: CurvePoint[];
  actual: CurvePoint[];
  forecast: CurvePoint[];
}

/** A task's progress at the end of `date`, as a daily report gives it. */
export interface ReportedProgress {
  taskId: string;
  date: IsoDate;
  progress: number;
}

type PlannedTask = Pick<BaselineTask, 'start' | 'end' | 'durationDays' | 'isSummary'>;

/** `percent` of all work, done in at least one working day. */
interface WorkInterval {
  startIndex: number;
  endIndex: number;
  percent: number;
}

interface ProgressEvent {
  row: ScheduleRow;
  index: number;
  progress: number;
}

/** Returns a leaf's share of all work, 0 to 1: by duration, or equal when all are milestones. */
function createShareQuery(tasks: readonly PlannedTask[]): (leaf: PlannedTask) => number {
  const leaves = tasks.filter((task) => !task.isSummary);
  const totalDays = leaves.reduce((sum, leaf) => sum + leaf.durationDays, 0);
  return (leaf) => (totalDays > 0 ? leaf.durationDays / totalDays : 1 / leaves.length);
}

/** Accumulates `intervals` from `initialPercent`, each at an even rate. */
function accumulateWork(intervals: readonly WorkInterval[], initialPercent: number): CurvePoint[] {
  const rateDeltasByIndex = new Map<number, number>();
  for (const { startIndex, endIndex, percent } of intervals) {
    const rate = percent / (endIndex - startIndex);
    rateDeltasByIndex.set(startIndex, (rateDeltasByIndex.get(startIndex) ?? 0) + rate);
    rateDeltasByIndex.set(endIndex, (rateDeltasByIndex.get(endIndex) ?? 0) - rate);
  }

  const points: CurvePoint[] = [];
  let rate = 0;
  for (const [index, delta] of [...rateDeltasByIndex].sort(([left], [right]) => left - right)) {
    const previous = points.at(-1) ?? { index, percent: initialPercent };
    points.push({ index, percent: previous.percent + rate * (index - previous.index) });
    rate += delta;
  }
  return points;
}

function computePlannedCurve(
  tasks: readonly PlannedTask[],
  calendar: WorkingCalendar,
): CurvePoint[] {
  const getShare = createShareQuery(tasks);
  const intervals = tasks
    .filter((task) => !task.isSummary)
    .map((leaf) => {
      const endIndex = calendar.getIndexAfter(leaf.end);
      // Every day of a baseline task may have been closed since.
      const startIndex = Math.min(calendar.getIndex(leaf.start), endIndex - 1);
      return { startIndex, endIndex, percent: getShare(leaf) * 100 };
    });
  return accumulateWork(intervals, 0);
}

/** Continues the actual curve from `latestPoint` with the remaining work on its forecast dates. */
function computeForecastCurve(
  { rows }: Forecast,
  latestPoint: CurvePoint | undefined,
): CurvePoint[] {
  const leaves = rows.filter(isUnfinishedLeaf);
  if (!latestPoint || leaves.length === 0) return [];
  const getShare = createShareQuery(rows);
  const intervals = leaves.map((leaf) => {
    const startIndex = Math.max(leaf.startIndex - getIndexOffset(leaf), latestPoint.index);
    const endIndex = Math.max(leaf.endIndex, startIndex + 1);
    return { startIndex, endIndex, percent: getShare(leaf) * (100 - leaf.progress) };
  });
  const points = accumulateWork(intervals, latestPoint.percent);
  return [latestPoint, ...points.filter(({ index }) => index > latestPoint.index)];
}

/** Adds each task's current progress to `reports`. Imported progress counts from the task's end. */
function listProgressEvents(
  data: ProjectData,
  reports: readonly ReportedProgress[],
  today: IsoDate,
): ProgressEvent[] {
  const { rowsByTaskId, workingCalendar } = getSchedule(data);
  const currentValues = data.tasks
    .filter(({ progress, progressDate }) => progress > 0 || progressDate !== null)
    .map(({ id, progress, progressDate }) => ({ taskId: id, progress, date: progressDate }));
  // The current value holds from its date on. A later report can only repeat an outdated one.
  const validReports = reports.filter(
    ({ taskId, date }) => date <= (findRecord(data.tasks, taskId)?.progressDate ?? date),
  );
  const events = [...validReports, ...currentValues].flatMap(({ taskId, date, progress }) => {
    const row = rowsByTaskId.get(taskId);
    if (!row || row.isSummary) return [];
    const index = date
      ? workingCalendar.getIndexAfter(date < today ? date : today)
      : Math.min(row.endIndex, workingCalendar.getIndex(today));
    return [{ row, index, progress }];
  });
  return events.sort((left, right) => left.index - right.index);
}

function computeActualCurve(
  data: ProjectData,
  reports: readonly ReportedProgress[],
  today: IsoDate,
): CurvePoint[] {
  const { rows, span, progress: currentPercent, workingCalendar } = getSchedule(data);
  const todayIndex = workingCalendar.getIndex(today);
  const events = listProgressEvents(data, reports, today);
  if (!span || (events.length === 0 && todayIndex < span.startIndex)) return [];

  const getShare = createShareQuery(rows);
  const firstIndex = Math.min(span.startIndex, (events.at(0)?.index ?? Infinity) - 1);
  const percentsByIndex = new Map([[firstIndex, 0]]);
  const progressByRow = new Float64Array(rows.length);
  let percent = 0;
  for (const { row, index, progress } of events) {
    percent += getShare(row) * (progress - progressByRow[row.rowIndex]);
    progressByRow[row.rowIndex] = progress;
    percentsByIndex.set(index, percent);
  }
  // The curve of a finished project stops at its last report.
  const lastIndex = events.at(-1)?.index ?? todayIndex;
  percentsByIndex.set(
    currentPercent < 100 ? Math.max(lastIndex, todayIndex) : lastIndex,
    currentPercent,
  );
  return [...percentsByIndex].map(([index, value]) => ({ index, percent: value }));
}

export function computeProgressCurves(
  data: ProjectData,
  reports: readonly ReportedProgress[],
  today: IsoDate,
  forecast: Forecast = computeForecast(data, today),
): ProgressCurves {
  const actual = computeActualCurve(data, reports, today);
  const { rows, workingCalendar } = getSchedule(data);
  return {
    planned: computePlannedCurve(rows, workingCalendar),
    baseline: computePlannedCurve(data.baselineTasks, workingCalendar),
    actual,
    forecast: computeForecastCurve(forecast, actual.at(-1)),
  };
}
