import type { IsoDate } from '@Types/dates';
import { getToday } from '@Utils/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MILLIS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MILLIS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the device's date, and renders again when it changes. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
