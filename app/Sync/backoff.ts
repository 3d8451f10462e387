const FIRST_DELAY_MILLIS = 2000;
const MAX_DELAY_MILLIS = 5 * 60 * 1000;

/** Returns 2, 4, 8 s and so on up to 5 min, for a `failureCount` from 1. */
export function getRetryDelayMillis(failureCount: number): number {
  return Math.min(FIRST_DELAY_MILLIS * 2 ** (failureCount - 1), MAX_DELAY_MILLIS);
}

/** Resolves when `signal` aborts, or after `timeoutMillis` if that is given and comes first. */
export function waitForAbort(signal: AbortSignal, timeoutMillis?: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = timeoutMillis === undefined ? undefined : setTimeout(resolve, timeoutMillis);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}
