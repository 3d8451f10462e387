import type { Services } from '@Services/Services';
import type { Preferences } from '@Stores/preferences';
import type { Session } from '@Stores/session';
import type { StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from './createRequiredContext';

/** What lives as long as the app does. */
export interface Runtime {
  services: Services;
  preferences: StoreApi<Preferences>;
  session: Session;
}

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');

export function useServices(): Services {
  return useRuntime().services;
}
