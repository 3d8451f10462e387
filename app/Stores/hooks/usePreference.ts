import { useRuntime } from '@Contexts/RuntimeContext';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Preferences } from '../preferences';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences } = useRuntime();
  const value = useStore(preferences, (state) => state[key]);
  const setValue = useCallback(
    (nextValue: Preferences[Key]) => preferences.setState({ [key]: nextValue }),
    [preferences, key],
  );
  return [value, setValue];
}
