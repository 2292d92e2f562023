import type { UserRecord } from 'firebase-admin/auth';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import type { Membership, Role } from '../../../src/types/account';
import { displayNameOf } from '../../../src/utils/displayName';
import { db } from './admin';
import { refusal } from './refusal';

export const memberships = db.collection('memberships') as CollectionReference<Membership, Membership>;

function membershipId(teamId: string, userId: string): string {
  return `${teamId}_${userId}`;
}

export async function findMember(
  tx: Transaction,
  teamId: string,
  userId: string,
): Promise<Membership | null> {
  const member = (await tx.get(memberships.doc(membershipId(teamId, userId)))).data();
  // Ids may hold an underscore, so another pair of them can spell the same membership id.
  return member?.teamId === teamId ? member : null;
}

export async function requireOwner(tx: Transaction, teamId: string, userId: string): Promise<void> {
  const member = await findMember(tx, teamId, userId);
  if (member?.role !== 'owner') throw refusal('notOwner');
}

export function addMember(tx: Transaction, teamId: string, user: UserRecord, role: Role): Membership {
  const member: Membership = {
    id: membershipId(teamId, user.uid),
    teamId,
    userId: user.uid,
    displayName: displayNameOf(user),
    role,
    playerId: null,
  };
  tx.set(memberships.doc(member.id), member);
  return member;
}
