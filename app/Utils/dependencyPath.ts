import type { DependencyType } from '@Types/records';

export interface Point {
  x: number;
  y: number;
}

export interface BarBox {
  left: number;
  width: number;
}

export interface BarAnchor extends BarBox {
  centerY: number;
}

/** The straight part of a line beside a bar. */
const STUB_LENGTH = 10;
/** How far from a bar's start a line enters it from above or below. */
const ENTRY_INSET = 14;
const CORNER_RADIUS = 6;
const ARROW_LENGTH = 6;
const ARROW_HALF_WIDTH = 4;

export function getBarHeight(rowHeight: number): number {
  return Math.round(rowHeight * 0.3) * 2;
}

/** Returns the corners of a line, from the predecessor to the tip of the arrow. */
export function routeDependency(
  type: DependencyType,
  from: BarAnchor,
  to: BarAnchor,
  rowHeight: number,
): Point[] {
  const leavesEnd = type.startsWith('F');
  const entersEnd = type.endsWith('F');
  const source = { x: from.left + (leavesEnd ? from.width : 0), y: from.centerY };
  const target = { x: to.left + (entersEnd ? to.width : 0), y: to.centerY };
  const directionY = to.centerY >= from.centerY ? 1 : -1;

  const entryX = to.left + Math.min(ENTRY_INSET, to.width / 2);
  if (type === 'FS' && entryX >= source.x - STUB_LENGTH) {
    const entryY = to.centerY - (directionY * getBarHeight(rowHeight)) / 2;
    return [source, { x: entryX, y: source.y }, { x: entryX, y: entryY }];
  }

  const sourceStubX = source.x + (leavesEnd ? STUB_LENGTH : -STUB_LENGTH);
  const targetStubX = target.x + (entersEnd ? 1 : -1) * (STUB_LENGTH + ARROW_LENGTH / 2);
  if (leavesEnd === entersEnd) {
    const x = leavesEnd ? Math.max(sourceStubX, targetStubX) : Math.min(sourceStubX, targetStubX);
    return [source, { x, y: source.y }, { x, y: target.y }, target];
  }

  const rowBorderY = to.centerY - (directionY * rowHeight) / 2;
  return [
    source,
    { x: sourceStubX, y: source.y },
    { x: sourceStubX, y: rowBorderY },
    { x: targetStubX, y: rowBorderY },
    { x: targetStubX, y: target.y },
    target,
  ];
}

/** Returns the point `distance` from `origin` along the horizontal or vertical line to `target`. */
function moveTowards(origin: Point, target: Point, distance: number): Point {
  return {
    x: origin.x + Math.sign(target.x - origin.x) * distance,
    y: origin.y + Math.sign(target.y - origin.y) * distance,
  };
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function formatPoint({ x, y }: Point): string {
  return `${x} ${y}`;
}

function getArrowAxis(points: readonly Point[]): { base: Point; tip: Point } {
  const [lastCorner, tip] = points.slice(-2);
  return { base: moveTowards(tip, lastCorner, ARROW_LENGTH), tip };
}

/** Returns the SVG path data of a route with rounded corners, up to its arrow. */
export function formatLine(points: readonly Point[]): string {
  let path = `M${formatPoint(points[0])}`;
  for (let index = 1; index < points.length - 1; index++) {
    const [previous, corner, next] = points.slice(index - 1, index + 2);
    const shortestSide = Math.min(getDistance(previous, corner), getDistance(corner, next));
    const radius = Math.min(CORNER_RADIUS, shortestSide / 2);
    path += `L${formatPoint(moveTowards(corner, previous, radius))}`;
    path += `Q${formatPoint(corner)} ${formatPoint(moveTowards(corner, next, radius))}`;
  }
  return `${path}L${formatPoint(getArrowAxis(points).base)}`;
}

export function formatArrow(points: readonly Point[]): string {
  const { base, tip } = getArrowAxis(points);
  const [spreadX, spreadY] = base.x === tip.x ? [ARROW_HALF_WIDTH, 0] : [0, ARROW_HALF_WIDTH];
  const corners = [
    tip,
    { x: base.x - spreadX, y: base.y - spreadY },
    { x: base.x + spreadX, y: base.y + spreadY },
  ];
  return `M${corners.map(formatPoint).join('L')}Z`;
}
