import { getRandomValues } from 'expo-crypto';

/** Hermes has no `crypto.getRandomValues`, which the uuid package calls. */
export function installRandomValues(): void {
  if (typeof globalThis.crypto?.getRandomValues === 'function') return;
  Object.assign(globalThis, { crypto: { ...globalThis.crypto, getRandomValues } });
}
