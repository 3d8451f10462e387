import { pressControl } from '@test/phone/actions';
import { getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import { MemoryServer } from '@test/sync/MemoryServer';
import { screen } from '@testing-library/react-native';
import { createId } from '@Utils/ids';

test('a guest who opens an unknown site is offered to sign in', async () => {
  await renderApp();
  await openScreen('Gantt', { projectId: createId() });

  await pressControl('Sign in');

  expect(getRouteName()).toBe('SignIn');
});

test.each([
  ['before', false, 'This site is not here yet'],
  ['after', true, 'Site not available'],
])(
  'an unknown site is explained %s the first download',
  async (_time, isReachable, expectedTitle) => {
    const server = Object.assign(new MemoryServer(), { isReachable });
    await renderApp({ user: server.user, services: { httpClient: server.createHttpClient() } });

    await openScreen('Gantt', { projectId: createId() });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  },
);
