import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { enterText, pressControl } from '../phone/actions';
import { flushUpdates, openScreen } from '../phone/renderApp';
import { project, renderWithServer, server, task } from './screenSetUp';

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
