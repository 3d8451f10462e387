import { useServices } from '@Contexts/RuntimeContext';
import { useEffect } from 'react';

/** While `isDirty`, a PC window is not closed, reloaded or taken over without a question. */
export function useUnloadGuard(isDirty: boolean): void {
  const { preventUnload } = useServices();
  useEffect(() => (isDirty ? preventUnload?.() : undefined), [isDirty, preventUnload]);
}
