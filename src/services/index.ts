import type { AuthService } from './auth';
import type { CloudService } from './cloud';
import type { Clock, Connectivity, Haptics, KeyValueStorage, Sharing, WindowLock } from './platform';
import type { ServerService } from './server';

export interface BackendServices {
  auth: AuthService;
  cloud: CloudService;
  server: ServerService;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  clock: Clock;
  newId: () => string;
  connectivity: Connectivity;
  haptics: Haptics;
  sharing: Sharing;
  windowLock: WindowLock;
}

/** Everything that the app needs from outside. An entry point builds it. */
export type Services = BackendServices & DeviceServices;
