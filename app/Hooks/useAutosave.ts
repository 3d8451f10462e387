import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

export const AUTOSAVE_DELAY_MILLIS = 300;

/** Calls `onSave` shortly after a value changes, when the app leaves the foreground, and on unmount. */
export function useAutosave<Values extends FieldValues>(
  { subscribe }: UseFormReturn<Values>,
  onSave: () => void,
): void {
  const handleSave = useEffectEvent(onSave);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushChanges(): void {
      clearTimeout(timer);
      timer = undefined;
      handleSave();
    }

    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        // A running timer is not restarted, so that continuous typing is saved too.
        timer ??= setTimeout(flushChanges, AUTOSAVE_DELAY_MILLIS);
      },
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') flushChanges();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushChanges();
    };
  }, [subscribe]);
}
