import { FirebaseError } from 'firebase/app';
import type { Refusal } from '../../types/calls';
import { ServiceError } from '../errors';

export function toServiceError(error: unknown): ServiceError {
  if (!(error instanceof FirebaseError)) return new ServiceError('unknown', String(error));
  const { details } = error as { details?: { reason?: Refusal } };
  return new ServiceError(error.code, error.message, details?.reason);
}

export function rethrow(error: unknown): never {
  throw toServiceError(error);
}
