import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { enterText, pressControl } from '../phone/actions';
import { flushUpdates, getRouteName, openScreen, renderApp } from '../phone/renderApp';
import { buildProject, buildTask, buildUser } from '../records';
import { MemoryServer } from './MemoryServer';

// A route whose content each test supplies.
const mockRenderScreen = jest.fn();
jest.mock('@Screens/About/AboutScreen', () => ({ AboutScreen: () => mockRenderScreen() }));

const project = buildProject();
const task = buildTask(project, { memo: 'Crane at 8' });
let server: MemoryServer;

beforeEach(() => {
  server = new MemoryServer();
});

function renderWithServer(options = {}) {
  const services = { httpClient: server.createHttpClient(), reportError: jest.fn() };
  return renderApp({ records: [project, task], user: server.user, services, ...options });
}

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

describe('sync', () => {
  test('the pending badge clears on reconnect', async () => {
    server.isReachable = false;
    const { services } = await renderWithServer();
    expect(screen.getByText('2 changes waiting')).toBeOnTheScreen();

    server.isReachable = true;
    const [notifyReconnect] = services.subscribeToReconnect.mock.lastCall;
    await act(async () => notifyReconnect());
    await flushUpdates();

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test('the failed badge clears on foreground', async () => {
    server.failures.set('/sync/push', { status: 500, code: 'internal_error' });
    AppState.addEventListener.mockClear();
    await renderWithServer();
    expect(screen.getByText('Sync failed')).toBeOnTheScreen();

    server.failures.clear();
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    await flushUpdates();

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test("a colleague's edit shows a toast", async () => {
    await renderWithServer();
    const record = { id: task.id, ...task.fields, name: 'Rebar' };

    await act(async () =>
      server.publishPage({ records: [{ type: 'task', record, timestamp: '' }] }),
    );
    await flushUpdates();

    expect(screen.getByText('Synced changes from others')).toBeOnTheScreen();
  });

  test('typed text stays on screen when access to the project is lost', async () => {
    await renderWithServer();
    await openScreen('NewInstruction', { projectId: project.id });
    await enterText('Subject', 'Keep gate B clear');

    await act(async () => server.publishPage({ lostProjectIds: [project.id] }));
    await flushUpdates();

    expect(screen.getByDisplayValue('Keep gate B clear')).toBeOnTheScreen();
  });

  test('Sync now sends the listed changes', async () => {
    server.isReachable = false;
    await renderWithServer();
    await pressControl('2 changes waiting');
    expect(screen.getByText('Task · Riverside Clinic')).toBeOnTheScreen();

    server.isReachable = true;
    await pressControl('Sync now');

    expect(screen.queryByText('Task · Riverside Clinic')).toBeNull();
  });

  test('a refused text stays readable until it is dismissed', async () => {
    server.getPushResult = ({ type }) =>
      type === 'task'
        ? { status: 'rejected', code: 'forbidden', isAbsent: true }
        : { status: 'accepted' };
    await renderWithServer();
    await pressControl('Review');
    expect(screen.getByText('Crane at 8')).toBeOnTheScreen();

    await pressControl('Dismiss');
    await pressControl('Dismiss');

    expect(screen.queryByText('Crane at 8')).toBeNull();
  });

  test('an expired session keeps the sites and offers sign-in', async () => {
    server.failures.set('/sync/push', { status: 401, code: 'unauthorized' });
    server.failures.set('/auth/refresh', { status: 401, code: 'session_expired' });
    await renderWithServer();
    expect(screen.getByText('Riverside Clinic')).toBeOnTheScreen();

    await pressControl('Sign in');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(server.user.email);
  });
});

describe('the account', () => {
  test("takes the app's language", async () => {
    server.user.locale = 'ja';

    await renderWithServer();

    expect(server.user.locale).toBe('en');
  });

  test('shows a changed name', async () => {
    await renderWithServer();
    await openScreen('Account');

    await pressControl('Change name');
    await enterText('Your name', 'Sato');
    await pressControl('Save');

    expect(screen.getByText('Sato')).toBeOnTheScreen();
  });

  test('warns of pending changes before signing out', async () => {
    server.isReachable = false;
    await renderWithServer();
    await openScreen('Account');

    await pressControl('Sign out');
    expect(screen.getByText(/^2 changes have not synced yet/)).toBeOnTheScreen();
    await pressControl('Sign out');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  test('names the shared sites that prevent its deletion', async () => {
    server.failures.set('/me', {
      status: 409,
      code: 'owns_shared_projects',
      projectIds: [project.id],
    });
    await renderWithServer();
    await openScreen('Account');

    await pressControl('Delete account');
    await enterText('E-mail address', server.user.email);
    await pressControl('Delete');

    expect(screen.getByText(/^First transfer or delete.*Riverside Clinic/s)).toBeOnTheScreen();
  });
});

test('a crashed screen is reported, and leads back to Sites', async () => {
  const error = new Error('Render failed');
  mockRenderScreen.mockImplementation(() => {
    throw error;
  });
  const { services } = await renderWithServer();
  await openScreen('About');
  // React logs each error that a boundary catches.
  console.error.mockClear();

  await pressControl('Back to Sites');

  expect(services.reportError).toHaveBeenCalledWith(error);
  expect(await screen.findByText('Riverside Clinic')).toBeOnTheScreen();
});
