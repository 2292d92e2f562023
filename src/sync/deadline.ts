import { ServiceError } from '../services/errors';
import type { Clock } from '../services/platform';

const DEADLINE_MS = 10_000;

/** Offline, a Firestore write never settles. Without a deadline no retry would ever run. */
export function withDeadline<T>(clock: Clock, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(DEADLINE_MS, () => reject(new ServiceError('deadline-exceeded', 'No answer')));
    work.then(resolve, reject).finally(cancel);
  });
}
