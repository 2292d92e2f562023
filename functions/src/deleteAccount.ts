import { DELETE_ACCOUNT_SECONDS } from '../../src/types/calls';
import { teamSchema, type Team } from '../../src/types/records';
import { db } from './common/admin';
import { callable } from './common/callable';
import { invites } from './common/invites';
import { joinAttempts } from './common/joinAttempts';
import { memberships } from './common/memberships';
import { refusal } from './common/refusal';
import { serverStamp, teams } from './common/teams';
import { findUser, removeUser } from './common/users';

const RECENT_SIGN_IN_MS = 5 * 60 * 1000;

type IsConfirmed = (team: Team) => boolean;

/**
 * Deletes the user's memberships, and the invites and memberships of the teams they own, which it returns.
 * As one transaction, it leaves no moment at which a team could be joined or handed over unchecked.
 */
function closeAccess(uid: string, isConfirmed: IsConfirmed): Promise<Team[]> {
  return db.runTransaction(async (tx) => {
    const held = await tx.get(memberships.where('userId', '==', uid));
    const found = await tx.get(teams.where('ownerId', '==', uid));
    const owned = found.docs.map((team) => teamSchema.parse(team.data()));

    // A team whose owner has no membership was confirmed in a call that was cut off. The app can no
    // longer see it, so it could not ask for its name again.
    const visible = new Set(held.docs.map((member) => member.data().teamId));
    if (owned.some((team) => visible.has(team.id) && !isConfirmed(team))) throw refusal('teamNameMismatch');

    const granted = await Promise.all(
      owned.flatMap((team) => [
        tx.get(invites.where('teamId', '==', team.id)),
        tx.get(memberships.where('teamId', '==', team.id)),
      ]),
    );
    for (const { docs } of [...granted, held]) {
      for (const { ref } of docs) tx.delete(ref);
    }
    return owned;
  });
}

/** The team goes last, since a repeat finds it by `ownerId`. Its tombstone keeps the id from being reused. */
async function eraseTeam(team: Team): Promise<void> {
  const ref = teams.doc(team.id);
  for (const records of await ref.listCollections()) await db.recursiveDelete(records);
  await ref.set({ id: team.id, teamId: team.id, deleted: true, ...serverStamp(team) });
}

async function eraseContent(uid: string, isConfirmed: IsConfirmed): Promise<void> {
  for (const team of await closeAccess(uid, isConfirmed)) await eraseTeam(team);
  await db.batch().delete(joinAttempts.doc(uid)).delete(db.collection('users').doc(uid)).commit();
}

export const deleteAccount = callable(
  'deleteAccount',
  async ({ teamNames }, token) => {
    const user = await findUser(token.uid);
    if (user) {
      if (user.disabled) throw refusal('signedOut');
      if (Date.now() - token.auth_time * 1000 > RECENT_SIGN_IN_MS) throw refusal('staleSignIn');
      // Keyboards differ in how they encode an accent.
      await eraseContent(
        user.uid,
        (team) => teamNames[team.id]?.trim().normalize() === team.name.normalize(),
      );
      await removeUser(user.uid);
    }

    // Another of the user's devices may have uploaded a team meanwhile, which nobody else could ever delete.
    await eraseContent(token.uid, () => true);
    return null;
  },
  { timeoutSeconds: DELETE_ACCOUNT_SECONDS },
);
