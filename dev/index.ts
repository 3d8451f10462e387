import { createPhoneServices } from '@Services/Phone/createPhoneServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDesktopServices } from '../desktop/services/createDesktopServices';
import { getBrowserApiUrl, getPhoneApiUrl } from './apiUrl';
import { withFakeBilling } from './withFakeBilling';
import { withSeedChanges } from './withSeedChanges';

const salesEmail = process.env.EXPO_PUBLIC_SALES_EMAIL ?? 'sales@example.com';
const deviceServices =
  Platform.OS === 'web'
    ? createDesktopServices(getBrowserApiUrl(), salesEmail)
    : createPhoneServices(getPhoneApiUrl(), salesEmail);
const services = withFakeBilling(withSeedChanges(deviceServices));

registerRootComponent(() => createElement(App, { services }));
