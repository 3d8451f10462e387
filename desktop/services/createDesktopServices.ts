import { createServerBilling } from '@Services/createServerBilling';
import type { Services } from '@Services/Services';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDesktopAccountServices } from './createDesktopAccountServices';
import { createDesktopExportServices } from './createDesktopExportServices';
import { deskInput } from './deskInput';
import { DesktopDatePicker } from './DesktopDatePicker';
import { getCurrentLocation } from './getCurrentLocation';
import { linking } from './linking';
import { pickFile } from './pickFile';
import { subscribeToTransfer } from './subscribeToTransfer';
import { preventUnload } from './unsavedInput';

export function createDesktopServices(
  apiUrl: string | undefined,
  salesEmail: string | undefined,
): Services {
  return {
    ...createDesktopAccountServices(apiUrl),
    ...createDesktopExportServices(),
    createBilling: createServerBilling,
    salesEmail,
    openDatabase: (fileName) => openDatabaseAsync(fileName),
    preferenceStorage: localStorage,
    DatePicker: DesktopDatePicker,
    linking,
    resetUrl: () => history.replaceState(null, '', '/'),
    setWindowTitle: (title) => {
      document.title = title;
    },
    preventUnload,
    // A PC window has no orientation and no vibration motor.
    lockOrientation: async () => undefined,
    playHapticTick: () => undefined,
    pickFile,
    readClipboardText: () => navigator.clipboard.readText(),
    shareText: async (text) => {
      await navigator.clipboard.writeText(text);
      return 'copied';
    },
    subscribeToTransfer,
    deskInput,
    getCurrentLocation,
    reportError: (error) => console.error(error),
  };
}
