import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/app/App';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/types';
import { getDevApiUrl } from './apiUrl';
import { createFakeBilling } from './fakes/billing';
import { browserServices } from './fakes/browserServices';
import { createFakePush } from './fakes/push';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { signInFromAddressBar } from './testLogins';

const isBrowser = Platform.OS === 'web';

const services: Services = {
  ...(isBrowser ? browserServices : createDeviceServices()),
  apiUrl: getDevApiUrl(),
  billing: createFakeBilling(),
  push: createFakePush(),
};

if (isBrowser) signInFromAddressBar(services);

registerRootComponent(() =>
  createElement(Fragment, null, createElement(App, { services }), createElement(DeveloperPanel)),
);
