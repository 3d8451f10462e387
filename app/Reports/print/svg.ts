import { type Box, PRINT_COLORS } from './paper';

type Attributes = Record<string, string | number | undefined>;

export interface TextStyle {
  size?: number;
  isBold?: boolean;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
}

export const FONT_SIZE = 16;
export const LABEL_STYLE: TextStyle = { size: 14, color: PRINT_COLORS.secondaryText };

/** From the middle of a line to its baseline, in em. WebKit ignores an inherited baseline. */
const BASELINE_OFFSET = 0.35;
const MARKUP_CHARACTERS = /[&<>"']/g;

export function escapeMarkup(text: string): string {
  return text.replace(MARKUP_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Escapes `attributes`. `content` is markup: pass text through `drawText`. */
export function drawElement(name: string, attributes: Attributes, content = ''): string {
  let markup = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    if (value === undefined) continue;
    markup += ` ${key}="${typeof value === 'number' ? roundCoordinate(value) : escapeMarkup(value)}"`;
  }
  return content === '' ? `${markup}/>` : `${markup}>${content}</${name}>`;
}

export function drawText(text: string, x: number, centerY: number, style: TextStyle = {}): string {
  if (text === '') return '';
  const attributes = {
    x,
    y: centerY + (style.size ?? FONT_SIZE) * BASELINE_OFFSET,
    fill: style.color,
    'font-size': style.size,
    'font-weight': style.isBold ? 'bold' : undefined,
    'text-anchor': style.anchor,
  };
  return drawElement('text', attributes, escapeMarkup(text));
}

export function drawBox(box: Box, attributes: Attributes): string {
  return drawElement('rect', { ...box, ...attributes });
}

export function drawBorder(box: Box): string {
  return drawBox(box, { fill: 'none', stroke: PRINT_COLORS.border, 'stroke-width': 1.4 });
}

/** Draws a line at `y` across the width of `box`. */
export function drawHorizontalLine(box: Box, y: number, stroke = PRINT_COLORS.gridLine): string {
  return drawElement('line', { x1: box.x, x2: box.x + box.width, y1: y, y2: y, stroke });
}

/** Draws a line at `x` down the height of `box`. */
export function drawVerticalLine(box: Box, x: number, stroke = PRINT_COLORS.gridLine): string {
  return drawElement('line', { x1: x, x2: x, y1: box.y, y2: box.y + box.height, stroke });
}

/** A nested `svg` clips without the document-wide id that a `clipPath` needs. */
export function clipToBox(box: Box, content: string): string {
  const viewBox = `${box.x} ${box.y} ${box.width} ${box.height}`;
  return drawElement('svg', { ...box, viewBox }, content);
}
