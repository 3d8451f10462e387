import { useEffect, useState } from 'react';

/**
 * Counts down from mounting, also while the app is suspended. Returns the remaining seconds and a
 * function that restarts the count.
 */
export function useCountdown(durationSeconds: number): [number, () => void] {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const [startMillis, setStartMillis] = useState(() => Date.now());
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round(Math.abs(Date.now() - startMillis) / 1000);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, isRunning, startMillis]);

  function restartCountdown(): void {
    setStartMillis(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return [remainingSeconds, restartCountdown];
}
