import { type ScheduleRow, toDayNumber } from '@Scheduling/index';
import type { DateRange } from '@Types/dates';
import type { Point } from '@Utils/dependencyPath';

import { listClosures } from '../closures';
import type { PrintContext } from '../print/context';
import { PRINT_COLORS } from '../print/paper';
import { drawBox, drawElement, drawText, LABEL_STYLE } from '../print/svg';
import { measureText, truncateText } from '../print/textLayout';
import { type Chart, getBarAnchor } from './bars';
import type { Timeline } from './timeline';

const LABEL_GAP = 10;
const LABEL_HEIGHT = 18;
const MAX_REASON_WIDTH = 240;

/** Draws `text` up to `right` on a `fill` that hides the lines behind it. */
function drawLabel(text: string, right: number, centerY: number, fill: string): string {
  const width = measureText(text, LABEL_STYLE);
  const box = { x: right - width, y: centerY - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT };
  return drawBox(box, { fill }) + drawText(text, right, centerY, { ...LABEL_STYLE, anchor: 'end' });
}

/** Returns the left edge of a bar, or of a dependency line that enters it from the left. */
function findLeftEdge(chart: Chart, row: ScheduleRow, routePoints: readonly Point[]): number {
  const { left, centerY } = getBarAnchor(chart, row);
  return routePoints.reduce((edge, { x, y }) => (y === centerY ? Math.min(edge, x) : edge), left);
}

/** Repeats a task's name before its bar, where there is room: the name column is then far away. */
export function drawBarLabels(
  { getTaskDetail }: PrintContext,
  chart: Chart,
  routes: readonly Point[][],
): string {
  const routePoints = routes.flat();
  const labels = chart.rows.map((row) => {
    const { name } = getTaskDetail(row).task;
    const right = findLeftEdge(chart, row, routePoints) - LABEL_GAP;
    const hasRoom = measureText(name, LABEL_STYLE) + LABEL_GAP * 2 < right - chart.timeline.box.x;
    return hasRoom ? drawLabel(name, right, chart.getCenterY(row), PRINT_COLORS.background) : '';
  });
  return labels.join('');
}

/** Writes the reason at the foot of each closed day's column, upwards when it is too wide. */
export function drawClosureReasons(
  { data }: PrintContext,
  { box, dayWidth, getX }: Timeline,
  range: DateRange,
): string {
  const y = box.y + box.height - LABEL_HEIGHT;
  const labels = listClosures(data, range).map(({ date, reason }) => {
    const text = truncateText(reason, MAX_REASON_WIDTH, LABEL_STYLE);
    const width = measureText(text, LABEL_STYLE);
    const x = getX(toDayNumber(date) + 0.5);
    if (width < dayWidth) return drawLabel(text, x + width / 2, y, PRINT_COLORS.dayOff);
    const label = drawLabel(text, x + width, y, PRINT_COLORS.dayOff);
    return drawElement('g', { transform: `rotate(-90 ${x} ${y})` }, label);
  });
  return labels.join('');
}
