// Must stay first: the modules below use its globals as they load.
import '@/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
