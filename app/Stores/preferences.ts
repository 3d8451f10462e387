import type { PaperSize } from '@Reports/types';
import type { KeyValueStorage } from '@Services/DeviceServices';
import type { Language } from '@Types/language';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of the device, shared by the guest and all accounts. */
export interface Preferences {
  /** Null follows the device's language. */
  language: Language | null;
  theme: ThemePreference;
  /** The sender of a guest's instructions. */
  guestName: string;
  paperSize: PaperSize;
  /** Whether printed pages have boxes for approval seals. */
  hasSealBoxes: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  theme: 'system',
  guestName: '',
  paperSize: 'A3',
  hasSealBoxes: false,
};

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<Preferences> {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
    }),
  );
}
