import { getStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import Storage from 'expo-sqlite/kv-store';
import { Share } from 'react-native';

import { createServerBilling } from '../createServerBilling';
import type { Services } from '../Services';
import { createPhoneAccountServices } from './createPhoneAccountServices';
import { createPhoneExportServices } from './createPhoneExportServices';
import { getCurrentLocation } from './getCurrentLocation';
import { installRandomValues } from './installRandomValues';
import { lockOrientation } from './lockOrientation';
import { PhoneDatePicker } from './PhoneDatePicker';
import { pickFile } from './pickFile';

export function createPhoneServices(
  apiUrl: string | undefined,
  salesEmail: string | undefined,
): Services {
  installRandomValues();
  return {
    ...createPhoneAccountServices(apiUrl),
    ...createPhoneExportServices(),
    createBilling: createServerBilling,
    salesEmail,
    openDatabase: (fileName) => openDatabaseAsync(fileName),
    preferenceStorage: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
      removeItem: (key) => Storage.removeItemSync(key),
    },
    DatePicker: PhoneDatePicker,
    lockOrientation,
    playHapticTick: () => void selectionAsync(),
    pickFile,
    readClipboardText: () => getStringAsync(),
    shareText: async (message) => {
      await Share.share({ message });
      return 'shared';
    },
    getCurrentLocation,
    reportError: (error) => console.error(error),
  };
}
