import { ACCENTS } from '@Constants/theme';
import type { HexColor } from '@Types/records';

/** Returns the first accent that `records` do not use; accents repeat once all are used. */
export function suggestAccent(records: readonly { color: HexColor }[]): HexColor {
  const unused = ACCENTS.find(({ light }) => records.every(({ color }) => color !== light));
  return (unused ?? ACCENTS[records.length % ACCENTS.length]).light;
}
