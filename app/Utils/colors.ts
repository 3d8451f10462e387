import type { HexColor } from '@Types/records';

const CHANNEL_OFFSETS = [1, 3, 5];

/** Returns `share` (0 to 1) of `color` mixed into `base`. */
export function mixColors(color: HexColor, base: HexColor, share: number): HexColor {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const value = readChannel(color, offset) * share + readChannel(base, offset) * (1 - share);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function readChannel(color: HexColor, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}
