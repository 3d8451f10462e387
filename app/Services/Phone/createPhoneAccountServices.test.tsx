import NetInfo from '@react-native-community/netinfo';

import { createPhoneAccountServices } from './createPhoneAccountServices';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-sqlite', () => ({}));

describe('reconnect detection', () => {
  function subscribeToReconnect() {
    const listener = jest.fn();
    createPhoneAccountServices('https://server.test').subscribeToReconnect(listener);
    return listener;
  }

  test("checks the app's own server", () => {
    subscribeToReconnect();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://server.test/health');
  });

  test('fires only when a lost connection returns', () => {
    const listener = subscribeToReconnect();
    const [notifyState] = NetInfo.addEventListener.mock.lastCall;

    for (const isInternetReachable of [true, false, null, true, true])
      notifyState({ isInternetReachable });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
