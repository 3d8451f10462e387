import { format } from 'node:util';

import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { TODAY } from '../records';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// The measurements of FlashList's own jestSetup.js, whose other half is broken in this version.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

setUpTests();

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
let consoleError;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T10:00:00`) });
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  const messages = consoleError.mock.calls.map((call) => format(...call));
  consoleError.mockRestore();
  if (messages.length > 0) throw new Error(`console.error was called: ${messages[0]}`);
});
