import { getFirestore } from 'firebase-admin/firestore';

/**
 * When a listener starts or ends during a write, the Firestore emulator can hold that client's snapshots back
 * until the next write by anyone. This keeps writes coming, until the result is called.
 */
export function startHeartbeat() {
  let beat: Promise<unknown> = Promise.resolve();
  const timer = setInterval(
    () => (beat = getFirestore().doc(`heartbeats/${process.pid}`).set({ at: Date.now() })),
    1000,
  );
  return () => {
    clearInterval(timer);
    return beat;
  };
}
