import { matchesTask } from '../filters';
import { formatPercent } from '../formats';
import { type EntryDetail, listEntryDetails } from '../reportEntries';
import { drawTaskBar } from '../schedule/symbols';
import type { DailyReportDetail } from '../types';
import type { DrawPageBody, PrintContext } from './context';
import { layOutLogPages } from './logPages';
import { type Box, PRINT_COLORS } from './paper';
import { LABEL_STYLE } from './svg';
import { buildLines, type Column, getTextWidth, type Line } from './tableLayout';

const WIDTHS = { date: 200, weather: 110, headcount: 104, progress: 220, author: 160 };
const FIXED_WIDTH = Object.values(WIDTHS).reduce((total, width) => total + width);
/** The tasks' part of the remaining width. The notes take the rest. */
const TASK_WIDTH_SHARE = 0.42;
const METER_WIDTH = 70;
const METER_HEIGHT = 10;

/** A report with its tasks' names and progress on corresponding lines. */
interface ReportItem extends DailyReportDetail {
  taskLines: Line[];
  progressLines: Line[];
}

function buildProgressLine({ previousProgress, progress }: EntryDetail, color: string): Line {
  const hasChanged = progress !== previousProgress;
  return {
    text: (hasChanged ? [previousProgress, progress] : [progress]).map(formatPercent).join(' → '),
    style: hasChanged ? {} : { color: PRINT_COLORS.secondaryText },
    drawGraphic: (x, centerY) => {
      const box = { x, y: centerY - METER_HEIGHT / 2, width: METER_WIDTH, height: METER_HEIGHT };
      return drawTaskBar(box, (METER_WIDTH * progress) / 100, color);
    },
  };
}

function listVisibleEntries(context: PrintContext, report: DailyReportDetail): EntryDetail[] {
  const {
    schedule,
    getTaskDetail,
    options: { filter },
  } = context;
  const entries = listEntryDetails(report, schedule);
  return filter
    ? entries.filter(({ row }) => row && matchesTask(filter, getTaskDetail(row)))
    : entries;
}

function buildItem(
  context: PrintContext,
  report: DailyReportDetail,
  taskWidth: number,
): ReportItem {
  const item: ReportItem = { ...report, taskLines: [], progressLines: [] };
  for (const entry of listVisibleEntries(context, report)) {
    const name = entry.taskName || context.t('common.untitledTask');
    const nameLines = buildLines(name, getTextWidth(taskWidth));
    const emptyLines = nameLines.slice(1).map(() => ({ text: '', style: {} }));
    item.taskLines.push(...nameLines);
    item.progressLines.push(buildProgressLine(entry, context.data.project.color), ...emptyLines);
  }
  return item;
}

function buildColumns(
  { t, formatDate }: PrintContext,
  taskWidth: number,
  notesWidth: number,
): Column<ReportItem>[] {
  return [
    {
      header: t('report.columns.date'),
      width: WIDTHS.date,
      getLines: ({ date }, width) =>
        buildLines(formatDate(date, 'weekdayDayMonthYear'), width, { isBold: true }),
    },
    {
      header: t('dailyReports.fields.weather'),
      width: WIDTHS.weather,
      getLines: ({ weather, tempC }, width) => [
        ...(weather === null ? [] : buildLines(t(`dailyReports.weather.${weather}`), width)),
        ...(tempC === null
          ? []
          : buildLines(t('dailyReports.temperature', { value: tempC }), width)),
      ],
    },
    {
      header: t('report.columns.headcount'),
      width: WIDTHS.headcount,
      isRightAligned: true,
      getLines: ({ headcount }, width) => buildLines(String(headcount ?? ''), width),
    },
    { header: t('report.columns.work'), width: taskWidth, getLines: (item) => item.taskLines },
    {
      header: t('report.columns.progress'),
      width: WIDTHS.progress,
      isRightAligned: true,
      getLines: (item) => item.progressLines,
    },
    {
      header: t('dailyReports.fields.notes'),
      width: notesWidth,
      getLines: ({ notes }, width) => buildLines(notes, width),
    },
    {
      header: t('report.columns.author'),
      width: WIDTHS.author,
      getLines: ({ authorName }, width) => buildLines(authorName, width, LABEL_STYLE),
    },
  ];
}

/** With a filter, only the reports that list one of its tasks are printed. */
export function layOutDailyReportPages(context: PrintContext, box: Box): DrawPageBody[] {
  const { records, options } = context;
  const hasAuthors = records.dailyReports.some(({ authorName }) => authorName !== '');
  const flexibleWidth = box.width - FIXED_WIDTH + (hasAuthors ? 0 : WIDTHS.author);
  const taskWidth = Math.round(flexibleWidth * TASK_WIDTH_SHARE);
  const columns = buildColumns(context, taskWidth, flexibleWidth - taskWidth);
  const items = records.dailyReports
    .map((report) => buildItem(context, report, taskWidth))
    .filter(({ taskLines }) => !options.filter || taskLines.length > 0);
  return layOutLogPages(hasAuthors ? columns : columns.slice(0, -1), items, box);
}
