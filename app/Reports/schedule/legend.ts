import type { ScheduleRow } from '@Scheduling/index';
import { sortByOrder } from '@Utils/collections';

import type { PrintContext } from '../print/context';
import { type Box, PRINT_COLORS } from '../print/paper';
import { drawBox, drawText, LABEL_STYLE } from '../print/svg';
import { measureText, truncateText } from '../print/textLayout';
import { getBarCategory } from './bars';
import { BASELINE_THICKNESS, drawBaselineBar, drawProgressPolyline } from './comparison';
import {
  drawContinuationMark,
  drawDependencyLine,
  drawMilestone,
  drawSummary,
  drawTaskBar,
  drawTodayLine,
} from './symbols';

const SYMBOL_WIDTH = 26;
const SYMBOL_HEIGHT = 14;
const LABEL_OFFSET = SYMBOL_WIDTH + 8;
const ITEM_GAP = 22;
const TOP_MARGIN = 10;
const LINE_HEIGHT = 26;
const MAX_LINE_COUNT = 4;
const MAX_LABEL_WIDTH = 500;

type DrawSymbol = (x: number, centerY: number) => string;

interface LegendItem {
  label: string;
  drawSymbol: DrawSymbol;
}

function getSymbolBox(x: number, centerY: number): Box {
  return { x, y: centerY - SYMBOL_HEIGHT / 2, width: SYMBOL_WIDTH, height: SYMBOL_HEIGHT };
}

const SYMBOLS = {
  done: (x, y) => drawTaskBar(getSymbolBox(x, y), SYMBOL_WIDTH, PRINT_COLORS.secondaryText),
  remaining: (x, y) => drawTaskBar(getSymbolBox(x, y), 0, PRINT_COLORS.secondaryText),
  summary: (x, y) => drawSummary(x, x + SYMBOL_WIDTH, y),
  milestone: (x, y) => drawMilestone(x + SYMBOL_WIDTH / 2, y, PRINT_COLORS.secondaryText, false),
  dependency: (x, y) =>
    drawDependencyLine([
      { x, y },
      { x: x + SYMBOL_WIDTH, y },
    ]),
  continues: (x, y) => drawContinuationMark(x + SYMBOL_WIDTH, y, 1),
  dayOff: (x, y) =>
    drawBox(getSymbolBox(x, y), { fill: PRINT_COLORS.dayOff, stroke: PRINT_COLORS.gridLine }),
  today: (x, y) => drawTodayLine(x + SYMBOL_WIDTH - 4, y - 9, y + 9),
  baseline: (x, y) => drawBaselineBar(x, x + SYMBOL_WIDTH, y - BASELINE_THICKNESS / 2),
  progressLine: (x, y) =>
    drawProgressPolyline([
      { x: x + SYMBOL_WIDTH, y: y - 9 },
      { x: x + 6, y },
      { x: x + SYMBOL_WIDTH, y: y + 9 },
    ]),
} satisfies Record<string, DrawSymbol>;

type SymbolName = keyof typeof SYMBOLS;

/** A symbol is listed unless it is false here. */
type SymbolVisibility = Partial<Record<SymbolName, boolean>>;

function listItems(
  context: PrintContext,
  rows: readonly ScheduleRow[],
  visibility: SymbolVisibility,
): LegendItem[] {
  const names = (Object.keys(SYMBOLS) as SymbolName[]).filter((name) => visibility[name] ?? true);
  const categories = new Set(rows.flatMap((row) => getBarCategory(context, row) ?? []));
  return [
    ...names.map((name) => ({
      label: context.t(`report.print.legend.${name}`),
      drawSymbol: SYMBOLS[name],
    })),
    ...sortByOrder([...categories]).map(({ name, color }): LegendItem => ({
      label: truncateText(name, MAX_LABEL_WIDTH, LABEL_STYLE),
      drawSymbol: (x, y) => drawTaskBar(getSymbolBox(x, y), SYMBOL_WIDTH / 2, color),
    })),
  ];
}

/** Lays out the symbols, then the colours of `rows`, at the bottom of `box`. */
export function layOutLegend(
  context: PrintContext,
  rows: readonly ScheduleRow[],
  visibility: SymbolVisibility,
  box: Box,
): { height: number; markup: string } {
  const lines: (LegendItem & { x: number })[][] = [[]];
  let x = box.x;
  for (const item of listItems(context, rows, visibility)) {
    const width = LABEL_OFFSET + Math.ceil(measureText(item.label, LABEL_STYLE));
    if (x + width > box.x + box.width) {
      if (lines.length === MAX_LINE_COUNT) break;
      lines.push([]);
      x = box.x;
    }
    lines[lines.length - 1].push({ ...item, x });
    x += width + ITEM_GAP;
  }

  const markups = lines.flatMap((items, index) => {
    const y = box.y + box.height - (lines.length - index - 0.5) * LINE_HEIGHT;
    return items.map(
      (item) =>
        item.drawSymbol(item.x, y) + drawText(item.label, item.x + LABEL_OFFSET, y, LABEL_STYLE),
    );
  });
  return { height: TOP_MARGIN + lines.length * LINE_HEIGHT, markup: markups.join('') };
}
