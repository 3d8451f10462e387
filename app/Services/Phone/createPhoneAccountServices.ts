import { createHttpClient, REQUEST_TIMEOUT_MILLIS } from '@Api/httpClient';
import type { TokenStorage } from '@Api/TokenStorage';
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync } from 'expo-sqlite';

import type { AccountServices } from '../AccountServices';

const UNREACHABLE_CHECK_INTERVAL_MILLIS = 15_000;

/** A push can finish after the screen locks, and a backup cannot copy a session to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureTokenStorage: TokenStorage = {
  readTokens: async (userId) =>
    JSON.parse((await SecureStore.getItemAsync(`tokens.${userId}`, KEYCHAIN_OPTIONS)) ?? 'null'),
  writeTokens: (userId, tokens) =>
    SecureStore.setItemAsync(`tokens.${userId}`, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
  deleteTokens: (userId) => SecureStore.deleteItemAsync(`tokens.${userId}`, KEYCHAIN_OPTIONS),
};

/** NetInfo is configured here and not at launch, so that a guest makes no network call. */
function subscribeToReconnect(apiUrl: string | undefined, listener: () => void): () => void {
  let isSubscribed = true;
  let wasOffline = false;
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    // NetInfo goes on checking after its last listener has gone.
    reachabilityShouldRun: () => isSubscribed && Boolean(apiUrl),
    reachabilityShortTimeout: UNREACHABLE_CHECK_INTERVAL_MILLIS,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MILLIS,
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable !== 'boolean') return;
    if (wasOffline && isInternetReachable) listener();
    wasOffline = !isInternetReachable;
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

export function createPhoneAccountServices(apiUrl: string | undefined): AccountServices {
  return {
    httpClient: createHttpClient(apiUrl),
    tokenStorage: secureTokenStorage,
    subscribeToReconnect: (listener) => subscribeToReconnect(apiUrl, listener),
    deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
    maxAccountCount: Infinity,
  };
}
