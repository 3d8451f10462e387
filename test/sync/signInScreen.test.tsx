import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '../phone/actions';
import { flushUpdates, getRouteName, openScreen } from '../phone/renderApp';
import { buildUser } from '../records';
import { renderWithServer, server } from './screenSetUp';

describe('sign-in', () => {
  async function requestCode(email = server.user.email) {
    const app = await renderWithServer({ user: undefined });
    await openScreen('SignIn');
    await enterText('E-mail address', email);
    await pressControl('Send code');
    return app;
  }

  async function enterCode() {
    await enterText('6-digit code', '482 913');
    await flushUpdates();
  }

  test('a malformed address is refused without using the network', async () => {
    const { services } = await requestCode('supervisor@example');

    expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
    expect(services.subscribeToReconnect).not.toHaveBeenCalled();
  });

  test('a slow server gives a message after 10 s', async () => {
    server.delayMillis = 60_000;
    await requestCode();

    await flushUpdates(10_000);

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  });

  test('a rate limit says how long to wait', async () => {
    server.failures.set('/auth/request-code', {
      status: 429,
      code: 'rate_limited',
      retryAfterSeconds: 700,
    });

    await requestCode();

    expect(screen.getByText('Too many attempts. Try again in 12 minutes.')).toBeOnTheScreen();
  });

  test("another account does not inherit the previous one's open screens", async () => {
    await renderWithServer();
    await openScreen('TodoEditor');
    await enterText('What needs doing?', 'Call the bank');
    await openScreen('SignIn');
    server.user = buildUser({ email: 'next@example.com' });

    await enterText('E-mail address', server.user.email);
    await pressControl('Send code');
    await enterCode();

    expect(screen.queryByDisplayValue('Call the bank', { includeHiddenElements: true })).toBeNull();
  });

  test('a wrong code can be entered again', async () => {
    server.failures.set('/auth/verify', { status: 401, code: 'code_incorrect' });
    await requestCode();
    await enterCode();
    expect(screen.getByText(/^That code is not right/)).toBeOnTheScreen();

    server.failures.clear();
    await enterCode();

    expect(getRouteName()).toBe('Sites');
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test('a new code can be requested after 30 s', async () => {
    await requestCode();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await flushUpdates(30_000);
    await pressControl('Send a new code');

    expect(server.listRequests('/auth/request-code')).toHaveLength(2);
  });

  test('a new account is asked for its name', async () => {
    server.user.displayName = 'supervisor';
    await requestCode();
    await enterCode();

    await enterText('Your name', ' Sato ');
    await pressControl('Continue');

    expect(server.user.displayName).toBe('Sato');
    expect(getRouteName()).toBe('Sites');
  });
});
