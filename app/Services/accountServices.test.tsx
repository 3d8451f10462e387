import { ApiError } from '@Api/ApiError';
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';

import { createPhoneAccountServices } from './Phone/createPhoneAccountServices';
import { withCrashReports } from './withCrashReports';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-sqlite', () => ({}));

describe('crash reports', () => {
  test('are off without a DSN', () => {
    withCrashReports({}, undefined);

    expect(Sentry.getClient()).toBeUndefined();
  });

  test('hold no task text and no e-mail address', async () => {
    jest.useRealTimers();
    const fetchMock = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue({ status: 200, headers: new Map() });
    const { reportError } = withCrashReports({}, 'https://key@sentry.test/1');
    const userText = 'Formwork for sato@example.com';
    Sentry.addBreadcrumb({ message: userText, data: { url: userText } });
    Sentry.setUser({ email: 'sato@example.com' });

    reportError(new ApiError('internal_error', userText));
    reportError(new Error(`Failed\n    at ${userText}`, { cause: new Error(userText) }));
    reportError({ name: userText, message: userText });
    reportError(userText);
    await Sentry.close();

    const bodies = fetchMock.mock.calls.map(([, { body }]) => body);
    expect(bodies).toHaveLength(4);
    expect(bodies.join()).toContain('internal_error');
    expect(bodies.join()).not.toMatch(/Formwork|sato|example\.com/);
  });
});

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
