import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '../phone/actions';
import { openScreen } from '../phone/renderApp';
import { project, renderWithServer, server } from './screenSetUp';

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
