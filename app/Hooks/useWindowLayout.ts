import { useWindowDimensions } from 'react-native';

export const SIDE_RAIL_WIDTH = 88;

const WIDE_MIN_WIDTH = 768;
const SHORT_MAX_HEIGHT = 500;
const NARROW_MAX_WIDTH = 319;
const MIN_CARD_WIDTH = 360;

interface WindowLayout {
  /** A tablet or a PC window. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** Narrow for the system's font scale, as a phone with large text is. Rows of text stack. */
  isNarrow: boolean;
  /** The window's width without the side rail. */
  contentWidth: number;
  /** The number of site cards that fit side by side. */
  cardColumnCount: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = height <= SHORT_MAX_HEIGHT;
  const isWide = width >= WIDE_MIN_WIDTH && !isShort;
  const isNarrow = width / fontScale <= NARROW_MAX_WIDTH;
  const contentWidth = isWide ? width - SIDE_RAIL_WIDTH : width;
  const cardColumnCount = Math.max(1, Math.floor(contentWidth / MIN_CARD_WIDTH));
  return { isWide, isShort, isNarrow, contentWidth, cardColumnCount };
}
