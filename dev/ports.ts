export const DEMO_PROJECT_ID = 'demo-brickmark';

interface EmulatorPorts {
  auth: number;
  /** What the app talks to: a proxy in front of the emulator. */
  firestore: number;
  /** The emulator itself, for the SDKs that speak gRPC. */
  firestoreDirect: number;
  functions: number;
}

/** The emulators listen just above the port that serves the app, so one build finds them wherever it is served. */
export function emulatorPorts(appPort: number): EmulatorPorts {
  return { auth: appPort + 1, firestore: appPort + 2, functions: appPort + 3, firestoreDirect: appPort + 9 };
}
