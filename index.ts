import { createPhoneServices } from '@Services/Phone/createPhoneServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
