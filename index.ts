import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { requireHttpsUrl } from './src/services/apiUrl';
import { createDevicePush } from './src/services/devicePush';
import { createDeviceServices } from './src/services/deviceServices';
import { createStoreBilling } from './src/services/storeBilling';
import type { Services } from './src/services/types';

const services: Services = {
  ...createDeviceServices(),
  apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
  billing: createStoreBilling(),
  push: createDevicePush(),
};

registerRootComponent(() => createElement(App, { services }));
