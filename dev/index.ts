import { createPhoneServices } from '@Services/Phone/createPhoneServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDesktopServices } from '../desktop/services/createDesktopServices';
import { getBrowserApiUrl, getPhoneApiUrl } from './apiUrl';
import { withSeedChanges } from './withSeedChanges';

const services = withSeedChanges(
  Platform.OS === 'web'
    ? createDesktopServices(getBrowserApiUrl())
    : createPhoneServices(getPhoneApiUrl()),
);

registerRootComponent(() => createElement(App, { services }));
