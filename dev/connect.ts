import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseConfig } from '../src/config/firebase';
import type { FirebaseClients } from '../src/services/firebase';
import { DEMO_PROJECT_ID, emulatorPorts } from './ports';

export const DEMO_CONFIG: FirebaseConfig = {
  apiKey: 'demo-key',
  appId: 'demo-app',
  authDomain: `${DEMO_PROJECT_ID}.firebaseapp.com`,
  projectId: DEMO_PROJECT_ID,
};

export function connectEmulators(
  { auth, firestore, functions }: FirebaseClients,
  host: string,
  appPort: number,
): void {
  const ports = emulatorPorts(appPort);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
