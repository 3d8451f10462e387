// The symbols differ in shape and lightness, so that none depends on colour.
import { LIGHT_THEME } from '@Constants/theme';
import type { HexColor } from '@Types/records';
import { formatArrow, formatLine, type Point } from '@Utils/dependencyPath';

import { type Box, PRINT_COLORS } from '../print/paper';
import { drawBox, drawElement } from '../print/svg';

export const MILESTONE_RADIUS = 10;
const BAR_RADIUS = 3;
const REMAINING_TINT_SHARE = 0.26;
const SUMMARY_THICKNESS = 7;
const SUMMARY_TIP_SIZE = 8;

export function drawTaskBar(box: Box, doneWidth: number, color: HexColor): string {
  const fill = LIGHT_THEME.getTint(color, REMAINING_TINT_SHARE);
  const bar = drawBox(box, { rx: BAR_RADIUS, fill, stroke: color, 'stroke-width': 1.5 });
  return doneWidth > 0
    ? bar + drawBox({ ...box, width: doneWidth }, { rx: BAR_RADIUS, fill: color })
    : bar;
}

/** An end that is clipped has no tip. */
export function drawSummary(
  left: number,
  right: number,
  centerY: number,
  { isStartClipped = false, isEndClipped = false } = {},
): string {
  const size = Math.min(SUMMARY_TIP_SIZE, (right - left) / 2);
  const bar = `M${left} ${centerY}v${-SUMMARY_THICKNESS}H${right}V${centerY}z`;
  const startTip = isStartClipped ? '' : `M${left} ${centerY}h${size}l${-size} ${size}z`;
  const endTip = isEndClipped ? '' : `M${right} ${centerY}v${size}l${-size} ${-size}z`;
  return drawElement('path', { d: bar + startTip + endTip });
}

/** A milestone is hollow until it is done. */
export function drawMilestone(
  x: number,
  centerY: number,
  color: HexColor,
  isDone: boolean,
): string {
  const radius = MILESTONE_RADIUS - 1;
  return drawElement('path', {
    d: `M${x} ${centerY - radius}l${radius} ${radius} ${-radius} ${radius} ${-radius} ${-radius}z`,
    fill: isDone ? color : PRINT_COLORS.background,
    stroke: color,
    'stroke-width': 2.5,
  });
}

/** Marks a bar that continues past `edgeX`: to the left for a `direction` of -1. */
export function drawContinuationMark(edgeX: number, centerY: number, direction: -1 | 1): string {
  return drawElement('path', {
    d: `M${edgeX - direction * 3} ${centerY}l${-direction * 8} -5v10z`,
    fill: PRINT_COLORS.background,
    stroke: PRINT_COLORS.text,
  });
}

export function drawDependencyLine(points: readonly Point[]): string {
  const color = PRINT_COLORS.secondaryText;
  const line = drawElement('path', {
    d: formatLine(points),
    fill: 'none',
    stroke: color,
    'stroke-width': 1.2,
  });
  return line + drawElement('path', { d: formatArrow(points), fill: color });
}

export function drawTodayLine(x: number, top: number, bottom: number): string {
  const stroke = { stroke: PRINT_COLORS.primary, 'stroke-width': 2, 'stroke-dasharray': '7 4' };
  return drawElement('line', { x1: x, x2: x, y1: top, y2: bottom, ...stroke });
}
