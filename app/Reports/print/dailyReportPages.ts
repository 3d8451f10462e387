import { formatPercent } from '../formats';
import type { EntryDetail } from '../reportEntries';
import { drawTaskBar } from '../schedule/symbols';
import type { DrawPageBody, PrintContext } from './context';
import { type DailyLogRow, listDailyLogRows } from './dailyLog';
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
interface ReportItem extends DailyLogRow {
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

function buildItem(context: PrintContext, row: DailyLogRow, taskWidth: number): ReportItem {
  const item: ReportItem = { ...row, taskLines: [], progressLines: [] };
  for (const entry of row.entries) {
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
      getLines: ({ label }, width) => buildLines(label, width, { isBold: true }),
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
      getLines: ({ closure, notes }, width) => [
        ...(closure ? buildLines(closure, width, { isBold: true }) : []),
        ...(notes ? buildLines(notes, width) : []),
      ],
    },
    {
      header: t('report.columns.author'),
      width: WIDTHS.author,
      getLines: ({ authorName }, width) => buildLines(authorName, width, LABEL_STYLE),
    },
  ];
}

export function layOutDailyReportPages(context: PrintContext, box: Box): DrawPageBody[] {
  const hasAuthors = context.records.dailyReports.some(({ authorName }) => authorName !== '');
  const flexibleWidth = box.width - FIXED_WIDTH + (hasAuthors ? 0 : WIDTHS.author);
  const taskWidth = Math.round(flexibleWidth * TASK_WIDTH_SHARE);
  const columns = buildColumns(context, taskWidth, flexibleWidth - taskWidth);
  const items = listDailyLogRows(context).map((row) => buildItem(context, row, taskWidth));
  return layOutLogPages(hasAuthors ? columns : columns.slice(0, -1), items, box);
}
