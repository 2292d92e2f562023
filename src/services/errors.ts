import type { Refusal } from '../types/calls';

/** What every service rejects with. `message` is the service's own text, as returned. */
export class ServiceError extends Error {
  constructor(
    /** The service's code, such as `auth/wrong-password`, `functions/not-found` or `permission-denied`. */
    readonly code: string,
    message: string,
    readonly reason?: Refusal,
  ) {
    super(message);
    this.name = 'ServiceError';
  }
}
