import type { ScheduleRow } from '@Scheduling/index';
import type { DateRange, IsoDate } from '@Types/dates';
import { formatIsoDate, parseIsoDate } from '@Utils/dates';

import { matchesTask } from '../filters';
import type { PrintContext } from '../print/context';
import { assertPageCount } from '../print/pageLimit';
import { getMonthRange, intersectRanges } from '../ranges';

/** A part of the timeline that is one page wide. */
export interface TimeWindow {
  /** The dates on the axis. A split report shows whole months, so that its pages share a scale. */
  axis: DateRange;
  /** The tasks that overlap both the axis and the report's range, with their summaries. */
  rows: ScheduleRow[];
}

function toMonthNumber(date: IsoDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** A started task that is overdue is still in progress `today`. */
function getWorkRange({ start, end, progress }: ScheduleRow, today: IsoDate): DateRange {
  return { start, end: progress > 0 && progress < 100 && end < today ? today : end };
}

function listVisibleLeaves({
  today,
  schedule,
  options: { range, filter },
  getTaskDetail,
}: PrintContext): ScheduleRow[] {
  return schedule.rows
    .filter(
      (row) =>
        !row.isSummary && row.start <= range.end && getWorkRange(row, today).end >= range.start,
    )
    .filter((row) => !filter || matchesTask(filter, getTaskDetail(row)));
}

/** Appends `row` to `rows`, which are in outline order, after those of its ancestors that are missing. */
function appendRow(context: PrintContext, rows: ScheduleRow[], row: ScheduleRow): void {
  const parent = context.schedule.rowsByTaskId.get(row.parentId ?? '');
  if (parent && parent.rowIndex > (rows.at(-1)?.rowIndex ?? -1)) appendRow(context, rows, parent);
  rows.push(row);
}

/** Returns the windows that have tasks. `maxPageRowCount` lets it refuse a huge report early. */
export function listTimeWindows(context: PrintContext, maxPageRowCount: number): TimeWindow[] {
  const { range, timelineLayout } = context.options;
  const firstMonth = toMonthNumber(range.start);
  const getWindowIndex = (date: IsoDate): number =>
    timelineLayout === 'byMonth' ? toMonthNumber(date) - firstMonth : 0;
  const windowCount = getWindowIndex(range.end) + 1;
  const windows = Array.from({ length: windowCount }, (_, index): TimeWindow => {
    const month = formatIsoDate(parseIsoDate(range.start).add(index, 'months'));
    return { axis: windowCount === 1 ? range : getMonthRange(month), rows: [] };
  });

  let rowCount = 0;
  for (const leaf of listVisibleLeaves(context)) {
    const { start, end } = intersectRanges(getWorkRange(leaf, context.today), range);
    const leafWindows = windows.slice(getWindowIndex(start), getWindowIndex(end) + 1);
    for (const { rows } of leafWindows) appendRow(context, rows, leaf);
    rowCount += leafWindows.length;
    assertPageCount(rowCount / maxPageRowCount);
  }
  return windows.filter(({ rows }) => rows.length > 0);
}
