import { withCrashReports } from '@Services/withCrashReports';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createDesktopServices } from './services/createDesktopServices';
import { DesktopShell } from './shell/DesktopShell';
import { installControlListeners } from './shell/installControlListeners';
import { registerServiceWorker } from './shell/serviceWorker';

const services = withCrashReports(
  createDesktopServices(process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SALES_EMAIL),
  process.env.EXPO_PUBLIC_SENTRY_DSN,
);

installControlListeners();
registerServiceWorker().catch(services.reportError);
registerRootComponent(() => createElement(App, { services, Shell: DesktopShell }));
