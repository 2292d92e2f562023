import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';
import type { Refusal } from '../../../src/types/calls';

const REFUSALS: Record<Refusal, [code: FunctionsErrorCode, message: string]> = {
  badInput: ['invalid-argument', 'Some of what was sent is not valid.'],
  signedOut: ['unauthenticated', 'Sign in to continue.'],
  notOwner: ['permission-denied', "Only the team's owner can do that."],
  notMember: ['not-found', 'That person is not on the team.'],
  noSuchPlayer: ['not-found', 'That player is not on the roster.'],
  teamIdTaken: ['already-exists', 'That team belongs to someone else or was deleted.'],
  badCode: ['not-found', 'No team has that code.'],
  tooManyGuesses: ['resource-exhausted', 'Too many wrong codes. Try again in an hour.'],
  ownerMustHandOver: ['failed-precondition', 'Hand the team over to another member first.'],
  teamNameMismatch: ['failed-precondition', 'Type the name of each team that you own.'],
  staleSignIn: ['failed-precondition', 'Sign in again before deleting your account.'],
};

export function refusal(reason: Refusal): HttpsError {
  const [code, message] = REFUSALS[reason];
  return new HttpsError(code, message, { reason });
}
