import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { db } from './admin';

interface JoinAttempts {
  wrongCodes: string[];
  /** When the first of them was tried. */
  since: number;
}

export const MAX_WRONG_CODES = 10;
const WINDOW_MS = 60 * 60 * 1000;

export const joinAttempts = db.collection('joinAttempts') as CollectionReference<JoinAttempts, JoinAttempts>;

export async function recentAttempts(tx: Transaction, uid: string): Promise<JoinAttempts> {
  const stored = (await tx.get(joinAttempts.doc(uid))).data();
  const now = Date.now();
  return stored && now - stored.since < WINDOW_MS ? stored : { wrongCodes: [], since: now };
}

/** A code counts once, so repeating a call costs no further guess. */
export function recordWrongCode(tx: Transaction, uid: string, attempts: JoinAttempts, code: string): void {
  if (attempts.wrongCodes.includes(code)) return;
  tx.set(joinAttempts.doc(uid), { ...attempts, wrongCodes: [...attempts.wrongCodes, code] });
}
