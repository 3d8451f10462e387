/** Never rounds up to 100, which would show unfinished work as done. */
export function roundPercent(percent: number): number {
  return percent < 100 ? Math.min(Math.round(percent), 99) : 100;
}
