import { Workbox } from 'workbox-window';
import { createStore } from 'zustand/vanilla';

const UPDATE_INTERVAL_MILLIS = 60 * 60 * 1000;

/** True once a new version is downloaded. It waits for a restart, or for all windows to close. */
export const isUpdateReady = createStore(() => false);

const workbox = 'serviceWorker' in navigator ? new Workbox('/sw.js') : null;

export async function registerServiceWorker(): Promise<void> {
  if (!workbox) return;
  workbox.addEventListener('waiting', () => isUpdateReady.setState(true));
  await workbox.register();
  // An installed window stays open for days. A check fails while offline; the next one follows.
  setInterval(() => workbox.update().catch(() => undefined), UPDATE_INTERVAL_MILLIS);

  // A forced reload, or a load that overlaps the activation, leaves the page without the precache.
  const { active } = await navigator.serviceWorker.ready;
  if (!navigator.serviceWorker.controller) active?.postMessage({ type: 'CLAIM_CLIENTS' });
}

/** Calls `listener` when a version starts to serve this page. Returns a function that unsubscribes. */
export function subscribeToActivation(listener: () => void): () => void {
  workbox?.addEventListener('controlling', listener);
  return () => workbox?.removeEventListener('controlling', listener);
}

/** Resolves when the next page load will get the downloaded version. */
export async function activateUpdate(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.waiting) return;
  await new Promise<void>((resolve) => {
    subscribeToActivation(resolve);
    workbox?.messageSkipWaiting();
  });
}
