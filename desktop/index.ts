import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createDesktopServices } from './services/createDesktopServices';

const services = createDesktopServices();

registerRootComponent(() => createElement(App, { services }));
