import { t } from '.';
import { ServiceError } from '../services/errors';
import type { auth } from './en/auth';

type Failure = keyof typeof auth.failure;

const BY_CODE: Record<string, Failure> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongEmail',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'disabled',
  'auth/too-many-requests': 'tooManyTries',
  'auth/expired-action-code': 'spentLink',
  'auth/invalid-action-code': 'spentLink',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  // The Functions SDK reports a request that never got through as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unauthenticated': 'signedOut',
  'deadline-exceeded': 'unreachable',
};

/** What an error from the sign-in service or a callable means for the user. */
export function failureOf(error: Error): Failure {
  return (error instanceof ServiceError && (error.reason ?? BY_CODE[error.code])) || 'unknown';
}

export function failureText(error: Error): string {
  return t(`auth.failure.${failureOf(error)}`);
}
