import { type ScheduleRow, toDayNumber } from '@Scheduling/index';
import { groupBy } from '@Utils/collections';

import type { DrawPageBody, PrintContext } from '../print/context';
import { drawTable } from '../print/drawTable';
import { assertPageCount } from '../print/pageLimit';
import { type Box, PRINT_COLORS } from '../print/paper';
import { clipToBox, drawBox, drawHorizontalLine } from '../print/svg';
import {
  type Column,
  MIN_ROW_HEIGHT,
  paginateTable,
  sumColumnWidths,
  type Table,
  type TableRow,
} from '../print/tableLayout';
import { intersectRanges } from '../ranges';
import { listRowDependencies, type RowDependency } from '../taskDetails';
import { AXIS_HEIGHT, drawAxis, drawGrid, hasDayScale, showsDaysOff } from './axis';
import { type Chart, drawBars, routeDependencies } from './bars';
import { buildScheduleColumns } from './columns';
import { drawBaselineBars, drawProgressLine } from './comparison';
import { drawBarLabels, drawClosureReasons } from './labels';
import { layOutLegend } from './legend';
import { drawDependencyLine, drawTodayLine } from './symbols';
import { createTimeline, getDayWidth, getExtentBox, type Timeline } from './timeline';
import { listTimeWindows, type TimeWindow } from './windows';

/** The row height of a window whose rows all fit on one page. */
const LARGE_ROW_HEIGHT = 42;

type PageRows = readonly TableRow<ScheduleRow>[];
type ListDependencies = (row: ScheduleRow) => RowDependency[];

function indexDependencies({ data }: PrintContext): ListDependencies {
  const dependencies = listRowDependencies(data);
  const incoming = groupBy(dependencies, ({ to }) => to);
  const outgoing = groupBy(dependencies, ({ from }) => from);
  return (row) => [...(incoming.get(row) ?? []), ...(outgoing.get(row) ?? [])];
}

function paginateRows(
  columns: readonly Column<ScheduleRow>[],
  rows: readonly ScheduleRow[],
  bodyHeight: number,
): { table: Table<ScheduleRow>; pages: PageRows[] } {
  const largeTable = {
    columns,
    bodyHeight,
    headerHeight: AXIS_HEIGHT,
    rowHeight: LARGE_ROW_HEIGHT,
  };
  const fitsOnePage =
    rows.length * LARGE_ROW_HEIGHT <= bodyHeight && paginateTable(largeTable, rows).length === 1;
  const table = fitsOnePage ? largeTable : { ...largeTable, rowHeight: MIN_ROW_HEIGHT };
  return { table, pages: paginateTable(table, rows) };
}

function createChart(timeline: Timeline, pageRows: PageRows, rowHeight: number): Chart {
  const { y, height } = timeline.box;
  const barRows = pageRows.filter(({ isContinuation }) => !isContinuation);
  const centersByRow = new Map(
    barRows.map(({ item, offsetY }) => [item, y + offsetY + rowHeight / 2]),
  );
  const getOutsideY = (row: ScheduleRow): number =>
    row.rowIndex <= pageRows[0].item.rowIndex ? y - rowHeight : y + height + rowHeight;
  return {
    timeline,
    rowHeight,
    rows: [...centersByRow.keys()],
    getCenterY: (row) => centersByRow.get(row) ?? getOutsideY(row),
  };
}

/** Rules the space below the last row, where tasks can be added by hand. */
function drawEmptyRows(box: Box, pageRows: PageRows, rowHeight: number): string {
  const lastRow = pageRows[pageRows.length - 1];
  let markup = '';
  for (
    let y = lastRow.offsetY + lastRow.height + rowHeight;
    y < box.height - rowHeight / 2;
    y += rowHeight
  ) {
    markup += drawHorizontalLine(box, box.y + y, PRINT_COLORS.line);
  }
  return markup;
}

/** Fades the days of a month that are outside the report's range. */
function drawRangeMask(timeline: Timeline): string {
  const { startDay, endDay, visibleDays } = timeline;
  return [
    { startDay, endDay: visibleDays.startDay },
    { startDay: visibleDays.endDay, endDay },
  ]
    .map((extent) =>
      drawBox(getExtentBox(timeline, extent), { fill: PRINT_COLORS.background, opacity: 0.7 }),
    )
    .join('');
}

function layOutWindow(
  context: PrintContext,
  { axis, rows }: TimeWindow,
  columns: readonly Column<ScheduleRow>[],
  listDependencies: ListDependencies,
  box: Box,
): DrawPageBody[] {
  const { today, options } = context;
  const columnsWidth = sumColumnWidths(columns);
  const chartWidth = box.width - columnsWidth;
  const showsToday = axis.start <= today && today <= axis.end;
  const showsProgressLine = showsToday && options.hasProgressLine;
  const dayWidth = getDayWidth(axis, chartWidth);
  const legend = layOutLegend(
    context,
    rows,
    {
      today: showsToday,
      baseline: context.baseline !== null,
      progressLine: showsProgressLine,
      dayOff: showsDaysOff(dayWidth),
    },
    box,
  );
  const tableBox = { ...box, height: box.height - legend.height };
  const chartBox = {
    x: box.x + columnsWidth,
    y: box.y + AXIS_HEIGHT,
    width: chartWidth,
    height: tableBox.height - AXIS_HEIGHT,
  };
  const timeline = createTimeline(axis, options.range, chartBox);
  const todayX = timeline.getX(toDayNumber(today) + 0.5);
  const { table, pages } = paginateRows(columns, rows, chartBox.height);
  const windowRows = new Set(rows);

  return pages.map((pageRows) => () => {
    const chart = createChart(timeline, pageRows, table.rowHeight);
    const dependencies = [...new Set(chart.rows.flatMap(listDependencies))].filter(
      ({ from, to }) => windowRows.has(from) && windowRows.has(to),
    );
    const routes = routeDependencies(chart, dependencies);
    return [
      drawGrid(context, timeline),
      drawRangeMask(timeline),
      drawEmptyRows({ ...chartBox, x: box.x, width: box.width }, pageRows, table.rowHeight),
      drawTable(table, pageRows, tableBox),
      drawAxis(context, timeline),
      showsToday ? drawTodayLine(todayX, chartBox.y, chartBox.y + chartBox.height) : '',
      hasDayScale(timeline)
        ? drawClosureReasons(context, timeline, intersectRanges(axis, options.range))
        : '',
      drawBaselineBars(context, chart),
      clipToBox(chartBox, routes.map(drawDependencyLine).join('')),
      drawBars(context, chart),
      showsProgressLine ? drawProgressLine(context, chart) : '',
      hasDayScale(timeline) ? '' : drawBarLabels(context, chart, routes),
      legend.markup,
    ].join('');
  });
}

export function layOutSchedulePages(context: PrintContext, box: Box): DrawPageBody[] {
  const windows = listTimeWindows(context, (box.height - AXIS_HEIGHT) / MIN_ROW_HEIGHT);
  const columns = buildScheduleColumns(
    context,
    [...new Set(windows.flatMap(({ rows }) => rows))],
    box.width,
  );
  const listDependencies = indexDependencies(context);
  const pages: DrawPageBody[] = [];
  for (const timeWindow of windows) {
    pages.push(...layOutWindow(context, timeWindow, columns, listDependencies, box));
    assertPageCount(pages.length);
  }
  return pages;
}
