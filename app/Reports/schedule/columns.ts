import { getTaskSlip, type ScheduleRow, toDayNumber } from '@Scheduling/index';
import type { DateRange } from '@Types/dates';
import { formatSigned } from '@Utils/formatSigned';

import { formatPercent } from '../formats';
import type { PrintContext } from '../print/context';
import { buildLines, type Column, fitColumnWidth, sumColumnWidths } from '../print/tableLayout';

const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 6;
const MIN_NAME_WIDTH = 240;
const MAX_NAME_WIDTH_SHARE = 0.22;
const MAX_COLUMN_WIDTH = 180;
/** The work type column is omitted when it would leave the chart less than this. */
const MIN_CHART_WIDTH = 680;
/** Dates further apart than this are printed with their year. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 330;

type GetText = (row: ScheduleRow) => string;

function needsYear({ start, end }: DateRange): boolean {
  return toDayNumber(end) - toDayNumber(start) > MAX_DAY_COUNT_WITHOUT_YEAR;
}

/** Sizes the columns to `rows`, and omits a column that is empty in all of them. */
export function buildScheduleColumns(
  context: PrintContext,
  rows: readonly ScheduleRow[],
  tableWidth: number,
): Column<ScheduleRow>[] {
  const { t, options, formatDate, getTaskDetail } = context;

  const isAxisLong = options.timelineLayout === 'oneSheet' && needsYear(options.range);
  const dateStyle = isAxisLong || rows.some(needsYear) ? 'dayMonthYear' : 'dayMonth';

  function buildColumn(
    header: string,
    getText: GetText,
    isRightAligned = false,
  ): Column<ScheduleRow> | null {
    const texts = rows.map(getText);
    if (texts.every((text) => text === '')) return null;
    const width = Math.min(fitColumnWidth(header, texts), MAX_COLUMN_WIDTH);
    return {
      header,
      width,
      isRightAligned,
      getLines: (row, textWidth) => buildLines(getText(row), textWidth),
    };
  }

  function buildNameColumn(): Column<ScheduleRow> {
    const header = t('report.columns.task');
    const getName: GetText = (row) => getTaskDetail(row).task.name || t('common.untitledTask');
    const getIndent = (row: ScheduleRow): number =>
      Math.min(row.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
    const maxIndent = rows.reduce((indent, row) => Math.max(indent, getIndent(row)), 0);
    const fittedWidth = fitColumnWidth(header, rows.map(getName), { isBold: true }) + maxIndent;
    return {
      header,
      width: Math.min(
        Math.max(fittedWidth, MIN_NAME_WIDTH),
        Math.round(tableWidth * MAX_NAME_WIDTH_SHARE),
      ),
      getLines: (row, width) =>
        buildLines(getName(row), width, { indent: getIndent(row), isBold: row.isSummary }),
    };
  }

  const getWorkType: GetText = (row) =>
    row.isSummary ? '' : (getTaskDetail(row).workType?.name ?? '');
  const getAssignees: GetText = (row) => {
    const assignments = row.isSummary ? [] : getTaskDetail(row).assignments;
    return assignments.map(({ personName }) => personName).join(', ');
  };

  const getSlip: GetText = (row) => {
    const slipDays = getTaskSlip(context.baseline, row, context.schedule.workingCalendar);
    return slipDays === null ? '' : formatSigned(slipDays);
  };
  const workTypeColumn = buildColumn(t('report.columns.workType'), getWorkType);
  const columns = [
    buildColumn(t('report.columns.wbs'), (row) => row.wbs),
    buildNameColumn(),
    workTypeColumn,
    buildColumn(t('report.columns.assignees'), getAssignees),
    buildColumn(t('report.columns.start'), (row) => formatDate(row.start, dateStyle), true),
    buildColumn(t('report.columns.end'), (row) => formatDate(row.end, dateStyle), true),
    buildColumn(t('report.columns.days'), (row) => String(row.durationDays), true),
    buildColumn(t('status.slip.column'), getSlip, true),
    buildColumn(t('report.columns.done'), (row) => formatPercent(row.progress), true),
  ].filter((column) => column !== null);
  const hasRoom = tableWidth - sumColumnWidths(columns) >= MIN_CHART_WIDTH;
  return hasRoom ? columns : columns.filter((column) => column !== workTypeColumn);
}
