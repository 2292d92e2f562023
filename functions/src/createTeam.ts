import { FieldValue } from 'firebase-admin/firestore';
import { teamSchema, type Team } from '../../src/types/records';
import { compareStamps } from '../../src/utils/stampOrder';
import { db } from './common/admin';
import { callable } from './common/callable';
import { currentCode, issueCode } from './common/invites';
import { addMember } from './common/memberships';
import { refusal } from './common/refusal';
import { teams } from './common/teams';
import { requireUser } from './common/users';

/** The team keeps the device's stamp, so that edits queued behind its creation are still newer than it. */
export const createTeam = callable('createTeam', async (input, { uid }) => {
  const user = await requireUser(uid);
  const team: Team = { ...input, teamId: input.id, ownerId: uid, deleted: false };
  const ref = teams.doc(team.id);
  const syncedAt = FieldValue.serverTimestamp();

  return db.runTransaction(async (tx) => {
    const existing = await tx.get(ref);
    if (!existing.exists) {
      const inviteCode = await issueCode(tx, team.id, null);
      tx.set(ref, { ...team, syncedAt });
      addMember(tx, team.id, user, 'owner');
      return { inviteCode };
    }

    const inviteCode = existing.get('ownerId') === uid ? await currentCode(tx, team.id) : null;
    if (!inviteCode) throw refusal('teamIdTaken');

    // A device that never heard the first answer repeats the call with any edits made since.
    const stored = teamSchema.parse(existing.data());
    if (compareStamps(team, stored) > 0) tx.set(ref, { ...team, createdAt: stored.createdAt, syncedAt });
    return { inviteCode };
  });
});
