import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Platform } from 'react-native';
import type { DeviceServices } from '..';
import type { Clock, Connectivity, Haptics, WindowLock } from '../platform';
import { sharing } from './sharing';

const clock: Clock = {
  now: () => Date.now(),
  after: (ms, task) => {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

const connectivity: Connectivity = {
  watchOnline: (listener) => {
    const report = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    void getNetworkStateAsync().then(report);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
  watchForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};

const haptics: Haptics = {
  play: (feel) => {
    const played =
      feel === 'score'
        ? notificationAsync(NotificationFeedbackType.Success)
        : impactAsync(ImpactFeedbackStyle.Medium);
    // Some devices have no motor, and a tap counts all the same.
    played.catch(() => undefined);
  },
};

const windowLock: WindowLock = {
  claim: (onLost) => {
    if (Platform.OS !== 'web') return () => undefined;
    const tabs = new BroadcastChannel('brickmark');
    tabs.onmessage = onLost;
    tabs.postMessage('claimed');
    return () => tabs.close();
  },
  reclaim: () => window.location.reload(),
};

export const deviceServices: DeviceServices = {
  storage: AsyncStorage,
  newId: randomUUID,
  clock,
  connectivity,
  haptics,
  sharing,
  windowLock,
};
