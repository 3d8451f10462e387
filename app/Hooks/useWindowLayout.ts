import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 768;
const SHORT_MAX_HEIGHT = 500;

export interface WindowLayout {
  /** A tablet or a PC window. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isShort = height <= SHORT_MAX_HEIGHT;
  return { isWide: width >= WIDE_MIN_WIDTH && !isShort, isShort };
}
