import { db } from './common/admin';
import { callable } from './common/callable';
import { currentCode, issueCode } from './common/invites';
import { findMember, memberships, requireOwner } from './common/memberships';
import { refusal } from './common/refusal';
import { requireUser } from './common/users';

export const removeMember = callable('removeMember', async ({ teamId, userId }, { uid }) => {
  await requireUser(uid);
  const isLeaving = userId === uid;

  await db.runTransaction(async (tx) => {
    if (!isLeaving) await requireOwner(tx, teamId, uid);
    const member = await findMember(tx, teamId, userId);
    if (!member) return;
    if (member.role === 'owner') throw refusal('ownerMustHandOver');

    // Whoever is removed knows the code, and could join again with it.
    if (!isLeaving) await issueCode(tx, teamId, await currentCode(tx, teamId));
    tx.delete(memberships.doc(member.id));
  });
  return null;
});
