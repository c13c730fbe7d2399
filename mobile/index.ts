import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const feedUrl: unknown = process.env.EXPO_PUBLIC_FEED_URL;
if (typeof feedUrl !== 'string') throw new Error('EXPO_PUBLIC_FEED_URL must be set at build time');
const services = createDeviceServices(feedUrl);

registerRootComponent(() => createElement(App, { services }));
