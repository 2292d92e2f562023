import { randomInt } from 'node:crypto';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { INVITE_CODE_LENGTH } from '../../../src/types/calls';
import { db } from './admin';

interface Invite {
  code: string;
  teamId: string;
  createdAt: number;
}

/** Leaves out 0, O, 1, I and L, which are misread for each other. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const invites = db.collection('invites') as CollectionReference<Invite, Invite>;

async function unusedCode(tx: Transaction): Promise<string> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
    '',
  );
  return (await tx.get(invites.doc(code))).exists ? unusedCode(tx) : code;
}

export async function findInvite(tx: Transaction, code: string): Promise<Invite | null> {
  // A typed code may hold characters, such as a slash, that a document's id cannot.
  if (![...code].every((character) => ALPHABET.includes(character))) return null;
  return (await tx.get(invites.doc(code))).data() ?? null;
}

/** A team has exactly one code, until its deletion begins. */
export async function currentCode(tx: Transaction, teamId: string): Promise<string | null> {
  const found = await tx.get(invites.where('teamId', '==', teamId));
  return found.docs[0]?.id ?? null;
}

/** Gives the team a new code in place of `retired`. It reads, so it comes before a transaction's other writes. */
export async function issueCode(tx: Transaction, teamId: string, retired: string | null): Promise<string> {
  const code = await unusedCode(tx);
  if (retired) tx.delete(invites.doc(retired));
  tx.set(invites.doc(code), { code, teamId, createdAt: Date.now() });
  return code;
}
