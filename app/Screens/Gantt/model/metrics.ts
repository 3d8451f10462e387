// Sizes in points.
export const TOUCH_ROW_HEIGHT = 44;
export const MOUSE_ROW_HEIGHT = 32;
export const TOOLBAR_HEIGHT = 54;
export const HEADER_HEIGHT = 46;
export const WIDE_PANE_WIDTH = 208;
export const NARROW_PANE_WIDTH = 64;
export const PANE_PADDING = 14;
export const MOUSE_RESIZER_WIDTH = 8;
export const SCROLLBAR_SIZE = 14;

/** The space below the last row, which holds the legend and lets that row scroll above a toast. */
export const FOOTER_HEIGHT = 96;

/** The chart is mounted in tiles of this size. No Svg is larger than one tile. */
export const TILE_WIDTH = 384;
export const TILE_ROW_COUNT = 6;

/** The space to the left of a bar, and of today, after scrolling to it. */
export const BAR_MARGIN = 56;
export const TODAY_MARGIN = 196;

export const MIN_BAR_WIDTH = 4;
export const BAR_RADIUS = 8;
export const MILESTONE_RADIUS = 10;

/** A narrower bar has its resize handles outside. */
export const SHORT_BAR_WIDTH = 66;
