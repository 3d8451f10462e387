import Constants from 'expo-constants';

import { API_URL_KEY } from './storageKeys';

/** The development server runs on the machine that serves the bundle. */
function getApiUrl(hostname: string): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${port}`;
}

export function getPhoneApiUrl(): string {
  return getApiUrl(new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname);
}

export function getBrowserApiUrl(): string {
  return localStorage.getItem(API_URL_KEY) ?? getApiUrl(location.hostname);
}
