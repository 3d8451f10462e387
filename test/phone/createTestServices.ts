import { createServerBilling } from '@Services/createServerBilling';
import { PhoneDatePicker } from '@Services/Phone/PhoneDatePicker';
import type { Services } from '@Services/Services';

import { createTestAccountServices } from '../createTestAccountServices';
import { createTestStorage } from '../createTestStorage';
import { createTestExportServices } from './createTestExportServices';

/** One device: its SQLite files and preferences outlive a restart of the app. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    ...createTestStorage(),
    ...createTestAccountServices(),
    ...createTestExportServices(),
    createBilling: createServerBilling,
    salesEmail: 'sales@example.com',
    DatePicker: PhoneDatePicker,
    lockOrientation: jest.fn(async () => undefined),
    playHapticTick: jest.fn(),
    pickFile: jest.fn(async () => null),
    readClipboardText: jest.fn(async () => ''),
    shareText: jest.fn(async () => 'shared' as const),
    getCurrentLocation: jest.fn(async () => null),
    reportError: (error) => console.error(error),
    ...overrides,
  };
}
