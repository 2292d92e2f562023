import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { Platform } from 'react-native';
import type { BackendServices } from '..';
import type { FirebaseConfig } from '../../config/firebase';
import { createAuthService } from './auth';
import { createCloudService } from './cloud';
import { createServerService } from './server';

declare module 'firebase/auth' {
  /** Only the SDK's React Native build has this, and its published types leave it out. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function openFirebase(config: FirebaseConfig): FirebaseClients {
  const app = initializeApp(config);
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

export function createBackendServices({ auth, firestore, functions }: FirebaseClients): BackendServices {
  return {
    auth: createAuthService(auth),
    cloud: createCloudService(firestore),
    server: createServerService(functions),
  };
}
