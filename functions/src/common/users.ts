import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import { auth } from './admin';
import { refusal } from './refusal';

function nullIfGone(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

export function findUser(uid: string): Promise<UserRecord | null> {
  return auth.getUser(uid).catch(nullIfGone);
}

/** A token outlives its user by up to an hour, so it does not prove that they still exist. */
export async function requireUser(uid: string): Promise<UserRecord> {
  const user = await findUser(uid);
  if (!user || user.disabled) throw refusal('signedOut');
  return user;
}

export async function removeUser(uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(nullIfGone);
}
