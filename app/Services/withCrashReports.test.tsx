import { ApiError } from '@Api/ApiError';
import * as Sentry from '@sentry/react-native';

import { withCrashReports } from './withCrashReports';

// Loading the package starts an interval. On real timers it would keep the Jest worker running.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  return jest.requireActual('@sentry/react-native');
});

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
