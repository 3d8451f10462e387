import { pressControl } from '@test/phone/actions';
import { getRouteName, openScreen, renderApp } from '@test/phone/renderApp';
import { buildProject } from '@test/records';
import { screen } from '@testing-library/react-native';

test('the first launch opens Sites in portrait', async () => {
  const { services } = await renderApp();

  expect(getRouteName()).toBe('Sites');
  expect(services.lockOrientation).toHaveBeenLastCalledWith('portrait');
});

test('a tab opens its screen', async () => {
  await renderApp();

  await pressControl('Settings', 'tab');

  expect(getRouteName()).toBe('Settings');
});

test('the Gantt locks the phone to landscape', async () => {
  const project = buildProject();
  const { services } = await renderApp({ records: [project] });

  await openScreen('Gantt', { projectId: project.id });

  expect(services.lockOrientation).toHaveBeenLastCalledWith('landscape');
});

test('a screen of a deleted project leads back to Sites', async () => {
  const project = buildProject({ deleted: true });
  await renderApp({ records: [project] });
  await openScreen('Gantt', { projectId: project.id });
  expect(screen.getByText('Site not available')).toBeOnTheScreen();

  await pressControl('Back to Sites');

  expect(getRouteName()).toBe('Sites');
});
