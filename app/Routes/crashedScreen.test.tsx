import { pressControl } from '@test/phone/actions';
import { openScreen, renderApp } from '@test/phone/renderApp';
import { buildProject } from '@test/records';
import { screen } from '@testing-library/react-native';

// A route whose content each test supplies.
const mockRenderScreen = jest.fn();
jest.mock('@Screens/About/AboutScreen', () => ({ AboutScreen: () => mockRenderScreen() }));

test('a crashed screen is reported, and leads back to Sites', async () => {
  const error = new Error('Render failed');
  mockRenderScreen.mockImplementation(() => {
    throw error;
  });
  const { services } = await renderApp({
    records: [buildProject()],
    services: { reportError: jest.fn() },
  });
  await openScreen('About');
  // React logs each error that a boundary catches.
  console.error.mockClear();

  await pressControl('Back to Sites');

  expect(services.reportError).toHaveBeenCalledWith(error);
  expect(await screen.findByText('Riverside Clinic')).toBeOnTheScreen();
});
