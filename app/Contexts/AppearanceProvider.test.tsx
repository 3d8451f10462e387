import { pressControl } from '@test/phone/actions';
import { renderApp } from '@test/phone/renderApp';
import { Appearance } from 'react-native';

test('system dialogs follow the device until a theme is chosen', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();

  await pressControl('Switch to dark theme');

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});
