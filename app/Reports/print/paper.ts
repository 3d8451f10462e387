// Pages are drawn in page units of about half a point. Their origin is the top left corner.
import { LIGHT_THEME } from '@Constants/theme';

import type { PaperSize } from '../types';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Landscape sizes in points, and the width in page units. */
export const PAPERS = {
  A3: { width: 1191, height: 842, unitWidth: 2200 },
  A4: { width: 842, height: 595, unitWidth: 1720 },
} as const;

const MARGIN = 60;
/** Keeps an engine's rounding of the paper height from adding a blank page. */
const HEIGHT_TOLERANCE = 12;

const { colors, getTint } = LIGHT_THEME;

export const PRINT_COLORS = {
  ...colors,
  border: getTint(colors.text, 0.6),
  majorGridLine: getTint(colors.text, 0.36),
  gridLine: getTint(colors.text, 0.22),
};

export function getPageBox(paperSize: PaperSize): Box {
  const { width, height, unitWidth } = PAPERS[paperSize];
  const unitHeight = Math.floor((unitWidth * height) / width) - HEIGHT_TOLERANCE;
  return { x: 0, y: 0, width: unitWidth, height: unitHeight };
}

export function getContentBox({ width, height }: Box): Box {
  return {
    x: MARGIN,
    y: MARGIN,
    width: width - MARGIN * 2,
    height: height + HEIGHT_TOLERANCE - MARGIN * 2,
  };
}
