import type { IsoDate } from '@Types/dates';
import { compareText } from '@Utils/collections';

import { listClosures } from '../closures';
import { matchesTask } from '../filters';
import { intersectRanges } from '../ranges';
import { type EntryDetail, listEntryDetails } from '../reportEntries';
import type { DailyReportDetail } from '../types';
import type { PrintContext } from './context';

/** A row of the printed daily reports: a report, a day on which the site closed, or the total. */
export interface DailyLogRow extends Pick<
  DailyReportDetail,
  'weather' | 'tempC' | 'headcount' | 'notes' | 'authorName'
> {
  label: string;
  entries: readonly EntryDetail[];
  /** Empty on a day when the site was open. */
  closure: string;
}

const EMPTY_ROW: DailyLogRow = {
  label: '',
  weather: null,
  tempC: null,
  headcount: null,
  entries: [],
  closure: '',
  notes: '',
  authorName: '',
};

/** Returns a text for each day of the range on which the site has closed so far. */
function listClosureTexts({ data, options, today, t }: PrintContext): [IsoDate, string][] {
  const range = intersectRanges(options.range, { start: data.project.startDate, end: today });
  return listClosures(data, range).map(({ date, reason }) => [
    date,
    reason ? t('status.rainDay.closedFor', { reason }) : t('report.print.legend.dayOff'),
  ]);
}

function listTotalRows({ t }: PrintContext, rows: readonly DailyLogRow[]): DailyLogRow[] {
  const headcounts = rows.flatMap(({ headcount }) => headcount ?? []);
  if (headcounts.length < 2) return [];
  const headcount = headcounts.reduce((total, count) => total + count);
  return [{ ...EMPTY_ROW, label: t('report.print.totalHeadcount'), headcount }];
}

/** A filter keeps the reports that list its tasks, without a total: a headcount is the site's. */
export function listDailyLogRows(context: PrintContext): DailyLogRow[] {
  const { records, schedule, getTaskDetail, formatDate } = context;
  const { filter } = context.options;
  const rowsByDate = new Map<IsoDate, DailyLogRow>();
  for (const report of records.dailyReports) {
    const entries = listEntryDetails(report, schedule).filter(
      ({ row }) => !filter || (row && matchesTask(filter, getTaskDetail(row))),
    );
    if (!filter || entries.length > 0)
      rowsByDate.set(report.date, { ...EMPTY_ROW, ...report, entries });
  }
  if (rowsByDate.size === 0) return [];
  for (const [date, closure] of listClosureTexts(context)) {
    rowsByDate.set(date, { ...(rowsByDate.get(date) ?? EMPTY_ROW), closure });
  }
  const rows = [...rowsByDate]
    .sort(([leftDate], [rightDate]) => compareText(leftDate, rightDate))
    .map(([date, row]) => ({ ...row, label: formatDate(date, 'weekdayDayMonthYear') }));
  return filter ? rows : [...rows, ...listTotalRows(context, rows)];
}
