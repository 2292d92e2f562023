import { db } from './common/admin';
import { callable } from './common/callable';
import { findInvite } from './common/invites';
import { MAX_WRONG_CODES, recentAttempts, recordWrongCode } from './common/joinAttempts';
import { addMember, findMember } from './common/memberships';
import { refusal } from './common/refusal';
import { requireUser } from './common/users';

/** Makes the caller a viewer. Someone who is already a member keeps their role. */
export const joinTeam = callable('joinTeam', async ({ code }, { uid }) => {
  const user = await requireUser(uid);

  const membership = await db.runTransaction(async (tx) => {
    // A right code does not clear the count, or a guesser could clear it with their own team's.
    const attempts = await recentAttempts(tx, uid);
    if (attempts.wrongCodes.length >= MAX_WRONG_CODES) throw refusal('tooManyGuesses');

    const invite = await findInvite(tx, code);
    if (!invite) {
      recordWrongCode(tx, uid, attempts, code);
      return null;
    }
    return (await findMember(tx, invite.teamId, uid)) ?? addMember(tx, invite.teamId, user, 'viewer');
  });

  // Throwing inside the transaction would roll back the count.
  if (!membership) throw refusal('badCode');
  return { membership };
});
