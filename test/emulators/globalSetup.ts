import { APP_PORT } from './address';
import { launchEmulators, LOCAL_ONLY_ENV } from './launch';

export default async function globalSetup() {
  Object.assign(process.env, LOCAL_ONLY_ENV);
  globalThis.stopEmulators = await launchEmulators({ appPort: APP_PORT });
}
