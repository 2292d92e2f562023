import { registerRootComponent } from 'expo';
import once from 'lodash/once';
import { createElement } from 'react';
import { App } from './App';
import { readFirebaseConfig } from './src/config/firebase';
import type { Services } from './src/services';
import { deviceServices } from './src/services/device';
import { createBackendServices, openFirebase } from './src/services/firebase';

const getServices = once((): Services => ({
  ...deviceServices,
  ...createBackendServices(openFirebase(readFirebaseConfig())),
}));

registerRootComponent(() => createElement(App, { getServices }));
