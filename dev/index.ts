import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import once from 'lodash/once';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import type { Services } from '../src/services';
import { deviceServices } from '../src/services/device';
import { createBackendServices, openFirebase } from '../src/services/firebase';
import { connectEmulators, DEMO_CONFIG } from './connect';

const getServices = once((): Services => {
  const servedFrom = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${servedFrom}`);
  const firebase = openFirebase(DEMO_CONFIG);
  connectEmulators(firebase, hostname, Number(port));
  return { ...deviceServices, ...createBackendServices(firebase) };
});

registerRootComponent(() => createElement(App, { getServices }));
