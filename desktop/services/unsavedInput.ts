import { createStore } from 'zustand/vanilla';

/** The number of open forms with input that is not stored yet. */
export const unsavedFormCount = createStore(() => 0);

/** The browser asks before it closes or reloads the window, until the returned function is called. */
export function preventUnload(): () => void {
  const handleBeforeUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', handleBeforeUnload);
  unsavedFormCount.setState((count) => count + 1);
  return () => {
    window.removeEventListener('beforeunload', handleBeforeUnload);
    unsavedFormCount.setState((count) => count - 1);
  };
}
